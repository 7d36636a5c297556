import type { z } from 'zod';
import type { createPostSchema, updatePostSchema } from '../../src/modules/posts/posts.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createAdmin, type TestMember } from './members.ts';

type PostOptions = Partial<z.input<typeof createPostSchema>>;

/** Publishes a text post to everyone, unless `options` says otherwise. */
export async function createPost(options: PostOptions = {}, admin?: TestMember): Promise<{ id: string }> {
  const { client } = admin ?? (await createAdmin());
  return requireSuccess(
    client.post('/admin/posts', { type: 'text', body: 'Hello', status: 'published', ...options }),
  );
}

export async function createPosts(count: number, options: PostOptions = {}): Promise<{ id: string }[]> {
  const admin = await createAdmin();
  const posts = [];
  for (let index = 0; index < count; index += 1) {
    posts.push(await createPost(options, admin));
  }
  return posts;
}

export async function likePosts(member: TestMember, posts: { id: string }[]): Promise<void> {
  for (const post of posts) {
    await requireSuccess(member.client.post(`/posts/${post.id}/like`));
  }
}

export async function editPost(
  post: { id: string },
  changes: z.input<typeof updatePostSchema>,
): Promise<void> {
  const { client } = await createAdmin();
  await requireSuccess(client.patch(`/admin/posts/${post.id}`, changes));
}

export function createComment(
  member: TestMember,
  post: { id: string },
  text = 'Hello',
): Promise<{ id: string }> {
  return requireSuccess(member.client.post(`/posts/${post.id}/comments`, { text }));
}

export async function createComments(member: TestMember, post: { id: string }, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await createComment(member, post, `Comment ${index + 1}`);
  }
}
