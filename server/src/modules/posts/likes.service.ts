import type { ActorContext } from '../../context.ts';
import { isMysqlError } from '../../database/errors.ts';
import { ConflictError, NotFoundError, requireFound } from '../../http/errors.ts';
import { awardActorPoints, reversePoints } from '../points/ledger.service.ts';
import { deleteLike, insertLike } from './likes.repository.ts';
import { changePostCounter, lockUserAndFindVisiblePost } from './posts.repository.ts';
import type { LikeResult } from './posts.schemas.ts';

export async function likePost(context: ActorContext, postId: string): Promise<LikeResult> {
  const { database, actor, now } = context;
  const post = requireFound(await lockUserAndFindVisiblePost(database, actor.id, postId), 'post', postId);

  const pointsChange = await awardActorPoints(context, {
    reason: 'like',
    refId: postId,
    description: post.label || null,
  });
  await insertLike(database, postId, actor.id, now).catch((error: unknown) => {
    if (isMysqlError(error, 'ER_DUP_ENTRY')) {
      throw new ConflictError({
        code: 'already_liked',
        userMessage: 'You already like this post',
        logMessage: `user ${actor.id} already likes post ${postId}`,
      });
    }
    throw isMysqlError(error, 'ER_NO_REFERENCED_ROW_2') ? new NotFoundError('post', postId) : error;
  });
  const likeCount = requireFound(await changePostCounter(database, postId, 'like_count', 1), 'post', postId);
  return { isLiked: true, likeCount, ...pointsChange };
}

export async function unlikePost(context: ActorContext, postId: string): Promise<LikeResult> {
  const { database, actor } = context;
  requireFound(await lockUserAndFindVisiblePost(database, actor.id, postId), 'post', postId);

  const pointsChange = await reversePoints(context, { userId: actor.id, reason: 'like', refId: postId });
  if (!(await deleteLike(database, postId, actor.id))) {
    throw new ConflictError({
      code: 'not_liked',
      userMessage: 'You have not liked this post',
      logMessage: `user ${actor.id} does not like post ${postId}`,
    });
  }
  const likeCount = requireFound(await changePostCounter(database, postId, 'like_count', -1), 'post', postId);
  return { isLiked: false, likeCount, ...pointsChange };
}
