import { hash, randomBytes } from 'node:crypto';
import type { Actor, Context } from '../../context.ts';
import { addMilliseconds, DAY_MS, getLocalDate } from '../../lib/time.ts';
import { insertActiveDate } from '../insights/active-dates.repository.ts';
import {
  deleteSessionsOlderThan,
  findActiveUserSession,
  insertSession,
  updateSessionLastUsedAt,
} from './sessions.repository.ts';

const MAX_IDLE_MS = 90 * DAY_MS;
const MAX_AGE_MS = 365 * DAY_MS;

/** Starts a session and returns its token. Only the token's hash is stored. */
export async function createSession({ database, config, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, hash('sha256', token), userId, now);
  await insertActiveDate(database, userId, getLocalDate(now, config.COMPANY_TIME_ZONE));
  return token;
}

export function isSessionExpired(session: { createdAt: Date; lastUsedAt: Date }, now: Date): boolean {
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  return idleMs >= MAX_IDLE_MS || now.getTime() - session.createdAt.getTime() >= MAX_AGE_MS;
}

export async function findSessionActor(
  { database, config, now }: Context,
  token: string,
): Promise<Actor | undefined> {
  const sessionTokenHash = hash('sha256', token);
  const session = await findActiveUserSession(database, sessionTokenHash);
  if (!session || isSessionExpired(session, now)) {
    return undefined;
  }

  // Only the first use of a date is recorded, so that other read requests write nothing.
  const today = getLocalDate(now, config.COMPANY_TIME_ZONE);
  if (getLocalDate(session.lastUsedAt, config.COMPANY_TIME_ZONE) < today) {
    await insertActiveDate(database, session.userId, today);
    await updateSessionLastUsedAt(database, sessionTokenHash, now);
  }

  return {
    id: session.userId,
    role: session.role,
    kind: session.kind,
    tagIds: session.tagIds ?? [],
    timeZone: session.timeZone ?? config.COMPANY_TIME_ZONE,
    language: session.language,
    sessionTokenHash,
  };
}

export function deleteExpiredSessions({ database, now }: Context): Promise<void> {
  return deleteSessionsOlderThan(database, {
    lastUsedAt: addMilliseconds(now, -MAX_IDLE_MS),
    createdAt: addMilliseconds(now, -MAX_AGE_MS),
  });
}
