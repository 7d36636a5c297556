import type { ActorContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { presentContentFiles, presentMemberAudience, presentSchedule } from '../content/content.presenter.ts';
import type { Audience } from '../content/content.schemas.ts';
import { presentPerson } from '../members/person.ts';
import { selectVisiblePosts, type PostRow, type PostStateRow } from './posts.repository.ts';
import type { Post } from './posts.schemas.ts';

export function presentPost(
  context: ActorContext,
  row: PostRow,
  state: PostStateRow,
  audience: Audience,
): Post {
  const media = presentContentFiles(context, row.files);
  // The feed calls this for every post, and spreading the row is much slower than naming its fields.
  return {
    kind: 'post',
    id: row.id,
    type: row.type,
    status: row.status,
    title: row.title,
    body: row.body,
    linkUrl: row.linkUrl,
    linkTitle: row.linkTitle,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    publishedAt: row.publishedAt,
    createdAt: row.createdAt,
    tagIds: audience.tagIds,
    isEmployeesOnly: audience.isEmployeesOnly,
    authorId: row.authorId,
    author: presentPerson(context, {
      id: row.authorId,
      name: row.authorName,
      photoFileId: row.authorPhotoFileId,
    }),
    media,
    mediaUrls: media.map(({ url }) => url),
    areCommentsEnabled: Boolean(row.areCommentsEnabled),
    isLiked: Boolean(state.isLiked),
    mustRead: row.isMustRead
      ? { isUrgent: Boolean(row.isUrgent), isConfirmed: Boolean(state.isConfirmed), revision: row.revision }
      : null,
    pinnedUntil: row.pinnedUntil && row.pinnedUntil > context.now ? row.pinnedUntil : null,
    schedule: presentSchedule(row),
  };
}

/** Returns those of the posts that the actor may see, in no defined order. */
export async function getVisiblePosts(context: ActorContext, ids: string[]): Promise<Post[]> {
  const rows = await selectVisiblePosts(context.database, context.actor.id, ids);
  return rows.map((row) => presentPost(context, row, row, presentMemberAudience(context.actor, row)));
}

export async function getPost(context: ActorContext, id: string): Promise<Post> {
  const [post] = await getVisiblePosts(context, [id]);
  return requireFound(post, 'post', id);
}
