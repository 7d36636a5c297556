import type { ActorContext } from '../../context.ts';
import { isMysqlError } from '../../database/errors.ts';
import { ConflictError, NotFoundError, requireFound } from '../../http/errors.ts';
import { lockUsers } from '../members/members.repository.ts';
import { awardActorPoints, reversePoints } from '../points/ledger.service.ts';
import { deleteLike, insertLike } from './likes.repository.ts';
import { changePostCounter, findVisibleReactionTarget } from './posts.repository.ts';
import type { LikeResult } from './posts.schemas.ts';

export async function likePost(context: ActorContext, postId: string): Promise<LikeResult> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  const post = requireFound(await findVisibleReactionTarget(database, actor.id, postId), 'post', postId);
  if (post.isLiked) {
    throw new ConflictError({
      code: 'already_liked',
      userMessage: 'You already like this post',
      logMessage: `user ${actor.id} already likes post ${postId}`,
    });
  }

  const pointsChange = await awardActorPoints(context, {
    reason: 'like',
    refId: postId,
    description: post.label || null,
  });
  await insertLike(database, postId, actor.id, now).catch((error: unknown) => {
    throw isMysqlError(error, 'ER_NO_REFERENCED_ROW_2') ? new NotFoundError('post', postId) : error;
  });
  const likeCount = requireFound(await changePostCounter(database, postId, 'like_count', 1), 'post', postId);
  return { isLiked: true, likeCount, ...pointsChange };
}

export async function unlikePost(context: ActorContext, postId: string): Promise<LikeResult> {
  const { database, actor } = context;
  await lockUsers(database, [actor.id]);
  const post = requireFound(await findVisibleReactionTarget(database, actor.id, postId), 'post', postId);
  if (!post.isLiked) {
    throw new ConflictError({
      code: 'not_liked',
      userMessage: 'You have not liked this post',
      logMessage: `user ${actor.id} does not like post ${postId}`,
    });
  }

  const pointsChange = await reversePoints(context, { userId: actor.id, reason: 'like', refId: postId });
  await deleteLike(database, postId, actor.id);
  const likeCount = requireFound(await changePostCounter(database, postId, 'like_count', -1), 'post', postId);
  return { isLiked: false, likeCount, ...pointsChange };
}
