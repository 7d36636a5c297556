import type { TagDimension, TagName } from './imports.schemas.ts';
import { normalizeCell } from './parse-row.ts';

/** Equal for two tags that the database's unique key treats as one: case is ignored, accents are not. */
export function getTagKey({ dimension, name }: TagName): string {
  return `${dimension}:${normalizeCell(name).toLowerCase()}`;
}

/** Writes a member's tags of one dimension as one cell. */
export function formatTagCell(tags: TagName[], dimension: TagDimension): string {
  return tags
    .filter((tag) => tag.dimension === dimension)
    .map((tag) => tag.name)
    .toSorted()
    .join(' | ');
}
