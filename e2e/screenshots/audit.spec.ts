import type { Page } from '@playwright/test';
import { createSession } from '../support/api';
import { captureScreen, captureStates } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

async function openAuditLog(page: Page): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Audit log');
}

test('audit log and its filters', async ({ page }) => {
  await openAuditLog(page);
  await expect(page.getByRole('heading', { name: /Today|Yesterday/ }).first()).toBeVisible();
  await captureScreen(page, 'audit/log');

  await page.getByRole('radio', { name: 'Raffles' }).click();
  await expect(getText(page, /drew the raffle/).first()).toBeVisible();
  await captureScreen(page, 'audit/log-raffles');

  await getButton(page, 'Person: Anyone').click();
  await page.getByRole('dialog').getByLabel('Search name or e-mail').fill('rosa');
  await expect(page.getByRole('button', { name: 'Rosa Lindqvist' })).toBeVisible();
  await captureScreen(page, 'audit/person-filter');
  await page.getByRole('button', { name: 'Rosa Lindqvist' }).click();

  await getButton(page, 'Period: Any time').click();
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await page.getByRole('button', { name: 'To:' }).click();
  await page.getByLabel('Picked value').fill(new Date().toLocaleDateString('sv'));
  await getButton(page, 'Done').last().click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await captureScreen(page, 'audit/period-filter');
  await getButton(page, 'Done').click();

  await page.getByRole('radio', { name: 'Roles' }).click();
  await expect(getText(page, /from Member to Admin/)).toBeVisible();
  await captureScreen(page, 'audit/log-filtered');

  await page.getByRole('radio', { name: 'Settings' }).click();
  await expect(getText(page, 'No entries match')).toBeVisible();
  await captureScreen(page, 'audit/log-no-match');
});

test('audit log states', async ({ page }) => {
  await captureStates(page, {
    name: 'audit/log',
    apiPath: '/admin/audit-events',
    openScreen: () => openAuditLog(page),
  });
});
