import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMember,
  createMembers,
  createSuperadmin,
  createTag,
  type TestMember,
} from '../../../test/factories/members.ts';
import { getAuditEvents } from '../../../test/factories/moderation.ts';
import { createPost, editPost } from '../../../test/factories/posts.ts';
import { createRaffle, enterRaffle, RAFFLE_INPUT } from '../../../test/factories/raffles.ts';
import { createPendingRedemption, createStoreItem } from '../../../test/factories/rewards.ts';
import { clock, runDueJobs } from '../../../test/test-server.ts';

let superadmin: TestMember;

beforeEach(async () => {
  superadmin = await createSuperadmin();
});

async function getLastEvent() {
  return (await getAuditEvents())[0];
}

async function getLastDetails() {
  return (await getLastEvent())?.details;
}

describe('changes to an account', () => {
  it.each([
    [{ role: 'admin' }, { action: 'role_changed', previousRole: 'member', role: 'admin' }],
    [{ active: false }, { action: 'member_deactivated' }],
    [{ kind: 'partner' }, { action: 'member_kind_changed', kind: 'partner' }],
    [{ name: 'New Name' }, { action: 'member_renamed' }],
    [{ email: 'new@example.com' }, { action: 'email_corrected' }],
  ])('record %j', async (changes, expectedDetails) => {
    const member = await createMember();

    await superadmin.client.patch(`/admin/users/${member.id}`, changes);

    expect((await getAuditEvents()).map((event) => event.details)).toEqual([expectedDetails]);
  });

  it('record the tags that were added and removed', async () => {
    const member = await createMember({ tagIds: [(await createTag('South')).id] });

    await superadmin.client.patch(`/admin/users/${member.id}`, { tagIds: [(await createTag('North')).id] });

    expect(await getLastDetails()).toMatchObject({ addedTagNames: ['North'], removedTagNames: ['South'] });
  });
});

describe('changes to tags', () => {
  it('record both names of a renamed tag', async () => {
    const tag = await createTag('South');

    await superadmin.client.patch(`/admin/tags/${tag.id}`, { name: 'Coast' });

    expect(await getLastDetails()).toMatchObject({ previousTagName: 'South', tagName: 'Coast' });
  });

  it('keep the name of a deleted tag', async () => {
    await superadmin.client.delete(`/admin/tags/${(await createTag('South')).id}`);

    expect(await getLastDetails()).toEqual({ action: 'tag_deleted', tagName: 'South' });
  });
});

describe('changes to points and the store', () => {
  it('record the previous and the new rule', async () => {
    await superadmin.client.put('/admin/point-rules/like', { amount: 3, dailyCap: null });

    expect(await getLastDetails()).toMatchObject({
      previousAmount: 1,
      previousDailyCap: 20,
      amount: 3,
      dailyCap: null,
    });
  });

  it('record the amount of an adjustment', async () => {
    const { id } = await createMember();

    await superadmin.client.post(`/admin/users/${id}/point-adjustments`, { amount: -5, note: 'Correction' });

    expect(await getLastEvent()).toMatchObject({ member: { id }, details: { amount: -5 } });
  });

  it.each([
    [
      { stock: 9, expectedStock: 1 },
      { action: 'stock_changed', previousStock: 1, stock: 9 },
    ],
    [{ cost: 90 }, { action: 'cost_changed', previousCost: 80, cost: 90 }],
    [{ active: false }, { action: 'store_item_updated' }],
  ])('record %j on a store item', async (changes, expectedDetails) => {
    const item = await createStoreItem();

    await superadmin.client.patch(`/admin/store-items/${item.id}`, changes);

    expect(await getLastDetails()).toEqual({ title: 'Team mug', ...expectedDetails });
  });

  it('record the refund of a rejection', async () => {
    const { id } = await createPendingRedemption();

    await superadmin.client.post(`/admin/redemptions/${id}/reject`, { note: 'Sold out' });

    expect(await getLastDetails()).toMatchObject({ action: 'redemption_rejected', refundAmount: 80 });
  });
});

describe('changes to content', () => {
  it("record each step of a post's life once", async () => {
    const post = await createPost({ status: 'draft' });
    await editPost(post, { status: 'published' });
    await editPost(post, { status: 'published', body: 'Changed' });
    await editPost(post, { status: 'archived' });
    await superadmin.client.delete(`/admin/posts/${post.id}`);

    expect((await getAuditEvents()).map((event) => event.details.action)).toEqual([
      'content_deleted',
      'content_archived',
      'content_edited',
      'content_published',
      'content_drafted',
    ]);
  });

  it('name a post without a title by the start of its text', async () => {
    await createPost({ body: '🎉'.repeat(121) });

    expect(await getLastDetails()).toMatchObject({ contentKind: 'post', title: '🎉'.repeat(120) });
  });

  it('record who scheduled a post, and its publication without an actor', async () => {
    await createPost({ scheduledAt: '2027-03-11T12:00:00Z' }, superadmin);

    clock.setTime('2027-03-11T12:00:00Z');
    await runDueJobs();

    expect(await getAuditEvents()).toMatchObject([
      { actor: null, details: { action: 'content_published' } },
      { actor: { id: superadmin.id }, details: { action: 'content_scheduled' } },
    ]);
  });
});

describe("a raffle's draw", () => {
  it('records who drew, the winner and the entries that took part', async () => {
    const raffle = await createRaffle();
    const [winner, leaver] = [await createMember(), await createMember()];
    await enterRaffle(raffle, [winner, leaver]);
    await superadmin.client.patch(`/admin/users/${leaver.id}`, { active: false });

    await superadmin.client.post(`/admin/raffles/${raffle.id}/draw`);

    expect(await getLastEvent()).toMatchObject({
      actor: { id: superadmin.id },
      member: { id: winner.id },
      details: { action: 'raffle_drawn', title: 'Ride to work', entryCount: 1 },
    });
  });

  it.each([0, 3])('records a timed draw from %i entries without an actor', async (entryCount) => {
    await enterRaffle(await createRaffle(), await createMembers(entryCount));

    clock.setTime(RAFFLE_INPUT.drawAt);
    await runDueJobs();

    expect(await getLastEvent()).toMatchObject({
      actor: null,
      details: { action: 'raffle_drawn', entryCount },
    });
  });
});
