import { isMysqlError } from '../database/errors.ts';
import { executeStatement, insertRow, selectRequiredRow, type Database } from '../database/sql.ts';

interface KeyIdentity {
  userId: string;
  key: string;
}

/** Returns false when the key exists. A concurrent request with the same key waits here until the first one ends. */
export async function insertIdempotencyKey(
  database: Database,
  { userId, key }: KeyIdentity,
  requestHash: string,
  now: Date,
): Promise<boolean> {
  try {
    await insertRow(database, 'idempotency_keys', {
      user_id: userId,
      idempotency_key: key,
      request_hash: requestHash,
      created_at: now,
    });
    return true;
  } catch (error) {
    if (isMysqlError(error, 'ER_DUP_ENTRY')) {
      return false;
    }
    throw error;
  }
}

export async function saveIdempotentResponse(
  database: Database,
  { userId, key }: KeyIdentity,
  responseBody: unknown,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE idempotency_keys SET response_body = ? WHERE user_id = ? AND idempotency_key = ?',
    [JSON.stringify(responseBody), userId, key],
  );
}

export function getIdempotencyRecord(database: Database, { userId, key }: KeyIdentity) {
  return selectRequiredRow<{ requestHash: string; responseBody: unknown }>(
    database,
    `SELECT request_hash AS requestHash, response_body AS responseBody
     FROM idempotency_keys WHERE user_id = ? AND idempotency_key = ?`,
    [userId, key],
  );
}

export async function deleteIdempotencyKeys(database: Database, createdBefore: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM idempotency_keys WHERE created_at < ?', [createdBefore]);
}
