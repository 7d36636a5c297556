import type { Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { findMustReadState } from './highlights.repository.ts';
import { getNextReminderAt } from './must-reads.service.ts';
import { countReach, countReachByTag } from './reach.repository.ts';
import type { PostReach } from './reach.schemas.ts';

export async function getPostReach({ database, now }: Context, postId: string): Promise<PostReach> {
  const { remindedAt } = requireFound(await findMustReadState(database, postId), 'post', postId);
  return {
    total: await countReach(database, postId),
    tags: await countReachByTag(database, postId),
    nextReminderAt: getNextReminderAt(remindedAt, now),
  };
}
