import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CalendarRoutes, CalendarAdminRoutes } from '@/features/calendar/routes';
import type { CourseAdminRoutes } from '@/features/courses/admin/routes';
import type { CourseRoutes } from '@/features/courses/routes';
import type { FileRoutes, FileAdminRoutes } from '@/features/files/routes';
import type { ImportAdminRoutes } from '@/features/imports/routes';
import type { MediaRoutes } from '@/features/media/routes';
import type { MemberRoutes, MemberAdminRoutes, MemberSectionRoutes } from '@/features/members/routes';
import type { ModerationRoutes, ModerationAdminRoutes } from '@/features/moderation/routes';
import type { NotificationRoutes } from '@/features/notifications/routes';
import type { PointRoutes, PointAdminRoutes } from '@/features/points/routes';
import type { PollRoutes, PollAdminRoutes } from '@/features/polls/routes';
import type { PostRoutes, PostAdminRoutes } from '@/features/posts/routes';
import type { PrivacyAdminRoutes, PrivacyRoutes } from '@/features/privacy/routes';
import type { RaffleRoutes, RaffleAdminRoutes } from '@/features/raffles/routes';
import type { ReachRoutes, ReachAdminRoutes } from '@/features/reach/routes';
import type { RewardRoutes, RewardAdminRoutes, RewardSectionRoutes } from '@/features/rewards/routes';
import type { SearchRoutes } from '@/features/search/routes';
import type { TagAdminRoutes } from '@/features/tags/routes';
import type { shell } from '@/i18n/en/shell';

export type TabRoutes = Record<keyof typeof shell.tabs, undefined>;

export type AdminSectionName = keyof typeof shell.adminSections;
type SectionRoutesWithParams = MemberSectionRoutes & RewardSectionRoutes;
export type AdminSectionRoutes = Record<Exclude<AdminSectionName, keyof SectionRoutesWithParams>, undefined> &
  SectionRoutesWithParams;

type ShellRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without a section, it opens with its drawer showing. */
  Admin: NavigatorScreenParams<AdminSectionRoutes> | undefined;
};

export type RootRoutes = ShellRoutes &
  CalendarRoutes &
  CourseRoutes &
  FileRoutes &
  MemberRoutes &
  ModerationRoutes &
  NotificationRoutes &
  PointRoutes &
  PollRoutes &
  PostRoutes &
  PrivacyRoutes &
  RaffleRoutes &
  ReachRoutes &
  RewardRoutes &
  SearchRoutes &
  MediaRoutes &
  CalendarAdminRoutes &
  CourseAdminRoutes &
  FileAdminRoutes &
  ImportAdminRoutes &
  MemberAdminRoutes &
  ModerationAdminRoutes &
  PointAdminRoutes &
  PollAdminRoutes &
  PostAdminRoutes &
  PrivacyAdminRoutes &
  RaffleAdminRoutes &
  ReachAdminRoutes &
  RewardAdminRoutes &
  TagAdminRoutes;

declare global {
  namespace ReactNavigation {
    // This empty interface is React Navigation's documented way to type useNavigation.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
