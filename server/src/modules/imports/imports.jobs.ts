import { defineJobHandler, defineRecurringJob } from '../../jobs/job.ts';
import { HOUR_MS } from '../../lib/time.ts';
import { applyImportJobType, applyNextBatch } from './apply.service.ts';
import { deleteExpiredImportData } from './imports.repository.ts';

export const importJobHandlers = [
  defineJobHandler(applyImportJobType, (context, { importId }) => applyNextBatch(context, importId)),
  defineRecurringJob('delete_expired_import_data', HOUR_MS, ({ database, now }) =>
    deleteExpiredImportData(database, now),
  ),
];
