import { buildCursorCondition, executeStatement, selectRows, type Database } from '../../database/sql.ts';
import type { NamePageQuery } from '../../http/pagination.ts';
import type { PersonRow } from '../members/person.ts';

/** Returns the condition under which one user has not blocked another. Both arguments are SQL expressions. */
export function buildNotBlockedCondition(blockerId: string, blockedId: string): string {
  return `NOT EXISTS (SELECT 1 FROM user_blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId})`;
}

export function selectBlockedPeople(database: Database, blockerId: string, { cursor, limit }: NamePageQuery) {
  return selectRows<PersonRow>(
    database,
    `SELECT users.id, users.name, users.photo_file_id AS photoFileId
     FROM user_blocks JOIN users ON users.id = user_blocks.blocked_id
     WHERE user_blocks.blocker_id = ? AND ${buildCursorCondition(['users.name', 'users.id'], 'ASC', cursor)}
     ORDER BY users.name, users.id LIMIT ${limit + 1}`,
    [blockerId],
  );
}

export async function insertBlock(
  database: Database,
  { blockerId, blockedId, createdAt }: { blockerId: string; blockedId: string; createdAt: Date },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE created_at = created_at`,
    [blockerId, blockedId, createdAt],
  );
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM user_blocks WHERE blocker_id = ? AND blocked_id = ?', [
    blockerId,
    blockedId,
  ]);
}
