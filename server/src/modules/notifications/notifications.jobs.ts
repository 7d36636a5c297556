import type { JobHandler } from '../../jobs/job.ts';

export const notificationJobHandlers: JobHandler[] = [];
