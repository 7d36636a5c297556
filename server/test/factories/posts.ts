import type { z } from 'zod';
import type { createPostSchema } from '../../src/modules/posts/posts.schemas.ts';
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
