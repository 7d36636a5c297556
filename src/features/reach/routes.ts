import type { ScreenMap } from '@/lib/screen-types';
import { ConfirmationsScreen } from './screens/ConfirmationsScreen';
import { MustReadsScreen } from './screens/MustReadsScreen';
import { PostReachScreen } from './screens/PostReachScreen';

export type ReachRoutes = {
  MustReads: undefined;
};

export const reachScreens: ScreenMap<ReachRoutes> = {
  MustReads: MustReadsScreen,
};

export type ReachAdminRoutes = {
  PostReach: { postId: string };
  Confirmations: { postId: string; tagId?: string };
};

export const reachAdminScreens: ScreenMap<ReachAdminRoutes> = {
  PostReach: PostReachScreen,
  Confirmations: ConfirmationsScreen,
};
