import { fileURLToPath } from 'node:url';
import mysql, { type RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function runWithMigrator<Result>(
  databaseUrl: string,
  operation: (migrator: Postgrator) => Promise<Result>,
): Promise<Result> {
  const connection = await mysql.createConnection({ uri: databaseUrl, multipleStatements: true });
  try {
    // Postgrator takes no lock. This one is held until the connection ends; its name is limited to 64 characters.
    await connection.query("SELECT GET_LOCK(SHA1(CONCAT(DATABASE(), '.migrations')), -1)");
    return await operation(
      new Postgrator({
        driver: 'mysql',
        database: connection.config.database,
        migrationPattern: `${MIGRATION_DIRECTORY.replaceAll('\\', '/')}/*.sql`,
        schemaTable: 'schema_versions',
        newline: 'LF',
        execQuery: async (sql) => {
          const [rows] = await connection.query<RowDataPacket[]>(sql);
          return { rows };
        },
      }),
    );
  } finally {
    await connection.end();
  }
}

/** Applies the pending migrations, up to `targetVersion` if given, and returns their count. */
export function migrateDatabase(databaseUrl: string, targetVersion?: number): Promise<number> {
  return runWithMigrator(
    databaseUrl,
    async (migrator) => (await migrator.migrate(targetVersion?.toString())).length,
  );
}

export function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  return runWithMigrator(databaseUrl, async (migrator) => {
    const version = await migrator.getDatabaseVersion();
    const expectedVersion = await migrator.getMaxVersion();
    if (version < expectedVersion) {
      throw new Error(
        `database schema version is ${version}, expected ${expectedVersion}: run "npm run migrate"`,
      );
    }
  });
}
