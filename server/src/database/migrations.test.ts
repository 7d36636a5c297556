import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createEmptyDatabase } from '../../test/empty-database.ts';
import { dependencies } from '../../test/test-server.ts';
import { assertDatabaseMigrated, migrateDatabase, MIGRATION_DIRECTORY } from './migrations.ts';
import { selectRows } from './sql.ts';

const versions = readdirSync(MIGRATION_DIRECTORY).map((fileName) => Number.parseInt(fileName, 10));

describe('migrations', () => {
  // Postgrator skips a file whose number is below the database's version.
  it('are numbered consecutively from 1', () => {
    expect(versions).toEqual(versions.map((_version, index) => index + 1));
  });

  it('create only utf8mb4 tables', async () => {
    const otherTables = await selectRows(
      dependencies.pool,
      `SELECT table_name FROM information_schema.tables
       WHERE table_schema = DATABASE() AND table_collation NOT LIKE 'utf8mb4%'`,
    );

    expect(otherTables).toEqual([]);
  });

  it('are applied once when two processes migrate at the same time', async () => {
    const url = await createEmptyDatabase();

    const migrationCounts = await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

    expect(migrationCounts.toSorted()).toEqual([0, versions.length]);
  });
});

describe('assertDatabaseMigrated', () => {
  it('accepts a migrated database', async () => {
    await expect(assertDatabaseMigrated(dependencies.config.DATABASE_URL)).resolves.toBeUndefined();
  });

  it('names the command to run when migrations are pending', async () => {
    await expect(assertDatabaseMigrated(await createEmptyDatabase())).rejects.toThrow(
      `database schema version is 0, expected ${versions.length}: run "npm run migrate"`,
    );
  });
});
