import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { getNextReminderAt } from './must-reads.service.ts';
import { countReach, countReachByTag, findReportedPost, type ReportedPost } from './reach.repository.ts';
import type { PostReach } from './reach.schemas.ts';

type ReachFigures = Pick<PostReach, 'total' | 'tags'>;

// Counting reads rows for every member of the audience, which is too slow to repeat for a large one.
const MIN_CACHED_AUDIENCE_COUNT = 2_000;
const figuresByPostVersion = new LRUCache<string, ReachFigures>({ max: 100, ttl: MINUTE_MS });

async function getReachFigures({ database }: Context, post: ReportedPost): Promise<ReachFigures> {
  const cacheKey = `${post.id}:${post.updatedAt.getTime()}`;
  const cachedFigures = figuresByPostVersion.get(cacheKey);
  if (cachedFigures) {
    return cachedFigures;
  }
  const [total, tags] = await Promise.all([countReach(database, post), countReachByTag(database, post)]);
  if (total.audienceCount >= MIN_CACHED_AUDIENCE_COUNT) {
    figuresByPostVersion.set(cacheKey, { total, tags });
  }
  return { total, tags };
}

export async function getPostReach(context: Context, postId: string): Promise<PostReach> {
  const post = requireFound(await findReportedPost(context.database, postId), 'post', postId);
  return {
    ...(await getReachFigures(context, post)),
    nextReminderAt: getNextReminderAt(post.remindedAt, context.now),
  };
}
