import { t } from 'i18next';
import type { Audience, AudienceSize } from '@/api/audience.api';
import type { Tag } from '@/api/tags.api';
import { checkOnline } from '@/api/use-api-mutation';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { useAudienceSize } from './queries';

const EVERYONE: Audience = { tagIds: [], isEmployeesOnly: false };

/** Returns only the audience fields of an item. A new item, which is undefined, starts with everyone. */
export function getAudience(item: Audience | null | undefined): Audience {
  const { tagIds, isEmployeesOnly } = item ?? EVERYONE;
  return { tagIds, isEmployeesOnly };
}

export function formatAudienceSize({ memberCount, partnerCount }: AudienceSize): string {
  if (memberCount === 0) {
    return t('content.reachNobody');
  }
  const people = t('content.reach', { count: memberCount });
  return partnerCount === 0
    ? t('content.reachWithoutPartners', { people })
    : t('content.reachSummary', { people, partners: t('content.partnerReach', { count: partnerCount }) });
}

/** Names an audience for a caption. `knownTags` are the member's own tags, or all tags in the admin area. */
export function formatAudience({ tagIds, isEmployeesOnly }: Audience, knownTags: Tag[] = []): string {
  if (tagIds.length === 0) {
    return t(isEmployeesOnly ? 'content.employeesOnly' : 'common.everyone');
  }
  return knownTags
    .filter((tag) => tagIds.includes(tag.id))
    .map((tag) => tag.name)
    .join(', ');
}

function PublishToAllMessage({ audience }: { audience: Audience }) {
  const { data: size, isError } = useAudienceSize(audience);
  return size
    ? t('content.publishToAllMessage', { reach: formatAudienceSize(size) })
    : t(isError ? 'content.countFailed' : 'content.counting');
}

/**
 * Call it before publishing. It asks, with the number of people reached, when no tag is chosen. For an item that is
 * already published pass its `publishedAudience`: an edit that keeps it untagged is not asked about again.
 */
export async function confirmAudience(audience: Audience, publishedAudience?: Audience): Promise<boolean> {
  if (audience.tagIds.length > 0 || publishedAudience?.tagIds.length === 0) {
    return true;
  }
  if (!checkOnline()) {
    return false;
  }
  return requestConfirmation({
    title: t('content.publishToAllTitle'),
    message: <PublishToAllMessage audience={audience} />,
    confirmLabel: t('content.publishToAll'),
  });
}
