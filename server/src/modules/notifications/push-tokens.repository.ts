import { executeStatement, type Database } from '../../database/sql.ts';
import { createId } from '../../lib/ids.ts';
import type { PushTokenInput } from './notifications.schemas.ts';

/** Makes `token` the session's only token and the session its only owner. */
export async function savePushToken(
  database: Database,
  sessionTokenHash: string,
  { token, platform }: PushTokenInput,
  now: Date,
): Promise<void> {
  // The app registers at every start, which must keep the token's pending pushes.
  const { affectedRows } = await executeStatement(
    database,
    'UPDATE push_tokens SET registered_at = ?, platform = ? WHERE token = ? AND session_token_hash = ?',
    [now, platform, token, sessionTokenHash],
  );
  if (affectedRows === 0) {
    // REPLACE deletes the rows that hold this token or this session, and with them their pending pushes.
    await executeStatement(
      database,
      'REPLACE INTO push_tokens (id, token, platform, session_token_hash, registered_at) VALUES (?)',
      [[createId(), token, platform, sessionTokenHash, now]],
    );
  }
}

/** Keeps a token that the app registered again after `invalidSince`, since it is then valid again. */
export async function deleteInvalidPushToken(
  database: Database,
  id: string,
  invalidSince: Date,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM push_tokens WHERE id = ? AND registered_at <= ?', [
    id,
    invalidSince,
  ]);
}
