import { createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { closeSheet, LONG_NAME, openMember, openMembers } from '../support/members';
import { openPrivacy } from '../support/privacy';
import { captureScreen, captureStates, fulfillJson, interceptApi } from '../support/screenshots';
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
  await captureFailedWrite(page, {
    name: 'privacy/delete-account',
    apiPath: '/me',
    button: getButton(page.getByRole('dialog'), 'Delete for good'),
  });
});

test('terms not accepted, export and signing out everywhere', async ({ page }) => {
  await interceptApi(page, '/me/data-export', () => undefined);
  await interceptApi(page, '/auth/sign-out-everywhere', (route) => fulfillJson(route, {}));
  const session = await createSession('sam');
  let termsAcceptedAt: Date | null = null;
  await interceptApi(page, '/me', (route) => {
    termsAcceptedAt ??= route.request().postDataJSON()?.isTermsAccepted ? new Date() : null;
    return fulfillJson(route, { ...session.user, termsAcceptedAt });
  });
  await openPrivacy(page, session);
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'privacy/terms-not-accepted');
  await getButton(page, 'Accept').click();
  await expect(getText(page, /You accepted them/)).toBeVisible();

  await page.getByRole('button', { name: 'Export my data' }).click();
  await captureScreen(page, 'privacy/exporting');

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
  await captureScreen(page, 'privacy/settings-editor');

  await page.getByRole('textbox', { name: 'Privacy policy' }).fill('our intranet');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'privacy/settings-editor-errors');

  await page.getByRole('textbox', { name: 'Privacy policy' }).fill('example.com/privacy');
  await captureFailedWrite(page, {
    name: 'privacy/settings-editor',
    apiPath: '/admin/company-settings',
    button: getButton(page, 'Save changes'),
  });

  await interceptApi(page, '/admin/company-settings', (route) =>
    fulfillJson(route, { ...EMPTY_SETTINGS, ...route.request().postDataJSON() }),
  );
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'example.com')).toBeVisible();
});

test('deleting a member', async ({ page }) => {
  const member = { ...(await createSession('sam')).user, name: LONG_NAME };
  await interceptApi(page, '/admin/users/\\w+', (route) => fulfillJson(route, member));
  await openMembers(page, await createSession('alex'));
  await openMember(page, member.email);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'privacy/delete-member');
  await getButton(page, 'Delete account').click();
  await closeSheet(page, 'Delete for good');
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
});
