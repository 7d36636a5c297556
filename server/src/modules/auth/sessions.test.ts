import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import { postCodeRequest, signIn } from '../../../test/factories/auth.ts';
import { createMember, type TestMember } from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { insertRows, selectRows } from '../../database/sql.ts';
import { DAY_MS, MINUTE_MS } from '../../lib/time.ts';
import { findSessionActor } from './sessions.service.ts';

async function selectColumn(table: string, column: string): Promise<unknown[]> {
  const rows = await selectRows<{ value: unknown }>(dependencies.pool, 'SELECT ?? AS value FROM ??', [
    column,
    table,
  ]);
  return rows.map((row) => row.value);
}

async function useSessionFor360Days(member: TestMember): Promise<void> {
  for (let index = 0; index < 6; index += 1) {
    clock.advanceTime(60 * DAY_MS);
    await requireSuccess(member.client.get('/me'));
  }
}

describe('sessions', () => {
  it('gives each of several simultaneous lookups its own member', async () => {
    const [ana, ben] = [await createMember(), await createMember()];
    const context = createContext(dependencies);

    const actors = await Promise.all(
      [ben.token, 'unknown', ana.token, ben.token].map((token) => findSessionActor(context, token)),
    );

    expect(actors.map((actor) => actor?.id)).toEqual([ben.id, undefined, ana.id, ben.id]);
  });

  it('stores only the SHA-256 hash of the token', async () => {
    const { token } = await createMember();

    expect(await selectColumn('sessions', 'token_hash')).toEqual([hash('sha256', token)]);
  });

  it.each([
    { idleDayCount: 89, expectedStatus: 200 },
    { idleDayCount: 90, expectedStatus: 401 },
  ])('answers $expectedStatus after $idleDayCount idle days', async ({ idleDayCount, expectedStatus }) => {
    const { client } = await createMember();
    clock.advanceTime(idleDayCount * DAY_MS);

    expect((await client.get('/me')).status).toBe(expectedStatus);
  });

  it('ends a session in regular use after one year', async () => {
    const member = await createMember();
    await useSessionFor360Days(member);
    clock.advanceTime(5 * DAY_MS);

    expect((await member.client.get('/me')).status).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends the session', async () => {
    const { client } = await createMember();

    const response = await client.post('/auth/sign-out');

    expect([response.status, (await client.get('/me')).status]).toEqual([204, 401]);
  });

  it("keeps the member's session on another phone", async () => {
    const { client, email } = await createMember();
    const { token } = await signIn(email);

    await client.post('/auth/sign-out');

    expect((await createClient(token).get('/me')).status).toBe(200);
  });
});

describe('the clean-up job', () => {
  it('deletes only expired codes', async () => {
    await postCodeRequest('expired@example.com');
    clock.advanceTime(10 * MINUTE_MS);
    await postCodeRequest('current@example.com');

    await runDueJobs();

    expect(await selectColumn('sign_in_codes', 'email')).toEqual(['current@example.com']);
  });

  it('deletes only idle sessions', async () => {
    await createMember();
    clock.advanceTime(90 * DAY_MS);
    const currentMember = await createMember();

    await runDueJobs();

    expect(await selectColumn('sessions', 'user_id')).toEqual([currentMember.id]);
  });

  it('deletes a session that is a year old', async () => {
    await useSessionFor360Days(await createMember());
    clock.advanceTime(5 * DAY_MS);

    await runDueJobs();

    expect(await selectColumn('sessions', 'user_id')).toEqual([]);
  });

  it('deletes only expired rate limits', async () => {
    await insertRows(dependencies.pool, 'rate_limits', [
      { key: 'expired', expire: Date.now() - MINUTE_MS },
      { key: 'current', expire: Date.now() + DAY_MS },
    ]);

    await runDueJobs();

    expect(await selectColumn('rate_limits', 'key')).toEqual(['current']);
  });

  it('deletes only idempotency keys older than a week', async () => {
    const { client } = await createMember();
    await client.patch('/me', {}).set('Idempotency-Key', 'expired');
    clock.advanceTime(8 * DAY_MS);
    await client.patch('/me', {}).set('Idempotency-Key', 'current');

    await runDueJobs();

    expect(await selectColumn('idempotency_keys', 'idempotency_key')).toEqual(['current']);
  });
});
