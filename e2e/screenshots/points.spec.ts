import type { Page } from '@playwright/test';
import { callApi, createSession } from '../support/api';
import { capturePagingStates } from '../support/paging-states';
import { failWrites, openPointAdjustment, openStore } from '../support/rewards';
import { captureScreen, captureStates, fulfillJson, interceptApi } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

async function openFromStore(page: Page, buttonName: string | RegExp): Promise<void> {
  await openStore(page, await createSession('sam'));
  await getButton(page, buttonName).click();
}

function openHistory(page: Page): Promise<void> {
  return openFromStore(page, /Open the point history/);
}

async function openRules(page: Page): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Point rules');
}

test('point history', async ({ page }) => {
  await openHistory(page);
  await expect(getText(page, 'Redeemed').first()).toBeVisible();
  await captureScreen(page, 'points/history');
});

test('point history states', async ({ page }) => {
  const session = await createSession('sam');
  const summary = { ...(await callApi(session, 'get', '/me/summary')), pointBalance: 0 };
  await captureStates(page, {
    name: 'points/history',
    apiPath: '/me/point-entries',
    async openScreen() {
      // An empty history goes with a balance of 0.
      await interceptApi(page, '/me/summary', (route) => fulfillJson(route, summary));
      await openHistory(page);
    },
  });
});

test('point history pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'points/history',
    apiPath: '/me/point-entries',
    pageSize: 12,
    openScreen: () => openHistory(page),
  });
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

  const amountField = page.getByRole('textbox', { name: 'Points each time' });
  await amountField.fill('3');
  await failWrites(page, '/admin/point-rules/comment');
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'Something went wrong. Try again.')).toBeVisible();
  await expect(amountField).toHaveValue('3');
  await captureScreen(page, 'points/rule-editor-failed');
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
  await getButton(page, 'Add points').click();
  await expect(getText(page, 'Fill this in').first()).toBeVisible();
  await captureScreen(page, 'points/adjustment-errors');

  await page.getByRole('textbox', { name: 'Points' }).fill('150');
  await page.getByRole('textbox', { name: 'Note' }).fill('Covered the night shift');
  await getButton(page, 'Add points').click();
  await captureScreen(page, 'points/adjustment-confirm');
  await failWrites(page, /point-adjustments$/);
  await getButton(page, 'Confirm').click();
  await expect(getText(page, 'Something went wrong. Try again.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Covered the night shift');
  await captureScreen(page, 'points/adjustment-failed');

  await page.getByRole('tab', { name: 'Remove' }).click();
  await page.getByRole('textbox', { name: 'Points' }).fill('5000');
  await captureScreen(page, 'points/adjustment-negative');
});
