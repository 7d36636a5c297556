import { hash, randomBytes } from 'node:crypto';
import type { Actor, Context } from '../../context.ts';
import { addMilliseconds, DAY_MS } from '../../lib/time.ts';
import {
  deleteSessionsOlderThan,
  findActiveUserSession,
  insertSession,
  updateSessionLastUsedAt,
} from './sessions.repository.ts';

const MAX_IDLE_MS = 90 * DAY_MS;
const MAX_AGE_MS = 365 * DAY_MS;
// Recording every use would turn each read request into a write.
const USE_RECORDING_INTERVAL_MS = DAY_MS;

/** Starts a session and returns its token. Only the token's hash is stored. */
export async function createSession({ database, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, hash('sha256', token), userId, now);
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

  if (now.getTime() - session.lastUsedAt.getTime() >= USE_RECORDING_INTERVAL_MS) {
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
