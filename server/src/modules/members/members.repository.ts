import {
  buildValueList,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { Language } from '../../i18n/i18n.ts';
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
  timeZoneChangedAt: Date | null;
  locale: string | null;
  language: Language;
  isProfileComplete: SqlBoolean;
  invitedAt: Date | null;
  lastSignedInAt: Date | null;
  endDate: string | null;
  termsAcceptedAt: Date | null;
  createdAt: Date;
  tags: Tag[] | null;
}

export const USER_COLUMNS = `users.id, users.email, users.name, users.phone, users.birthday_day AS birthdayDay,
  users.birthday_month AS birthdayMonth, users.is_birthday_hidden AS isBirthdayHidden,
  users.photo_file_id AS photoFileId, users.role, users.kind, users.is_active AS isActive,
  users.point_balance AS pointBalance, users.time_zone AS timeZone,
  users.time_zone_changed_at AS timeZoneChangedAt, users.locale, users.language,
  users.is_profile_complete AS isProfileComplete, users.invited_at AS invitedAt,
  users.last_signed_in_at AS lastSignedInAt, users.created_at AS createdAt,
  users.end_date AS endDate, users.terms_accepted_at AS termsAcceptedAt,
  (SELECT JSON_ARRAYAGG(JSON_OBJECT('id', tags.id, 'name', tags.name, 'dimension', tags.dimension))
   FROM user_tags JOIN tags ON tags.id = user_tags.tag_id WHERE user_tags.user_id = users.id) AS tags`;

/** A deleted account is not found. */
export function findUser(database: Database, id: string): Promise<UserRow | undefined> {
  return selectRow<UserRow>(
    database,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = ? AND deleted_at IS NULL`,
    [id],
  );
}

export async function findUserIdByEmail(database: Database, email: string): Promise<string | undefined> {
  const row = await selectRow<{ id: string }>(database, 'SELECT id FROM users WHERE email = ?', [email]);
  return row?.id;
}

export function insertUser(
  database: Database,
  user: { id: string; email: string; name: string; role: Role; kind: UserKind; createdAt: Date },
): Promise<void> {
  const { createdAt, ...columnValues } = user;
  return insertRow(database, 'users', { ...columnValues, created_at: createdAt });
}

type BooleanField = 'isBirthdayHidden' | 'isActive' | 'isProfileComplete';
type UserChanges = Partial<
  Omit<UserRow, 'id' | 'pointBalance' | 'createdAt' | 'tags' | BooleanField> & Record<BooleanField, boolean>
>;

export function updateUserRow(database: Database, id: string, changes: UserChanges): Promise<void> {
  return updateRow(database, 'users', id, {
    email: changes.email,
    name: changes.name,
    phone: changes.phone,
    birthday_day: changes.birthdayDay,
    birthday_month: changes.birthdayMonth,
    is_birthday_hidden: changes.isBirthdayHidden,
    photo_file_id: changes.photoFileId,
    role: changes.role,
    kind: changes.kind,
    is_active: changes.isActive,
    time_zone: changes.timeZone,
    time_zone_changed_at: changes.timeZoneChangedAt,
    locale: changes.locale,
    language: changes.language,
    is_profile_complete: changes.isProfileComplete,
    invited_at: changes.invitedAt,
    last_signed_in_at: changes.lastSignedInAt,
    end_date: changes.endDate,
    terms_accepted_at: changes.termsAcceptedAt,
  });
}

export async function replaceUserTags(database: Database, userId: string, tagIds: string[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM user_tags WHERE user_id = ?', [userId]);
  await executeStatement(
    database,
    `INSERT INTO user_tags (user_id, tag_id, listed_birthday)
     SELECT users.id, tags.id, listed_birthday FROM users JOIN tags
     WHERE users.id = ? AND tags.id IN (${buildValueList(tagIds)})`,
    [userId],
  );
}

/** Locks the rows in id order. A transaction calls it once, for every user involved, before any other write or lock. */
export async function lockUsers(database: Database, userIds: string[]): Promise<void> {
  // Through users_id_birthday, MySQL would lock that index before the row, while an update locks the row first.
  const sql = 'SELECT id FROM users FORCE INDEX (PRIMARY) WHERE id IN (?) ORDER BY id FOR UPDATE';
  await selectRows(database, sql, [userIds]);
}
