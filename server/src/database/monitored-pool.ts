import type { Pool as CallbackPool } from 'mysql2';
import type { Pool } from 'mysql2/promise';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { DatabaseTimeoutError } from './errors.ts';
import { startHeartbeat } from './heartbeat.ts';
import { createPool } from './pool.ts';

const MAX_WAITING_COUNT = 10_000;

type PoolConfig = Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'DATABASE_TIMEOUT_MS'>;

/** mysql2 has no timeout for the wait for a connection. Every use of a pool starts with its `getConnection`. */
function addAcquireTimeout(pool: CallbackPool, timeoutMs: number, isResponding: () => boolean): void {
  const getConnection = pool.getConnection.bind(pool);

  pool.getConnection = (callback) => {
    // mysql2 declares the connection as required, although it passes none with an error.
    const fail = (message: string) => void callback(new DatabaseTimeoutError(message), undefined as never);
    if (!isResponding()) {
      process.nextTick(fail, 'database does not answer pings');
      return;
    }

    let hasTimedOut = false;
    const timeout = setTimeout(() => {
      hasTimedOut = true;
      fail(`no database connection became free within timeoutMs ${timeoutMs}`);
    }, timeoutMs);
    getConnection((error, connection) => {
      clearTimeout(timeout);
      if (!hasTimedOut) {
        callback(error, connection);
      } else if (!error) {
        connection.release();
      }
    });
  };
}

/** A pool for serving requests: when MySQL hangs or no connection is free, it fails within DATABASE_TIMEOUT_MS. */
export function createMonitoredPool(config: PoolConfig, logger: Logger): Pool {
  const heartbeat = startHeartbeat(config.DATABASE_URL, config.DATABASE_TIMEOUT_MS, logger);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, {
    stream: heartbeat.openSocket,
    queueLimit: MAX_WAITING_COUNT,
  });
  addAcquireTimeout(pool.pool, config.DATABASE_TIMEOUT_MS, heartbeat.isResponding);

  const endPool = pool.end.bind(pool);
  pool.end = () => heartbeat.stop().then(endPool);
  return pool;
}
