import type { TFunction } from 'i18next';
import type { PushMessage } from '../../adapters/push-channel.ts';
import { getTranslator } from '../../i18n/i18n.ts';
import { buildNotificationUrl, INBOX_URL } from './notification-kinds.ts';
import type { DeviceRow, PendingPushRow } from './pushes.repository.ts';

const DIGEST_LINE_COUNT = 3;

function getPushTitle(t: TFunction, { kind, commentCount, isUrgent }: PendingPushRow): string {
  if (isUrgent) {
    return t('push.urgentTitle');
  }
  return commentCount > 1 ? t('push.commentsTitle', { commentCount }) : t(`push.titles.${kind}`);
}

function buildDigestBody(t: TFunction, pushes: PendingPushRow[]): string {
  const lines = pushes
    .slice(0, DIGEST_LINE_COUNT)
    .map((push) => (push.title ? `${getPushTitle(t, push)}: ${push.title}` : getPushTitle(t, push)));
  const omittedCount = pushes.length - lines.length;
  return [...lines, ...(omittedCount > 0 ? [t('push.digestRemainder', { omittedCount })] : [])].join('\n');
}

/** A push passes through Apple or Google and shows on the lock screen, so it holds only kinds and titles. */
export function buildPushMessage(
  { userId, unreadCount, language }: DeviceRow,
  pushes: PendingPushRow[],
): PushMessage {
  const t = getTranslator(language);
  const [push, ...otherPushes] = pushes;
  if (push && otherPushes.length === 0) {
    return {
      title: getPushTitle(t, push),
      body: push.title ?? t('push.untitledBody'),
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
    title: t('push.digestTitle', { pushCount: pushes.length }),
    body: buildDigestBody(t, pushes),
    collapseKey: 'digest',
    badgeCount: unreadCount,
    data: { url: INBOX_URL, userId },
  };
}
