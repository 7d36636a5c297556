import { callApi, createMember, createSession } from '../support/api';
import { closeSheet, openProfile, PHOTO_PATH, pickBirthday } from '../support/members';
import {
  enterCode,
  getMailedCode,
  getWrongCode,
  inviteMember,
  signInWithCode,
  submitEmail,
} from '../support/sign-in';
import { chooseFiles, expect, getButton, getText, launchApp, test } from '../support/test';

async function deactivateMember(id: string): Promise<void> {
  await callApi(await createSession('alex'), 'patch', '/admin/users/{id}', {
    params: { id },
    body: { active: false },
  });
}

test('an invited member pastes the code, fills in the profile and reaches the feed', async ({ page }) => {
  const { id, email } = await inviteMember('Kim Larsen');
  await launchApp(page, null);

  await submitEmail(page, `${email.toUpperCase()} `);
  const code = await getMailedCode(page, email);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await chooseFiles(page, getButton(page, 'Add a photo'), PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Phone' }).fill('+55 11 5555 0100');
  await pickBirthday(page, 'Feb', '29');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  expect(
    await callApi(await createSession('alex'), 'get', '/admin/users/{id}', { params: { id } }),
  ).toMatchObject({
    phone: '+55 11 5555 0100',
    birthdayDay: 29,
    birthdayMonth: 2,
    photoFileId: expect.any(String),
    termsAcceptedAt: expect.any(String),
  });
});

test('a wrong code shows an inline error, and the right one still signs in', async ({ page }) => {
  const { email } = (await createMember()).user;
  await launchApp(page, null);
  await submitEmail(page, email);
  const code = await getMailedCode(page, email);

  await enterCode(page, getWrongCode(code));
  await expect(getText(page, /That code is wrong or has expired/)).toBeVisible();
  await enterCode(page, code);

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a new code can be sent after the countdown', async ({ page }) => {
  const { email } = (await createMember()).user;
  await page.clock.install();
  await launchApp(page, null);
  await submitEmail(page, email);
  await expect(getText(page, /Send a new code in 0:\d\d/)).toBeVisible();

  await page.clock.fastForward(30_000);
  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'We sent a new code')).toBeVisible();
  await enterCode(page, await getMailedCode(page, email));

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('sign-in says that it needs a connection', async ({ page, context }) => {
  await launchApp(page, null);
  await expect(getButton(page, 'Send code')).toBeEnabled();

  await context.setOffline(true);

  await expect(getText(page, 'Connection needed to sign in')).toBeVisible();
});

test('a deactivated member is told so after the correct code', async ({ page }) => {
  const { id, email } = (await createMember()).user;
  await deactivateMember(id);
  await launchApp(page, null);

  await signInWithCode(page, email);

  await expect(getText(page, 'Account deactivated')).toBeVisible();
});

test('a member who was deactivated returns to sign-in at launch', async ({ page }) => {
  const session = await createMember();
  await deactivateMember(session.user.id);

  await launchApp(page, session);

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('signing out ends the session on the server', async ({ page }) => {
  const session = await createMember();
  await openProfile(page, session);

  await getButton(page, 'Sign out').click();
  await closeSheet(page, 'Sign out');

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(() => expect(callApi(session, 'get', '/me')).rejects.toThrow('401')).toPass();
});

test('signing out works offline and lasts over a relaunch', async ({ page, context }) => {
  await openProfile(page, await createMember());
  await context.setOffline(true);

  await getButton(page, 'Sign out').click();
  await closeSheet(page, 'Sign out');
  await page.goto('/');

  await expect(getButton(page, 'Send code')).toBeVisible();
});
