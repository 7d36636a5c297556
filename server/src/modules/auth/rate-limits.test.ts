import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  getWrongCode,
  postCode,
  postCodeRequest,
  requestCode,
  signIn,
} from '../../../test/factories/auth.ts';
import { createMember } from '../../../test/factories/members.ts';
import { clock, dependencies } from '../../../test/test-server.ts';
import { executeStatement } from '../../database/sql.ts';
import { DAY_MS, MINUTE_MS } from '../../lib/time.ts';

// rate-limiter-flexible reads Date.now(), so these tests tie it to the injected clock.
beforeEach(() => {
  vi.spyOn(Date, 'now').mockImplementation(() => clock.now().getTime());
});
afterEach(() => {
  vi.restoreAllMocks();
});

async function repeatRequest(count: number, sendRequest: () => PromiseLike<unknown>): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await sendRequest();
  }
}

async function failAttempts(email: string, count: number): Promise<string> {
  const code = await requestCode(email);
  await repeatRequest(count, () => postCode(email, getWrongCode(code)));
  return code;
}

describe('codes per address', () => {
  it('refuses the sixth code in 15 minutes and says when to retry', async () => {
    await repeatRequest(5, () => postCodeRequest('sam@example.com'));
    clock.advanceTime(5 * MINUTE_MS);

    const response = await postCodeRequest('sam@example.com');

    expect([response.status, response.body.code, response.get('Retry-After')]).toEqual([
      429,
      'rate_limited',
      '600',
    ]);
  });

  it('allows a code again after 15 minutes', async () => {
    await repeatRequest(6, () => postCodeRequest('sam@example.com'));
    clock.advanceTime(15 * MINUTE_MS);

    expect((await postCodeRequest('sam@example.com')).status).toBe(202);
  });

  it('keeps the fifth code valid after a refused request', async () => {
    const { email } = await createMember();
    await repeatRequest(4, () => postCodeRequest(email));
    const code = await requestCode(email);
    await postCodeRequest(email);

    expect((await postCode(email, code)).status).toBe(200);
  });

  it('does not limit another address', async () => {
    await repeatRequest(6, () => postCodeRequest('sam@example.com'));

    expect((await postCodeRequest('noor@example.com')).status).toBe(202);
  });
});

describe('failed attempts', () => {
  it.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus to the correct code after $failureCount wrong ones',
    async ({ failureCount, expectedStatus }) => {
      const { email } = await createMember();
      const code = await failAttempts(email, failureCount);

      expect((await postCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('gives a new code attempts of its own', async () => {
    const { email } = await createMember();
    await failAttempts(email, 5);

    expect((await postCode(email, await requestCode(email))).status).toBe(200);
  });

  it('refuses even a new, correct code after 20 wrong ones in 24 hours', async () => {
    const { email } = await createMember();
    await repeatRequest(4, () => failAttempts(email, 5));

    expect((await postCode(email, await requestCode(email))).status).toBe(429);
  });

  it('allows attempts again after 24 hours', async () => {
    const { email } = await createMember();
    await failAttempts(email, 21);
    clock.advanceTime(DAY_MS);

    expect((await postCode(email, await requestCode(email))).status).toBe(200);
  });

  it('does not count a successful sign-in', async () => {
    const { email } = await createMember();
    await failAttempts(email, 19);
    await signIn(email);

    expect((await postCode(email, await requestCode(email))).status).toBe(200);
  });

  it('examines only 20 of 30 concurrent guesses', async () => {
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => postCode('sam@example.com', '000000')),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(10);
  });
});

describe('requests per IP address', () => {
  it.each([
    { previousCount: 1_999, expectedStatus: 202 },
    { previousCount: 2_000, expectedStatus: 429 },
  ])(
    'answers $expectedStatus after $previousCount requests in a minute',
    async ({ previousCount, expectedStatus }) => {
      await postCodeRequest('sam@example.com');
      await executeStatement(
        dependencies.pool,
        "UPDATE rate_limits SET points = ? WHERE `key` LIKE 'requestsPerIpAddress:%'",
        [previousCount],
      );

      expect((await postCodeRequest('noor@example.com')).status).toBe(expectedStatus);
    },
  );
});
