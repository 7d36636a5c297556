import { buildValueList, executeStatement, selectRows, type Database } from '../../database/sql.ts';

/** Returns those of `userIds` who are active and have never signed in, and locks them in id order. */
export async function lockInvitableUserIds(database: Database, userIds: string[]): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT id FROM users FORCE INDEX (PRIMARY)
     WHERE id IN (${buildValueList(userIds)}) AND is_active AND last_signed_in_at IS NULL ORDER BY id FOR UPDATE`,
  );
  return rows.map((row) => row.id);
}

/** Returns the invitation jobs that will still run, the latest first. */
export function selectQueuedInvitations(database: Database, jobKind: string) {
  return selectRows<{ userId: string; runAt: Date; attemptCount: number }>(
    database,
    `SELECT payload->>'$.userId' AS userId, run_at AS runAt, attempt_count AS attemptCount FROM jobs
     WHERE kind = ? AND run_at IS NOT NULL ORDER BY run_at DESC`,
    [jobKind],
  );
}

export async function updateInvitedAt(database: Database, userIds: string[], invitedAt: Date): Promise<void> {
  await executeStatement(
    database,
    `UPDATE users SET invited_at = ? WHERE id IN (${buildValueList(userIds)})`,
    [invitedAt],
  );
}
