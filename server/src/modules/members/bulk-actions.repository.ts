import { buildValueList, executeStatement, type Database } from '../../database/sql.ts';
import { LIMITS } from '../../limits.ts';

/** Returns the number of users who gained the tag. It skips those who have it or have reached the tag limit. */
export async function insertUsersTag(database: Database, userIds: string[], tagId: string): Promise<number> {
  const result = await executeStatement(
    database,
    `INSERT INTO user_tags (user_id, tag_id, listed_birthday)
     SELECT users.id, ?, users.listed_birthday
     FROM users LEFT JOIN user_tags AS held ON held.user_id = users.id
     WHERE users.id IN (${buildValueList(userIds)}) AND users.deleted_at IS NULL
     GROUP BY users.id HAVING COUNT(held.tag_id) < ? AND NOT MAX(held.tag_id <=> ?)`,
    [tagId, LIMITS.tagCount, tagId],
  );
  return result.affectedRows;
}

/** Returns the number of users who lost the tag. */
export async function deleteUsersTag(database: Database, userIds: string[], tagId: string): Promise<number> {
  const result = await executeStatement(
    database,
    `DELETE FROM user_tags WHERE tag_id = ? AND user_id IN (${buildValueList(userIds)})`,
    [tagId],
  );
  return result.affectedRows;
}

/** Also deletes the users' sessions, and with them their push tokens. Returns the number of users who were active. */
export async function deactivateUsers(database: Database, userIds: string[]): Promise<number> {
  const idList = buildValueList(userIds);
  const result = await executeStatement(
    database,
    `UPDATE users SET is_active = FALSE WHERE id IN (${idList}) AND is_active`,
  );
  await executeStatement(database, `DELETE FROM sessions WHERE user_id IN (${idList})`);
  return result.affectedRows;
}
