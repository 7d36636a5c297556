import {
  buildCursorCondition,
  executeStatement,
  selectRequiredRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import type { PointEntry, PointRule } from './points.schemas.ts';

export type PointEntryRow = Omit<PointEntry, 'isReversal'> & { isReversal: SqlBoolean };

const POINT_ENTRY_COLUMNS = `id, user_id AS userId, amount, reason, ref_id AS refId, is_reversal AS isReversal,
  description, created_at AS createdAt`;

const POINT_RULE_COLUMNS = 'reason, amount, daily_cap AS dailyCap';

export function selectPointEntries(
  database: Database,
  userId: string,
  { cursor, limit }: InstantPageQuery,
): Promise<PointEntryRow[]> {
  return selectRows<PointEntryRow>(
    database,
    `SELECT ${POINT_ENTRY_COLUMNS} FROM point_entries
     WHERE user_id = ? AND ${buildCursorCondition(['created_at', 'id'], 'DESC', cursor)}
     ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
    [userId],
  );
}

export function getPointEntry(database: Database, id: string): Promise<PointEntryRow> {
  return selectRequiredRow(database, `SELECT ${POINT_ENTRY_COLUMNS} FROM point_entries WHERE id = ?`, [id]);
}

export function selectPointRules(database: Database): Promise<PointRule[]> {
  return selectRows<PointRule>(database, `SELECT ${POINT_RULE_COLUMNS} FROM point_rules ORDER BY reason`);
}

export function selectPointRulesWithUsage(database: Database, userId: string, localDate: string) {
  return selectRows<PointRule & { todayAwardCount: number }>(
    database,
    `SELECT ${POINT_RULE_COLUMNS}, COALESCE(today.award_count, 0) AS todayAwardCount
     FROM point_rules
     LEFT JOIN (SELECT reason AS entry_reason, COUNT(*) AS award_count FROM point_entries
                WHERE user_id = ? AND local_date = ? AND is_reversal = FALSE
                GROUP BY reason) AS today ON today.entry_reason = point_rules.reason
     ORDER BY point_rules.reason`,
    [userId, localDate],
  );
}

export function lockPointRule(database: Database, reason: PointRule['reason']): Promise<PointRule> {
  return selectRequiredRow<PointRule>(
    database,
    `SELECT ${POINT_RULE_COLUMNS} FROM point_rules WHERE reason = ? FOR UPDATE`,
    [reason],
  );
}

export async function updatePointRuleRow(
  database: Database,
  { reason, amount, dailyCap }: PointRule,
): Promise<void> {
  await executeStatement(database, 'UPDATE point_rules SET amount = ?, daily_cap = ? WHERE reason = ?', [
    amount,
    dailyCap,
    reason,
  ]);
}
