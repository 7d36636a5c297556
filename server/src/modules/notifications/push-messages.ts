import type { PushMessage } from '../../adapters/push-channel.ts';
import { buildNotificationUrl, INBOX_URL, NOTIFICATION_KINDS } from './notification-kinds.ts';
import type { PendingPushRow } from './pushes.repository.ts';

const DIGEST_LINE_COUNT = 3;

function getPushTitle({ kind, commentCount, isUrgent }: PendingPushRow): string {
  if (isUrgent) {
    return 'Urgent: please read';
  }
  return commentCount > 1 ? `${commentCount} new comments` : NOTIFICATION_KINDS[kind].pushTitle;
}

function buildDigestBody(pushes: PendingPushRow[]): string {
  const lines = pushes
    .slice(0, DIGEST_LINE_COUNT)
    .map((push) => (push.title ? `${getPushTitle(push)}: ${push.title}` : getPushTitle(push)));
  const omittedCount = pushes.length - lines.length;
  return [...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n');
}

/** A push passes through Apple or Google and shows on the lock screen, so it holds only kinds and titles. */
export function buildPushMessage(
  { userId, unreadCount }: { userId: string; unreadCount: number },
  pushes: PendingPushRow[],
): PushMessage {
  const [push, ...otherPushes] = pushes;
  if (push && otherPushes.length === 0) {
    return {
      title: getPushTitle(push),
      body: push.title ?? 'Open Crewglow to see it.',
      collapseKey: push.notificationId,
      badgeCount: unreadCount,
      data: {
        url: buildNotificationUrl(push.kind, push.subjectId),
        userId,
        notificationId: push.notificationId,
      },
    };
  }
  return {
    title: `${pushes.length} new notifications`,
    body: buildDigestBody(pushes),
    collapseKey: 'digest',
    badgeCount: unreadCount,
    data: { url: INBOX_URL, userId },
  };
}
