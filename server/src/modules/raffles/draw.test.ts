import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  createAdmin,
  createMember,
  createMembers,
  type TestMember,
} from '../../../test/factories/members.ts';
import { createRaffle, enterRaffle, RAFFLE_INPUT } from '../../../test/factories/raffles.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { selectRows, updateRow } from '../../database/sql.ts';
import { runNextJob } from '../../jobs/worker.ts';
import { raffleJobHandlers } from './raffles.jobs.ts';

let admin: TestMember;
let raffle: { id: string };
let rafflePath: string;

beforeEach(async () => {
  admin = await createAdmin();
  raffle = await createRaffle({ shouldNotify: false }, admin);
  rafflePath = `/admin/raffles/${raffle.id}`;
});

async function getRaffleStatus(): Promise<string> {
  return (await requireSuccess(admin.client.get(rafflePath))).status;
}

async function getQueuedNotifications(): Promise<unknown[]> {
  const jobs = await selectRows<{ payload: unknown }>(
    dependencies.pool,
    "SELECT payload FROM jobs WHERE kind = 'notify'",
  );
  return jobs.map((job) => job.payload);
}

describe('POST /admin/raffles/:id/draw', () => {
  it('picks one of the entrants', async () => {
    const entrants = await createMembers(3);
    await enterRaffle(raffle, entrants);

    const response = await admin.client.post(`${rafflePath}/draw`);

    expect(response.body).toMatchObject({
      status: 'drawn',
      winnerId: expect.toBeOneOf(entrants.map((entrant) => entrant.id)),
    });
  });

  it('can pick either of two entrants', async () => {
    const entrants = await createMembers(2);
    const winnerIds = new Set<string>();

    // A fair draw picks the same entrant 40 times with a probability of 2^-39.
    for (let drawCount = 0; drawCount < 40 && winnerIds.size < 2; drawCount += 1) {
      const { id } = await createRaffle({}, admin);
      await enterRaffle({ id }, entrants);
      winnerIds.add((await requireSuccess(admin.client.post(`/admin/raffles/${id}/draw`))).winnerId);
    }

    expect(winnerIds.size).toBe(2);
  });

  it("gives the admin the winner's e-mail address", async () => {
    await enterRaffle(raffle, [await createMember({ email: 'ana@example.com' })]);

    const response = await admin.client.post(`${rafflePath}/draw`);

    expect(response.body.winnerEmail).toBe('ana@example.com');
  });

  it('notifies the winner', async () => {
    const member = await createMember();
    await enterRaffle(raffle, [member]);

    await requireSuccess(admin.client.post(`${rafflePath}/draw`));

    expect(await getQueuedNotifications()).toEqual([
      { kind: 'raffle_win', contentId: raffle.id, userId: member.id },
    ]);
  });

  it('refuses a second draw', async () => {
    await enterRaffle(raffle, await createMembers(3));
    await requireSuccess(admin.client.post(`${rafflePath}/draw`));

    const response = await admin.client.post(`${rafflePath}/draw`);

    expect([response.status, response.body.code]).toEqual([409, 'raffle_drawn']);
  });

  it('accepts one of two concurrent draws', async () => {
    await enterRaffle(raffle, await createMembers(3));

    const responses = await Promise.all([
      admin.client.post(`${rafflePath}/draw`),
      admin.client.post(`${rafflePath}/draw`),
    ]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
  });

  it('cancels a raffle without entries', async () => {
    const response = await admin.client.post(`${rafflePath}/draw`);

    expect(response.body).toMatchObject({ status: 'cancelled', cancellationReason: 'no_entries' });
  });

  it('cancels a raffle whose only entrant is deactivated', async () => {
    const member = await createMember();
    await enterRaffle(raffle, [member]);
    await updateRow(dependencies.pool, 'users', member.id, { is_active: false });

    const response = await admin.client.post(`${rafflePath}/draw`);

    expect(response.body.status).toBe('cancelled');
  });
});

describe('the timed draw', () => {
  beforeEach(async () => {
    await enterRaffle(raffle, await createMembers(3));
  });

  it('does not run before drawAt', async () => {
    clock.setTime('2027-03-12T11:59:59Z');

    await runDueJobs();

    expect(await getRaffleStatus()).toBe('open');
  });

  it('runs at drawAt', async () => {
    clock.setTime(RAFFLE_INPUT.drawAt);

    await runDueJobs();

    expect(await getRaffleStatus()).toBe('drawn');
  });

  it('does nothing at the old time of a postponed raffle', async () => {
    await requireSuccess(admin.client.patch(rafflePath, { drawAt: '2027-03-20T12:00:00Z' }));
    clock.setTime(RAFFLE_INPUT.drawAt);

    await runDueJobs();

    expect(await getRaffleStatus()).toBe('open');
  });

  it('runs at a new, earlier time', async () => {
    await requireSuccess(admin.client.patch(rafflePath, { drawAt: '2027-03-11T12:00:00Z' }));
    clock.setTime('2027-03-11T12:00:00Z');

    await runDueJobs();

    expect(await getRaffleStatus()).toBe('drawn');
  });

  it('runs at once when drawAt moves into the past', async () => {
    await requireSuccess(admin.client.patch(rafflePath, { drawAt: '2027-03-10T11:59:00Z' }));

    await runDueJobs();

    expect(await getRaffleStatus()).toBe('drawn');
  });

  it('leaves a cancelled raffle cancelled', async () => {
    await requireSuccess(admin.client.post(`${rafflePath}/cancel`));
    clock.setTime(RAFFLE_INPUT.drawAt);

    await runDueJobs();

    expect(await getRaffleStatus()).toBe('cancelled');
  });

  it('finishes the job of a deleted raffle', async () => {
    await requireSuccess(admin.client.delete(rafflePath));
    clock.setTime(RAFFLE_INPUT.drawAt);

    await runDueJobs();

    expect(await selectRows(dependencies.pool, "SELECT id FROM jobs WHERE kind = 'draw_raffle'")).toEqual([]);
  });

  it('yields one winner when "Draw now" runs at the same time', async () => {
    clock.setTime(RAFFLE_INPUT.drawAt);

    await Promise.all([admin.client.post(`${rafflePath}/draw`), runNextJob(dependencies, raffleJobHandlers)]);

    expect(await getQueuedNotifications()).toHaveLength(1);
  });
});
