import { createSession } from '../support/api';
import { captureScreen, captureStates } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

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

  await getButton(page, 'Back').click();
  await captureScreen(page, 'tags/editor-discard');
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
