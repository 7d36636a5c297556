import { describe, expect, it } from 'vitest';
import { createMember, createSuperadmin, getPointBalance } from '../../../test/factories/members.ts';
import { getPointEntries } from '../../../test/factories/points.ts';
import { createPost, createPosts, likePosts } from '../../../test/factories/posts.ts';
import { createId } from '../../lib/ids.ts';

describe('GET /me/point-entries', () => {
  it('lists an award and its reversal, newest first, with what they were for', async () => {
    const member = await createMember();
    const post = await createPost({ title: 'New centre' });
    await likePosts(member, [post]);
    await member.client.delete(`/posts/${post.id}/like`);

    const response = await member.client.get('/me/point-entries');

    expect(response.body.items).toMatchObject([
      { amount: -1, reason: 'like', refId: post.id, isReversal: true, description: 'New centre' },
      { amount: 1, reason: 'like', refId: post.id, isReversal: false, description: 'New centre' },
    ]);
  });

  it('keeps the description after the item is deleted', async () => {
    const member = await createMember();
    const post = await createPost({ title: 'New centre' });
    await likePosts(member, [post]);
    await (await createSuperadmin()).client.delete(`/admin/posts/${post.id}`);

    expect(await getPointEntries(member)).toMatchObject([{ description: 'New centre' }]);
  });

  it("omits other members' entries", async () => {
    await createMember({ pointBalance: 100 });
    const member = await createMember();

    expect(await getPointEntries(member)).toEqual([]);
  });

  it('pages through entries of the same instant without a gap or a repeat', async () => {
    const member = await createMember();
    const posts = await createPosts(3);
    await likePosts(member, posts);

    const firstPage = await member.client.get('/me/point-entries?limit=2');
    const secondPage = await member.client.get(
      `/me/point-entries?limit=2&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...secondPage.body.items].map((entry) => entry.refId)).toEqual(
      posts.map((post) => post.id).toReversed(),
    );
  });
});

describe('GET /admin/users/:id/point-entries', () => {
  it("lists the member's entries", async () => {
    const member = await createMember({ pointBalance: 100 });
    const { client } = await createSuperadmin({ pointBalance: 7 });

    const response = await client.get(`/admin/users/${member.id}/point-entries`);

    expect(response.body.items).toMatchObject([{ userId: member.id, amount: 100 }]);
  });

  it('answers 404 for an unknown member', async () => {
    const { client } = await createSuperadmin();

    const response = await client.get(`/admin/users/${createId()}/point-entries`);

    expect(response.status).toBe(404);
  });
});

describe('POST /admin/users/:id/point-adjustments', () => {
  const bonus = { amount: 50, note: 'Safety award' };

  it("shows the note in the member's history", async () => {
    const member = await createMember();
    const { client } = await createSuperadmin();

    await client.post(`/admin/users/${member.id}/point-adjustments`, bonus);

    expect(await getPointEntries(member)).toMatchObject([
      { amount: 50, reason: 'admin', description: 'Safety award' },
    ]);
  });

  it("returns the member's balance apart from the caller's", async () => {
    const member = await createMember({ pointBalance: 10 });
    const { client } = await createSuperadmin({ pointBalance: 7 });

    const response = await client.post(`/admin/users/${member.id}/point-adjustments`, bonus);

    expect(response.body).toMatchObject({ memberPointBalance: 60, pointsDelta: 0, pointBalance: 7 });
  });

  it('reports the change when the member is the caller', async () => {
    const { id, client } = await createSuperadmin({ pointBalance: 7 });

    const response = await client.post(`/admin/users/${id}/point-adjustments`, bonus);

    expect(response.body).toMatchObject({ pointsDelta: 50, pointBalance: 57 });
  });

  it('may take the balance below zero', async () => {
    const member = await createMember({ pointBalance: 10 });
    const { client } = await createSuperadmin();

    await client.post(`/admin/users/${member.id}/point-adjustments`, { amount: -30, note: 'Correction' });

    expect(await getPointBalance(member)).toBe(-20);
  });

  it('applies a request that is repeated with its Idempotency-Key once', async () => {
    const member = await createMember();
    const { client } = await createSuperadmin();
    const sendAdjustment = () =>
      client.post(`/admin/users/${member.id}/point-adjustments`, bonus).set('Idempotency-Key', 'key-1');

    await Promise.all([sendAdjustment(), sendAdjustment()]);

    expect(await getPointBalance(member)).toBe(50);
  });

  it.each([
    ['amount', { amount: 0 }],
    ['amount', { amount: 1.5 }],
    ['amount', { amount: -1_000_001 }],
    ['note', { note: '  ' }],
    ['note', { note: 'x'.repeat(501) }],
  ])('refuses an invalid %s (case %#)', async (fieldName, fields) => {
    const { id, client } = await createSuperadmin();

    const response = await client.post(`/admin/users/${id}/point-adjustments`, { ...bonus, ...fields });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [fieldName]]);
  });

  it('answers 404 for an unknown member', async () => {
    const { client } = await createSuperadmin();

    const response = await client.post(`/admin/users/${createId()}/point-adjustments`, bonus);

    expect(response.status).toBe(404);
  });
});
