import { describe, expect, it } from 'vitest';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { createPost } from '../../../test/factories/posts.ts';
import { createRaffle } from '../../../test/factories/raffles.ts';
import { createPendingRedemption } from '../../../test/factories/rewards.ts';
import { runDueJobs } from '../../../test/test-server.ts';

describe('GET /me/summary', () => {
  it('returns the balance', async () => {
    const member = await createMember({ pointBalance: 40 });

    const response = await member.client.get('/me/summary');

    expect(response.body.pointBalance).toBe(40);
  });

  it('counts only the open raffles that the member may see', async () => {
    await createRaffle();
    await createRaffle({ tagIds: [(await createTag('North')).id] });
    const member = await createMember();

    const response = await member.client.get('/me/summary');

    expect(response.body.openRaffleCount).toBe(1);
  });

  it('counts unread notifications', async () => {
    const member = await createMember();
    await createPost();
    await runDueJobs();

    const response = await member.client.get('/me/summary');

    expect(response.body.unreadNotificationCount).toBe(1);
  });

  it('counts only pending redemptions for an admin', async () => {
    await createPendingRedemption();
    const admin = await createAdmin();
    await admin.client.post(`/admin/redemptions/${(await createPendingRedemption()).id}/approve`, {});

    const response = await admin.client.get('/me/summary');

    expect(response.body.pendingRedemptionCount).toBe(1);
  });

  it('does not tell a member how many redemptions are pending', async () => {
    await createPendingRedemption();
    const member = await createMember();

    const response = await member.client.get('/me/summary');

    expect(response.body.pendingRedemptionCount).toBe(0);
  });
});
