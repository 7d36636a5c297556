import { describe, expect, it } from 'vitest';
import { createAdmin, createMember } from '../../../test/factories/members.ts';
import { createPost, editPost } from '../../../test/factories/posts.ts';
import { getSummary } from '../../../test/factories/reach.ts';
import { clock } from '../../../test/test-server.ts';

const pinnedUntil = '2027-03-12T12:00:00.000Z';

describe('pinned posts', () => {
  it('shows the three that were pinned last', async () => {
    const oldestPost = await createPost({ title: 'A' });
    for (const title of ['B', 'C', 'D']) {
      clock.advanceTime(1_000);
      await createPost({ title, pinnedUntil });
    }
    clock.advanceTime(1_000);
    await editPost(oldestPost, { pinnedUntil });

    const { pinnedPosts } = await getSummary(await createMember());

    expect(pinnedPosts).toMatchObject([{ title: 'A', pinnedUntil }, { title: 'D' }, { title: 'C' }]);
  });

  it('keeps the feed reverse-chronological', async () => {
    await createPost({ title: 'Pinned', pinnedUntil });
    clock.advanceTime(1_000);
    await createPost({ title: 'Newer' });

    const response = await (await createMember()).client.get('/feed');

    expect(response.body.items).toMatchObject([{ title: 'Newer' }, { title: 'Pinned' }]);
  });

  it('ends a pin at its end date', async () => {
    await createPost({ title: 'A', pinnedUntil });
    clock.setTime(pinnedUntil);

    expect(await getSummary(await createMember())).toMatchObject({ pinnedPosts: [] });
  });

  it('unpins on pinnedUntil null', async () => {
    await editPost(await createPost({ title: 'A', pinnedUntil }), { pinnedUntil: null });

    expect(await getSummary(await createMember())).toMatchObject({ pinnedPosts: [] });
  });

  it.each([
    { changes: { title: null }, expectedField: 'title' },
    { changes: { pinnedUntil: '2027-03-09T12:00:00Z' }, expectedField: 'pinnedUntil' },
    { changes: { scheduledAt: '2027-03-13T12:00:00Z' }, expectedField: 'pinnedUntil' },
  ])('refuses the edit $changes', async ({ changes, expectedField }) => {
    const post = await createPost({ title: 'A', pinnedUntil, status: 'draft' });

    const response = await (await createAdmin()).client.patch(`/admin/posts/${post.id}`, changes);

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });
});
