import { executeStatement, type Database } from '../../database/sql.ts';

export async function replaceCode(
  database: Database,
  email: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (?, ?, ?) AS new_code
     ON DUPLICATE KEY UPDATE code_hash = new_code.code_hash, expires_at = new_code.expires_at, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Returns false when `email` has no unexpired code with an attempt left. */
export async function recordCodeAttempt(
  database: Database,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<boolean> {
  const result = await executeStatement(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = ? AND attempt_count < ? AND expires_at > ?`,
    [email, maxAttemptCount, now],
  );
  return result.affectedRows === 1;
}

export async function deleteMatchingCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const result = await executeStatement(
    database,
    'DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?',
    [email, codeHash],
  );
  return result.affectedRows === 1;
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM sign_in_codes WHERE expires_at <= ?', [now]);
}
