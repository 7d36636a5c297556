import {
  buildCursorCondition,
  escapeValue,
  executeStatement,
  selectRequiredRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import type { NamePageQuery } from '../../http/pagination.ts';
import type { Audience } from '../content/content.schemas.ts';
import { buildAudienceSetCondition } from '../content/visibility.repository.ts';
import type { PersonRow } from '../members/person.ts';

/** Holds when `viewer` (a `users` row) has confirmed the post `content_items`. */
export const IS_CONFIRMED = `EXISTS (SELECT 1 FROM must_read_confirmations
  WHERE post_id = content_items.id AND user_id = viewer.id)`;

export interface MustReadPost {
  id: string;
  audience: Audience;
}

/** Returns the source of a post's current audience: `users`, each with their row of `confirmations` or NULLs. */
function buildConfirmationSource({ id, audience }: MustReadPost): string {
  return `users LEFT JOIN must_read_confirmations AS confirmations
      ON confirmations.post_id = ${escapeValue(id)} AND confirmations.user_id = users.id
    WHERE ${buildAudienceSetCondition('users.id', audience)}`;
}

export function selectConfirmations(
  database: Database,
  post: MustReadPost,
  { isConfirmed, tagId, cursor, limit }: NamePageQuery & { isConfirmed: boolean; tagId?: string },
) {
  const tagCondition = tagId
    ? `EXISTS (SELECT 1 FROM user_tags WHERE user_id = users.id AND tag_id = ${escapeValue(tagId)})`
    : 'TRUE';
  return selectRows<PersonRow & { confirmedAt: Date | null }>(
    database,
    `SELECT users.id, users.name, users.photo_file_id AS photoFileId, confirmations.confirmed_at AS confirmedAt
     FROM ${buildConfirmationSource(post)}
       AND confirmations.user_id IS ${isConfirmed ? 'NOT NULL' : 'NULL'} AND ${tagCondition}
       AND ${buildCursorCondition(['users.name', 'users.id'], 'ASC', cursor)}
     ORDER BY users.name, users.id LIMIT ${limit + 1}`,
  );
}

export async function countUnconfirmedMembers(database: Database, post: MustReadPost): Promise<number> {
  const { memberCount } = await selectRequiredRow<{ memberCount: number }>(
    database,
    `SELECT COUNT(*) AS memberCount FROM ${buildConfirmationSource(post)} AND confirmations.user_id IS NULL`,
  );
  return memberCount;
}

/** A repeated confirmation keeps the time of the first. */
export async function insertConfirmation(
  database: Database,
  postId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO must_read_confirmations (post_id, user_id, confirmed_at) VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE confirmed_at = confirmed_at`,
    [postId, userId, now],
  );
}

export async function deleteConfirmations(database: Database, postId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM must_read_confirmations WHERE post_id = ?', [postId]);
}

/** Also drops its push, if that is still waiting for the end of quiet hours. */
export async function markMustReadNotificationRead(
  database: Database,
  postId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE notifications SET is_read = TRUE WHERE subject_id = ? AND kind = 'must_read' AND user_id = ?",
    [postId, userId],
  );
}
