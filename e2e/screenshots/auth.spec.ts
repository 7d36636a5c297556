import { createSession } from '../support/api';
import { PHOTO_PATH, pickBirthday } from '../support/members';
import { captureScreen, fulfillJson, interceptApi } from '../support/screenshots';
import {
  enterCode,
  getMailedCode,
  getWrongCode,
  inviteMember,
  signInWithCode,
  submitEmail,
} from '../support/sign-in';
import { chooseFiles, expect, getButton, getText, launchApp, test } from '../support/test';

test('sign-in: address', async ({ page, context }) => {
  await launchApp(page, null);
  await expect(getButton(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'auth/email');

  await submitEmail(page, 'alex@example');
  await captureScreen(page, 'auth/email-invalid');

  await page.getByRole('textbox').fill('alex@example.com');
  await context.setOffline(true);
  await captureScreen(page, 'auth/email-offline');
});

test('sign-in: too many codes', async ({ page }) => {
  await launchApp(page, null);
  for (let index = 0; index < 5; index += 1) {
    await submitEmail(page, 'nobody@example.com');
    await getButton(page, 'Use a different e-mail').click();
  }
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Too many tries. Try again in 15 minutes.')).toBeVisible();
  await captureScreen(page, 'auth/email-rate-limited');
});

test('sign-in: code', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, null);
  await submitEmail(page, 'alex@example.com');
  const code = await getMailedCode(page, 'alex@example.com');
  await enterCode(page, '4829');
  await captureScreen(page, 'auth/code');

  await enterCode(page, getWrongCode(code));
  await page.clock.fastForward(30_000);
  await expect(getText(page, /That code is wrong/)).toBeVisible();
  await captureScreen(page, 'auth/code-wrong');

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'auth/code-small-phone');
});

test('sign-in: deactivated', async ({ page }) => {
  await launchApp(page, null);
  await signInWithCode(page, 'carl@example.com');
  await expect(getText(page, 'Account deactivated')).toBeVisible();
  await captureScreen(page, 'auth/deactivated');
});

test('first-time profile', async ({ page }) => {
  const { email } = await inviteMember('Jordan Lee');
  await launchApp(page, await createSession(email.replace('@example.com', '')));
  await expect(getButton(page, 'Continue')).toBeEnabled();
  await captureScreen(page, 'auth/setup');

  await chooseFiles(page, getButton(page, 'Add a photo'), PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Phone' }).fill('+1 202 555 0199');
  await pickBirthday(page, 'Mar', '14');
  await captureScreen(page, 'auth/setup-filled');

  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Accept the terms of use to continue')).toBeVisible();
  await captureScreen(page, 'auth/setup-terms-required');

  await interceptApi(page, '/files/upload-url', (route) =>
    fulfillJson(route, { code: 'internal_error', message: '' }, 500),
  );
  await chooseFiles(page, getButton(page, 'Change photo'), PHOTO_PATH);
  await expect(getButton(page, 'Upload again')).toBeVisible();
  await captureScreen(page, 'auth/setup-upload-failed');
});
