import { executeStatement, insertRows, selectRow, updateRow, type Database } from '../database/sql.ts';
import { createId } from '../lib/ids.ts';

export interface JobRow {
  id: string;
  kind: string;
  payload: unknown;
  attemptCount: number;
  createdAt: Date;
}

export function insertJobs(
  database: Database,
  jobs: { kind: string; payload: unknown; runAt: Date; createdAt: Date }[],
): Promise<void> {
  return insertRows(
    database,
    'jobs',
    jobs.map((job) => ({
      id: createId(),
      kind: job.kind,
      payload: JSON.stringify(job.payload),
      run_at: job.runAt,
      created_at: job.createdAt,
    })),
  );
}

export async function insertRecurringJob(database: Database, kind: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO jobs (id, kind, payload, recurrence_key, run_at, created_at) VALUES (?, ?, '{}', ?, ?, ?)
     ON DUPLICATE KEY UPDATE run_at = COALESCE(run_at, ?)`,
    [createId(), kind, kind, now, now, now],
  );
}

export function lockDueJob(database: Database, now: Date): Promise<JobRow | undefined> {
  return selectRow<JobRow>(
    database,
    `SELECT id, kind, payload, attempt_count AS attemptCount, created_at AS createdAt FROM jobs
     WHERE run_at <= ? ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now],
  );
}

export function updateJob(
  database: Database,
  id: string,
  changes: { runAt: Date | null; attemptCount?: number; lastError?: string | null },
): Promise<void> {
  return updateRow(database, 'jobs', id, {
    run_at: changes.runAt,
    attempt_count: changes.attemptCount,
    last_error: changes.lastError,
  });
}

export async function deleteJob(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM jobs WHERE id = ?', [id]);
}
