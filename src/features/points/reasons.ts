import type { PointReason } from '@/api/points.api';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const REASON_APPEARANCE: Record<PointReason, { icon: IconName; tone: Tone }> = {
  like: { icon: 'heart', tone: 'like' },
  comment: { icon: 'chatbubble', tone: 'accent' },
  poll: { icon: 'stats-chart', tone: 'accent' },
  raffle_entry: { icon: 'ticket', tone: 'like' },
  lesson: { icon: 'book', tone: 'success' },
  course: { icon: 'trophy', tone: 'points' },
  redemption: { icon: 'gift', tone: 'like' },
  refund: { icon: 'arrow-undo', tone: 'success' },
  admin: { icon: 'sparkles', tone: 'points' },
};
