import {
  buildCursorCondition,
  escapeValue,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildPersonColumn, type PersonRow } from '../members/person.ts';
import { buildNotBlockedCondition } from '../moderation/blocks.repository.ts';

export interface CommentRow {
  id: string;
  postId: string;
  author: PersonRow;
  text: string;
  createdAt: Date;
}

/** Selects a `CommentRow` from `COMMENT_TABLES`. */
export const COMMENT_COLUMNS = `comments.id, comments.post_id AS postId, ${buildPersonColumn('author')} AS author,
  comments.text, comments.created_at AS createdAt`;
export const COMMENT_TABLES = 'comments JOIN users AS author ON author.id = comments.user_id';

/** With `viewerId`, leaves out the comments of those whom that user has blocked. */
export function selectComments(
  database: Database,
  { postId, viewerId }: { postId: string; viewerId?: string },
  { cursor, limit }: InstantPageQuery,
): Promise<CommentRow[]> {
  return selectRows<CommentRow>(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM ${COMMENT_TABLES}
     WHERE comments.post_id = ? AND comments.is_deleted = FALSE
       AND ${viewerId ? buildNotBlockedCondition(escapeValue(viewerId), 'comments.user_id') : 'TRUE'}
       AND ${buildCursorCondition(['comments.created_at', 'comments.id'], 'ASC', cursor)}
     ORDER BY comments.created_at, comments.id LIMIT ${limit + 1}`,
    [postId],
  );
}

export function findComment(database: Database, id: string): Promise<CommentRow | undefined> {
  return selectRow<CommentRow>(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM ${COMMENT_TABLES} WHERE comments.id = ? AND comments.is_deleted = FALSE`,
    [id],
  );
}

export function findVisibleComment(
  database: Database,
  userId: string,
  id: string,
): Promise<CommentRow | undefined> {
  return selectRow<CommentRow>(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM ${COMMENT_TABLES}
     JOIN content_items ON content_items.id = comments.post_id ${buildVisibilityJoin(userId)}
     WHERE comments.id = ? AND comments.is_deleted = FALSE`,
    [id],
  );
}

export function insertComment(
  database: Database,
  comment: { id: string; postId: string; userId: string; text: string; createdAt: Date },
): Promise<void> {
  return insertRow(database, 'comments', {
    id: comment.id,
    post_id: comment.postId,
    user_id: comment.userId,
    text: comment.text,
    created_at: comment.createdAt,
  });
}

export function markCommentDeleted(database: Database, id: string): Promise<void> {
  return updateRow(database, 'comments', id, { is_deleted: true, text: '' });
}
