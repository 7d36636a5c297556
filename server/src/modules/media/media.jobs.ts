import { defineRecurringJob } from '../../jobs/job.ts';
import { HOUR_MS } from '../../lib/time.ts';
import { deleteUnusedFiles } from './media.service.ts';

export const mediaJobHandlers = [defineRecurringJob('delete_unused_files', HOUR_MS, deleteUnusedFiles)];
