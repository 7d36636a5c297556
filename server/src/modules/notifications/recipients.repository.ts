import { escapeValue, executeStatement, selectRows, type Database } from '../../database/sql.ts';
import type { JobIdentity } from '../../jobs/job.ts';
import { createId } from '../../lib/ids.ts';
import { buildNotBlockedCondition } from '../moderation/blocks.repository.ts';
import { IS_CONFIRMED } from '../reach/confirmations.repository.ts';
import { buildNotifiableCondition } from './inbox.repository.ts';
import type { NotificationEvent } from './notification-events.ts';

/** An event with the identity of its job, which dates it and orders it among the events of one subject. */
export type QueuedEvent = NotificationEvent & JobIdentity;

function getSubjectId(event: NotificationEvent): string {
  return 'contentId' in event ? event.contentId : event.redemptionId;
}

/**
 * The post's author and earlier commenters, without the commenter and those who have blocked them. A deleted comment
 * has no recipients.
 */
function buildCommentRecipientsJoin(commentId: string): string {
  return `JOIN comments AS new_comment ON new_comment.id = ${escapeValue(commentId)} AND NOT new_comment.is_deleted
      AND new_comment.user_id <> viewer.id AND ${buildNotBlockedCondition('viewer.id', 'new_comment.user_id')}
    JOIN LATERAL (
      SELECT content_items.author_id AS user_id
      UNION SELECT user_id FROM comments
      WHERE post_id = content_items.id AND is_deleted = FALSE AND created_at <= new_comment.created_at
    ) AS participants ON participants.user_id = viewer.id`;
}

function buildViewerCondition(event: NotificationEvent): string {
  if ('userId' in event) {
    return `viewer.id = ${escapeValue(event.userId)}`;
  }
  if (event.kind === 'must_read') {
    return `(SELECT is_must_read FROM posts WHERE posts.id = content_items.id) AND NOT ${IS_CONFIRMED}
      AND ${event.isReminder ? 'TRUE' : 'viewer.id <> content_items.author_id'}`;
  }
  const isPublication = ['post', 'poll', 'raffle', 'course'].includes(event.kind);
  return isPublication ? 'viewer.id <> content_items.author_id' : 'TRUE';
}

function buildContentJoin({ kind }: NotificationEvent, contentId: string): string {
  return `JOIN content_items ON content_items.id = ${escapeValue(contentId)}
    AND ${buildNotifiableCondition(escapeValue(kind))}`;
}

/** Returns, in id order, the next recipients of `event` who have no inbox row for it yet. */
export async function selectRecipientIds(
  database: Database,
  event: QueuedEvent,
  { afterUserId, limit }: { afterUserId: string; limit: number },
): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT viewer.id FROM users AS viewer
     ${'contentId' in event ? buildContentJoin(event, event.contentId) : ''}
     ${event.kind === 'comment' ? buildCommentRecipientsJoin(event.commentId) : ''}
     WHERE viewer.id > ? AND viewer.is_active AND ${buildViewerCondition(event)}
       AND NOT EXISTS (SELECT 1 FROM notifications
                       WHERE subject_id = ? AND kind = ? AND user_id = viewer.id AND event_id = ?)
     ORDER BY viewer.id LIMIT ${limit}`,
    [afterUserId, getSubjectId(event), event.kind, event.id],
  );
  return rows.map((row) => row.id);
}

/** Adds an inbox row per user, or renews the row of an earlier event. A row that was read starts a new group. */
export async function upsertNotifications(
  database: Database,
  event: QueuedEvent,
  userIds: string[],
): Promise<void> {
  const contentId = 'contentId' in event ? event.contentId : null;
  const itemName = 'itemName' in event ? event.itemName : null;
  const eventValues = [
    event.kind,
    getSubjectId(event),
    contentId,
    itemName,
    event.id,
    event.createdAt,
    event.createdAt,
  ];
  // Jobs run concurrently, so an event can arrive after a later one.
  const isLaterEvent = 'incoming.event_id > notifications.event_id';
  // Each assignment sees the results of those before it.
  await executeStatement(
    database,
    `INSERT INTO notifications
       (id, user_id, kind, subject_id, content_id, item_name, event_id, first_event_at, last_event_at)
     VALUES ? AS incoming
     ON DUPLICATE KEY UPDATE
       first_event_at = IF(notifications.is_read AND ${isLaterEvent},
         incoming.first_event_at, LEAST(notifications.first_event_at, incoming.first_event_at)),
       last_event_at = GREATEST(notifications.last_event_at, incoming.last_event_at),
       is_read = notifications.is_read AND NOT (${isLaterEvent}),
       event_id = GREATEST(notifications.event_id, incoming.event_id)`,
    [userIds.map((userId) => [createId(), userId, ...eventValues])],
  );
}

/** Queues a push to each phone of the users whose inbox row `event` wrote. Returns whether there was any. */
export async function insertPendingPushes(
  database: Database,
  event: QueuedEvent,
  userIds: string[],
  { dueAt, groupedCommentDueAt }: { dueAt: Date; groupedCommentDueAt: Date },
): Promise<boolean> {
  // A must-read push that waits for the end of quiet hours is decided again, since the post may now be urgent.
  const renewedDueAt =
    event.kind === 'must_read'
      ? `IF(attempt_count = 0, ${escapeValue(dueAt, true, 'Z')}, due_at)`
      : 'pending_pushes.due_at';
  const { affectedRows } = await executeStatement(
    database,
    `INSERT INTO pending_pushes (push_token_id, notification_id, due_at)
     SELECT push_tokens.id, notifications.id, IF(kind = 'comment' AND first_event_at < last_event_at, ?, ?)
     FROM notifications
     JOIN sessions ON sessions.user_id = notifications.user_id
     JOIN push_tokens ON push_tokens.session_token_hash = sessions.token_hash
     WHERE subject_id = ? AND kind = ? AND notifications.user_id IN (?) AND event_id = ?
     ON DUPLICATE KEY UPDATE due_at = ${renewedDueAt}`,
    [groupedCommentDueAt, dueAt, getSubjectId(event), event.kind, userIds, event.id],
  );
  return affectedRows > 0;
}
