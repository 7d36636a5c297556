import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.ts';
import { sendPushesJobType } from './pushes.service.ts';
import {
  insertPendingPushes,
  selectRecipientIds,
  upsertNotifications,
  type QueuedEvent,
} from './recipients.repository.ts';

const RECIPIENT_BATCH_SIZE = 500;
// A comment that joins an unread group waits for others, so a busy post causes one push per interval.
const GROUPED_COMMENT_DELAY_MS = 10 * MINUTE_MS;

/** Returns the ids of the batch's recipients. */
async function notifyRecipientBatch(
  context: Context,
  event: QueuedEvent,
  afterUserId: string,
): Promise<string[]> {
  const { database, now } = context;
  const userIds = await selectRecipientIds(database, event, { afterUserId, limit: RECIPIENT_BATCH_SIZE });
  if (userIds.length === 0) {
    return [];
  }

  await upsertNotifications(database, event, userIds);
  const hasPushes = await insertPendingPushes(database, event, userIds, {
    dueAt: now,
    groupedCommentDueAt: addMilliseconds(now, GROUPED_COMMENT_DELAY_MS),
  });
  if (hasPushes) {
    await enqueueJob(context, sendPushesJobType, {});
  }
  return userIds;
}

/** Writes the event's inbox rows and pending pushes, one transaction per batch. A repeated call adds only what is missing. */
export async function notifyRecipients(context: Context, event: QueuedEvent): Promise<void> {
  let userIds: string[] = [];
  do {
    const afterUserId = userIds.at(-1) ?? '';
    userIds = await runTransaction(context, (scope) => notifyRecipientBatch(scope, event, afterUserId));
  } while (userIds.length === RECIPIENT_BATCH_SIZE);
}
