import { executeStatement, selectRows, type Database } from '../../database/sql.ts';
import type { Outcome } from './imports.schemas.ts';
import type { ParsedRow } from './parse-row.ts';
import type { RowPlan } from './plan-row.ts';

export interface StagedRow {
  row: ParsedRow;
  plan: RowPlan;
}

export async function upsertStagedRows(
  database: Database,
  importId: string,
  rows: StagedRow[],
): Promise<void> {
  const values = rows.map(({ row, plan }) => [
    importId,
    row.lineNumber,
    row.email,
    plan.outcome,
    JSON.stringify(row),
    JSON.stringify(plan),
  ]);
  await executeStatement(
    database,
    `INSERT INTO member_import_rows (import_id, line_number, email, outcome, parsed_row, plan) VALUES ? AS new_row
     ON DUPLICATE KEY UPDATE outcome = new_row.outcome, plan = new_row.plan`,
    [values],
  );
}

export function selectStagedRows(
  database: Database,
  importId: string,
  { outcome, afterLineNumber = 0, limit }: { outcome?: Outcome; afterLineNumber?: number; limit: number },
): Promise<StagedRow[]> {
  return selectRows<StagedRow>(
    database,
    `SELECT parsed_row AS \`row\`, plan FROM member_import_rows
     WHERE import_id = ? AND line_number > ? ${outcome ? 'AND outcome = ?' : ''} ORDER BY line_number LIMIT ${limit}`,
    outcome ? [importId, afterLineNumber, outcome] : [importId, afterLineNumber],
  );
}

export async function deleteStagedLines(
  database: Database,
  importId: string,
  rows: StagedRow[],
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM member_import_rows WHERE import_id = ? AND line_number IN (?)',
    [importId, rows.map(({ row }) => row.lineNumber)],
  );
}

export async function deleteValidStagedRows(database: Database, importId: string): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM member_import_rows WHERE import_id = ? AND outcome <> 'invalid'",
    [importId],
  );
}
