import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { reportComment } from '../../../test/factories/moderation.ts';
import { createComment, createPost, editPost } from '../../../test/factories/posts.ts';
import { confirmMustRead, createMustRead } from '../../../test/factories/reach.ts';
import { createPendingRedemption, createStoreItem } from '../../../test/factories/rewards.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { updateRow } from '../../database/sql.ts';
import type { AdminTasks } from './insights.schemas.ts';

async function getTasks(): Promise<AdminTasks> {
  const { client } = await createAdmin();
  return requireSuccess(client.get('/admin/tasks'));
}

describe('first steps', () => {
  it('are all open in a new company', async () => {
    expect((await getTasks()).setup).toEqual({
      hasTags: false,
      hasInvitedMembers: false,
      hasPublishedPost: false,
    });
  });

  it('are done with a tag, a second person and a published post', async () => {
    await createTag('South');
    await createPost();

    expect((await getTasks()).setup).toEqual({
      hasTags: true,
      hasInvitedMembers: true,
      hasPublishedPost: true,
    });
  });

  it('do not count a draft as published', async () => {
    await createPost({ status: 'draft' });

    expect((await getTasks()).setup.hasPublishedPost).toBe(false);
  });
});

describe('waiting work', () => {
  it('counts pending redemptions and dates the oldest', async () => {
    await createPendingRedemption();
    clock.setTime('2027-03-12T12:00:00Z');
    await createPendingRedemption();

    expect(await getTasks()).toMatchObject({
      pendingRedemptionCount: 2,
      oldestPendingRedemptionAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it('counts approved redemptions that wait for delivery', async () => {
    await createPendingRedemption();
    const { id } = await createPendingRedemption();
    await requireSuccess((await createAdmin()).client.post(`/admin/redemptions/${id}/approve`, {}));

    expect((await getTasks()).approvedRedemptionCount).toBe(1);
  });

  it('counts a comment with two reports once', async () => {
    const comment = await createComment(await createMember(), await createPost());
    await reportComment(await createMember(), comment);
    await reportComment(await createMember(), comment);

    expect((await getTasks()).reportedCommentCount).toBe(1);
  });

  it('counts sold-out items that the store shows', async () => {
    await createStoreItem({ stock: 0 });
    await createStoreItem({ stock: 0, active: false });
    await createStoreItem({ stock: 1 });

    expect((await getTasks()).outOfStockItemCount).toBe(1);
  });

  it('counts active members who have never signed in', async () => {
    await createMember();
    await updateRow(dependencies.pool, 'users', (await createMember()).id, { is_active: false });
    await updateRow(dependencies.pool, 'users', (await createMember()).id, {
      last_signed_in_at: clock.now(),
    });

    // The factories record no sign-in, so the reading admin is the second.
    expect((await getTasks()).neverSignedInCount).toBe(2);
  });
});

describe('must-read posts', () => {
  async function arrangeMustRead() {
    const tagIds = [(await createTag('South')).id];
    return { tagIds, member: await createMember({ tagIds }), post: await createMustRead({ tagIds }) };
  }

  it('count the members of the audience who have not confirmed', async () => {
    const { tagIds, post } = await arrangeMustRead();
    await createMember({ tagIds });
    await confirmMustRead(await createMember({ tagIds }), post);
    await runDueJobs();

    expect((await getTasks()).mustReads).toEqual([
      { postId: post.id, title: 'New fire exits', unconfirmedCount: 2 },
    ]);
  });

  it('leave the list when everyone has confirmed', async () => {
    const { member, post } = await arrangeMustRead();
    await confirmMustRead(member, post);
    await runDueJobs();

    expect((await getTasks()).mustReads).toEqual([]);
  });

  it('leave the list as soon as they are archived', async () => {
    const { post } = await arrangeMustRead();
    await runDueJobs();
    await editPost(post, { status: 'archived' });

    expect((await getTasks()).mustReads).toEqual([]);
  });
});
