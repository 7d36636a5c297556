import mysql from 'mysql2/promise';
import { onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createEmptyDatabase } from './empty-database.ts';

/**
 * Runs the statements of `insertSql` on the schema before migration `version`, then applies that migration. Returns a
 * function that selects rows from the result, each as an array of values.
 */
export async function migrateStoredRows(version: number, insertSql: string) {
  const url = await createEmptyDatabase();
  await migrateDatabase(url, version - 1);
  const connection = await mysql.createConnection({ uri: url, multipleStatements: true });
  onTestFinished(() => connection.end());
  await connection.query(insertSql);

  await migrateDatabase(url, version);
  return async (sql: string) => (await connection.query({ sql, rowsAsArray: true }))[0];
}
