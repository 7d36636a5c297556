import type { JobHandler } from '../../jobs/job.ts';

export const postJobHandlers: JobHandler[] = [];
