import {
  executeStatement,
  insertRow,
  selectRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import { LIMITS } from '../../limits.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';

export interface ReactionTargetRow {
  /** The post's title, or the start of its text. */
  label: string;
  isLiked: SqlBoolean;
}

export function findVisibleReactionTarget(
  database: Database,
  userId: string,
  postId: string,
): Promise<ReactionTargetRow | undefined> {
  return selectRow<ReactionTargetRow>(
    database,
    `SELECT COALESCE(content_items.title, posts.link_title, LEFT(posts.body, ${LIMITS.titleLength})) AS label,
       EXISTS (SELECT 1 FROM likes WHERE post_id = posts.id AND user_id = viewer.id) AS isLiked
     FROM content_items JOIN posts ON posts.id = content_items.id ${buildVisibilityJoin(userId)}
     WHERE content_items.id = ?`,
    [postId],
  );
}

/** Returns the new count, or undefined when the post has been deleted. */
export async function changeLikeCount(
  database: Database,
  postId: string,
  delta: 1 | -1,
): Promise<number | undefined> {
  // LAST_INSERT_ID(value) returns the count with the update, which saves a round trip while the post's row is locked.
  const result = await executeStatement(
    database,
    'UPDATE posts SET like_count = LAST_INSERT_ID(like_count + ?) WHERE id = ?',
    [delta, postId],
  );
  return result.affectedRows === 1 ? result.insertId : undefined;
}

export function insertLike(database: Database, postId: string, userId: string, now: Date): Promise<void> {
  return insertRow(database, 'likes', { post_id: postId, user_id: userId, created_at: now });
}

export async function deleteLike(database: Database, postId: string, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM likes WHERE post_id = ? AND user_id = ?', [postId, userId]);
}
