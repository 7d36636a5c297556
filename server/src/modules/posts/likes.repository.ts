import { executeStatement, insertRow, type Database } from '../../database/sql.ts';

export function insertLike(database: Database, postId: string, userId: string, now: Date): Promise<void> {
  return insertRow(database, 'likes', { post_id: postId, user_id: userId, created_at: now });
}

/** Returns whether the like existed. */
export async function deleteLike(database: Database, postId: string, userId: string): Promise<boolean> {
  const result = await executeStatement(database, 'DELETE FROM likes WHERE post_id = ? AND user_id = ?', [
    postId,
    userId,
  ]);
  return result.affectedRows === 1;
}
