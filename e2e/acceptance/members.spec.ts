import { randomUUID } from 'node:crypto';
import { callApi, createMember, createSession, createTag, getMails } from '../support/api';
import {
  chooseOption,
  closeSheet,
  openMember,
  openMembers,
  openProfile,
  pickBirthday,
} from '../support/members';
import { inviteMember } from '../support/sign-in';
import { chooseTag, expect, getButton, getText, launchApp, test } from '../support/test';

test('a member edits their profile and hides their birthday', async ({ page }) => {
  await openProfile(page, await createMember());

  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Şule D’Ávila');
  await pickBirthday(page, 'Mar', '14');
  await page.getByRole('switch', { name: 'Hide my birthday' }).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Şule D’Ávila' })).toBeVisible();
  await expect(getText(page, 'Birthday (hidden from the calendar)')).toBeVisible();
  await expect(getText(page, '14 March')).toBeVisible();
});

test('choosing a shorter month clears a day that it does not have', async ({ page }) => {
  await openProfile(page, await createMember());
  await getButton(page, 'Edit profile').click();
  await page.getByRole('button', { name: 'Birthday (optional)' }).click();
  await chooseOption(page, '31');

  await chooseOption(page, 'Apr');

  await expect(getButton(page, 'Done')).toBeDisabled();
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the app reports its time zone and locale', async ({ page }) => {
    const session = await createMember();

    await launchApp(page, session);

    await expect
      .poll(() => callApi(session, 'get', '/me'))
      .toMatchObject({ timeZone: 'Asia/Tokyo', locale: 'en-GB' });
  });
});

test('a new role applies at the next launch', async ({ page }) => {
  const session = await createMember();
  await callApi(await createSession('alex'), 'patch', '/admin/users/{id}', {
    params: { id: session.user.id },
    body: { role: 'admin' },
  });

  await launchApp(page, session);

  await expect(getButton(page, 'Admin menu')).toBeVisible();
});

test('a super admin invites a partner, who gets a mail and is listed as never signed in', async ({
  page,
}) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await openMembers(page, await createSession('alex'));

  await getButton(page, 'Invite member').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kim Larsen');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await chooseOption(page, 'Partner');
  await getButton(page, 'Send invitation').click();
  await page.getByRole('radio', { name: 'Never signed in' }).click();
  await page.getByRole('searchbox').fill(email);

  await expect(page.getByRole('button', { name: email })).toContainText('Partner');
  await expect
    .poll(() => getMails(email))
    .toMatchObject([{ subject: 'Join Harborline Logistics on Crewglow' }]);
});

test('a super admin resends an invitation', async ({ page }) => {
  const { email } = await inviteMember('Kim Larsen');
  await openMembers(page, await createSession('alex'));
  await openMember(page, email);

  await getButton(page, 'Resend invitation').click();

  await expect.poll(() => getMails(email)).toHaveLength(2);
});

test('an admin assigns a tag', async ({ page }) => {
  const [tag, member] = [await createTag('Harbour'), await createMember()];
  await openMembers(page, await createSession('lia'));
  await openMember(page, member.user.email);

  await getButton(page, 'Edit tags').click();
  await chooseTag(page, tag.name);
  await closeSheet(page, 'Save tags');

  await expect(getText(page, tag.name)).toBeVisible();
  expect((await callApi(member, 'get', '/me')).tagIds).toEqual([tag.id]);
});

test('an admin is offered none of the actions of a super admin', async ({ page }) => {
  await openMembers(page, await createSession('lia'));

  await openMember(page, 'ravi@example.com');

  await expect(getButton(page, 'Edit tags')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
});

test('a changed role shows in the member list', async ({ page }) => {
  const { email } = (await createMember()).user;
  await openMembers(page, await createSession('alex'));
  await openMember(page, email);

  await getButton(page, 'Edit member').click();
  await chooseOption(page, 'Admin');
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Edit tags')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: email })).toContainText('Admin');
});

test('a super admin who becomes a member leaves the admin area', async ({ page }) => {
  const session = await createMember({ role: 'superadmin' });
  await openMembers(page, session);
  await openMember(page, session.user.email);

  await getButton(page, 'Edit member').click();
  await chooseOption(page, 'Member');
  await getButton(page, 'Save changes').click();
  await closeSheet(page, 'Change my role');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(getButton(page, 'Admin menu')).toHaveCount(0);
});

test('a super admin deactivates a member, whose session ends', async ({ page }) => {
  const member = await createMember();
  await openMembers(page, await createSession('alex'));
  await openMember(page, member.user.email);

  await getButton(page, 'Deactivate account').click();
  await closeSheet(page, 'Deactivate');

  await expect(getButton(page, 'Reactivate account')).toBeVisible();
  await expect(callApi(member, 'get', '/me')).rejects.toThrow('401');
});
