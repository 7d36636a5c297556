import type { AuditCategory, AuditDetails, AuditEvent } from '@/api/audit.api';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

const CATEGORY_APPEARANCE: Record<AuditCategory, { icon: IconName; tone: Tone }> = {
  roles: { icon: 'key', tone: 'warning' },
  accounts: { icon: 'person', tone: 'accent' },
  tags: { icon: 'pricetag', tone: 'accent' },
  points: { icon: 'sparkles', tone: 'points' },
  store: { icon: 'gift', tone: 'like' },
  content: { icon: 'newspaper', tone: 'accent' },
  raffles: { icon: 'ticket', tone: 'success' },
  moderation: { icon: 'flag', tone: 'danger' },
  exports: { icon: 'download', tone: 'warning' },
  settings: { icon: 'settings', tone: 'secondary' },
};

// Object.keys widens the keys to string.
export const CATEGORIES = Object.keys(CATEGORY_APPEARANCE) as AuditCategory[];

type ContentKind = Extract<AuditDetails, { contentKind: string }>['contentKind'];

const ICONS_BY_CONTENT_KIND: Record<ContentKind, IconName> = {
  post: 'newspaper',
  poll: 'stats-chart',
  raffle: 'ticket',
  course: 'school',
  event: 'calendar',
  file_item: 'folder',
};

export function getEventAppearance({ category, details }: AuditEvent) {
  // A newer server can send a category that this version does not have.
  const appearance = CATEGORY_APPEARANCE[CATEGORIES.includes(category) ? category : 'settings'];
  return 'contentKind' in details
    ? { ...appearance, icon: ICONS_BY_CONTENT_KIND[details.contentKind] }
    : appearance;
}
