import type { Context } from '../../context.ts';
import { deleteIdempotencyKeys } from '../../http/idempotency.repository.ts';
import { defineRecurringJob } from '../../jobs/job.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.ts';
import { deleteExpiredRateLimits } from './rate-limits.repository.ts';
import { deleteExpiredSessions } from './sessions.service.ts';
import { deleteExpiredCodes } from './sign-in-codes.repository.ts';

// A form that stays open on a phone can retry its request days later.
const IDEMPOTENCY_KEY_RETENTION_MS = 7 * DAY_MS;

async function deleteExpiredRecords(context: Context): Promise<void> {
  const { database, now } = context;
  await deleteExpiredCodes(database, now);
  await deleteExpiredSessions(context);
  await deleteExpiredRateLimits(database);
  await deleteIdempotencyKeys(database, addMilliseconds(now, -IDEMPOTENCY_KEY_RETENTION_MS));
}

export const authJobHandlers = [defineRecurringJob('delete_expired_records', HOUR_MS, deleteExpiredRecords)];
