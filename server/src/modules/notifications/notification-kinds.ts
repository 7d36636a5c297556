import type { NotificationKind, PushTopic } from './notifications.schemas.ts';

interface KindDefinition {
  topic: PushTopic;
  pushTitle: string;
  /** The path of the app's screen, as in the app's src/navigation/linking.ts. `:id` stands for the subject. */
  path: string;
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDefinition> = {
  post: { topic: 'post', pushTitle: 'New post', path: 'posts/:id' },
  must_read: { topic: 'must_read', pushTitle: 'Please read', path: 'posts/:id' },
  comment: { topic: 'comment', pushTitle: 'New comment', path: 'posts/:id' },
  poll: { topic: 'poll', pushTitle: 'New poll', path: 'polls/:id' },
  raffle: { topic: 'raffle', pushTitle: 'New raffle', path: 'raffles/:id' },
  raffle_win: { topic: 'raffle_win', pushTitle: 'You won a raffle!', path: 'raffles/:id' },
  course: { topic: 'course', pushTitle: 'New course', path: 'courses/:id' },
  course_due: { topic: 'course_due', pushTitle: 'Course due soon', path: 'courses/:id' },
  event_moved: { topic: 'event', pushTitle: 'Event moved', path: 'events/:id' },
  event_cancelled: { topic: 'event', pushTitle: 'Event cancelled', path: 'calendar' },
  redemption_approved: { topic: 'redemption', pushTitle: 'Redemption approved', path: 'redemptions' },
  redemption_delivered: { topic: 'redemption', pushTitle: 'Reward delivered', path: 'redemptions' },
  redemption_rejected: { topic: 'redemption', pushTitle: 'Redemption rejected', path: 'redemptions' },
};

export const INBOX_URL = 'crewglow://notifications';

export function buildNotificationUrl(kind: NotificationKind, subjectId: string): string {
  return `crewglow://${NOTIFICATION_KINDS[kind].path.replace(':id', subjectId)}`;
}
