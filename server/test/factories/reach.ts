import { requireSuccess } from '../client.ts';
import { createAdmin, type TestMember } from './members.ts';
import { createPost } from './posts.ts';

/** Publishes a must-read post to everyone, unless `options` says otherwise. */
export function createMustRead(options: Parameters<typeof createPost>[0] = {}, admin?: TestMember) {
  return createPost({ title: 'New fire exits', isMustRead: true, ...options }, admin);
}

export async function confirmMustRead(member: TestMember, post: { id: string }): Promise<void> {
  await requireSuccess(member.client.post(`/posts/${post.id}/confirm`, {}));
}

export async function reportViews(
  member: TestMember,
  views: { seenPostIds?: string[]; openedPostIds?: string[] },
): Promise<void> {
  await requireSuccess(member.client.post('/post-views', { seenPostIds: [], openedPostIds: [], ...views }));
}

export function getSummary(member: TestMember) {
  return requireSuccess(member.client.get('/me/summary'));
}

/** Reads the report as a partner without tags, who is in no targeted or employees-only audience. */
export async function getReach(post: { id: string }) {
  const { client } = await createAdmin({ kind: 'partner' });
  return requireSuccess(client.get(`/admin/posts/${post.id}/reach`));
}
