import type { Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { getNextReminderAt } from './must-reads.service.ts';
import { countReach, countReachByTag, findReportedPost } from './reach.repository.ts';
import type { PostReach } from './reach.schemas.ts';

export async function getPostReach({ database, now }: Context, postId: string): Promise<PostReach> {
  const post = requireFound(await findReportedPost(database, postId), 'post', postId);
  const [total, tags] = await Promise.all([countReach(database, post), countReachByTag(database, post)]);
  return { total, tags, nextReminderAt: getNextReminderAt(post.remindedAt, now) };
}
