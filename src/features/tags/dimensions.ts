import type { Tag, TagDimension } from '@/api/tags.api';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const TAG_DIMENSIONS: TagDimension[] = ['region', 'sector', 'role', 'project'];

export const DIMENSION_APPEARANCE: Record<TagDimension, { icon: IconName; tone: Tone }> = {
  region: { icon: 'location', tone: 'accent' },
  sector: { icon: 'business', tone: 'success' },
  role: { icon: 'briefcase', tone: 'warning' },
  project: { icon: 'flag', tone: 'like' },
};

/** Removes case and accents, as the server's member search does. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Returns the dimensions that have a tag whose name contains `searchText`, each with those tags. */
export function groupTagsByDimension<Item extends Tag>(tags: Item[], searchText: string) {
  const normalizedText = normalizeText(searchText);
  const matchingTags = tags.filter((tag) => normalizeText(tag.name).includes(normalizedText));
  return TAG_DIMENSIONS.map((dimension) => ({
    dimension,
    tags: matchingTags.filter((tag) => tag.dimension === dimension),
  })).filter((group) => group.tags.length > 0);
}
