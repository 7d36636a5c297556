import type { Endpoint } from './http/endpoint.ts';
import { auditEndpoints } from './modules/audit/audit.routes.ts';
import { authEndpoints } from './modules/auth/auth.routes.ts';
import { adminEventEndpoints } from './modules/calendar/admin-events.routes.ts';
import { calendarEndpoints } from './modules/calendar/calendar.routes.ts';
import { audienceEndpoints } from './modules/content/audience.routes.ts';
import { adminCourseEndpoints } from './modules/courses/admin-courses.routes.ts';
import { courseEndpoints } from './modules/courses/courses.routes.ts';
import { exportEndpoints } from './modules/exports/exports.routes.ts';
import { feedEndpoints } from './modules/feed/feed.routes.ts';
import { adminFileEndpoints } from './modules/files/admin-files.routes.ts';
import { fileEndpoints } from './modules/files/files.routes.ts';
import { healthEndpoints } from './modules/health/health.routes.ts';
import { importEndpoints } from './modules/imports/imports.routes.ts';
import { insightEndpoints } from './modules/insights/insights.routes.ts';
import { mediaEndpoints } from './modules/media/media.routes.ts';
import { adminMemberEndpoints } from './modules/members/admin-members.routes.ts';
import { bulkActionEndpoints } from './modules/members/bulk-actions.routes.ts';
import { memberEndpoints } from './modules/members/members.routes.ts';
import { moderationEndpoints } from './modules/moderation/moderation.routes.ts';
import { notificationEndpoints } from './modules/notifications/notifications.routes.ts';
import { adminPointEndpoints } from './modules/points/admin-points.routes.ts';
import { pointEndpoints } from './modules/points/points.routes.ts';
import { adminPollEndpoints } from './modules/polls/admin-polls.routes.ts';
import { pollEndpoints } from './modules/polls/polls.routes.ts';
import { adminPostEndpoints } from './modules/posts/admin-posts.routes.ts';
import { commentEndpoints } from './modules/posts/comments.routes.ts';
import { postEndpoints } from './modules/posts/posts.routes.ts';
import { privacyEndpoints } from './modules/privacy/privacy.routes.ts';
import { adminRaffleEndpoints } from './modules/raffles/admin-raffles.routes.ts';
import { raffleEndpoints } from './modules/raffles/raffles.routes.ts';
import { reachEndpoints } from './modules/reach/reach.routes.ts';
import { adminRewardEndpoints } from './modules/rewards/admin-rewards.routes.ts';
import { rewardEndpoints } from './modules/rewards/rewards.routes.ts';
import { searchEndpoints } from './modules/search/search.routes.ts';
import { summaryEndpoints } from './modules/summary/summary.routes.ts';
import { tagEndpoints } from './modules/tags/tags.routes.ts';

export const endpoints: Endpoint[] = [
  // Express tries the routes in order, so the most frequent come first.
  ...feedEndpoints,
  ...postEndpoints,
  ...healthEndpoints,
  ...authEndpoints,
  ...memberEndpoints,
  ...adminMemberEndpoints,
  ...bulkActionEndpoints,
  ...importEndpoints,
  ...exportEndpoints,
  ...privacyEndpoints,
  ...summaryEndpoints,
  ...tagEndpoints,
  ...auditEndpoints,
  ...audienceEndpoints,
  ...mediaEndpoints,
  ...commentEndpoints,
  ...moderationEndpoints,
  ...adminPostEndpoints,
  ...reachEndpoints,
  ...pollEndpoints,
  ...adminPollEndpoints,
  ...raffleEndpoints,
  ...adminRaffleEndpoints,
  ...pointEndpoints,
  ...adminPointEndpoints,
  ...rewardEndpoints,
  ...adminRewardEndpoints,
  ...courseEndpoints,
  ...adminCourseEndpoints,
  ...calendarEndpoints,
  ...adminEventEndpoints,
  ...fileEndpoints,
  ...adminFileEndpoints,
  ...searchEndpoints,
  ...insightEndpoints,
  ...notificationEndpoints,
];
