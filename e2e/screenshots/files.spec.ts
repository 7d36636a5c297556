import type { Page } from '@playwright/test';
import { createSession } from '../support/api';
import { buildPdf } from '../support/files';
import { captureScreen, captureStates, interceptApi, scrollBy } from '../support/screenshots';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  openTab,
  test,
} from '../support/test';

async function openFiles(page: Page) {
  await launchApp(page, await createSession('sam'));
  await openTab(page, 'Files');
}

async function openAdminFiles(page: Page) {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Files');
}

test('files tab and downloads', async ({ page, context }) => {
  await openFiles(page);
  await getButton(page, 'Download Forklift manual').click();
  await expect(getButton(page, 'Remove the download of Forklift manual')).toBeVisible();
  await interceptApi(page, /^\/files\/.+\/link$/, () => undefined);
  await getButton(page, 'Download Shift plan, next week').click();
  await captureScreen(page, 'files/overview');
  await scrollBy(page, 1_000);
  await captureScreen(page, 'files/overview-galleries');

  await getText(page, 'Downloads').click();
  await captureScreen(page, 'files/downloads');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(true);
  await page.reload();
  await openTab(page, 'Files');
  await expect(getText(page, 'Offline. Your downloads still open.')).toBeVisible();
  await captureScreen(page, 'files/overview-offline-downloads');
  await getButton(page, 'Remove the download of Forklift manual').click();
  await captureScreen(page, 'files/download-remove');
});

test('directories and galleries', async ({ page }) => {
  await openFiles(page);
  await getButton(page, 'See all: Folders').click();
  await captureScreen(page, 'files/directories');
  await getText(page, 'HR policies').click();
  await expect(getText(page, 'Code of conduct')).toBeVisible();
  await captureScreen(page, 'files/directory');

  await getButton(page, 'Back').click();
  await getText(page, 'Photos').click();
  await expect(getText(page, 'Summer party')).toBeVisible();
  await captureScreen(page, 'files/galleries');
  await getText(page, 'Summer party').click();
  await expect(getButton(page, 'Photo 2 of 6')).toBeVisible();
  await captureScreen(page, 'files/gallery');
  await getButton(page, 'Photo 2 of 6').click();
  await captureScreen(page, 'files/gallery-viewer');
});

test('files tab on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFiles(page);
  await expect(getText(page, 'Forklift manual')).toBeAttached();
  await scrollBy(page, 150);
  await captureScreen(page, 'files/overview-small');
});

test('files tab states', async ({ page }) => {
  await captureStates(page, {
    name: 'files/overview',
    apiPath: '/file-directories',
    openScreen: () => openFiles(page),
  });
});

test('directory states', async ({ page }) => {
  await captureStates(page, {
    name: 'files/directory',
    apiPath: '/file-items',
    async openScreen() {
      await openFiles(page);
      await getText(page, 'Manuals').click();
    },
  });
});

test('gallery states', async ({ page }) => {
  await captureStates(page, {
    name: 'files/gallery',
    apiPath: /^\/file-items\//,
    emptyBody: null,
    async openScreen() {
      await openFiles(page);
      await getText(page, 'Summer party').click();
    },
  });
});

test('admin file list and editors', async ({ page }) => {
  await openAdminFiles(page);
  await expect(getText(page, 'Forklift manual')).toBeVisible();
  await captureScreen(page, 'files/admin-list');

  await getText(page, 'Forklift manual').click();
  await expect(getButton(page, 'Replace file')).toBeVisible();
  await captureScreen(page, 'files/editor-document');
  await getButton(page, 'Back').click();
  await getText(page, 'Summer party').click();
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await captureScreen(page, 'files/editor-gallery');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Manuals' }).click();
  await getButton(page, 'Rename folder').click();
  await captureScreen(page, 'files/admin-rename-directory');
});

test('adding documents', async ({ page }) => {
  await openAdminFiles(page);
  await getButton(page, 'Add documents').click();
  await captureScreen(page, 'files/editor-new');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'files/editor-errors');

  const chooseButton = getButton(page, 'Choose files');
  await chooseFiles(page, chooseButton, buildPdf('Loading dock checklist.pdf', 380_000));
  await expect(getText(page, /Uploaded$/)).toBeVisible();
  await interceptApi(page, /^\/uploads\//, (route) => route.abort());
  await chooseFiles(page, chooseButton, buildPdf('Pallet wrapping guide.pdf', 1_400_000));
  await expect(getText(page, /Upload failed$/)).toBeVisible();
  await interceptApi(page, /^\/uploads\//, () => undefined);
  await chooseFiles(page, chooseButton, buildPdf('Cold chain handbook.pdf', 4_400_000));
  await page.getByRole('radio', { name: 'Manuals' }).click();
  await captureScreen(page, 'files/editor-uploads');
});

test('admin file list states', async ({ page }) => {
  await captureStates(page, {
    name: 'files/admin-list',
    apiPath: /^\/admin\/file-/,
    openScreen: () => openAdminFiles(page),
  });
});
