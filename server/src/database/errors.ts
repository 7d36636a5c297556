type MysqlErrorCode = 'ER_DUP_ENTRY' | 'ER_LOCK_DEADLOCK' | 'ER_ROW_IS_REFERENCED_2';

export function isMysqlError(error: unknown, code: MysqlErrorCode): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
