import { describe, expect, it } from 'vitest';
import { createMember, createMembers, getPointBalance } from '../../../test/factories/members.ts';
import { getPointEntries } from '../../../test/factories/points.ts';
import {
  createPendingRedemption,
  createStoreItem,
  getStock,
  redeemItem,
  updateStoreItem,
} from '../../../test/factories/rewards.ts';

describe('POST /redemptions', () => {
  it('creates a pending redemption and charges its cost', async () => {
    const member = await createMember({ pointBalance: 100 });
    const item = await createStoreItem({ cost: 80 });

    const response = await redeemItem(member, item, ' Size M ');

    expect(response.body).toMatchObject({
      status: 'pending',
      cost: 80,
      memberNote: 'Size M',
      note: null,
      pointsDelta: -80,
      pointBalance: 20,
    });
  });

  it('takes one from the stock', async () => {
    const { item } = await createPendingRedemption();

    expect(await getStock(item)).toBe(0);
  });

  it('names the item in the point history', async () => {
    const { id, member } = await createPendingRedemption();

    const [entry] = await getPointEntries(member);

    expect(entry).toMatchObject({ amount: -80, reason: 'redemption', refId: id, description: 'Team mug' });
  });

  it('answers "Out of stock" once the last one is taken', async () => {
    const { item } = await createPendingRedemption();

    const response = await redeemItem(await createMember({ pointBalance: 100 }), item);

    expect([response.status, response.body]).toEqual([
      409,
      { code: 'out_of_stock', message: 'Out of stock' },
    ]);
  });

  it('accepts a balance that equals the cost', async () => {
    const member = await createMember({ pointBalance: 80 });

    const response = await redeemItem(member, await createStoreItem({ cost: 80 }));

    expect(response.body.pointBalance).toBe(0);
  });

  it('refuses a balance below the cost', async () => {
    const member = await createMember({ pointBalance: 79 });

    const response = await redeemItem(member, await createStoreItem({ cost: 80 }));

    expect([response.status, response.body.code]).toEqual([409, 'insufficient_points']);
  });

  it.each([70, 90])('refuses an expectedCost of 80 after the cost became %i', async (cost) => {
    const member = await createMember({ pointBalance: 100 });
    const item = await createStoreItem({ cost: 80 });
    await updateStoreItem(item, { cost });

    const response = await redeemItem(member, item);

    expect([response.status, response.body.code]).toEqual([409, 'cost_changed']);
  });

  it('refuses a note of 501 characters', async () => {
    const member = await createMember({ pointBalance: 100 });

    const response = await redeemItem(member, await createStoreItem(), 'x'.repeat(501));

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, ['memberNote']]);
  });

  it('gives the last item to one of 50 concurrent members and charges no other', async () => {
    const item = await createStoreItem({ cost: 80, stock: 1 });
    const members = await createMembers(50, { pointBalance: 100 });

    const responses = await Promise.all(members.map((member) => redeemItem(member, item)));

    const balances = await Promise.all(members.map(getPointBalance));
    expect({
      createdCount: responses.filter((response) => response.status === 201).length,
      outOfStockCount: responses.filter((response) => response.body.code === 'out_of_stock').length,
      unchangedBalanceCount: balances.filter((balance) => balance === 100).length,
    }).toEqual({ createdCount: 1, outOfStockCount: 49, unchangedBalanceCount: 49 });
  });

  it('does not overspend a balance on concurrent redemptions of different items', async () => {
    const member = await createMember({ pointBalance: 100 });
    const items = await Promise.all([1, 2, 3, 4, 5].map(() => createStoreItem({ cost: 80 })));

    await Promise.all(items.map((item) => redeemItem(member, item)));

    expect(await getPointBalance(member)).toBe(20);
  });

  it('returns the first redemption and charges once when a request is repeated with its Idempotency-Key', async () => {
    const member = await createMember({ pointBalance: 200 });
    const item = await createStoreItem({ cost: 80, stock: 5 });
    const firstResponse = await redeemItem(member, item).set('Idempotency-Key', 'key-1');

    const response = await redeemItem(member, item).set('Idempotency-Key', 'key-1');

    expect([response.body.id, await getPointBalance(member)]).toEqual([firstResponse.body.id, 120]);
  });
});

describe('GET /redemptions', () => {
  it("pages through the member's own redemptions, newest first", async () => {
    await createPendingRedemption();
    const member = await createMember({ pointBalance: 200 });
    await redeemItem(member, await createStoreItem({ name: 'Mug' }));
    await redeemItem(member, await createStoreItem({ name: 'Cap' }));

    const firstPage = await member.client.get('/redemptions?limit=1');
    const secondPage = await member.client.get(`/redemptions?cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items].map((item) => item.itemName)).toEqual([
      'Cap',
      'Mug',
    ]);
  });

  it('keeps the name and the cost after the item is edited and hidden', async () => {
    const { member, item } = await createPendingRedemption();
    await updateStoreItem(item, { name: 'Bottle', cost: 500, active: false });

    const response = await member.client.get('/redemptions');

    expect(response.body.items).toMatchObject([{ itemName: 'Team mug', cost: 80 }]);
  });
});

describe('GET /redemptions/:id', () => {
  it("answers 404 for another member's redemption", async () => {
    const { id } = await createPendingRedemption();
    const { client } = await createMember();

    expect((await client.get(`/redemptions/${id}`)).status).toBe(404);
  });
});
