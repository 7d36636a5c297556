import mysql from 'mysql2';
import type { Pool } from 'mysql2/promise';

export function createPool(databaseUrl: string, connectionLimit = 10): Pool {
  const pool = mysql.createPool({
    uri: databaseUrl,
    connectionLimit,
    charset: 'utf8mb4',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // Capturing a stack trace per query costs a third of the throughput.
    trace: false,
  });
  // Under REPEATABLE READ a count taken after a row lock would read the snapshot from before the lock.
  pool.on('connection', (connection) => {
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) {
        connection.destroy();
      }
    });
  });
  return pool.promise();
}
