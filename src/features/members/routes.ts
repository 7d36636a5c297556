import type { ScreenMap } from '@/lib/screen-types';
import type { User } from '@/stores/session-store';
import type { MemberFilters } from './member-filters';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MemberEditorScreen } from './screens/MemberEditorScreen';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export type MemberRoutes = {
  Profile: undefined;
  ProfileEditor: undefined;
};

export const memberScreens: ScreenMap<MemberRoutes> = {
  Profile: ProfileScreen,
  ProfileEditor: ProfileEditorScreen,
};

export type MemberSectionRoutes = {
  AdminMembers: Pick<MemberFilters, 'status'> | undefined;
};

export type MemberAdminRoutes = {
  MemberDetail: { userId: string };
  MemberEditor: { member: User };
  InviteMember: undefined;
};

export const memberAdminScreens: ScreenMap<MemberAdminRoutes> = {
  MemberDetail: MemberDetailScreen,
  MemberEditor: MemberEditorScreen,
  InviteMember: InviteMemberScreen,
};
