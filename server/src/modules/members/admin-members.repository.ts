import {
  buildContainsPattern,
  buildCursorCondition,
  escapeValue,
  executeStatement,
  selectRequiredRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import type { UserCounts, UserFilters, UsersQuery } from './admin-members.schemas.ts';
import { USER_COLUMNS, type UserRow } from './members.repository.ts';

function buildUserConditions({ search, role, kind, tagId, active, hasSignedIn }: UserFilters): string {
  const pattern = search && escapeValue(buildContainsPattern(search.toLowerCase()));
  return [
    'deleted_at IS NULL',
    pattern && `(name LIKE ${pattern} OR email LIKE ${pattern})`,
    role && `role = ${escapeValue(role)}`,
    kind && `kind = ${escapeValue(kind)}`,
    tagId && `id IN (SELECT user_id FROM user_tags WHERE tag_id = ${escapeValue(tagId)})`,
    active !== undefined && `is_active = ${escapeValue(active)}`,
    hasSignedIn !== undefined && `last_signed_in_at IS ${hasSignedIn ? 'NOT NULL' : 'NULL'}`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

export function selectUsers(database: Database, query: UsersQuery): Promise<UserRow[]> {
  // The derived table reads only the users_name index, so whole rows are read for one page alone.
  return selectRows<UserRow>(
    database,
    `SELECT ${USER_COLUMNS}
     FROM (SELECT id FROM users WHERE ${buildUserConditions(query)}
             AND ${buildCursorCondition(['name', 'id'], 'ASC', query.cursor)}
           ORDER BY name, id LIMIT ${query.limit + 1}) AS page
     JOIN users USING (id)
     ORDER BY name, id`,
  );
}

export async function selectUserIds(
  database: Database,
  filters: UserFilters,
  limit: number,
): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT id FROM users WHERE ${buildUserConditions(filters)} ORDER BY name, id LIMIT ${limit}`,
  );
  return rows.map((row) => row.id);
}

/** Returns the active users whose end date is before `date`. */
export async function selectEndedUserIds(database: Database, date: string): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    'SELECT id FROM users WHERE end_date < ? AND is_active',
    [date],
  );
  return rows.map((row) => row.id);
}

export function countUsers(database: Database): Promise<UserCounts> {
  return selectRequiredRow<UserCounts>(
    database,
    `SELECT SUM(is_active) AS activeCount, SUM(is_active AND last_signed_in_at IS NULL) AS neverSignedInCount,
       SUM(NOT is_active) AS deactivatedCount
     FROM users WHERE deleted_at IS NULL`,
  );
}

export async function selectActiveSuperadminIds(database: Database): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    "SELECT id FROM users WHERE role = 'superadmin' AND is_active = TRUE",
  );
  return rows.map((row) => row.id);
}

/** Creates an active super admin, or makes the existing account with this address one. */
export async function upsertSuperadmin(
  database: Database,
  user: { id: string; email: string; name: string; createdAt: Date },
): Promise<{ id: string }> {
  await executeStatement(
    database,
    `INSERT INTO users (id, email, name, role, kind, created_at) VALUES (?, ?, ?, 'superadmin', 'employee', ?)
     ON DUPLICATE KEY UPDATE role = 'superadmin', is_active = TRUE, end_date = NULL`,
    [user.id, user.email, user.name, user.createdAt],
  );
  return selectRequiredRow<{ id: string }>(database, 'SELECT id FROM users WHERE email = ?', [user.email]);
}
