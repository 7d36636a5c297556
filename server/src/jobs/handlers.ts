import { authJobHandlers } from '../modules/auth/auth.jobs.ts';
import { calendarJobHandlers } from '../modules/calendar/calendar.jobs.ts';
import { courseJobHandlers } from '../modules/courses/courses.jobs.ts';
import { exportJobHandlers } from '../modules/exports/exports.jobs.ts';
import { importJobHandlers } from '../modules/imports/imports.jobs.ts';
import { insightJobHandlers } from '../modules/insights/insights.jobs.ts';
import { mediaJobHandlers } from '../modules/media/media.jobs.ts';
import { memberJobHandlers } from '../modules/members/members.jobs.ts';
import { notificationJobHandlers } from '../modules/notifications/notifications.jobs.ts';
import { postJobHandlers } from '../modules/posts/posts.jobs.ts';
import { privacyJobHandlers } from '../modules/privacy/privacy.jobs.ts';
import { raffleJobHandlers } from '../modules/raffles/raffles.jobs.ts';
import { reachJobHandlers } from '../modules/reach/reach.jobs.ts';
import type { JobHandler } from './job.ts';

export const jobHandlers: JobHandler[] = [
  ...authJobHandlers,
  ...calendarJobHandlers,
  ...courseJobHandlers,
  ...insightJobHandlers,
  ...exportJobHandlers,
  ...importJobHandlers,
  ...mediaJobHandlers,
  ...memberJobHandlers,
  ...notificationJobHandlers,
  ...postJobHandlers,
  ...privacyJobHandlers,
  ...raffleJobHandlers,
  ...reachJobHandlers,
];
