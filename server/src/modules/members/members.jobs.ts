import type { JobHandler } from '../../jobs/job.ts';

export const memberJobHandlers: JobHandler[] = [];
