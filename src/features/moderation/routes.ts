import type { ScreenMap } from '@/lib/screen-types';
import { AdminCommentsScreen } from './screens/AdminCommentsScreen';
import { BlockedPeopleScreen } from './screens/BlockedPeopleScreen';

export type ModerationRoutes = {
  BlockedPeople: undefined;
};

export const moderationScreens: ScreenMap<ModerationRoutes> = {
  BlockedPeople: BlockedPeopleScreen,
};

export type ModerationAdminRoutes = {
  AdminComments: { postId: string };
};

export const moderationAdminScreens: ScreenMap<ModerationAdminRoutes> = {
  AdminComments: AdminCommentsScreen,
};
