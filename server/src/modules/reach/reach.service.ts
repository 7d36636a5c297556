import type { Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { presentAdminAudience } from '../content/content.presenter.ts';
import { findMustReadState } from './highlights.repository.ts';
import { getNextReminderAt } from './must-reads.service.ts';
import {
  countAudienceByTag,
  countConfirmationsByTag,
  countReactionsByTag,
  countViewsByTag,
  type ActivityCountRow,
} from './reach.repository.ts';
import type { PostReach, ReachCounts } from './reach.schemas.ts';

const ZERO_COUNTS: ReachCounts = {
  audienceCount: 0,
  seenCount: 0,
  openedCount: 0,
  likeCount: 0,
  commentCount: 0,
  confirmedCount: 0,
};

export async function getPostReach({ database, now }: Context, postId: string): Promise<PostReach> {
  const post = requireFound(await findMustReadState(database, postId), 'post', postId);
  const audience = presentAdminAudience(post);
  // Each of these can read every member, so they run at the same time.
  const [audienceRows, ...activityRowLists] = await Promise.all([
    countAudienceByTag(database, audience),
    countViewsByTag(database, postId, audience),
    countConfirmationsByTag(database, postId, audience),
    countReactionsByTag(database, postId, audience),
  ]);
  const countRows: ActivityCountRow[] = [
    ...audienceRows.map(({ tag, audienceCount }) => ({ tagId: tag?.id ?? null, audienceCount })),
    ...activityRowLists.flat(),
  ];

  const countsByTagId = new Map<string | null, ReachCounts>();
  const getCounts = (tagId: string | null) => countsByTagId.get(tagId) ?? ZERO_COUNTS;
  for (const { tagId, ...counts } of countRows) {
    countsByTagId.set(tagId, { ...getCounts(tagId), ...counts });
  }

  return {
    total: getCounts(null),
    tags: audienceRows.flatMap(({ tag }) => (tag ? [{ ...tag, ...getCounts(tag.id) }] : [])),
    nextReminderAt: getNextReminderAt(post.remindedAt, now),
  };
}
