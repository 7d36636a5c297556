import { createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { closeSheet, LONG_NAME, openMembers } from '../support/members';
import { captureScreen, captureStates, fulfillJson, interceptApi } from '../support/screenshots';
import { chooseTag, expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

test('admin drawer', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await getButton(page, 'Admin menu').click();
  await expect(getButton(page, 'Back to the app')).toBeVisible();
  await captureScreen(page, 'admin/drawer');
});

test('tag list and editor', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Tags');
  await expect(getText(page, 'Region South')).toBeVisible();
  await captureScreen(page, 'tags/list');

  await page.getByRole('button', { name: 'Region South' }).click();
  await captureScreen(page, 'tags/editor');

  await getButton(page, 'Back').click();
  await getButton(page, 'New tag').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('region south');
  await getButton(page, 'Create tag').click();
  await expect(getText(page, 'This tag already exists')).toBeVisible();
  await captureScreen(page, 'tags/editor-duplicate');

  await page.getByRole('textbox', { name: 'Name' }).fill('Night shift');
  await page.getByRole('radio', { name: 'Project' }).click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'tags/editor-discard');
  await closeSheet(page, 'Keep editing');

  await captureFailedWrite(page, {
    name: 'tags/editor',
    apiPath: '/admin/tags',
    button: getButton(page, 'Create tag'),
  });
});

test('unused tag with a long name', async ({ page }) => {
  const tag = {
    id: 'long',
    name: LONG_NAME,
    dimension: 'project',
    memberCount: 1_204,
    isUsedByContent: false,
  };
  await interceptApi(page, '/admin/tags', (route) => fulfillJson(route, { items: [tag], nextCursor: null }));
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Tags');
  await page.getByRole('searchbox').fill('harbour');
  await captureScreen(page, 'tags/list-no-match');

  await page.getByRole('searchbox').fill('conceicao');
  await expect(getText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'tags/list-long-name');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await getButton(page, 'Delete tag').click();
  await captureScreen(page, 'tags/delete');

  await interceptApi(page, '/admin/tags/long', (route) => fulfillJson(route, {}));
  await closeSheet(page, 'Delete');
  await expect(getText(page, 'Tag deleted')).toBeVisible();
});

test('a company with 300 tags', async ({ page }) => {
  const namesByDimension = { region: 'Depot', sector: 'Division', role: 'Grade', project: 'Route' };
  const items = Object.entries(namesByDimension).flatMap(([dimension, name]) =>
    Array.from({ length: 75 }, (_, index) => ({
      id: `${dimension}${index}`,
      name: `${name} ${index + 1}`,
      dimension,
      memberCount: 40 + index,
      isUsedByContent: true,
    })),
  );
  await interceptApi(page, '/admin/tags', (route) => fulfillJson(route, { items, nextCursor: null }));
  await openMembers(page, await createSession('alex'));
  await getButton(page, 'Invite member').click();
  await getButton(page, 'Edit tags').click();
  await expect(getButton(page, 'Show 63 more')).toHaveCount(4);
  await captureScreen(page, 'tags/picker-many');

  await chooseTag(page, 'Route 70');
  await closeSheet(page, 'Done');
  await getButton(page, 'Back').click();
  await closeSheet(page, 'Discard');
  await openAdminSection(page, 'Tags');
  await expect(getText(page, 'Depot 1')).toBeVisible();
  await expect(getText(page, 'Route 75')).toHaveCount(0);
});

test('tag list states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'tags/list',
    apiPath: '/admin/tags',
    async openScreen() {
      await launchApp(page, session);
      await openAdminSection(page, 'Tags');
    },
  });
});
