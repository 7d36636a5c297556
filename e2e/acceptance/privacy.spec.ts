import { readFile } from 'node:fs/promises';
import { callApi, createMember, createSession, createTag } from '../support/api';
import { closeSheet, openMembers } from '../support/members';
import { openPrivacy } from '../support/privacy';
import { chooseTag, expect, getButton, getText, test } from '../support/test';

test('a member exports their data and then deletes their account', async ({ page }) => {
  const session = await createMember({ pointBalance: 30 });
  await openPrivacy(page, session);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export my data' }).click(),
  ]);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await getButton(page, 'Delete my account').click();
  await closeSheet(page, 'Delete for good');

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: session.user.email },
    records: { pointEntries: [{ amount: 30 }] },
  });
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(
    callApi(await createSession('alex'), 'get', '/admin/users/{id}', { params: { id: session.user.id } }),
  ).rejects.toThrow('404');
});

test('an admin tags everyone who matches a search, except one', async ({ page }) => {
  const tag = await createTag('Night shift');
  const ada = await createMember({ name: `Ada ${tag.name}` });
  await createMember({ name: `Ben ${tag.name}` });
  await openMembers(page, await createSession('lia'));
  await page.getByRole('searchbox').fill(tag.name);
  await expect(page.getByRole('button', { name: '@example.com' })).toHaveCount(2);

  await getButton(page, 'Select members').click();
  await getButton(page, 'Select all').click();
  await expect(getText(page, '2 selected')).toBeVisible();
  await page.getByRole('checkbox', { name: `Ben ${tag.name}` }).click();
  await getButton(page, 'Add tag').click();
  await chooseTag(page, tag.name);
  await closeSheet(page, 'Add tag');

  await expect(getText(page, 'Tag added to 1 member')).toBeVisible();
  expect((await callApi(ada, 'get', '/me')).tagIds).toEqual([tag.id]);
});
