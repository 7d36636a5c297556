import { escapeValue, executeStatement, selectRows, type Database } from '../../database/sql.ts';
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

interface LineRange {
  outcome?: Outcome;
  afterLineNumber?: number;
  limit: number;
}

function buildRangeClauses(importId: string, { outcome, afterLineNumber = 0, limit }: LineRange): string {
  // Without the hint MySQL sorts all remaining rows for each page, so reading a whole import takes quadratic time.
  return `FROM member_import_rows FORCE INDEX (${outcome ? 'member_import_rows_outcome' : 'PRIMARY'})
    WHERE import_id = ${escapeValue(importId)} AND line_number > ${escapeValue(afterLineNumber)}
    ${outcome ? `AND outcome = ${escapeValue(outcome)}` : ''} ORDER BY line_number LIMIT ${limit}`;
}

export function selectStagedRows(
  database: Database,
  importId: string,
  range: LineRange,
): Promise<StagedRow[]> {
  return selectRows<StagedRow>(
    database,
    `SELECT parsed_row AS \`row\`, plan ${buildRangeClauses(importId, range)}`,
  );
}

export async function selectParsedRows(
  database: Database,
  importId: string,
  range: LineRange,
): Promise<ParsedRow[]> {
  const rows = await selectRows<Pick<StagedRow, 'row'>>(
    database,
    `SELECT parsed_row AS \`row\` ${buildRangeClauses(importId, range)}`,
  );
  return rows.map(({ row }) => row);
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
