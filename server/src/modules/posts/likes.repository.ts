import { executeStatement, insertRow, type Database } from '../../database/sql.ts';

export function insertLike(database: Database, postId: string, userId: string, now: Date): Promise<void> {
  return insertRow(database, 'likes', { post_id: postId, user_id: userId, created_at: now });
}

export async function deleteLike(database: Database, postId: string, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM likes WHERE post_id = ? AND user_id = ?', [postId, userId]);
}
