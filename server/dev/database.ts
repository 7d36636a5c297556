import mysql from 'mysql2/promise';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/crewglow_dev';

/** Returns the development database's URL, or that of a database on the same server whose name ends in `suffix`. */
export function getDatabaseUrl(suffix = ''): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += suffix;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

async function runOnServer(databaseUrl: string, sql: string): Promise<void> {
  const serverUrl = new URL('/', databaseUrl);
  const connection = await mysql.createConnection(serverUrl.href).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to MySQL at ${serverUrl.host} (${error.code}).\n` +
        'Start MySQL 8.4, or set DATABASE_URL to mysql://user:password@host:port/crewglow_dev.',
    );
  });
  try {
    await connection.query(sql, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
