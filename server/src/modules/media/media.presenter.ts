import type { Context } from '../../context.ts';
import { signMediaUrl } from './media-links.ts';
import type { MediaRow } from './media.repository.ts';
import type { Media } from './media.schemas.ts';

export function presentMedia(context: Context, { fileId, kind, width, height, blurhash }: MediaRow): Media {
  return { fileId, url: signMediaUrl(context, fileId), kind, width, height, blurhash };
}
