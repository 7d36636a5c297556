import { randomUUID } from 'node:crypto';
import { createSession, getMails } from '../support/api';
import { chooseCsvFile, downloadCsv, openImports } from '../support/imports';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

test('a super admin imports a member, chooses the date order and invites them', async ({ page }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await openImports(page);

  await chooseCsvFile(page, `\uFEFFE-mail;Name;Birthday\r\n${email};"Silva; Ana";03/04/1990\r\n`);
  await page.getByRole('radio', { name: /day first/ }).click();
  await getButton(page, 'Apply import').click();
  await getButton(page, 'Apply').click();
  await getButton(page, 'Invite 1 person').click();
  await getButton(page, 'Send').click();

  await expect.poll(async () => (await getMails(email))[0]?.text).toContain('Welcome, Silva; Ana');
});

test('an exported member list imports again with nothing to change', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Members');
  // Other tests add and edit members meanwhile, so the export is narrowed to one that they leave alone.
  await page.getByRole('searchbox').fill('priya@');
  await expect(getText(page, 'Alex Rivera')).toHaveCount(0);

  const text = await downloadCsv(page);
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, text);

  await expect(getText(page, '1 row. Nothing has changed yet.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Left alone/ })).toContainText('1');
});
