import type { NotificationKind, PushTopic } from './notifications.schemas.ts';

interface KindDefinition {
  topic: PushTopic;
  /** The path of the app's screen, as in the app's src/navigation/linking.ts. `:id` stands for the subject. */
  path: string;
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDefinition> = {
  post: { topic: 'post', path: 'posts/:id' },
  must_read: { topic: 'must_read', path: 'posts/:id' },
  comment: { topic: 'comment', path: 'posts/:id' },
  poll: { topic: 'poll', path: 'polls/:id' },
  raffle: { topic: 'raffle', path: 'raffles/:id' },
  raffle_win: { topic: 'raffle_win', path: 'raffles/:id' },
  course: { topic: 'course', path: 'courses/:id' },
  course_due: { topic: 'course_due', path: 'courses/:id' },
  event_moved: { topic: 'event', path: 'events/:id' },
  event_cancelled: { topic: 'event', path: 'calendar' },
  redemption_approved: { topic: 'redemption', path: 'redemptions' },
  redemption_delivered: { topic: 'redemption', path: 'redemptions' },
  redemption_rejected: { topic: 'redemption', path: 'redemptions' },
};

export const INBOX_URL = 'crewglow://notifications';

export function buildNotificationUrl(kind: NotificationKind, subjectId: string): string {
  return `crewglow://${NOTIFICATION_KINDS[kind].path.replace(':id', subjectId)}`;
}
