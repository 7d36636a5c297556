import {
  executeStatement,
  insertRow,
  selectRequiredRow,
  selectRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { AwardReason, PointReason } from './ledger.schemas.ts';

export interface EntryKey<Reason = PointReason> {
  userId: string;
  reason: Reason;
  refId: string | null;
}

export interface PointAccountRow {
  pointBalance: number;
  timeZone: string | null;
}

export function getPointAccount(database: Database, userId: string): Promise<PointAccountRow> {
  return selectRequiredRow(
    database,
    'SELECT point_balance AS pointBalance, time_zone AS timeZone FROM users WHERE id = ?',
    [userId],
  );
}

interface AwardStateRow {
  pointBalance: number;
  amount: number;
  dailyCap: number | null;
  todayAwardCount: number;
  isAwarded: SqlBoolean;
}

export function getAwardState(
  database: Database,
  { userId, reason, refId }: EntryKey<AwardReason>,
  localDate: string,
): Promise<AwardStateRow> {
  return selectRequiredRow(
    database,
    `SELECT amount, daily_cap AS dailyCap, (SELECT point_balance FROM users WHERE id = ?) AS pointBalance,
       (SELECT COUNT(*) FROM point_entries
        WHERE user_id = ? AND local_date = ? AND reason = ? AND is_reversal = FALSE) AS todayAwardCount,
       EXISTS (SELECT 1 FROM point_entries WHERE user_id = ? AND reason = ? AND ref_id = ?) AS isAwarded
     FROM point_rules WHERE reason = ?`,
    [userId, userId, localDate, reason, userId, reason, refId, reason],
  );
}

export function findUnreversedAward(database: Database, { userId, reason, refId }: EntryKey<AwardReason>) {
  return selectRow<{ amount: number; description: string | null }>(
    database,
    `SELECT amount, description FROM point_entries AS award
     WHERE user_id = ? AND reason = ? AND ref_id = ? AND is_reversal = FALSE
       AND NOT EXISTS (SELECT 1 FROM point_entries WHERE user_id = award.user_id AND reason = award.reason
                       AND ref_id = award.ref_id AND is_reversal = TRUE)`,
    [userId, reason, refId],
  );
}

/** The only writer of `point_entries` and of `users.point_balance`. */
export async function insertPointEntry(
  database: Database,
  entry: EntryKey & {
    id: string;
    amount: number;
    isReversal: boolean;
    description: string | null;
    localDate: string;
    createdAt: Date;
  },
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET point_balance = point_balance + ? WHERE id = ?', [
    entry.amount,
    entry.userId,
  ]);
  await insertRow(database, 'point_entries', {
    id: entry.id,
    user_id: entry.userId,
    amount: entry.amount,
    reason: entry.reason,
    ref_id: entry.refId,
    is_reversal: entry.isReversal,
    description: entry.description,
    local_date: entry.localDate,
    created_at: entry.createdAt,
  });
}
