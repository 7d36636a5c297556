import { defineRecurringJob } from '../../jobs/job.ts';
import { HOUR_MS } from '../../lib/time.ts';
import { deleteExpiredExports } from './exports.repository.ts';

export const exportJobHandlers = [
  defineRecurringJob('delete_expired_exports', HOUR_MS, ({ database, now }) =>
    deleteExpiredExports(database, now),
  ),
];
