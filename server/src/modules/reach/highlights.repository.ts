import {
  buildCursorCondition,
  executeStatement,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { CONTENT_COLUMNS, type ContentRow } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { IS_CONFIRMED } from './confirmations.repository.ts';
import type { PinnedPost } from './reach.schemas.ts';

const PINNED_POST_COUNT = 3;

/** Few posts are pinned or must-read, so the join starts from their index in `posts`. */
function buildVisiblePostTables(userId: string): string {
  return `posts STRAIGHT_JOIN content_items ON content_items.id = posts.id ${buildVisibilityJoin(userId)}`;
}

function buildUnconfirmedPostSource(userId: string): string {
  return `${buildVisiblePostTables(userId)} WHERE posts.is_must_read = TRUE AND NOT ${IS_CONFIRMED}`;
}

export function selectUnconfirmedPosts(database: Database, userId: string, query: InstantPageQuery) {
  return selectRows<{ id: string; publishedAt: Date }>(
    database,
    `SELECT posts.id, content_items.published_at AS publishedAt FROM ${buildUnconfirmedPostSource(userId)}
       AND ${buildCursorCondition(['content_items.published_at', 'posts.id'], 'DESC', query.cursor)}
     ORDER BY content_items.published_at DESC, posts.id DESC LIMIT ${query.limit + 1}`,
  );
}

/** Returns what the Feed shows above its list. It is one statement because every launch of the app runs it. */
export async function getFeedHighlights(database: Database, userId: string, now: Date) {
  const rows = await selectRows<{ mustReadCount: number } & (PinnedPost | { id: null })>(
    database,
    `SELECT counts.mustReadCount, pins.id, pins.title, pins.pinnedUntil
     FROM (SELECT COUNT(*) AS mustReadCount FROM ${buildUnconfirmedPostSource(userId)}) AS counts
     LEFT JOIN (
       SELECT posts.id, content_items.title, posts.pinned_until AS pinnedUntil,
         GREATEST(posts.pinned_at, content_items.published_at) AS pinnedAt
       FROM ${buildVisiblePostTables(userId)} WHERE posts.pinned_until > ? AND content_items.title IS NOT NULL
       ORDER BY pinnedAt DESC, posts.id DESC LIMIT ${PINNED_POST_COUNT}
     ) AS pins ON TRUE
     ORDER BY pins.pinnedAt DESC, pins.id DESC`,
    [now],
  );
  return {
    mustReadCount: rows[0]?.mustReadCount ?? 0,
    pinnedPosts: rows.filter((row) => row.id !== null),
  };
}

export function findMustReadState(database: Database, postId: string) {
  return selectRow<ContentRow & { isMustRead: SqlBoolean; remindedAt: Date | null }>(
    database,
    `SELECT ${CONTENT_COLUMNS}, is_must_read AS isMustRead, reminded_at AS remindedAt
     FROM posts JOIN content_items USING (id) WHERE id = ?`,
    [postId],
  );
}

interface HighlightChanges {
  isMustRead?: boolean;
  isUrgent?: boolean;
  remindedAt?: Date;
  pinnedAt?: Date;
  pinnedUntil?: Date | null;
}

export function updateHighlights(
  database: Database,
  postId: string,
  changes: HighlightChanges,
): Promise<void> {
  return updateRow(database, 'posts', postId, {
    is_must_read: changes.isMustRead,
    is_urgent: changes.isUrgent,
    reminded_at: changes.remindedAt,
    pinned_at: changes.pinnedAt,
    pinned_until: changes.pinnedUntil,
  });
}

export async function incrementMustReadRevision(database: Database, postId: string): Promise<void> {
  const sql = 'UPDATE posts SET must_read_revision = must_read_revision + 1 WHERE id = ?';
  await executeStatement(database, sql, [postId]);
}
