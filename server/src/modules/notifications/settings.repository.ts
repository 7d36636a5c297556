import {
  executeStatement,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { PushTopic, QuietHours } from './notifications.schemas.ts';

export async function selectMutedTopics(database: Database, userId: string): Promise<PushTopic[]> {
  const rows = await selectRows<{ topic: PushTopic }>(
    database,
    'SELECT topic FROM muted_push_topics WHERE user_id = ?',
    [userId],
  );
  return rows.map((row) => row.topic);
}

export async function insertMutedTopic(database: Database, userId: string, topic: PushTopic): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO muted_push_topics (user_id, topic) VALUES (?, ?) ON DUPLICATE KEY UPDATE topic = topic',
    [userId, topic],
  );
}

export async function deleteMutedTopic(database: Database, userId: string, topic: PushTopic): Promise<void> {
  await executeStatement(database, 'DELETE FROM muted_push_topics WHERE user_id = ? AND topic = ?', [
    userId,
    topic,
  ]);
}

export async function findQuietHours(database: Database, userId: string): Promise<QuietHours | undefined> {
  const row = await selectRow<{ isEnabled: SqlBoolean; startTime: string; endTime: string }>(
    database,
    'SELECT is_enabled AS isEnabled, start_time AS startTime, end_time AS endTime FROM quiet_hours WHERE user_id = ?',
    [userId],
  );
  return row && { ...row, isEnabled: Boolean(row.isEnabled) };
}

export async function saveQuietHours(
  database: Database,
  userId: string,
  { isEnabled, startTime, endTime }: QuietHours,
): Promise<void> {
  await executeStatement(
    database,
    'REPLACE INTO quiet_hours (user_id, is_enabled, start_time, end_time) VALUES (?)',
    [[userId, isEnabled, startTime, endTime]],
  );
}
