import type { Pool } from 'mysql2/promise';
import { RateLimiterMySQL } from 'rate-limiter-flexible';
import { executeStatement, type Database } from '../../database/sql.ts';
import { SECOND_MS } from '../../lib/time.ts';

/** The limiter keeps no state in the process. It reads `Date.now()`, not the injected clock. */
export function createRateLimiter(
  pool: Pool,
  databaseUrl: string,
  limit: { name: string; maxCount: number; windowMs: number },
): RateLimiterMySQL {
  return new RateLimiterMySQL({
    // The library needs the callback interface of the pool.
    storeClient: pool.pool,
    storeType: 'pool',
    dbName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await executeStatement(database, 'DELETE FROM rate_limits WHERE expire <= ?', [Date.now()]);
}
