import { createSession } from '../support/api';
import { chooseOption, closeSheet, openMember, openMembers, openProfile } from '../support/members';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, test } from '../support/test';

const LONG_NAME = 'Maria Aparecida Conceição de Albuquerque '.repeat(3).slice(0, 120);

test('profile', async ({ page }) => {
  await openProfile(page, await createSession('sam'));
  await expect(getText(page, 'sam@example.com')).toBeVisible();
  await captureScreen(page, 'profile/profile');

  await scrollBy(page, 2_000);
  await captureScreen(page, 'profile/profile-end');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile/sign-out');
  await closeSheet(page, 'Cancel');

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile/editor');

  await page.getByRole('button', { name: 'Birthday (optional)' }).click();
  await captureScreen(page, 'profile/birthday');
  await closeSheet(page, 'Remove');

  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'Phone' }).fill('call me');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'profile/editor-errors');
});

test('profile with a long name on a small phone', async ({ page }) => {
  const session = await createSession('sam');
  await page.setViewportSize({ width: 320, height: 568 });
  await interceptApi(page, '/me', (route) => fulfillJson(route, { ...session.user, name: LONG_NAME }));
  await openProfile(page, session);
  await captureScreen(page, 'profile/small-phone');

  await getButton(page, 'Edit profile').click();
  await page.getByRole('button', { name: 'Birthday (optional)' }).click();
  await captureScreen(page, 'profile/birthday-small-phone');
});

test('member list', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await expect(getText(page, 'alex@example.com')).toBeVisible();
  await captureScreen(page, 'members/list');

  await page.getByRole('radio', { name: 'Never signed in' }).click();
  await expect(getText(page, 'tess@example.com')).toBeVisible();
  await captureScreen(page, 'members/list-never-signed-in');

  await getButton(page, 'Filters').click();
  await chooseOption(page, 'Partner');
  await page.getByRole('checkbox', { name: 'Region South' }).click();
  await captureScreen(page, 'members/filters');

  await closeSheet(page, 'Done');
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'members/list-filtered-small-phone');
});

test('member list states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'members/list',
    apiPath: '/admin/users',
    openScreen: () => openMembers(page, session),
  });
});

test('member detail', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await openMember(page, 'priya@example.com');
  await expect(getButton(page, 'Edit tags')).toBeVisible();
  await captureScreen(page, 'members/detail');

  await getButton(page, 'Edit tags').click();
  await captureScreen(page, 'members/detail-tags');
  await closeSheet(page, 'Save tags');

  await getButton(page, 'Edit member').click();
  await captureScreen(page, 'members/editor');
  await getButton(page, 'Back').click();

  await getButton(page, 'Deactivate account').click();
  await captureScreen(page, 'members/detail-deactivate');
  await closeSheet(page, 'Cancel');

  for (const [username, stateName] of Object.entries({ tess: 'invited', carl: 'deactivated' })) {
    await getButton(page, 'Back').click();
    await openMember(page, `${username}@example.com`);
    await expect(getButton(page, 'Edit tags')).toBeVisible();
    await captureScreen(page, `members/detail-${stateName}`);
  }
});

test('member detail states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'members/detail',
    apiPath: '/admin/users/\\w+',
    emptyBody: null,
    async openScreen() {
      await openMembers(page, session);
      await openMember(page, 'priya@example.com');
    },
  });
});

test('invitation', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await getButton(page, 'Invite member').click();
  await captureScreen(page, 'members/invite');

  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Ito');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('sam@example.com');
  await getButton(page, 'Edit tags').click();
  await page.getByRole('checkbox', { name: 'Region South' }).click();
  await closeSheet(page, 'Done');
  await getButton(page, 'Send invitation').click();
  await expect(getText(page, 'Someone already has this e-mail address')).toBeVisible();
  await captureScreen(page, 'members/invite-duplicate');
});
