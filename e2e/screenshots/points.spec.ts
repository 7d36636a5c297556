import type { Page } from '@playwright/test';
import { createSession } from '../support/api';
import { openStore } from '../support/rewards';
import { captureScreen, captureStates } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

async function openFromStore(page: Page, buttonName: string | RegExp): Promise<void> {
  await openStore(page, await createSession('sam'));
  await getButton(page, buttonName).click();
}

test('point history', async ({ page }) => {
  const openScreen = () => openFromStore(page, /Open the point history/);
  await openScreen();
  await expect(getText(page, 'Redeemed').first()).toBeVisible();
  await captureScreen(page, 'points/history');
  await captureStates(page, { name: 'points/history', apiPath: '/me/point-entries', openScreen });
});

test('how to earn points', async ({ page }) => {
  const openScreen = () => openFromStore(page, 'How to earn points');
  await openScreen();
  await expect(getText(page, 'Like a post')).toBeVisible();
  await captureScreen(page, 'points/earn');
  await captureStates(page, { name: 'points/earn', apiPath: '/me/point-rules', openScreen });
});

test('point rules', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Point rules');
  await expect(getText(page, 'Poll vote')).toBeVisible();
  await captureScreen(page, 'points/rules');

  await getButton(page, /Comment.*Up to 10 a day/).click();
  await captureScreen(page, 'points/rule-editor');
});
