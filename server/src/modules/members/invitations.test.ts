import { describe, expect, it, vi } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { postCode, requestCode, signIn } from '../../../test/factories/auth.ts';
import { createSuperadmin, createTag } from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { DAY_MS, MINUTE_MS } from '../../lib/time.ts';
import { createInvitationMail } from './invitation-mail.ts';

const INVITEE = { email: 'sam@example.com', name: 'Sam Ito' };

async function inviteMember(invitee = INVITEE) {
  const { client } = await createSuperadmin();
  const { id } = await requireSuccess<{ id: string }>(client.post('/admin/users', invitee));
  return { client, userPath: `/admin/users/${id}` };
}

async function getInvitationRecipients(): Promise<string[]> {
  await runDueJobs();
  return dependencies.mailer.mails.filter(({ subject }) => subject.startsWith('Join')).map(({ to }) => to);
}

describe('POST /admin/users', () => {
  it('creates an account that has never signed in', async () => {
    const south = await createTag('South');
    const account = { ...INVITEE, kind: 'partner', role: 'admin', tagIds: [south.id] };

    const response = await (await createSuperadmin()).client.post('/admin/users', account);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...account,
      active: true,
      isProfileComplete: false,
      invitedAt: '2027-03-10T12:00:00.000Z',
      lastSignedInAt: null,
    });
  });

  it('mails one invitation', async () => {
    await inviteMember();

    expect(await getInvitationRecipients()).toEqual(['sam@example.com']);
  });

  it('lets First.Last@Example.com sign in in lower case with a trailing space', async () => {
    await inviteMember({ email: 'First.Last@Example.com', name: 'First Last' });
    const email = 'first.last@example.com ';

    const response = await postCode(email, await requestCode(email));

    expect(response.body.user.name).toBe('First Last');
  });

  it('refuses an address that has an account', async () => {
    const { client } = await inviteMember();

    const response = await client.post('/admin/users', { email: 'SAM@example.com', name: 'Other Sam' });

    expect([response.status, response.body.code]).toEqual([409, 'email_exists']);
  });

  it('retries the invitation after the mail server failed', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
    await inviteMember();
    await runDueJobs();
    clock.advanceTime(MINUTE_MS);

    expect(await getInvitationRecipients()).toEqual(['sam@example.com']);
  });

  it('sends nothing to an account that was deactivated before the job ran', async () => {
    const { client, userPath } = await inviteMember();
    await requireSuccess(client.patch(userPath, { active: false }));

    expect(await getInvitationRecipients()).toEqual([]);
  });

  it('invites the corrected address of a member who has never signed in', async () => {
    const { client, userPath } = await inviteMember();
    await runDueJobs();

    await client.patch(userPath, { email: 'sam.ito@example.com' });

    expect(await getInvitationRecipients()).toEqual(['sam@example.com', 'sam.ito@example.com']);
  });
});

describe('POST /admin/users/:id/resend-invitation', () => {
  it('mails the invitation again', async () => {
    const { client, userPath } = await inviteMember();

    await client.post(`${userPath}/resend-invitation`);

    expect(await getInvitationRecipients()).toEqual(['sam@example.com', 'sam@example.com']);
  });

  it('records the time of the latest invitation', async () => {
    const { client, userPath } = await inviteMember();
    clock.advanceTime(DAY_MS);

    const response = await client.post(`${userPath}/resend-invitation`);

    expect(response.body.invitedAt).toBe('2027-03-11T12:00:00.000Z');
  });

  it('refuses a member who has signed in', async () => {
    const { client, userPath } = await inviteMember();
    await signIn(INVITEE.email);

    expect((await client.post(`${userPath}/resend-invitation`)).body.code).toBe('already_signed_in');
  });

  it('refuses a deactivated member', async () => {
    const { client, userPath } = await inviteMember();
    await requireSuccess(client.patch(userPath, { active: false }));

    expect((await client.post(`${userPath}/resend-invitation`)).body.code).toBe('user_deactivated');
  });
});

describe('createInvitationMail', () => {
  it('shows a name with markup as text', () => {
    const { html } = createInvitationMail({ COMPANY_NAME: 'Example Ltd' }, { ...INVITEE, name: '<b>x</b>' });

    expect(html).toContain('Welcome, &lt;b&gt;x&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('says whom to ask for the app when no install page is configured', () => {
    const { text } = createInvitationMail({ COMPANY_NAME: 'Example Ltd' }, INVITEE);

    expect(text).toContain('Ask your manager or HR at Example Ltd where to get the app.');
  });

  it('links to the configured install pages only', () => {
    const config = { COMPANY_NAME: 'Example Ltd', ANDROID_INSTALL_URL: 'https://example.com/app?a=1&b=2' };

    const { html, text } = createInvitationMail(config, INVITEE);

    expect(html.match(/href="[^"]*"/g)).toEqual(['href="https://example.com/app?a=1&amp;b=2"']);
    expect(text.match(/Get the app.*/g)).toEqual([
      'Get the app for Android: https://example.com/app?a=1&b=2',
    ]);
  });
});
