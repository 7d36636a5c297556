import type { Page } from '@playwright/test';
import { createSession } from '../support/api';
import { openPointAdjustment, openStore } from '../support/rewards';
import { captureScreen, captureStates } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

async function openFromStore(page: Page, buttonName: string | RegExp): Promise<void> {
  await openStore(page, await createSession('sam'));
  await getButton(page, buttonName).click();
}

async function openRules(page: Page): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Point rules');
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
  await openRules(page);
  await expect(getText(page, 'Poll vote')).toBeVisible();
  await captureScreen(page, 'points/rules');

  await getButton(page, /Comment.*Up to 10 a day/).click();
  await captureScreen(page, 'points/rule-editor');
});

test('point rule states', async ({ page }) => {
  await captureStates(page, {
    name: 'points/rules',
    apiPath: '/admin/point-rules',
    emptyBody: null,
    openScreen: () => openRules(page),
  });
});

test('point adjustment', async ({ page }) => {
  await openPointAdjustment(page, 'Sam Ito');
  await page.getByRole('textbox', { name: 'Points' }).fill('150');
  await page.getByRole('textbox', { name: 'Note' }).fill('Covered the night shift');
  await captureScreen(page, 'points/adjustment');

  await getButton(page, 'Add points').click();
  await captureScreen(page, 'points/adjustment-confirm');
  await getButton(page, 'Cancel').click();

  await page.getByRole('tab', { name: 'Remove' }).click();
  await page.getByRole('textbox', { name: 'Points' }).fill('5000');
  await captureScreen(page, 'points/adjustment-negative');
});
