import type { NotificationKind, PushTopic } from '@/api/notifications.api';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCE_BY_KIND: Partial<Record<string, Appearance>> = {
  post: { icon: 'newspaper', tone: 'accent' },
  comment: { icon: 'chatbubble', tone: 'success' },
  poll: { icon: 'stats-chart', tone: 'accent' },
  raffle: { icon: 'ticket', tone: 'like' },
  raffle_win: { icon: 'trophy', tone: 'points' },
  course: { icon: 'school', tone: 'success' },
  must_read: { icon: 'alert-circle', tone: 'warning' },
  course_due: { icon: 'alarm', tone: 'warning' },
  event: { icon: 'calendar', tone: 'accent' },
  event_moved: { icon: 'calendar', tone: 'warning' },
  event_cancelled: { icon: 'calendar-clear', tone: 'danger' },
  redemption: { icon: 'gift', tone: 'success' },
  redemption_approved: { icon: 'bag-check', tone: 'accent' },
  redemption_delivered: { icon: 'gift', tone: 'success' },
  redemption_rejected: { icon: 'arrow-undo', tone: 'danger' },
} satisfies Record<NotificationKind | PushTopic, Appearance>;

/** `kind` is a `NotificationKind`, a `PushTopic`, or a kind from a newer server. */
export function getNotificationAppearance(kind: string): Appearance {
  return APPEARANCE_BY_KIND[kind] ?? { icon: 'notifications', tone: 'accent' };
}
