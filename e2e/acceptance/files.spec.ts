import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag, type Session } from '../support/api';
import { buildPdf, createDocument, uploadPdf } from '../support/files';
import { fulfillJson, interceptApi } from '../support/screenshots';
import {
  chooseAudience,
  chooseFiles,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  openTab,
  test,
} from '../support/test';

/** Launches the app as a new member, in the directory of a new document. */
async function openDirectory(page: Page) {
  const tag = await createTag('Files');
  const document = await createDocument('Yard rules', tag.id);
  await launchApp(page, await createMember({ tagIds: [tag.id] }));
  await openTab(page, 'Files');
  await getButton(page, 'See all: Folders').click();
  await page.getByRole('button', { name: document.directoryName }).click();
  return document;
}

async function downloadDocument(page: Page) {
  const document = await openDirectory(page);
  await getButton(page, 'Download Yard rules').click();
  await expect(getText(page, 'PDF · 2 KB · Available offline')).toBeVisible();
  return document;
}

/** Taps the document, and returns the address that the app hands to the viewer. */
async function tapDocument(page: Page): Promise<string> {
  const viewerUrl = page.evaluate(
    () => new Promise<string>((resolve) => Object.assign(window, { open: resolve })),
  );
  await getText(page, 'Yard rules').click();
  return viewerUrl;
}

function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(async () => (await (await caches.open('crewglow-preview')).keys()).length);
}

/** Launches the app as a new admin, with the directory and audience of new documents filled in. */
async function startAddingDocuments(page: Page) {
  const tag = await createTag('Uploads');
  const admin = await createMember({ role: 'admin' });
  await launchApp(page, admin);
  await openAdminSection(page, 'Files');
  await getButton(page, 'Add documents').click();
  await page.getByRole('textbox', { name: 'Folder' }).fill(tag.name);
  await chooseAudience(page, tag.name);
  return { admin, directoryName: tag.name };
}

async function getTitles(admin: Session, directoryName: string): Promise<string[]> {
  const { items } = await callApi(admin, 'get', '/admin/file-items', { query: { directoryName } });
  return items.map(({ title }) => title);
}

test('a tap opens a signed link that serves the document', async ({ page }) => {
  await openDirectory(page);

  const response = await fetch(await tapDocument(page));

  expect(response.headers.get('Content-Type')).toBe('application/pdf');
});

test('a download opens after an offline relaunch', async ({ page, context }) => {
  await downloadDocument(page);
  await context.setOffline(true);
  await page.reload();
  await openTab(page, 'Files');

  const url = await tapDocument(page);

  expect(await page.evaluate(async (blobUrl) => (await fetch(blobUrl)).text(), url)).toMatch(/^%PDF/);
});

test('a running download can be cancelled', async ({ page }) => {
  await openDirectory(page);
  await interceptApi(page, /^\/media\//, () => undefined);
  await getButton(page, 'Download Yard rules').click();

  await getButton(page, 'Cancel the download of Yard rules').click();

  await expect(getButton(page, 'Download Yard rules')).toBeVisible();
});

test('a download can be removed', async ({ page }) => {
  await downloadDocument(page);

  await getButton(page, 'Remove the download of Yard rules').click();
  await getButton(page, 'Remove').click();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a download is deleted at the next launch once access is lost', async ({ page }) => {
  const { id } = await downloadDocument(page);
  await callApi(await createSession('lia'), 'patch', '/admin/file-items/{id}', {
    params: { id },
    body: { tagIds: [(await createTag('Other')).id] },
  });

  await page.reload();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a download is deleted at the next launch once its file is replaced', async ({ page }) => {
  const { id } = await downloadDocument(page);
  await callApi(await createSession('lia'), 'patch', '/admin/file-items/{id}', {
    params: { id },
    body: { fileIds: [await uploadPdf('New rules.pdf')] },
  });

  await page.reload();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a failed upload is retried and published under the name of its file', async ({ page }) => {
  const { admin, directoryName } = await startAddingDocuments(page);
  await interceptApi(page, /^\/uploads\//, (route) => route.abort());
  await chooseFiles(page, getButton(page, 'Choose files'), buildPdf('Gate_codes.pdf'));
  await expect(getText(page, '2 KB · Upload failed')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Upload Gate_codes.pdf again').click();
  await expect(getText(page, '2 KB · Uploaded')).toBeVisible();
  await getButton(page, 'Publish').click();

  await expect.poll(() => getTitles(admin, directoryName)).toEqual(['Gate codes']);
});

test('a batch whose second response is lost is published once after a retry', async ({ page }) => {
  const { admin, directoryName } = await startAddingDocuments(page);
  const files = ['First.pdf', 'Second.pdf', 'Third.pdf'].map((name) => buildPdf(name));
  await chooseFiles(page, getButton(page, 'Choose files'), files);
  await expect(getText(page, '2 KB · Uploaded')).toHaveCount(3);
  await interceptApi(page, '/admin/file-items', async (route) => {
    const response = await route.fetch();
    const isLost = route.request().postDataJSON()?.title === 'Second';
    return isLost ? fulfillJson(route, {}, 504) : route.fulfill({ response });
  });
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Something went wrong. Try again.')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Added to Files')).toBeVisible();
  expect(await getTitles(admin, directoryName)).toEqual(['Third', 'Second', 'First']);
});

test('a document over 20 MB is refused before sending', async ({ page }) => {
  await startAddingDocuments(page);

  await chooseFiles(page, getButton(page, 'Choose files'), buildPdf('Atlas.pdf', 20 * 1_048_576 + 1));

  await expect(getText(page, 'Atlas.pdf is over 20 MB')).toBeVisible();
});

test('an admin publishes a gallery', async ({ page }) => {
  const tag = await createTag('Gallery');
  await launchApp(page, await createMember({ role: 'admin' }));
  await openAdminSection(page, 'Files');
  await getButton(page, 'New gallery').click();
  await chooseFiles(page, getButton(page, 'Add photos'), ['assets/icon.png', 'assets/splash-icon.png']);
  await page.getByRole('textbox', { name: 'Title' }).fill('Logo drafts');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await chooseAudience(page, tag.name);
  await expect(getButton(page, /^Remove .*png$/)).toHaveCount(2);

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('button', { name: 'Logo drafts Photos · 2 photos' })).toBeVisible();
});

test('an admin renames, moves and replaces a document', async ({ page }) => {
  const { id, directoryName } = await createDocument('Old checklist', (await createTag('Edit')).id);
  const admin = await createMember({ role: 'admin' });
  await launchApp(page, admin);
  await openAdminSection(page, 'Files');
  await page.getByRole('button', { name: `Old checklist ${directoryName}` }).click();
  await chooseFiles(page, getButton(page, 'Replace file'), buildPdf('Checklist v2.pdf'));
  await page.getByRole('textbox', { name: 'Title' }).fill('New checklist');
  await page.getByRole('textbox', { name: 'Folder' }).fill('Safety');
  await expect(getText(page, '2 KB · Uploaded')).toBeVisible();

  await getButton(page, 'Save changes').click();

  await expect
    .poll(() => callApi(admin, 'get', '/admin/file-items/{id}', { params: { id } }))
    .toMatchObject({ title: 'New checklist', directoryName: 'Safety', fileName: 'Checklist v2.pdf' });
});

test('an admin renames a folder', async ({ page }) => {
  const { directoryName } = await createDocument('Dock map', (await createTag('Rename')).id);
  await launchApp(page, await createMember({ role: 'admin' }));
  await openAdminSection(page, 'Files');
  await page.getByRole('radio', { name: directoryName }).click();
  await getButton(page, 'Rename folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(`${directoryName} maps`);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: `${directoryName} maps` })).toBeChecked();
});

test('an admin deletes a document', async ({ page }) => {
  const { directoryName } = await createDocument('Stale memo', (await createTag('Delete')).id);
  const admin = await createMember({ role: 'admin' });
  await launchApp(page, admin);
  await openAdminSection(page, 'Files');
  await page.getByRole('button', { name: `Stale memo ${directoryName}` }).click();

  await getButton(page, 'Delete document').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => getTitles(admin, directoryName)).toEqual([]);
});
