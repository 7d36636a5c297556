import type { JobHandler } from '../../jobs/job.ts';

export const authJobHandlers: JobHandler[] = [];
