import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { addMilliseconds } from '../../lib/time.ts';
import { lockContentRow } from '../content/content.repository.ts';
import { updateContent } from '../content/content.service.ts';
import type { ScheduledItem } from '../content/schedule.ts';
import { lockPollRow, updateClosingTime } from '../polls/polls.repository.ts';
import { findMustReadState } from './highlights.repository.ts';

/** A poll that downtime delayed past its closing time stays open for as long as it was meant to. */
async function extendExpiredPoll(
  { database, now }: Context,
  pollId: string,
  scheduledAt: Date,
): Promise<void> {
  const poll = await lockPollRow(database, pollId);
  if (poll && poll.closesAt <= now) {
    const durationMs = poll.closesAt.getTime() - scheduledAt.getTime();
    await updateClosingTime(database, pollId, addMilliseconds(now, durationMs));
  }
}

/** Does nothing when the item has been postponed, unscheduled, published or deleted since the job was queued. */
export function publishScheduledItem(context: Context, { kind, contentId }: ScheduledItem): Promise<void> {
  return runTransaction(context, async (scope) => {
    const item = await lockContentRow(scope.database, kind, contentId);
    if (!item?.scheduledAt || item.scheduledAt > scope.now) {
      return;
    }
    if (kind === 'poll') {
      await extendExpiredPoll(scope, contentId, item.scheduledAt);
    }
    const post = await findMustReadState(scope.database, contentId);
    await updateContent(scope, kind, contentId, {
      status: 'published',
      isMustRead: Boolean(post?.isMustRead),
    });
  });
}
