import mysql, { type RowDataPacket } from 'mysql2/promise';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/database.ts';
import { migrateDatabase } from '../src/database/migrations.ts';

/** Creates this worker's database. `reset` returns it to the state that the migrations leave. */
export async function createTestDatabase() {
  const url = getDatabaseUrl(`_test_${process.env.VITEST_POOL_ID}`);
  await dropDatabase(url);
  await createDatabase(url);
  await migrateDatabase(url);

  const connection = await mysql.createConnection({ uri: url, multipleStatements: true });
  await connection.query('SET foreign_key_checks = 0');
  await connection.query('CREATE TEMPORARY TABLE initial_point_rules AS SELECT * FROM point_rules');
  const [tables] = await connection.query<RowDataPacket[]>(
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = DATABASE() AND table_name <> 'schema_versions'`,
  );
  const resetSql = [
    'START TRANSACTION',
    ...tables.map((table) => mysql.format('DELETE FROM ??', [table.name])),
    'INSERT INTO point_rules SELECT * FROM initial_point_rules',
    'COMMIT',
  ].join(';');

  return { url, reset: () => connection.query(resetSql) };
}
