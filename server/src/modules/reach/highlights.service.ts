import type { Context } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { assertFutureInstant } from '../../http/future-instant.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import type { Post, UpdatePostInput } from '../posts/posts.schemas.ts';
import { deleteConfirmations } from './confirmations.repository.ts';
import { incrementMustReadRevision, updateHighlights } from './highlights.repository.ts';

/**
 * Applies the must-read and pin fields of `input` to a post whose other fields are already saved. `previousPost` is
 * the post before an edit.
 */
export async function saveHighlights(
  context: Context,
  post: Post,
  input: UpdatePostInput,
  previousPost?: Post,
): Promise<void> {
  const { database, now } = context;
  const { isMustRead = post.mustRead !== null, pinnedUntil = post.pinnedUntil } = input;
  const { isUrgent = isMustRead && post.mustRead?.isUrgent, shouldAskAgain, shouldNotify = true } = input;

  if ((isMustRead || pinnedUntil) && post.title === null) {
    throw new InvalidInputError({ title: 'must not be empty for a must-read or pinned post' });
  }
  if (!isMustRead && (isUrgent || shouldAskAgain)) {
    throw new InvalidInputError({ isMustRead: 'must be true when isUrgent or shouldAskAgain is true' });
  }
  if (pinnedUntil) {
    assertFutureInstant('pinnedUntil', pinnedUntil, now);
  }
  if (pinnedUntil && post.schedule && pinnedUntil <= post.schedule.publishAt) {
    throw new InvalidInputError({ pinnedUntil: `${pinnedUntil.toISOString()} is not after scheduledAt` });
  }

  const pinnedAt = pinnedUntil && !post.pinnedUntil ? now : undefined;
  await updateHighlights(database, post.id, { isMustRead, isUrgent, pinnedAt, pinnedUntil });
  if (shouldAskAgain) {
    await incrementMustReadRevision(database, post.id);
    await deleteConfirmations(database, post.id);
  }
  // A first publication queues its own notification.
  const isNewRequest = shouldAskAgain || (isMustRead && !post.mustRead);
  if (isNewRequest && previousPost?.publishedAt && shouldNotify) {
    await queueNotification(context, { kind: 'must_read', contentId: post.id });
  }
}
