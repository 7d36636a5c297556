import type { ActorContext } from '../../context.ts';
import { InvalidInputError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { LIMITS } from '../../limits.ts';
import { presentAdminAudience } from '../content/content.presenter.ts';
import { createContent, lockContent, updateContent } from '../content/content.service.ts';
import type { FileKind } from '../media/media.schemas.ts';
import { requireAttachableFiles } from '../media/media.service.ts';
import { saveHighlights } from '../reach/highlights.service.ts';
import { linkCardJobType } from './link-cards.service.ts';
import {
  copyPostFiles,
  findAdminPost,
  insertPost,
  selectAdminPosts,
  updatePostRow,
} from './posts.repository.ts';
import type { AdminPostsQuery, CreatePostInput, Post, PostType, UpdatePostInput } from './posts.schemas.ts';
import { presentPost } from './posts.service.ts';

const MEDIA_RULES: Record<PostType, { minCount: number; maxCount: number; kind: FileKind }> = {
  text: { minCount: 0, maxCount: 0, kind: 'image' },
  photo: { minCount: 1, maxCount: 1, kind: 'image' },
  carousel: { minCount: 1, maxCount: LIMITS.carouselImageCount, kind: 'image' },
  video: { minCount: 1, maxCount: 1, kind: 'video' },
  link: { minCount: 0, maxCount: 1, kind: 'image' },
};

async function assertPostMatchesType(
  context: ActorContext,
  { type, body, linkUrl, fileIds }: Pick<Post, 'type' | 'body' | 'linkUrl'> & { fileIds: string[] },
): Promise<void> {
  const { minCount, maxCount, kind } = MEDIA_RULES[type];
  if (fileIds.length < minCount || fileIds.length > maxCount) {
    throw new InvalidInputError({
      fileIds: `count ${fileIds.length} is outside the range ${minCount} to ${maxCount} for type ${type}`,
    });
  }
  if ((type === 'link') !== (linkUrl !== null)) {
    throw new InvalidInputError({ linkUrl: `must be set for type link and for no other, type is ${type}` });
  }
  if (type === 'text' && body === '') {
    throw new InvalidInputError({ body: 'must not be empty for type text' });
  }
  await requireAttachableFiles(context, { fieldName: 'fileIds', fileIds, expectedKind: kind });
}

/** A request that sends `linkTitle`, even as null, has decided on its card. */
async function queueMissingLinkCard(
  context: ActorContext,
  postId: string,
  { linkUrl, linkTitle }: UpdatePostInput,
): Promise<void> {
  if (linkUrl && linkTitle === undefined) {
    await enqueueJob(context, linkCardJobType, { postId, linkUrl, adminId: context.actor.id });
  }
}

/** A card describes one link, so an edit that changes the link drops the parts of the card that it does not send. */
function resetStaleLinkCard(post: Post, input: UpdatePostInput): UpdatePostInput {
  const isLinkChanged =
    post.linkUrl !== null && input.linkUrl !== undefined && input.linkUrl !== post.linkUrl;
  return isLinkChanged ? { linkTitle: null, fileIds: [], ...input } : input;
}

export async function listAdminPosts(context: ActorContext, query: AdminPostsQuery): Promise<Page<Post>> {
  const rows = await selectAdminPosts(context.database, context.actor.id, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentPost(context, row, row, presentAdminAudience(row)));
}

export async function getAdminPost(context: ActorContext, id: string): Promise<Post> {
  const row = requireFound(await findAdminPost(context.database, context.actor.id, id), 'post', id);
  return presentPost(context, row, row, presentAdminAudience(row));
}

export async function createPost(context: ActorContext, input: CreatePostInput): Promise<Post> {
  const post = { body: '', linkUrl: null, linkTitle: null, fileIds: [], ...input };
  await assertPostMatchesType(context, post);

  const id = await createContent(context, 'post', post);
  await insertPost(context.database, id, post);
  await copyPostFiles(context.database, id);
  await saveHighlights(context, await getAdminPost(context, id), input);
  await queueMissingLinkCard(context, id, input);
  return getAdminPost(context, id);
}

export async function updatePost(context: ActorContext, id: string, input: UpdatePostInput): Promise<Post> {
  await lockContent(context, 'post', id);
  const post = await getAdminPost(context, id);
  const changes = resetStaleLinkCard(post, input);
  await assertPostMatchesType(context, {
    ...post,
    fileIds: post.media.map((media) => media.fileId),
    ...changes,
  });

  await updateContent(context, 'post', id, { isMustRead: post.mustRead !== null, ...changes });
  await updatePostRow(context.database, id, changes);
  await copyPostFiles(context.database, id);
  await saveHighlights(context, await getAdminPost(context, id), input, post);
  if (input.linkUrl !== post.linkUrl) {
    await queueMissingLinkCard(context, id, input);
  }
  return getAdminPost(context, id);
}
