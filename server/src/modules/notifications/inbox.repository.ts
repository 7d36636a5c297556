import {
  buildCursorCondition,
  escapeValue,
  executeStatement,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { IS_IN_AUDIENCE, IS_VISIBLE } from '../content/visibility.repository.ts';
import { buildPersonColumn, type PersonRow } from '../members/person.ts';
import { buildNotBlockedCondition } from '../moderation/blocks.repository.ts';
import type { NotificationKind } from './notifications.schemas.ts';

// The app shows "99+" above 99, so counting further would only cost time.
const MAX_UNREAD_COUNT = 100;

export interface NotificationRow {
  id: string;
  kind: NotificationKind;
  subjectId: string;
  subject: string | null;
  person: PersonRow | null;
  commentCount: number;
  isRead: SqlBoolean;
  createdAt: Date;
}

/** Returns the condition under which `viewer` may be told about `content_items`. `kind` is an SQL expression. */
export function buildNotifiableCondition(kind: string): string {
  // A cancelled event is archived, so IS_VISIBLE would hide it from the audience that must learn of it.
  return `IF(${kind} = 'event_cancelled', content_items.status = 'archived' AND ${IS_IN_AUDIENCE}, ${IS_VISIBLE})`;
}

const GROUPED_COMMENTS = `comments WHERE comments.post_id = notifications.content_id AND comments.is_deleted = FALSE
  AND comments.created_at BETWEEN notifications.first_event_at AND notifications.last_event_at
  AND comments.user_id <> notifications.user_id
  AND ${buildNotBlockedCondition('notifications.user_id', 'comments.user_id')}`;

export const COMMENT_COUNT = `IF(notifications.kind = 'comment', (SELECT COUNT(*) FROM ${GROUPED_COMMENTS}), 0)`;

/** The tables that `IS_NOTIFICATION_VISIBLE` reads. */
export const NOTIFICATION_TABLES = `notifications
  JOIN users AS viewer ON viewer.id = notifications.user_id
  LEFT JOIN content_items ON content_items.id = notifications.content_id`;

/** Holds while the recipient may see the notification's item and, for comments, while one of them remains. */
export const IS_NOTIFICATION_VISIBLE = `(viewer.is_active
  AND (notifications.content_id IS NULL OR ${buildNotifiableCondition('notifications.kind')})
  AND (notifications.kind <> 'comment' OR EXISTS (SELECT 1 FROM ${GROUPED_COMMENTS})))`;

/** Returns the subquery for the unread count of the user whose id is the SQL expression `userId`. */
export function buildUnreadCountColumn(userId: string): string {
  return `(SELECT COUNT(*) FROM (
    SELECT 1 FROM ${NOTIFICATION_TABLES}
    WHERE notifications.user_id = ${userId} AND notifications.is_read = FALSE AND ${IS_NOTIFICATION_VISIBLE}
    LIMIT ${MAX_UNREAD_COUNT}) AS unread_notifications)`;
}

/** Counts up to 100, in one statement. */
export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const { unreadCount } = await selectRequiredRow<{ unreadCount: number }>(
    database,
    `SELECT ${buildUnreadCountColumn(escapeValue(userId))} AS unreadCount`,
  );
  return unreadCount;
}

export function selectNotifications(database: Database, userId: string, query: InstantPageQuery) {
  return selectRows<NotificationRow>(
    database,
    `SELECT notifications.id, notifications.kind, notifications.subject_id AS subjectId,
       notifications.is_read AS isRead, notifications.last_event_at AS createdAt, ${COMMENT_COUNT} AS commentCount,
       COALESCE(notifications.item_name, content_items.title,
         (SELECT NULLIF(LEFT(body, 200), '') FROM posts WHERE posts.id = content_items.id)) AS subject,
       CASE notifications.kind
         WHEN 'post' THEN (SELECT ${buildPersonColumn('users')} FROM users WHERE users.id = content_items.author_id)
         WHEN 'comment' THEN (SELECT ${buildPersonColumn('users')} FROM users JOIN ${GROUPED_COMMENTS}
           AND users.id = comments.user_id ORDER BY comments.created_at DESC, comments.id DESC LIMIT 1)
       END AS person
     FROM ${NOTIFICATION_TABLES}
     WHERE notifications.user_id = ? AND ${IS_NOTIFICATION_VISIBLE}
       AND ${buildCursorCondition(['notifications.last_event_at', 'notifications.id'], 'DESC', query.cursor)}
     ORDER BY notifications.last_event_at DESC, notifications.id DESC LIMIT ${query.limit + 1}`,
    [userId],
  );
}

export function findVisibleNotification(database: Database, userId: string, id: string) {
  return selectRow<{ id: string }>(
    database,
    `SELECT notifications.id FROM ${NOTIFICATION_TABLES}
     WHERE notifications.id = ? AND notifications.user_id = ? AND ${IS_NOTIFICATION_VISIBLE}`,
    [id, userId],
  );
}

export async function updateNotificationAsRead(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'UPDATE notifications SET is_read = TRUE WHERE id = ?', [id]);
}

export async function updateNotificationsAsRead(
  database: Database,
  userId: string,
  until: Date,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE notifications SET is_read = TRUE WHERE user_id = ? AND is_read = FALSE AND last_event_at <= ?',
    [userId, until],
  );
}

/** Returns the number of deleted rows. */
export async function deleteNotificationsBefore(
  database: Database,
  before: Date,
  limit: number,
): Promise<number> {
  const { affectedRows } = await executeStatement(
    database,
    `DELETE FROM notifications WHERE last_event_at < ? ORDER BY last_event_at LIMIT ${limit}`,
    [before],
  );
  return affectedRows;
}
