import { selectRows } from '../src/database/sql.ts';
import { dependencies } from './test-server.ts';

/** Returns every text or JSON column of the database, as `table.column`, in which one of `texts` occurs. */
export async function findColumnsContaining(texts: string[]): Promise<string[]> {
  const columns = await selectRows<{ tableName: string; columnName: string }>(
    dependencies.pool,
    `SELECT table_name AS tableName, column_name AS columnName FROM information_schema.columns
     WHERE table_schema = DATABASE() AND data_type REGEXP 'char|text|json|blob|binary'
     ORDER BY table_name, column_name`,
  );
  const matchingColumns: string[] = [];
  for (const { tableName, columnName } of columns) {
    const rows = await selectRows<{ value: string | null }>(
      dependencies.pool,
      'SELECT CONVERT(?? USING utf8mb4) AS value FROM ??',
      [columnName, tableName],
    );
    if (rows.some(({ value }) => texts.some((text) => value?.toLowerCase().includes(text.toLowerCase())))) {
      matchingColumns.push(`${tableName}.${columnName}`);
    }
  }
  return matchingColumns;
}
