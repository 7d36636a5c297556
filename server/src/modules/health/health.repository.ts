import { selectRequiredRow, selectRow, type Database } from '../../database/sql.ts';

export interface Backlog {
  dueJobCount: number;
  oldestDueAt: Date | null;
  retryingJobCount: number;
  abandonedJobCount: number;
  duePushCount: number;
}

export async function pingDatabase(database: Database): Promise<void> {
  await selectRow(database, 'SELECT 1');
}

export function selectBacklog(database: Database, now: Date): Promise<Backlog> {
  return selectRequiredRow<Backlog>(
    database,
    `SELECT COUNT(IF(run_at <= ?, 1, NULL)) AS dueJobCount,
       MIN(IF(run_at <= ?, run_at, NULL)) AS oldestDueAt,
       COUNT(IF(run_at IS NOT NULL AND last_error IS NOT NULL, 1, NULL)) AS retryingJobCount,
       COUNT(IF(run_at IS NULL, 1, NULL)) AS abandonedJobCount,
       (SELECT COUNT(*) FROM pending_pushes WHERE due_at <= ?) AS duePushCount
     FROM jobs`,
    [now, now, now],
  );
}
