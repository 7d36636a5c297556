import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createAdmin, getPointBalance } from '../../../test/factories/members.ts';
import {
  createPendingRedemption,
  createStoreItem,
  getStock,
  redeemItem,
  updateStoreItem,
} from '../../../test/factories/rewards.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import { HOUR_MS } from '../../lib/time.ts';

/** Sends each action, one hour after the previous one. */
async function reviewRedemption(id: string, actions: string[]): Promise<void> {
  const { client } = await createAdmin();
  for (const action of actions) {
    clock.advanceTime(HOUR_MS);
    await requireSuccess(client.post(`/admin/redemptions/${id}/${action}`));
  }
}

/** Reads the queue one redemption a page. */
async function listQueueIds(status: string): Promise<string[]> {
  const { client } = await createAdmin();
  const ids: string[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: { items: { id: string }[]; nextCursor: string | null } = await requireSuccess(
      client.get(`/admin/redemptions?status=${status}&limit=1&cursor=${cursor}`),
    );
    ids.push(...page.items.map((redemption) => redemption.id));
    cursor = page.nextCursor;
  }
  return ids;
}

describe('GET /admin/redemptions', () => {
  it('lists one status, oldest first', async () => {
    const first = await createPendingRedemption();
    await reviewRedemption((await createPendingRedemption()).id, ['approve']);
    const last = await createPendingRedemption();

    expect(await listQueueIds('pending')).toEqual([first.id, last.id]);
  });

  it('lists delivered and rejected redemptions as closed, the last closed first', async () => {
    const delivered = await createPendingRedemption();
    const rejected = await createPendingRedemption();
    await createPendingRedemption();
    await reviewRedemption(rejected.id, ['reject']);
    await reviewRedemption(delivered.id, ['approve', 'deliver']);

    expect(await listQueueIds('closed')).toEqual([delivered.id, rejected.id]);
  });

  it("includes the member's contact details", async () => {
    const { member } = await createPendingRedemption();
    const { client } = await createAdmin();

    const response = await client.get('/admin/redemptions');

    expect(response.body.items).toMatchObject([
      { member: { name: 'Sam Ito', email: member.email, phone: null, active: true } },
    ]);
  });
});

describe('status changes', () => {
  it("shows each step with its time and note in the member's timeline", async () => {
    const { id, member } = await createPendingRedemption();
    const { client } = await createAdmin({ name: 'Lia Moreno' });
    clock.setTime('2027-03-11T09:00:00.250Z');
    await client.post(`/admin/redemptions/${id}/approve`, { note: 'Ready on Friday' });
    clock.setTime('2027-03-12T15:00:00Z');
    await client.post(`/admin/redemptions/${id}/deliver`);

    const response = await member.client.get(`/redemptions/${id}`);

    expect(response.body).toMatchObject({
      status: 'delivered',
      note: 'Ready on Friday',
      timeline: [
        { status: 'pending', actorName: 'Sam Ito', note: null, createdAt: '2027-03-10T12:00:00.000Z' },
        {
          status: 'approved',
          actorName: 'Lia Moreno',
          note: 'Ready on Friday',
          createdAt: '2027-03-11T09:00:00.250Z',
        },
        { status: 'delivered', actorName: 'Lia Moreno', note: null, createdAt: '2027-03-12T15:00:00.000Z' },
      ],
    });
  });

  it.each([
    [[], 'deliver', 'redemption_not_approved'],
    [['approve'], 'approve', 'redemption_not_pending'],
    [['approve'], 'reject', 'redemption_not_pending'],
    [['approve', 'deliver'], 'deliver', 'redemption_not_approved'],
    [['approve', 'deliver'], 'reject', 'redemption_not_pending'],
    [['reject'], 'approve', 'redemption_not_pending'],
    [['reject'], 'deliver', 'redemption_not_approved'],
    [['reject'], 'reject', 'redemption_not_pending'],
  ])('after %j refuses %s', async (previousActions, action, expectedCode) => {
    const { id } = await createPendingRedemption();
    await reviewRedemption(id, previousActions);
    const { client } = await createAdmin();

    const response = await client.post(`/admin/redemptions/${id}/${action}`);

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });

  it.each([
    [
      ['approve', 'deliver'],
      ['redemption_approved', 'redemption_delivered'],
    ],
    [['reject'], ['redemption_rejected']],
  ])('queues a notification to the member for each of %j', async (actions, expectedKinds) => {
    const { id, member } = await createPendingRedemption();

    await reviewRedemption(id, actions);

    const jobs = await selectRows(
      dependencies.pool,
      "SELECT payload FROM jobs WHERE kind = 'notify' ORDER BY id",
    );
    expect(jobs).toEqual(
      expectedKinds.map((kind) => ({
        payload: { kind, redemptionId: id, userId: member.id, itemName: 'Team mug' },
      })),
    );
  });
});

describe('POST /admin/redemptions/:id/reject', () => {
  it('refunds the points and restores the stock', async () => {
    const { id, member, item } = await createPendingRedemption();

    await reviewRedemption(id, ['reject']);

    expect([await getPointBalance(member), await getStock(item)]).toEqual([100, 1]);
  });

  it('refunds the cost that was paid, not the current one', async () => {
    const { id, member, item } = await createPendingRedemption();
    await updateStoreItem(item, { cost: 500 });

    await reviewRedemption(id, ['reject']);

    expect(await getPointBalance(member)).toBe(100);
  });

  it('refunds once when several admins reject at once', async () => {
    const { id, member, item } = await createPendingRedemption();
    const admins = await Promise.all([createAdmin(), createAdmin(), createAdmin()]);

    const responses = await Promise.all(
      admins.map(({ client }) => client.post(`/admin/redemptions/${id}/reject`)),
    );

    expect({
      statuses: responses.map((response) => response.status).toSorted(),
      pointBalance: await getPointBalance(member),
      stock: await getStock(item),
    }).toEqual({ statuses: [200, 409, 409], pointBalance: 100, stock: 1 });
  });

  it("reports the refund as the caller's when the redemption is their own", async () => {
    const admin = await createAdmin({ pointBalance: 100 });
    const { id } = await requireSuccess(redeemItem(admin, await createStoreItem({ cost: 80 })));

    const response = await admin.client.post(`/admin/redemptions/${id}/reject`);

    expect(response.body).toMatchObject({ pointsDelta: 80, pointBalance: 100 });
  });
});
