import { describe, expect, it, vi } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import {
  getWrongCode,
  postCode,
  postCodeRequest,
  requestCode,
  signIn,
} from '../../../test/factories/auth.ts';
import { createMember, createSuperadmin } from '../../../test/factories/members.ts';
import { clock, dependencies, logLines } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import { MINUTE_MS } from '../../lib/time.ts';

async function createDeactivatedMember() {
  const member = await createMember();
  const { client } = await createSuperadmin();
  await requireSuccess(client.patch(`/admin/users/${member.id}`, { active: false }));
  return member;
}

describe('POST /auth/code', () => {
  it('mails the same six digits in the subject, the text and the HTML', async () => {
    const { email } = await createMember();

    const code = await requestCode(email);

    expect(dependencies.mailer.mails).toEqual([
      {
        to: email,
        subject: `${code} is your Crewglow sign-in code`,
        text: expect.stringContaining('sign in to Example Ltd'),
        html: expect.stringContaining(`>${code}<`),
      },
    ]);
  });

  it('answers an unknown address exactly like a known one', async () => {
    const { email } = await createMember();

    const responses = [await postCodeRequest(email), await postCodeRequest('unknown@example.com')];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [202, ''],
      [202, ''],
    ]);
  });

  it('sends no mail to an unknown address', async () => {
    await postCodeRequest('unknown@example.com');

    expect(dependencies.mailer.mails).toEqual([]);
  });

  it('answers without waiting for the mail server', async () => {
    const { email } = await createMember();
    vi.spyOn(dependencies.mailer, 'sendMail').mockReturnValue(new Promise(() => {}));

    const response = await postCodeRequest(email);

    expect(response.status).toBe(202);
  });

  it('logs a failure of the mail server', async () => {
    const { email } = await createMember();
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new Error('connection refused'));

    await requireSuccess(postCodeRequest(email));

    expect(logLines.join()).toContain('sending a sign-in code failed');
  });

  it('trims and lower-cases the address', async () => {
    await createMember({ email: 'first.last@example.com' });

    await postCodeRequest(' First.Last@Example.com ');

    expect(dependencies.mailer.mails[0]?.to).toBe('first.last@example.com');
  });

  it('tells apart addresses that differ by an accent', async () => {
    await createMember({ email: 'josé@example.com' });

    await postCodeRequest('jose@example.com');
    await postCodeRequest('josé@example.com');

    expect(dependencies.mailer.mails.map((mail) => mail.to)).toEqual(['josé@example.com']);
  });

  it.each([
    '',
    'sam',
    'sam@example',
    'a,b@example.com',
    'a@example.com\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses the malformed address %j', async (email) => {
    const response = await postCodeRequest(email);

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, ['email']]);
  });

  it('stores only a hash of the code', async () => {
    const { email } = await createMember();

    await requestCode(email);

    expect(await selectRows(dependencies.pool, 'SELECT * FROM sign_in_codes')).toEqual([
      {
        email,
        code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attempt_count: 0,
        expires_at: new Date('2027-03-10T12:10:00Z'),
      },
    ]);
  });
});

describe('POST /auth/verify', () => {
  it('returns the user with the time of this sign-in', async () => {
    const { id, email } = await createMember();

    const response = await postCode(email, await requestCode(email));

    expect(response.body.user).toMatchObject({ id, email, lastSignedInAt: '2027-03-10T12:00:00.000Z' });
  });

  it('returns a token that authenticates requests', async () => {
    const { id, email } = await createMember();
    const { token } = await signIn(email);

    const response = await createClient(token).get('/me');

    expect(response.body.id).toBe(id);
  });

  it('accepts a code pasted with a space', async () => {
    const { email } = await createMember();
    const code = await requestCode(email);

    const response = await postCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('answers a wrong code with 400', async () => {
    const { email } = await createMember();

    const response = await postCode(email, getWrongCode(await requestCode(email)));

    expect([response.status, response.body.code]).toEqual([400, 'invalid_code']);
  });

  it('answers an unknown address like a wrong code', async () => {
    await postCodeRequest('unknown@example.com');

    const response = await postCode('unknown@example.com', '123456');

    expect([response.status, response.body.code]).toEqual([400, 'invalid_code']);
  });

  it('accepts a code once, also when it arrives five times at once', async () => {
    const { email } = await createMember();
    const code = await requestCode(email);

    const responses = await Promise.all(Array.from({ length: 5 }, () => postCode(email, code)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400, 400, 400, 400]);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
    { ageMs: 10 * MINUTE_MS, expectedStatus: 400 },
  ])('answers $expectedStatus to a code that is $ageMs ms old', async ({ ageMs, expectedStatus }) => {
    const { email } = await createMember();
    const code = await requestCode(email);
    clock.advanceTime(ageMs);

    const response = await postCode(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a code after a newer one was requested', async () => {
    const { email } = await createMember();
    const firstCode = await requestCode(email);
    await requestCode(email);

    const response = await postCode(email, firstCode);

    expect(response.status).toBe(400);
  });

  it("refuses another member's code", async () => {
    const [first, second] = [await createMember(), await createMember()];
    await requestCode(second.email);

    const response = await postCode(second.email, await requestCode(first.email));

    expect(response.status).toBe(400);
  });

  it('answers 403 to a deactivated user with the correct code', async () => {
    const { email } = await createDeactivatedMember();

    const response = await postCode(email, await requestCode(email));

    expect([response.status, response.body.code]).toEqual([403, 'account_deactivated']);
  });

  it('does not reveal a deactivation to a wrong code', async () => {
    const { email } = await createDeactivatedMember();

    const response = await postCode(email, getWrongCode(await requestCode(email)));

    expect(response.status).toBe(400);
  });
});
