import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  executeStatement,
  insertRows,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import type { NamePageQuery } from '../../http/pagination.ts';
import { USER_COLUMNS, type UserRow } from '../members/members.repository.ts';
import type { Tag } from '../tags/tags.schemas.ts';
import type { Changes, MissingMember, TagName } from './imports.schemas.ts';

export interface UserTag {
  userId: string;
  tagId: string;
}

export function selectAllTags(database: Database): Promise<Tag[]> {
  return selectRows<Tag>(database, 'SELECT id, name, dimension FROM tags');
}

/** Compares with the column's collation, and keeps the tag from being deleted until the transaction ends. */
export async function lockTagIdByName(database: Database, { dimension, name }: TagName) {
  const sql = 'SELECT id FROM tags WHERE dimension = ? AND name = ? FOR SHARE';
  return (await selectRow<{ id: string }>(database, sql, [dimension, name]))?.id;
}

export async function selectUsersByEmail(
  database: Database,
  emails: string[],
): Promise<Map<string, UserRow>> {
  const users = await selectRows<UserRow>(
    database,
    `SELECT ${USER_COLUMNS} FROM users WHERE email IN (${buildValueList(emails)})`,
  );
  return new Map(users.map((user) => [user.email, user]));
}

function buildMissingCondition(importId: string): string {
  return `users.is_active AND NOT EXISTS (SELECT 1 FROM member_import_rows
    WHERE member_import_rows.email = users.email AND import_id = ${escapeValue(importId)})`;
}

export async function countMissingMembers(database: Database, importId: string): Promise<number> {
  const { rowCount } = await selectRequiredRow<{ rowCount: number }>(
    database,
    `SELECT COUNT(*) AS rowCount FROM users WHERE ${buildMissingCondition(importId)}`,
  );
  return rowCount;
}

export function selectMissingMembers(database: Database, importId: string, { cursor, limit }: NamePageQuery) {
  return selectRows<Omit<MissingMember, 'photoUrl'>>(
    database,
    `SELECT id, name, photo_file_id AS photoFileId, email, kind, role FROM users
     WHERE ${buildMissingCondition(importId)} AND ${buildCursorCondition(['name', 'id'], 'ASC', cursor)}
     ORDER BY name, id LIMIT ${limit + 1}`,
  );
}

/** Of `userIds`, marks those who are missing from the file and are not super admins. Returns their number. */
export async function insertDeactivations(database: Database, importId: string, userIds: string[]) {
  const { affectedRows } = await executeStatement(
    database,
    `INSERT INTO member_import_users (import_id, relation, user_id)
     SELECT ${escapeValue(importId)}, 'to_deactivate', id FROM users
     WHERE id IN (${buildValueList(userIds)}) AND role <> 'superadmin' AND ${buildMissingCondition(importId)}`,
  );
  return affectedRows;
}

/** Removes up to `limit` of the marked users from the import and returns their ids. */
export async function takeDeactivations(
  database: Database,
  importId: string,
  limit: number,
): Promise<string[]> {
  const clauses = `FROM member_import_users WHERE import_id = ? AND relation = 'to_deactivate'
    ORDER BY user_id LIMIT ${limit}`;
  const rows = await selectRows<{ userId: string }>(database, `SELECT user_id AS userId ${clauses}`, [
    importId,
  ]);
  await executeStatement(database, `DELETE ${clauses}`, [importId]);
  return rows.map((row) => row.userId);
}

export async function insertImportedUsers(
  database: Database,
  importId: string,
  users: { id: string; email: string; changes: Changes }[],
  createdAt: Date,
): Promise<void> {
  await insertRows(
    database,
    'users',
    users.map(({ id, email, changes }) => ({
      id,
      email,
      name: changes.name?.to,
      role: 'member',
      kind: changes.kind?.to ?? 'employee',
      phone: changes.phone?.to,
      birthday_day: changes.birthday?.to.day,
      birthday_month: changes.birthday?.to.month,
      is_birthday_hidden: changes.birthday !== undefined,
      created_at: createdAt,
    })),
  );
  await insertRows(
    database,
    'member_import_users',
    users.map(({ id }) => ({ import_id: importId, relation: 'created', user_id: id })),
  );
}

export async function insertUserTags(database: Database, userTags: UserTag[]): Promise<void> {
  if (userTags.length > 0) {
    const rows = userTags.map(({ userId, tagId }) => `ROW(${escapeValue([userId, tagId])})`);
    await executeStatement(
      database,
      `INSERT INTO user_tags (user_id, tag_id, listed_birthday)
       SELECT added.user_id, added.tag_id, users.listed_birthday
       FROM (VALUES ${rows.join()}) AS added (user_id, tag_id)
       JOIN users ON users.id = CONVERT(added.user_id USING ascii) COLLATE ascii_bin
       ON DUPLICATE KEY UPDATE tag_id = user_tags.tag_id`,
    );
  }
}

export async function deleteUserTags(database: Database, userTags: UserTag[]): Promise<void> {
  if (userTags.length > 0) {
    await executeStatement(database, 'DELETE FROM user_tags WHERE (user_id, tag_id) IN (?)', [
      userTags.map(({ userId, tagId }) => [userId, tagId]),
    ]);
  }
}
