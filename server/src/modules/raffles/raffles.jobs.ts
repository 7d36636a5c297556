import type { JobHandler } from '../../jobs/job.ts';

export const raffleJobHandlers: JobHandler[] = [];
