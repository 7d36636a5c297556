import type { ScreenMap } from '@/lib/screen-types';
import { EventEditorScreen } from './screens/EventEditorScreen';
import { EventScreen } from './screens/EventScreen';

export type CalendarRoutes = {
  Event: { eventId: string };
};

export const calendarScreens: ScreenMap<CalendarRoutes> = {
  Event: EventScreen,
};

export type CalendarAdminRoutes = {
  EventEditor: { eventId: string } | undefined;
};

export const calendarAdminScreens: ScreenMap<CalendarAdminRoutes> = {
  EventEditor: EventEditorScreen,
};
