import type { Page, Route } from '@playwright/test';
import { createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { PHOTO_PATH, pickBirthday } from '../support/members';
import { captureScreen, fulfillJson, interceptApi } from '../support/screenshots';
import { enterCode, signInWithCode, submitEmail } from '../support/sign-in';
import { chooseFiles, expect, getButton, getText, launchApp, test } from '../support/test';

function fulfillServerError(route: Route): Promise<void> {
  return fulfillJson(route, { code: 'internal_error', message: '' }, 500);
}

/** The form shows the stored account, so no invitation is needed. */
async function openProfileSetup(page: Page): Promise<void> {
  const { token, user } = await createSession('sam');
  const emptyProfile = { phone: null, birthdayDay: null, birthdayMonth: null, isProfileComplete: false };
  await launchApp(page, { token, user: { ...user, ...emptyProfile } });
}

test('sign-in: address', async ({ page, context }) => {
  await launchApp(page, null);
  await expect(getButton(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'auth/email');

  await submitEmail(page, 'alex@example');
  await captureScreen(page, 'auth/email-invalid');

  await page.getByRole('textbox').fill('alex@example.com');
  await captureFailedWrite(page, {
    name: 'auth/email',
    apiPath: '/auth/code',
    button: getButton(page, 'Send code'),
  });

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
  // An address without an account has no valid code.
  await submitEmail(page, 'jordan.lee@example.com');
  await enterCode(page, '4829');
  await captureScreen(page, 'auth/code');

  await enterCode(page, '482913');
  await page.clock.fastForward(30_000);
  await expect(getText(page, /That code is wrong/)).toBeVisible();
  await captureScreen(page, 'auth/code-wrong');

  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'We sent a new code')).toBeVisible();
});

test('sign-in: deactivated', async ({ page }) => {
  await launchApp(page, null);
  await signInWithCode(page, 'carl@example.com');
  await expect(getText(page, 'Account deactivated')).toBeVisible();
  await captureScreen(page, 'auth/deactivated');
});

test('first-time profile', async ({ page }) => {
  await openProfileSetup(page);
  await expect(getButton(page, 'Continue')).toBeEnabled();
  await captureScreen(page, 'auth/setup');

  await chooseFiles(page, getButton(page, 'Add a photo'), PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Phone' }).fill('+1 202 555 0199');
  await pickBirthday(page, 'Mar', '14');
  await captureScreen(page, 'auth/setup-filled');

  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Accept the terms of use to continue')).toBeVisible();
  await captureScreen(page, 'auth/setup-terms-required');

  await page.getByRole('checkbox').click();
  await captureFailedWrite(page, {
    name: 'auth/setup',
    apiPath: '/me',
    button: getButton(page, 'Continue'),
  });

  await interceptApi(page, '/files/upload-url', fulfillServerError);
  await chooseFiles(page, getButton(page, 'Change photo'), PHOTO_PATH);
  await expect(getButton(page, 'Upload again')).toBeVisible();
  await captureScreen(page, 'auth/setup-upload-failed');
});

test('first-time profile whose terms fail to load', async ({ page }) => {
  await interceptApi(page, '/company-settings', fulfillServerError);
  await openProfileSetup(page);
  await expect(getText(page, /^Couldn't load your company's terms/)).toBeVisible();
  await captureScreen(page, 'auth/setup-terms-error');

  await page.unrouteAll();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'I accept the terms of use')).toBeVisible();
});
