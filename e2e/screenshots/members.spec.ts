import { createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import {
  chooseOption,
  closeSheet,
  LONG_NAME,
  openMember,
  openMembers,
  openProfile,
} from '../support/members';
import { capturePagingStates } from '../support/paging-states';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { chooseTag, expect, getButton, getText, pickDateTime, test } from '../support/test';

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

  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Phone' }).fill('');
  await captureFailedWrite(page, {
    name: 'profile/editor',
    apiPath: '/me',
    button: getButton(page, 'Save changes'),
  });
});

test('profile with a long name', async ({ page }) => {
  const session = await createSession('sam');
  await interceptApi(page, '/me', (route) => fulfillJson(route, { ...session.user, name: LONG_NAME }));
  await openProfile(page, session);
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await captureScreen(page, 'profile/long-name');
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
  await chooseTag(page, 'Region South');
  await captureScreen(page, 'members/filters');

  await closeSheet(page, 'Done');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await captureScreen(page, 'members/list-filtered');

  await page.getByRole('checkbox', { name: 'Region South' }).click();
  await getButton(page, 'Filters').click();
  await getButton(page, 'Clear filters').click();
  await closeSheet(page, 'Done');
  await expect(getText(page, 'alex@example.com')).toBeVisible();
});

test('member list states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'members/list',
    apiPath: '/admin/users',
    openScreen: () => openMembers(page, session),
  });
});

test('member list pages', async ({ page }) => {
  const session = await createSession('alex');
  await capturePagingStates(page, {
    name: 'members/list',
    apiPath: '/admin/users',
    openScreen: () => openMembers(page, session),
  });
});

test('member with a long name', async ({ page }) => {
  const member = {
    ...(await createSession('hana')).user,
    name: LONG_NAME,
    email: 'maria.aparecida.conceicao.de.albuquerque@partners.example.com',
    role: 'admin',
    lastSignedInAt: null,
    invitedAt: null,
  };
  await interceptApi(page, '/admin/users', (route) =>
    fulfillJson(route, { items: [member], nextCursor: null }),
  );
  await interceptApi(page, '/admin/users/\\w+', (route) => fulfillJson(route, member));
  await openMembers(page, await createSession('alex'));
  await expect(getText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'members/list-long-name');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(getButton(page, 'Edit tags')).toBeVisible();
  await captureScreen(page, 'members/detail-long-name');
});

test('member editor', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await openMember(page, 'hana@example.com');
  await getButton(page, 'Edit member').click();
  await captureScreen(page, 'members/editor');

  await getButton(page, 'Remove end date').click();
  await pickDateTime(page, 'End date (optional)', '2040-06-30');
  await captureFailedWrite(page, {
    name: 'members/editor',
    apiPath: '/admin/users/\\w+',
    button: getButton(page, 'Save changes'),
  });
});

test('member detail', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await openMember(page, 'priya@example.com');
  await expect(getButton(page, 'Edit tags')).toBeVisible();
  await captureScreen(page, 'members/detail');

  await getButton(page, 'Edit tags').click();
  await captureScreen(page, 'members/detail-tags');
  await captureFailedWrite(page, {
    name: 'members/detail-tags',
    apiPath: '/admin/users/\\w+',
    button: getButton(page, 'Save tags'),
  });
  await closeSheet(page, 'Save tags');
  await expect(getText(page, 'Tags saved')).toBeVisible();
  await expect(getText(page, 'Tags saved')).toBeHidden();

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

  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'members/invite-errors');

  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Ito');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('sam@example.com');
  await getButton(page, 'Edit tags').click();
  await chooseTag(page, 'Region South');
  await closeSheet(page, 'Done');
  await getButton(page, 'Send invitation').click();
  await expect(getText(page, 'Someone already has this e-mail address')).toBeVisible();
  await captureScreen(page, 'members/invite-duplicate');

  await page.getByRole('textbox', { name: 'E-mail address' }).fill('sam.ito@example.com');
  await captureFailedWrite(page, {
    name: 'members/invite',
    apiPath: '/admin/users',
    button: getButton(page, 'Send invitation'),
  });
});

test('bulk actions', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await getButton(page, 'Select members').click();
  for (const name of ['Ana Conceição', 'Bruno Alves', 'Chloé Martin']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'members/bulk-selection');

  await getButton(page, 'Deactivate').click();
  await captureScreen(page, 'members/bulk-deactivate');
  await captureFailedWrite(page, {
    name: 'members/bulk',
    apiPath: '/admin/bulk-actions/deactivate',
    button: getButton(page.getByRole('dialog'), 'Deactivate'),
  });

  await getButton(page, 'Invite').click();
  await closeSheet(page, 'Invite');
  await expect(getText(page, /^Nobody to invite/)).toBeVisible();
  await captureScreen(page, 'members/bulk-no-change');

  await interceptApi(page, '/admin/bulk-actions/remove-tag', (route) =>
    fulfillJson(route, { changedCount: 2, skippedCount: 1 }),
  );
  await getButton(page, 'Remove tag').click();
  await page.getByRole('checkbox', { name: 'Green fleet', exact: true }).click();
  await captureScreen(page, 'members/bulk-remove-tag');
  await closeSheet(page, 'Remove tag');
  await expect(getText(page, 'Tag removed from 2 members · 1 skipped')).toBeVisible();
});
