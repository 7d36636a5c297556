import type { Pool, PoolConnection, QueryValues, ResultSetHeader, RowDataPacket } from 'mysql2/promise';
import { escape } from 'mysql2/promise';

export { escape as escapeValue };

export type Database = Pool | PoolConnection;

/** MySQL returns BOOLEAN columns and conditions as numbers. */
export type SqlBoolean = 0 | 1;

export async function selectRows<Row>(database: Database, sql: string, values?: QueryValues): Promise<Row[]> {
  const [rows, fields] = await database.query<(Row & RowDataPacket)[]>(sql, values);
  // Under load V8 allocates the parent of these arrays in the old generation, where it keeps their elements alive until
  // the next full collection. Emptying them lets the rows be collected early.
  fields.length = 0;
  return rows.splice(0);
}

export async function selectRow<Row>(
  database: Database,
  sql: string,
  values?: QueryValues,
): Promise<Row | undefined> {
  const rows = await selectRows<Row>(database, sql, values);
  return rows[0];
}

/** Runs a statement that yields exactly one row, such as an aggregate or the read of a row just written. */
export async function selectRequiredRow<Row>(
  database: Database,
  sql: string,
  values?: QueryValues,
): Promise<Row> {
  const row = await selectRow<Row>(database, sql, values);
  if (row === undefined) {
    throw new Error(`statement returned no row, expected one: ${sql}`);
  }
  return row;
}

export async function executeStatement(
  database: Database,
  sql: string,
  values?: QueryValues,
): Promise<ResultSetHeader> {
  const [result] = await database.query<ResultSetHeader>(sql, values);
  return result;
}

type ColumnValues = Record<string, string | number | boolean | Date | null | undefined>;

function omitUndefined(columnValues: ColumnValues): ColumnValues {
  return Object.fromEntries(Object.entries(columnValues).filter(([, value]) => value !== undefined));
}

/** Inserts one row. A column whose value is undefined gets its default. */
export async function insertRow(
  database: Database,
  table: string,
  columnValues: ColumnValues,
): Promise<void> {
  await executeStatement(database, 'INSERT INTO ?? SET ?', [table, omitUndefined(columnValues)]);
}

/** Inserts any number of rows, including none, in one statement. All rows have the columns of the first. */
export async function insertRows(database: Database, table: string, rows: ColumnValues[]): Promise<void> {
  if (rows[0]) {
    const columns = Object.keys(rows[0]);
    const values = rows.map((row) => columns.map((column) => row[column]));
    await executeStatement(database, 'INSERT INTO ?? (??) VALUES ?', [table, columns, values]);
  }
}

/** Updates the row with the primary key `id`. A column whose value is undefined keeps its value. */
export async function updateRow(
  database: Database,
  table: string,
  id: string,
  columnValues: ColumnValues,
): Promise<void> {
  const changes = omitUndefined(columnValues);
  if (Object.keys(changes).length > 0) {
    await executeStatement(database, 'UPDATE ?? SET ? WHERE id = ?', [table, changes, id]);
  }
}

/** Returns an escaped list for `IN (...)`. An empty list matches nothing, where `IN ()` is a syntax error. */
export function buildValueList(values: string[]): string {
  return values.length > 0 ? escape(values) : 'NULL';
}

/** Returns the condition for rows after `cursor` in a list ordered by `sortColumn`, then `idColumn`. */
export function buildCursorCondition(
  [sortColumn, idColumn]: [string, string],
  direction: 'ASC' | 'DESC',
  cursor: [Date | string | number, string] | undefined,
): string {
  if (!cursor) {
    return 'TRUE';
  }
  const operator = direction === 'ASC' ? '>' : '<';
  const sortValue = escape(cursor[0], true, 'Z');
  // MySQL does not use an index range for the row comparison `(a, b) < (?, ?)`.
  return `(${sortColumn} ${operator} ${sortValue} OR (${sortColumn} = ${sortValue} AND ${idColumn} ${operator} ${escape(cursor[1])}))`;
}

/** Returns a `LIKE` pattern that matches values containing `text` literally. Bind it with a placeholder. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
