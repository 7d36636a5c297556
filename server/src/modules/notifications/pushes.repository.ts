import type { PushPlatform } from '../../adapters/push-channel.ts';
import { executeStatement, selectRows, type Database, type SqlBoolean } from '../../database/sql.ts';
import type { Language } from '../../i18n/i18n.ts';
import {
  buildUnreadCountColumn,
  COMMENT_COUNT,
  IS_NOTIFICATION_VISIBLE,
  NOTIFICATION_TABLES,
} from './inbox.repository.ts';
import type { NotificationKind, PushTopic, QuietHours } from './notifications.schemas.ts';

export interface DeviceRow {
  id: string;
  token: string;
  platform: PushPlatform;
  userId: string;
  timeZone: string | null;
  language: Language;
  session: { createdAt: Date; lastUsedAt: Date };
  /** Null while quiet hours are off. */
  quietHours: Omit<QuietHours, 'isEnabled'> | null;
  mutedTopics: PushTopic[] | null;
  unreadCount: number;
}

export interface PendingPushRow {
  pushTokenId: string;
  notificationId: string;
  attemptCount: number;
  kind: NotificationKind;
  subjectId: string;
  title: string | null;
  commentCount: number;
  isUnreadAndVisible: SqlBoolean;
  isUrgent: SqlBoolean;
}

/** Locks the tokens of up to `limit` due pushes, so that one worker at a time leases the pushes of a phone. */
export async function lockDuePushTokens(database: Database, now: Date, limit: number): Promise<string[]> {
  const dueRows = await selectRows<{ id: string }>(
    database,
    `SELECT push_token_id AS id FROM pending_pushes WHERE due_at <= ? ORDER BY due_at LIMIT ${limit}`,
    [now],
  );
  const ids = dueRows.map((row) => row.id);
  if (ids.length > 0) {
    await selectRows(database, 'SELECT id FROM push_tokens WHERE id IN (?) ORDER BY id FOR UPDATE', [ids]);
  }
  return ids;
}

export async function selectDevices(database: Database, pushTokenIds: string[]): Promise<DeviceRow[]> {
  const rows = await selectRows<Omit<DeviceRow, 'session'> & DeviceRow['session']>(
    database,
    `SELECT push_tokens.id, push_tokens.token, push_tokens.platform, users.id AS userId, users.time_zone AS timeZone,
       users.language, sessions.created_at AS createdAt, sessions.last_used_at AS lastUsedAt,
       (SELECT JSON_OBJECT('startTime', start_time, 'endTime', end_time) FROM quiet_hours
        WHERE user_id = users.id AND is_enabled) AS quietHours,
       (SELECT JSON_ARRAYAGG(topic) FROM muted_push_topics WHERE user_id = users.id) AS mutedTopics,
       ${buildUnreadCountColumn('users.id')} AS unreadCount
     FROM push_tokens
     JOIN sessions ON sessions.token_hash = push_tokens.session_token_hash
     JOIN users ON users.id = sessions.user_id
     WHERE push_tokens.id IN (?)`,
    [pushTokenIds],
  );
  return rows.map(({ createdAt, lastUsedAt, ...device }) => ({
    ...device,
    session: { createdAt, lastUsedAt },
  }));
}

/** Returns the newest first. */
export function selectDuePushes(database: Database, pushTokenIds: string[], now: Date) {
  return selectRows<PendingPushRow>(
    database,
    `SELECT pending_pushes.push_token_id AS pushTokenId, notifications.id AS notificationId,
       pending_pushes.attempt_count AS attemptCount, notifications.kind, notifications.subject_id AS subjectId,
       COALESCE(notifications.item_name, content_items.title) AS title, ${COMMENT_COUNT} AS commentCount,
       NOT notifications.is_read AND ${IS_NOTIFICATION_VISIBLE} AS isUnreadAndVisible,
       notifications.kind = 'must_read' AND (SELECT is_urgent FROM posts WHERE id = notifications.content_id) AS isUrgent
     FROM ${NOTIFICATION_TABLES} JOIN pending_pushes ON pending_pushes.notification_id = notifications.id
     WHERE pending_pushes.push_token_id IN (?) AND pending_pushes.due_at <= ?
     ORDER BY notifications.last_event_at DESC, notifications.id DESC`,
    [pushTokenIds, now],
  );
}

async function executeForPushes(
  database: Database,
  pushes: PendingPushRow[],
  sql: string,
  values: Date[] = [],
): Promise<void> {
  if (pushes.length > 0) {
    const keys = pushes.map((push) => [push.pushTokenId, push.notificationId]);
    await executeStatement(database, `${sql} WHERE (push_token_id, notification_id) IN (?)`, [
      ...values,
      keys,
    ]);
  }
}

export function leasePushes(database: Database, pushes: PendingPushRow[], leaseEnd: Date): Promise<void> {
  const sql = 'UPDATE pending_pushes SET due_at = ?, attempt_count = attempt_count + 1';
  return executeForPushes(database, pushes, sql, [leaseEnd]);
}

export function postponePushes(database: Database, pushes: PendingPushRow[], dueAt: Date): Promise<void> {
  return executeForPushes(database, pushes, 'UPDATE pending_pushes SET due_at = ?', [dueAt]);
}

export function deletePushes(database: Database, pushes: PendingPushRow[]): Promise<void> {
  return executeForPushes(database, pushes, 'DELETE FROM pending_pushes');
}

/** Makes the user's waiting pushes due, except those that are leased or await a retry. */
export async function releaseWaitingPushes(database: Database, userId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `UPDATE sessions
     JOIN push_tokens ON push_tokens.session_token_hash = sessions.token_hash
     JOIN pending_pushes ON pending_pushes.push_token_id = push_tokens.id
     SET pending_pushes.due_at = ? WHERE sessions.user_id = ? AND pending_pushes.attempt_count = 0`,
    [now, userId],
  );
}
