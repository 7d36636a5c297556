import type { Page } from '@playwright/test';
import type { Schemas } from '@/api/types';
import { createSession } from '../support/api';
import { LONG_NAME } from '../support/members';
import { capturePagingStates } from '../support/paging-states';
import { captureScreen, captureStates, fulfillJson, interceptApi } from '../support/screenshots';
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

  await getButton(page, 'Clear filters').click();
  await expect(getButton(page, 'Person: Anyone')).toBeVisible();
});

test('audit log states', async ({ page }) => {
  await captureStates(page, {
    name: 'audit/log',
    apiPath: '/admin/audit-events',
    openScreen: () => openAuditLog(page),
  });
});

test('audit log pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'audit/log',
    apiPath: '/admin/audit-events',
    openScreen: () => openAuditLog(page),
  });
});

test('audit log with long names', async ({ page }) => {
  const event: Schemas['AuditEvent'] = {
    id: 'event',
    category: 'content',
    actor: { id: 'actor', name: LONG_NAME, photoFileId: null, photoUrl: null },
    member: null,
    details: { action: 'content_published', contentKind: 'poll', title: LONG_NAME },
    createdAt: new Date().toISOString(),
  };
  await interceptApi(page, '/admin/audit-events', (route) =>
    fulfillJson(route, { items: [event], nextCursor: null }),
  );
  await openAuditLog(page);
  await expect(getText(page, /Poll$/)).toBeVisible();
  await captureScreen(page, 'audit/log-long-names');
});
