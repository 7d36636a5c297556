import type { ScreenMap } from '@/lib/screen-types';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export type MemberRoutes = {
  Profile: undefined;
};

export const memberScreens: ScreenMap<MemberRoutes> = {
  Profile: ProfileScreen,
};

export type MemberAdminRoutes = {
  MemberDetail: { userId: string };
};

export const memberAdminScreens: ScreenMap<MemberAdminRoutes> = {
  MemberDetail: MemberDetailScreen,
};
