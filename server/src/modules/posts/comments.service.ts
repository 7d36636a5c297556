import type { ActorContext, Context } from '../../context.ts';
import { ForbiddenError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { requireVisibleContent } from '../content/content.service.ts';
import { lockUsers } from '../members/members.repository.ts';
import { presentPerson } from '../members/person.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import { awardPoints, reversePoints } from '../points/ledger.service.ts';
import {
  findVisibleComment,
  insertComment,
  markCommentDeleted,
  selectComments,
  type CommentRow,
} from './comments.repository.ts';
import type { Comment, CommentResult } from './comments.schemas.ts';
import { changePostCounter, findVisibleReactionTarget } from './posts.repository.ts';

function presentComment(context: Context, row: CommentRow): Comment {
  return { ...row, userId: row.author.id, author: presentPerson(context, row.author), deleted: false };
}

async function getComment(context: ActorContext, id: string): Promise<Comment> {
  const row = await findVisibleComment(context.database, context.actor.id, id);
  return presentComment(context, requireFound(row, 'comment', id));
}

export async function listComments(
  context: ActorContext,
  postId: string,
  query: InstantPageQuery,
): Promise<Page<Comment>> {
  await requireVisibleContent(context, 'post', postId);
  const rows = await selectComments(context.database, postId, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentComment(context, row));
}

export async function createComment(
  context: ActorContext,
  postId: string,
  text: string,
): Promise<CommentResult> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  const post = requireFound(await findVisibleReactionTarget(database, actor.id, postId), 'post', postId);

  const id = createId();
  const pointsChange = await awardPoints(context, {
    userId: actor.id,
    reason: 'comment',
    refId: id,
    description: post.label || null,
  });
  await queueNotification(context, { kind: 'comment', contentId: postId, commentId: id });
  const commentCount = requireFound(
    await changePostCounter(database, postId, 'comment_count', 1),
    'post',
    postId,
  );
  await insertComment(database, { id, postId, userId: actor.id, text, createdAt: now });
  return { ...(await getComment(context, id)), commentCount, ...pointsChange };
}

export async function deleteComment(context: ActorContext, id: string): Promise<CommentResult> {
  const { database, actor } = context;
  await lockUsers(database, [actor.id]);
  const comment = await getComment(context, id);
  if (comment.userId !== actor.id) {
    throw new ForbiddenError(`user ${actor.id} is not the author of comment ${id}`);
  }

  const { postId } = comment;
  const pointsChange = await reversePoints(context, { userId: actor.id, reason: 'comment', refId: id });
  const commentCount = requireFound(
    await changePostCounter(database, postId, 'comment_count', -1),
    'post',
    postId,
  );
  await markCommentDeleted(database, id);
  return { ...comment, text: '', deleted: true, commentCount, ...pointsChange };
}
