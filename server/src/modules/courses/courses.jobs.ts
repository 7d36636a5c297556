import type { JobHandler } from '../../jobs/job.ts';

export const courseJobHandlers: JobHandler[] = [];
