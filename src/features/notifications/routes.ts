import type { ScreenMap } from '@/lib/screen-types';
import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export type NotificationRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenMap<NotificationRoutes> = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
