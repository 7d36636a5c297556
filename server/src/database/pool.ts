import mysql, { type PoolOptions } from 'mysql2';
import type { Pool } from 'mysql2/promise';

const SESSION_SETTINGS = [
  // Under REPEATABLE READ a count taken after a row lock would read the snapshot from before the lock.
  "transaction_isolation = 'READ-COMMITTED'",
  // Shorter than the app's request timeout of 15 seconds.
  'innodb_lock_wait_timeout = 10',
  // Frees the locks of an instance that vanished without closing its connections.
  'wait_timeout = 300',
];

export function createPool(databaseUrl: string, connectionLimit = 10, options: PoolOptions = {}): Pool {
  const pool = mysql.createPool({
    uri: databaseUrl,
    connectionLimit,
    // Only below connectionLimit does the pool close a connection that has been idle for a minute, before MySQL does.
    maxIdle: connectionLimit - 1,
    gracefulEnd: true,
    charset: 'utf8mb4',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // Capturing a stack trace per query costs a third of the throughput.
    trace: false,
    ...options,
  });
  pool.on('connection', (connection) => {
    // The pool handles only a connection's first error. A second one without a listener would end the process.
    connection.on('error', () => connection.destroy());
    connection.query(`SET SESSION ${SESSION_SETTINGS.join(', ')}`, (error) => {
      if (error) {
        connection.destroy();
      }
    });
  });
  return pool.promise();
}
