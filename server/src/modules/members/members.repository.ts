import {
  executeStatement,
  insertRow,
  insertRows,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { Role, UserKind } from '../../lib/schemas.ts';
import type { Tag } from '../tags/tags.schemas.ts';

export interface UserRow {
  id: string;
  email: string;
  name: string;
  phone: string | null;
  birthdayDay: number | null;
  birthdayMonth: number | null;
  isBirthdayHidden: SqlBoolean;
  photoFileId: string | null;
  role: Role;
  kind: UserKind;
  isActive: SqlBoolean;
  pointBalance: number;
  timeZone: string | null;
  locale: string | null;
  isProfileComplete: SqlBoolean;
  invitedAt: Date | null;
  lastSignedInAt: Date | null;
  createdAt: Date;
  tags: Tag[] | null;
}

const USER_COLUMNS = `users.id, users.email, users.name, users.phone, users.birthday_day AS birthdayDay,
  users.birthday_month AS birthdayMonth, users.is_birthday_hidden AS isBirthdayHidden,
  users.photo_file_id AS photoFileId, users.role, users.kind, users.is_active AS isActive,
  users.point_balance AS pointBalance, users.time_zone AS timeZone, users.locale,
  users.is_profile_complete AS isProfileComplete, users.invited_at AS invitedAt,
  users.last_signed_in_at AS lastSignedInAt, users.created_at AS createdAt,
  (SELECT JSON_ARRAYAGG(JSON_OBJECT('id', tags.id, 'name', tags.name, 'dimension', tags.dimension))
   FROM user_tags JOIN tags ON tags.id = user_tags.tag_id WHERE user_tags.user_id = users.id) AS tags`;

export function findUser(database: Database, id: string): Promise<UserRow | undefined> {
  return selectRow<UserRow>(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = ?`, [id]);
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return selectRow<UserRow>(database, `SELECT ${USER_COLUMNS} FROM users WHERE email = ?`, [email]);
}

export function insertUser(
  database: Database,
  user: { id: string; email: string; name: string; role: Role; kind: UserKind; createdAt: Date },
): Promise<void> {
  const { createdAt, ...columnValues } = user;
  return insertRow(database, 'users', { ...columnValues, created_at: createdAt });
}

export async function replaceUserTags(database: Database, userId: string, tagIds: string[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM user_tags WHERE user_id = ?', [userId]);
  await insertRows(
    database,
    'user_tags',
    tagIds.map((tagId) => ({ user_id: userId, tag_id: tagId })),
  );
}

/** Locks the rows in id order. A transaction calls it once, for every user involved, before any other write or lock. */
export async function lockUsers(database: Database, userIds: string[]): Promise<void> {
  await selectRows(database, 'SELECT id FROM users WHERE id IN (?) ORDER BY id FOR UPDATE', [userIds]);
}
