import { calendarScreens, calendarAdminScreens } from '@/features/calendar/routes';
import { courseAdminScreens } from '@/features/courses/admin/routes';
import { courseScreens } from '@/features/courses/routes';
import { fileScreens, fileAdminScreens } from '@/features/files/routes';
import { importAdminScreens } from '@/features/imports/routes';
import { mediaScreens } from '@/features/media/routes';
import { memberScreens, memberAdminScreens } from '@/features/members/routes';
import { moderationScreens, moderationAdminScreens } from '@/features/moderation/routes';
import { notificationScreens } from '@/features/notifications/routes';
import { pointScreens, pointAdminScreens } from '@/features/points/routes';
import { pollScreens, pollAdminScreens } from '@/features/polls/routes';
import { postScreens, postAdminScreens } from '@/features/posts/routes';
import { privacyAdminScreens, privacyScreens } from '@/features/privacy/routes';
import { raffleScreens, raffleAdminScreens } from '@/features/raffles/routes';
import { reachScreens, reachAdminScreens } from '@/features/reach/routes';
import { rewardScreens, rewardAdminScreens } from '@/features/rewards/routes';
import { searchScreens } from '@/features/search/routes';
import { tagAdminScreens } from '@/features/tags/routes';

export const MEMBER_SCREENS = {
  ...calendarScreens,
  ...courseScreens,
  ...fileScreens,
  ...memberScreens,
  ...moderationScreens,
  ...notificationScreens,
  ...pointScreens,
  ...pollScreens,
  ...postScreens,
  ...privacyScreens,
  ...raffleScreens,
  ...reachScreens,
  ...rewardScreens,
  ...searchScreens,
  ...mediaScreens,
};

export const ADMIN_SCREENS = {
  ...calendarAdminScreens,
  ...courseAdminScreens,
  ...fileAdminScreens,
  ...importAdminScreens,
  ...memberAdminScreens,
  ...moderationAdminScreens,
  ...pointAdminScreens,
  ...pollAdminScreens,
  ...postAdminScreens,
  ...privacyAdminScreens,
  ...raffleAdminScreens,
  ...reachAdminScreens,
  ...rewardAdminScreens,
  ...tagAdminScreens,
};
