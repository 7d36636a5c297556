import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { uploadImage } from '../../../test/factories/media.ts';
import {
  createAdmin,
  createMember,
  createMembers,
  createTag,
  getPointBalance,
} from '../../../test/factories/members.ts';
import { createRaffle, enterRaffle, RAFFLE_INPUT } from '../../../test/factories/raffles.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { countOpenRaffles } from './raffles.repository.ts';

describe('GET /raffles', () => {
  it("omits a raffle outside the member's tags", async () => {
    await createRaffle({ title: 'North', tagIds: [(await createTag('North')).id] });
    await createRaffle({ title: 'Everyone' });
    const { client } = await createMember();

    const response = await client.get('/raffles');

    expect(response.body.items).toMatchObject([{ title: 'Everyone' }]);
  });

  it('pages through the open raffles, next draw first', async () => {
    await createRaffle({ title: 'Later', drawAt: '2027-03-20T12:00:00Z' });
    await createRaffle({ title: 'Sooner', drawAt: '2027-03-11T12:00:00Z' });
    const { client } = await createMember();

    const firstPage = await requireSuccess(client.get('/raffles?phase=open&limit=1'));
    const secondPage = await requireSuccess(client.get(`/raffles?phase=open&cursor=${firstPage.nextCursor}`));

    expect([firstPage.items, secondPage.items]).toMatchObject([[{ title: 'Sooner' }], [{ title: 'Later' }]]);
  });

  it('pages through the ended raffles, last ended first', async () => {
    const admin = await createAdmin();
    await createRaffle({ title: 'Open' });
    const lastRaffle = await createRaffle({ title: 'Last' });
    const firstRaffle = await createRaffle({ title: 'First' });
    await requireSuccess(admin.client.post(`/admin/raffles/${firstRaffle.id}/cancel`));
    clock.advanceTime(1_000);
    await requireSuccess(admin.client.post(`/admin/raffles/${lastRaffle.id}/draw`));

    const firstPage = await requireSuccess(admin.client.get('/raffles?phase=ended&limit=1'));
    const secondPage = await requireSuccess(
      admin.client.get(`/raffles?phase=ended&cursor=${firstPage.nextCursor}`),
    );

    expect([firstPage.items, secondPage.items]).toMatchObject([[{ title: 'Last' }], [{ title: 'First' }]]);
  });
});

describe('GET /raffles/:id', () => {
  async function createRaffleWonBy(name: string) {
    const admin = await createAdmin();
    const winner = await createMember({ name });
    const raffle = await createRaffle({}, admin);
    await enterRaffle(raffle, [winner]);
    await requireSuccess(admin.client.post(`/admin/raffles/${raffle.id}/draw`));
    return { raffle, winner };
  }

  it('offers the points of the current rule', async () => {
    const raffle = await createRaffle();
    await dependencies.pool.query("UPDATE point_rules SET amount = 7 WHERE reason = 'raffle_entry'");
    const { client } = await createMember();

    const response = await client.get(`/raffles/${raffle.id}`);

    expect(response.body.entryPoints).toBe(7);
  });

  it('names the winner to other members', async () => {
    const { raffle, winner } = await createRaffleWonBy('Ana Silva');
    const { client } = await createMember();

    const response = await client.get(`/raffles/${raffle.id}`);

    expect(response.body).toMatchObject({ winnerId: winner.id, winnerName: 'Ana Silva', isWinner: false });
  });

  it("does not reveal the winner's e-mail address", async () => {
    const { raffle, winner } = await createRaffleWonBy('Ana Silva');
    const { client } = await createMember();

    const response = await client.get(`/raffles/${raffle.id}`);

    expect(response.text).not.toContain(winner.email);
  });

  it('tells the winner that they won', async () => {
    const { raffle, winner } = await createRaffleWonBy('Ana Silva');

    const response = await winner.client.get(`/raffles/${raffle.id}`);

    expect(response.body.isWinner).toBe(true);
  });

  it('hides the picture of a hidden raffle', async () => {
    const admin = await createAdmin();
    const { fileId } = await uploadImage(admin);
    await createRaffle({ imageFileId: fileId, isEmployeesOnly: true }, admin);
    const partner = await createMember({ kind: 'partner' });

    const response = await partner.client.get(`/files/${fileId}/link`);

    expect(response.status).toBe(404);
  });
});

describe('POST /raffles/:id/enter', () => {
  it('records the entry and awards 2 points', async () => {
    const raffle = await createRaffle();
    const { client } = await createMember();

    const response = await client.post(`/raffles/${raffle.id}/enter`);

    expect(response.body).toMatchObject({ isEntered: true, entryCount: 1, pointsDelta: 2, pointBalance: 2 });
  });

  it('refuses a second entry', async () => {
    const raffle = await createRaffle();
    const member = await createMember();
    await enterRaffle(raffle, [member]);

    const response = await member.client.post(`/raffles/${raffle.id}/enter`);

    expect([response.status, response.body.code]).toEqual([409, 'already_entered']);
  });

  it('refuses an entry at drawAt, before the draw has run', async () => {
    const raffle = await createRaffle();
    const { client } = await createMember();
    clock.setTime(RAFFLE_INPUT.drawAt);

    const response = await client.post(`/raffles/${raffle.id}/enter`);

    expect([response.status, response.body.code]).toEqual([409, 'raffle_closed']);
  });

  it.each([
    { action: 'draw', expectedCode: 'raffle_drawn' },
    { action: 'cancel', expectedCode: 'raffle_cancelled' },
  ])('answers $expectedCode after an early $action', async ({ action, expectedCode }) => {
    const admin = await createAdmin();
    const raffle = await createRaffle({}, admin);
    await enterRaffle(raffle, [admin]);
    await requireSuccess(admin.client.post(`/admin/raffles/${raffle.id}/${action}`));
    const { client } = await createMember();

    const response = await client.post(`/raffles/${raffle.id}/enter`);

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });

  it('awards nothing for a refused entry', async () => {
    const raffle = await createRaffle();
    const member = await createMember();
    clock.setTime(RAFFLE_INPUT.drawAt);

    await member.client.post(`/raffles/${raffle.id}/enter`);

    expect(await getPointBalance(member)).toBe(0);
  });

  it("answers 404 for a raffle outside the member's tags", async () => {
    const raffle = await createRaffle({ tagIds: [(await createTag('North')).id] });
    const { client } = await createMember();

    const response = await client.post(`/raffles/${raffle.id}/enter`);

    expect(response.status).toBe(404);
  });

  it("accepts one of a member's concurrent entries", async () => {
    const path = `/raffles/${(await createRaffle()).id}/enter`;
    const { client } = await createMember();

    const responses = await Promise.all([client.post(path), client.post(path), client.post(path)]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409]);
  });

  it('counts the concurrent entries of 30 members', async () => {
    const path = `/raffles/${(await createRaffle()).id}/enter`;
    const members = await createMembers(30);

    const responses = await Promise.all(members.map((member) => member.client.post(path)));

    expect(Math.max(...responses.map((response) => response.body.entryCount))).toBe(30);
  });
});

describe('countOpenRaffles', () => {
  it('counts only visible raffles that take entries', async () => {
    const admin = await createAdmin();
    await createRaffle({ title: 'Open' });
    await createRaffle({ title: 'Hidden', tagIds: [(await createTag('North')).id] });
    await createRaffle({ title: 'Due', drawAt: '2027-03-11T12:00:00Z' });
    const cancelledRaffle = await createRaffle({ title: 'Cancelled' });
    await requireSuccess(admin.client.post(`/admin/raffles/${cancelledRaffle.id}/cancel`));

    const raffleCount = await countOpenRaffles(dependencies.pool, admin.id, new Date('2027-03-11T12:00:00Z'));

    expect(raffleCount).toBe(1);
  });
});
