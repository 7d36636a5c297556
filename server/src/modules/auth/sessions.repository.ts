import { createBatchLoader } from '../../database/batch-loader.ts';
import { executeStatement, insertRow, selectRows, type Database } from '../../database/sql.ts';
import type { Language } from '../../i18n/i18n.ts';
import type { Role, UserKind } from '../../lib/schemas.ts';

interface SessionRow {
  tokenHash: string;
  userId: string;
  role: Role;
  kind: UserKind;
  timeZone: string | null;
  language: Language;
  tagIds: string[] | null;
  createdAt: Date;
  lastUsedAt: Date;
}

export function insertSession(
  database: Database,
  tokenHash: string,
  userId: string,
  now: Date,
): Promise<void> {
  return insertRow(database, 'sessions', {
    token_hash: tokenHash,
    user_id: userId,
    created_at: now,
    last_used_at: now,
  });
}

async function selectActiveUserSessions(database: Database, tokenHashes: readonly string[]) {
  const sessions = await selectRows<SessionRow>(
    database,
    `SELECT sessions.token_hash AS tokenHash, sessions.created_at AS createdAt, sessions.last_used_at AS lastUsedAt,
       users.id AS userId, users.role, users.kind, users.time_zone AS timeZone, users.language,
       (SELECT JSON_ARRAYAGG(tag_id) FROM user_tags WHERE user_id = users.id) AS tagIds
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash IN (?) AND users.is_active`,
    [[...tokenHashes]],
  );
  return tokenHashes.map((tokenHash) => sessions.find((session) => session.tokenHash === tokenHash));
}

/** Finds a session by the hash of its token. Concurrent requests share one statement. */
export const findActiveUserSession = createBatchLoader(selectActiveUserSessions);

export async function updateSessionLastUsedAt(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await executeStatement(database, 'UPDATE sessions SET last_used_at = ? WHERE token_hash = ?', [
    now,
    tokenHash,
  ]);
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE token_hash = ?', [tokenHash]);
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE user_id = ?', [userId]);
}

export async function deleteSessionsOlderThan(
  database: Database,
  { lastUsedAt, createdAt }: Pick<SessionRow, 'lastUsedAt' | 'createdAt'>,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE last_used_at <= ? OR created_at <= ?', [
    lastUsedAt,
    createdAt,
  ]);
}
