import {
  buildCursorCondition,
  executeStatement,
  selectRequiredRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { COMMENT_COLUMNS, COMMENT_TABLES, type CommentRow } from '../posts/comments.repository.ts';
import { POST_LABEL } from '../posts/posts.repository.ts';
import type { ReportReason } from './moderation.schemas.ts';

export interface ReportedCommentRow extends CommentRow {
  postTitle: string | null;
  /** One element per open report. */
  reasons: ReportReason[];
  firstReportedAt: Date;
}

// A report can commit just after its comment was deleted, so the comment's state is checked too.
const OPEN_REPORTS = `comment_reports JOIN comments ON comments.id = comment_reports.comment_id
  WHERE comment_reports.is_dismissed = FALSE AND comments.is_deleted = FALSE`;

/** The subquery for the length of the queue: a comment counts once, however many members reported it. */
export const REPORTED_COMMENT_COUNT = `(SELECT COUNT(DISTINCT comment_id) FROM ${OPEN_REPORTS})`;

export async function countReportedComments(database: Database): Promise<number> {
  const { commentCount } = await selectRequiredRow<{ commentCount: number }>(
    database,
    `SELECT ${REPORTED_COMMENT_COUNT} AS commentCount`,
  );
  return commentCount;
}

export function selectReportedComments(database: Database, { cursor, limit }: InstantPageQuery) {
  return selectRows<ReportedCommentRow>(
    database,
    `SELECT ${COMMENT_COLUMNS}, NULLIF(${POST_LABEL}, '') AS postTitle, reports.reasons,
       reports.first_reported_at AS firstReportedAt
     FROM ${COMMENT_TABLES}
     JOIN (SELECT comment_id, JSON_ARRAYAGG(reason) AS reasons, MIN(comment_reports.created_at) AS first_reported_at
           FROM ${OPEN_REPORTS} GROUP BY comment_id) AS reports ON reports.comment_id = comments.id
     JOIN posts ON posts.id = comments.post_id
     JOIN content_items ON content_items.id = posts.id
     WHERE ${buildCursorCondition(['reports.first_reported_at', 'comments.id'], 'ASC', cursor)}
     ORDER BY reports.first_reported_at, comments.id LIMIT ${limit + 1}`,
  );
}

/** A member's second report of a comment changes nothing. */
export async function insertReport(
  database: Database,
  report: { commentId: string; reporterId: string; reason: ReportReason; createdAt: Date },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO comment_reports (comment_id, reporter_id, reason, created_at) VALUES (?, ?, ?, ?)
     ON DUPLICATE KEY UPDATE reason = reason`,
    [report.commentId, report.reporterId, report.reason, report.createdAt],
  );
}

/** Returns the number of reports that were open. */
export async function markReportsDismissed(database: Database, commentId: string): Promise<number> {
  const { affectedRows } = await executeStatement(
    database,
    'UPDATE comment_reports SET is_dismissed = TRUE WHERE comment_id = ? AND is_dismissed = FALSE',
    [commentId],
  );
  return affectedRows;
}

export async function deleteReports(database: Database, commentId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM comment_reports WHERE comment_id = ?', [commentId]);
}
