import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { buildPdf, createDocument } from '../support/files';
import { capturePagingStates } from '../support/paging-states';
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

const LONG_NAME =
  'Chilled and frozen goods: receiving, inspecting and storing pharmaceutical shipments at night, weekends and on holidays';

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

test('downloads after the last one is removed', async ({ page }) => {
  await openFiles(page);
  await getButton(page, 'Download Forklift manual').click();
  await getText(page, 'Downloads').click();
  await getButton(page, 'Remove the download of Forklift manual').click();
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'No downloads')).toBeVisible();
  await captureScreen(page, 'files/downloads-empty');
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

test('long names', async ({ page }) => {
  const tag = await createTag('Site');
  const admin = await createSession('lia');
  const params = { id: (await createDocument('Handbook', tag.id)).id };
  await callApi(admin, 'patch', '/admin/file-items/{id}', {
    params,
    body: { title: LONG_NAME, directoryName: LONG_NAME },
  });
  await launchApp(page, await createMember({ role: 'admin', tagIds: [tag.id] }));
  await openTab(page, 'Files');
  await expect(getButton(page, `Download ${LONG_NAME}`)).toBeVisible();
  await captureScreen(page, 'files/overview-long-names');

  await openAdminSection(page, 'Files');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureScreen(page, 'files/admin-list-long-names');
  await callApi(admin, 'delete', '/admin/file-items/{id}', { params });
  await callApi(admin, 'delete', '/admin/tags/{id}', { params: { id: tag.id } });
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

test('document pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'files/documents',
    apiPath: '/file-items',
    pageSize: 7,
    async openScreen() {
      await openFiles(page);
      await getButton(page, 'See all: Recently added').click();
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
  await page.getByRole('textbox', { name: 'Title' }).fill('Truck manual');
  await captureFailedWrite(page, {
    name: 'files/editor',
    apiPath: /^\/admin\/file-items\//,
    button: getButton(page, 'Save changes'),
  });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Truck manual');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getText(page, 'Summer party').click();
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await captureScreen(page, 'files/editor-gallery');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Manuals' }).click();
  await getButton(page, 'Rename folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Handbooks');
  await captureFailedWrite(page, {
    name: 'files/rename-directory',
    apiPath: '/admin/file-directories/rename',
    button: getButton(page, 'Save'),
  });
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Handbooks');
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

test('a new gallery without photos', async ({ page }) => {
  await openAdminFiles(page);
  await getButton(page, 'New gallery').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Winter fair');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Add at least one photo').first()).toBeVisible();
  await captureScreen(page, 'files/editor-gallery-errors');
});

test('admin file list pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'files/admin-list',
    apiPath: '/admin/file-items',
    pageSize: 10,
    openScreen: () => openAdminFiles(page),
  });
});

test('admin file list states', async ({ page }) => {
  await captureStates(page, {
    name: 'files/admin-list',
    apiPath: /^\/admin\/file-/,
    openScreen: () => openAdminFiles(page),
  });
});
