import type { Page } from '@playwright/test';
import { callApi, createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { chooseCsvFile, downloadCsv, openImports } from '../support/imports';
import { closeSheet } from '../support/members';
import { capturePagingStates } from '../support/paging-states';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

const IMPORT_PATH = '/admin/imports/\\w+';

function openRow(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function openPreview(page: Page): Promise<void> {
  await openImports(page);
  await openRow(page, 'HR staff list.csv');
}

test('import start and upload', async ({ page }) => {
  await openImports(page);
  await expect(getText(page, 'HR staff list.csv')).toBeVisible();
  await captureScreen(page, 'imports/start');
  expect(await downloadCsv(page, 'Get the template')).toContain('Email,Name,Kind');

  await chooseCsvFile(page, Buffer.from('Email,Name\njose@example.com,José', 'latin1'));
  await expect(getText(page, 'Nothing was imported')).toBeVisible();
  await captureScreen(page, 'imports/refused-encoding');
  await closeSheet(page, 'Close');

  await chooseCsvFile(page, 'Email,Name,Birthday\nines@example.com,Inês Prado,03/04/1990');
  await expect(getText(page, 'Which birthday is 03/04?')).toBeVisible();
  await captureScreen(page, 'imports/date-order');
  await getButton(page, 'Discard import').click();
  await captureScreen(page, 'imports/discard');
  await closeSheet(page, 'Cancel');
  await captureFailedWrite(page, {
    name: 'imports/date-order',
    apiPath: IMPORT_PATH,
    button: page.getByRole('radio', { name: 'day first' }),
  });
  await getButton(page, 'Discard import').click();
  await getButton(page, 'Discard').click();

  await interceptApi(page, '/import-uploads/\\w+', () => undefined);
  await chooseCsvFile(page, 'Email');
  await expect(getText(page, 'Uploading…')).toBeVisible();
  await captureScreen(page, 'imports/uploading');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'imports/stop-upload');
  await closeSheet(page, 'Keep waiting');
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Choose a CSV file')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('import preview', async ({ page }) => {
  await openPreview(page);
  await expect(getButton(page, 'Apply import')).toBeVisible();
  await captureScreen(page, 'imports/preview');
  await scrollBy(page, 800);
  await captureScreen(page, 'imports/preview-end');

  const lists = {
    created: 'New members',
    changed: 'Changed',
    unchanged: 'Left alone',
    invalid: 'Rows with problems',
  };
  for (const [name, title] of Object.entries(lists)) {
    await openRow(page, title);
    await expect(getText(page, /^Line \d+$/).first()).toBeVisible();
    await captureScreen(page, `imports/rows-${name}`);
    await getButton(page, 'Back').click();
  }

  await openRow(page, 'Not in the file');
  await getButton(page, /^Tick th/).click();
  await getButton(page, 'Untick all').click();
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await captureScreen(page, 'imports/missing-members');
  await getButton(page, 'Done').click();
  await getButton(page, 'Apply import').click();
  await captureScreen(page, 'imports/confirm');
  await captureFailedWrite(page, {
    name: 'imports/confirm',
    apiPath: `${IMPORT_PATH}/confirm`,
    button: getButton(page.getByRole('dialog'), 'Apply'),
  });
});

test('import progress and result', async ({ page }) => {
  const { items } = await callApi(await createSession('alex'), 'get', '/admin/imports');
  const completedImport = items.find(({ fileName }) => fileName === 'Seasonal staff.csv');
  const respondWith = (path: string, changes: object) =>
    interceptApi(page, path, (route) => fulfillJson(route, { ...completedImport, ...changes }));

  await respondWith(IMPORT_PATH, {
    status: 'applying',
    totalStepCount: 2_040,
    completedStepCount: 1_250,
    createdCount: 1_250,
    uninvitedCount: 0,
  });
  await openImports(page);
  await openRow(page, 'Seasonal staff.csv');
  await expect(getText(page, 'Importing…')).toBeVisible();
  await captureScreen(page, 'imports/progress');

  await page.unrouteAll();
  await expect(getText(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'imports/result');

  await respondWith(`${IMPORT_PATH}/invite`, {
    uninvitedCount: 0,
    lastInvitationAt: new Date(Date.now() + 60_000),
  });
  await getButton(page, 'Invite 3 people').click();
  await captureScreen(page, 'imports/invite');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Invitations are going out')).toBeVisible();
  await captureScreen(page, 'imports/invited');
});

test('export buttons', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Redemptions');
  expect(await downloadCsv(page)).toContain('Requested,Item,Points');

  await openAdminSection(page, 'Members');
  await captureFailedWrite(page, {
    name: 'imports/export',
    apiPath: '/admin/exports',
    button: getButton(page, 'Export to CSV'),
  });
});

test('import row pages', ({ page }) =>
  capturePagingStates(page, {
    name: 'imports/rows',
    apiPath: `${IMPORT_PATH}/rows`,
    async openScreen() {
      await openPreview(page);
      await openRow(page, 'Left alone');
    },
  }));

test('import list states', ({ page }) =>
  captureStates(page, {
    name: 'imports/start',
    apiPath: '/admin/imports',
    openScreen: () => openImports(page),
  }));

test('import states', ({ page }) =>
  captureStates(page, {
    name: 'imports/preview',
    apiPath: IMPORT_PATH,
    emptyBody: null,
    openScreen: () => openPreview(page),
  }));

for (const [name, title] of Object.entries({
  rows: 'Rows with problems',
  'missing-members': 'Not in the file',
})) {
  test(`import ${name} states`, ({ page }) =>
    captureStates(page, {
      name: `imports/${name}`,
      apiPath: `${IMPORT_PATH}/${name}`,
      async openScreen() {
        await openPreview(page);
        await openRow(page, title);
      },
    }));
}
