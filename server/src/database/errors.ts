type MysqlErrorCode =
  'ER_DUP_ENTRY' | 'ER_LOCK_DEADLOCK' | 'ER_NO_REFERENCED_ROW_2' | 'ER_ROW_IS_REFERENCED_2';

const TRANSIENT_ERROR_CODES = new Set<unknown>([
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
  // A replica answers these to a write during a failover.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_READ_ONLY_MODE',
  'POOL_ENQUEUELIMIT',
]);

export class DatabaseTimeoutError extends Error {}

export function isMysqlError(error: unknown, code: MysqlErrorCode): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Whether MySQL is unreachable or overloaded, so that the same request can succeed later. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  // mysql2 sets `fatal` on every error that ends a connection or prevents one.
  const isConnectionError = 'fatal' in error && error.fatal === true;
  const isTransient = 'code' in error && TRANSIENT_ERROR_CODES.has(error.code);
  return isConnectionError || isTransient || error instanceof DatabaseTimeoutError;
}
