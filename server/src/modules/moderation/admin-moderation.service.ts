import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { getContentLabel } from '../audit/content-events.service.ts';
import { lockUsers } from '../members/members.repository.ts';
import { getActorPointsChange } from '../points/ledger.service.ts';
import { getAdminPost } from '../posts/admin-posts.service.ts';
import { findComment, selectComments } from '../posts/comments.repository.ts';
import type { Comment, CommentResult } from '../posts/comments.schemas.ts';
import { eraseComment, presentComment, presentCommentPage } from '../posts/comments.service.ts';
import type { ReportedComment, ReportReason } from './moderation.schemas.ts';
import { markReportsDismissed, selectReportedComments } from './reports.repository.ts';

/** Returns the most frequent reason first. */
function countReasons(reasons: ReportReason[]): ReportedComment['reasons'] {
  return [...new Set(reasons)]
    .map((reason) => ({ reason, reportCount: reasons.filter((other) => other === reason).length }))
    .toSorted(
      (left, right) => right.reportCount - left.reportCount || left.reason.localeCompare(right.reason),
    );
}

export async function listReportedComments(
  context: Context,
  query: InstantPageQuery,
): Promise<Page<ReportedComment>> {
  const rows = await selectReportedComments(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.firstReportedAt, row.id]);
  return mapPage(page, (row) => ({
    id: row.id,
    comment: presentComment(context, row),
    postTitle: row.postTitle,
    reasons: countReasons(row.reasons),
    firstReportedAt: row.firstReportedAt,
  }));
}

/** Lists every comment of any post, whatever the admin's own tags and blocks. */
export async function listAdminComments(
  context: ActorContext,
  postId: string,
  query: InstantPageQuery,
): Promise<Page<Comment>> {
  await getAdminPost(context, postId);
  return presentCommentPage(context, await selectComments(context.database, { postId }, query), query.limit);
}

async function getComment(context: Context, id: string): Promise<Comment> {
  return presentComment(context, requireFound(await findComment(context.database, id), 'comment', id));
}

/** The author's lock serialises every deletion of their comments, so the comment is read again under it. */
async function lockComment(context: ActorContext, id: string): Promise<Comment> {
  const { userId } = await getComment(context, id);
  await lockUsers(context.database, [context.actor.id, userId]);
  return getComment(context, id);
}

export async function removeComment(context: ActorContext, id: string): Promise<CommentResult> {
  const comment = await lockComment(context, id);
  const { userId, postId } = comment;

  const result = await eraseComment(context, comment);
  const title = await getContentLabel(context, postId);
  await recordAuditEvent(context, { action: 'comment_removed', memberId: userId, title });
  return { ...result, ...(await getActorPointsChange(context, { userId, amount: result.pointsDelta })) };
}

export async function dismissReports(context: ActorContext, commentId: string): Promise<void> {
  const { userId, postId } = await lockComment(context, commentId);
  if ((await markReportsDismissed(context.database, commentId)) === 0) {
    throw new ConflictError({
      code: 'no_open_reports',
      userMessage: 'These reports have already been dealt with',
      logMessage: `comment ${commentId} has no open report`,
    });
  }
  const title = await getContentLabel(context, postId);
  await recordAuditEvent(context, { action: 'reports_dismissed', memberId: userId, title });
}
