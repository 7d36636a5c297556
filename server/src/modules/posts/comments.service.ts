import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, ForbiddenError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { requireVisibleContent } from '../content/content.service.ts';
import { lockUsers } from '../members/members.repository.ts';
import { presentPerson } from '../members/person.ts';
import { deleteReports } from '../moderation/reports.repository.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import { awardActorPoints, reversePoints } from '../points/ledger.service.ts';
import {
  findVisibleComment,
  insertComment,
  markCommentDeleted,
  selectComments,
  type CommentRow,
} from './comments.repository.ts';
import type { Comment, CommentResult } from './comments.schemas.ts';
import { changePostCounter, lockUserAndFindVisiblePost } from './posts.repository.ts';

export function presentComment(context: Context, row: CommentRow): Comment {
  return { ...row, userId: row.author.id, author: presentPerson(context, row.author), deleted: false };
}

export function presentCommentPage(context: Context, rows: CommentRow[], limit: number): Page<Comment> {
  const page = buildPage(rows, limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentComment(context, row));
}

export async function getVisibleComment(context: ActorContext, id: string): Promise<Comment> {
  const row = await findVisibleComment(context.database, context.actor.id, id);
  return presentComment(context, requireFound(row, 'comment', id));
}

export async function listComments(
  context: ActorContext,
  postId: string,
  query: InstantPageQuery,
): Promise<Page<Comment>> {
  await requireVisibleContent(context, 'post', postId);
  const rows = await selectComments(context.database, { postId, viewerId: context.actor.id }, query);
  return presentCommentPage(context, rows, query.limit);
}

export async function createComment(
  context: ActorContext,
  postId: string,
  text: string,
): Promise<CommentResult> {
  const { database, actor, now } = context;
  const post = requireFound(await lockUserAndFindVisiblePost(database, actor.id, postId), 'post', postId);
  if (!post.areCommentsEnabled) {
    throw new ConflictError({
      code: 'comments_disabled',
      userMessage: 'Comments are off for this post',
      logMessage: `post ${postId} has comments disabled`,
    });
  }

  const id = createId();
  const pointsChange = await awardActorPoints(context, {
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
  return { ...(await getVisibleComment(context, id)), commentCount, ...pointsChange };
}

/** Call it with the author locked. The result holds the author's points. */
export async function eraseComment(context: Context, comment: Comment): Promise<CommentResult> {
  const { database } = context;
  const { id, postId, userId } = comment;
  const pointsChange = await reversePoints(context, { userId, reason: 'comment', refId: id });
  const commentCount = requireFound(
    await changePostCounter(database, postId, 'comment_count', -1),
    'post',
    postId,
  );
  await markCommentDeleted(database, id);
  await deleteReports(database, id);
  return { ...comment, text: '', deleted: true, commentCount, ...pointsChange };
}

export async function deleteComment(context: ActorContext, id: string): Promise<CommentResult> {
  const { database, actor } = context;
  await lockUsers(database, [actor.id]);
  const comment = await getVisibleComment(context, id);
  if (comment.userId !== actor.id) {
    throw new ForbiddenError(`user ${actor.id} is not the author of comment ${id}`);
  }
  return eraseComment(context, comment);
}
