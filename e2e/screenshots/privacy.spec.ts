import { createMember, createSession } from '../support/api';
import { closeSheet, openMember, openMembers } from '../support/members';
import { openPrivacy } from '../support/privacy';
import { captureScreen, captureStates, interceptApi } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

const EMPTY_SETTINGS = {
  companyName: 'Harborline Logistics',
  termsUrl: null,
  privacyPolicyUrl: null,
  contactEmail: null,
};

test('privacy and account', async ({ page }) => {
  await openPrivacy(page, await createSession('sam'));
  await expect(getText(page, 'Terms of use')).toBeVisible();
  await captureScreen(page, 'privacy/privacy');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'privacy/delete-account');
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'privacy/delete-account-confirm');
});

test('terms not accepted, export and signing out everywhere', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await interceptApi(page, '/me/data-export', () => undefined);
  await openPrivacy(page, await createMember());
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'privacy/terms-not-accepted-small-phone');
  await getButton(page, 'Accept').click();
  await expect(getText(page, /You accepted them/)).toBeVisible();

  await page.getByRole('button', { name: 'Export my data' }).click();
  await captureScreen(page, 'privacy/exporting-small-phone');

  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await captureScreen(page, 'privacy/sign-out-everywhere');
  await closeSheet(page, 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('privacy states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'privacy/privacy',
    apiPath: '/company-settings',
    emptyBody: EMPTY_SETTINGS,
    openScreen: () => openPrivacy(page, session),
  });
});

test('company settings', async ({ page }) => {
  const session = await createSession('alex');
  async function openSettings() {
    await launchApp(page, session);
    await openAdminSection(page, 'Terms and privacy');
  }
  await captureStates(page, {
    name: 'privacy/settings',
    apiPath: '/company-settings',
    emptyBody: EMPTY_SETTINGS,
    openScreen: openSettings,
  });

  await openSettings();
  await expect(getText(page, 'Terms of use')).toBeVisible();
  await captureScreen(page, 'privacy/settings');

  await getButton(page, 'Edit links and contact').click();
  await page.getByRole('textbox', { name: 'Privacy policy' }).fill('our intranet');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'privacy/settings-editor');

  await page.getByRole('textbox', { name: 'Privacy policy' }).fill('example.com/privacy');
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'Saved')).toBeVisible();
});

test('end date and deleting a member', async ({ page }) => {
  const { user } = await createMember({ name: 'Wanda Reyes', kind: 'partner' });
  await openMembers(page, await createSession('alex'));
  await openMember(page, 'hana@example.com');
  await getButton(page, 'Edit member').click();
  await captureScreen(page, 'privacy/end-date');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill(user.email);
  await page.getByRole('button', { name: user.email }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'privacy/delete-member');
  await getButton(page, 'Delete account').click();
  await closeSheet(page, 'Delete for good');
  await expect(getText(page, 'Nobody found')).toBeVisible();
});

test('bulk actions', async ({ page }) => {
  await openMembers(page, await createSession('alex'));
  await expect(getText(page, 'alex@example.com')).toBeVisible();
  await captureScreen(page, 'privacy/bulk-start');
  await getButton(page, 'Select members').click();
  for (const name of ['Ana Conceição', 'Bruno Alves', 'Chloé Martin']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'privacy/bulk-selection');

  await getButton(page, 'Deactivate').click();
  await captureScreen(page, 'privacy/bulk-deactivate');
  await closeSheet(page, 'Cancel');

  await getButton(page, 'Invite').click();
  await captureScreen(page, 'privacy/bulk-invite');
  await closeSheet(page, 'Invite');
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'privacy/bulk-no-change-small-phone');

  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Add tag').click();
  await page.getByRole('checkbox', { name: 'Green fleet', exact: true }).click();
  await captureScreen(page, 'privacy/bulk-add-tag');
});
