import { z } from 'zod';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { defineJobType } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { createExcerpt } from '../../lib/text.ts';
import { LIMITS } from '../../limits.ts';
import { lockContentRow } from '../content/content.repository.ts';
import { updateContent } from '../content/content.service.ts';
import type { Media } from '../media/media.schemas.ts';
import type { UploaderContext } from '../media/media.service.ts';
import { uploadBytes } from '../media/uploads.service.ts';
import { updateSearchEntry } from '../search/search-entries.service.ts';
import { fetchImageBytes, fetchPageMetadata } from './link-fetcher.ts';
import { copyPostFiles, findPostWithoutLinkTitle, updatePostRow } from './posts.repository.ts';
import type { LinkCard } from './posts.schemas.ts';

const linkCardJobSchema = z.object({ postId: idSchema, linkUrl: z.string(), adminId: idSchema });
export const linkCardJobType = defineJobType('fetch_link_card', linkCardJobSchema);

function logFetchFailure({ logger }: Context, url: string, error: unknown): null {
  // The rest of a URL may hold an access token.
  logger.warn({ host: new URL(url).host, reason: String(error) }, 'link card fetch failed');
  return null;
}

async function storeCardImage(context: UploaderContext, imageUrl: string): Promise<Media> {
  const bytes = await fetchImageBytes(context, imageUrl);
  // The declared type only requires an image. The upload reads the actual format from the bytes.
  return uploadBytes(context, { fileName: 'link-card', mimeType: 'image/jpeg' }, bytes);
}

/** A part that cannot be fetched is null, whatever the reason, so the result reveals nothing about the network. */
export async function fetchLinkCard(context: UploaderContext, url: string): Promise<LinkCard> {
  const page = await fetchPageMetadata(context, url).catch((error) => logFetchFailure(context, url, error));
  const image = page?.imageUrl
    ? await storeCardImage(context, page.imageUrl).catch((error) => logFetchFailure(context, url, error))
    : null;
  return { title: createExcerpt(page?.title ?? '', LIMITS.titleLength) || null, image };
}

/** Gives a link post its card, unless an admin has changed the link or entered a title in the meantime. */
export async function fillLinkCard(
  context: Context,
  { postId, linkUrl, adminId }: z.output<typeof linkCardJobSchema>,
): Promise<void> {
  if (!(await findPostWithoutLinkTitle(context.database, postId, linkUrl))) {
    return;
  }
  const card = await fetchLinkCard({ ...context, actor: { id: adminId, role: 'admin' } }, linkUrl);

  await runTransaction(context, async (scope) => {
    await lockContentRow(scope.database, 'post', postId);
    const post = await findPostWithoutLinkTitle(scope.database, postId, linkUrl);
    if (!post) {
      return;
    }
    await updatePostRow(scope.database, postId, { linkTitle: card.title });
    await updateSearchEntry(scope, postId);
    if (card.image && !post.hasImage) {
      await updateContent(scope, 'post', postId, { fileIds: [card.image.fileId] });
      await copyPostFiles(scope.database, postId);
    }
  });
}
