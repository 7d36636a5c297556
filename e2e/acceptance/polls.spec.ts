import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag } from '../support/api';
import { createPoll } from '../support/polls';
import {
  chooseAudience,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  pickDateTime,
  test,
} from '../support/test';

function getOption(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

function getResult(page: Page, name: string) {
  return page.getByRole('listitem', { name, exact: true });
}

test('acceptance check 4: a vote shows the results, is final and earns 5 points', async ({ page }) => {
  const tag = await createTag('Poll');
  const member = await createMember({ tagIds: [tag.id] });
  await createPoll(tag.id);
  await launchApp(page, member);

  await getOption(page, 'Friday lunch').click();
  await getButton(page, 'Vote · +5 points').click();

  await expect(getResult(page, 'Friday lunch: 100%, 1 vote, your choice')).toBeVisible();
  await expect(page.getByRole('button', { name: /^5 points/ })).toBeVisible();

  await launchApp(page, member);
  await expect(getResult(page, 'Thursday evening: 0%, No votes')).toBeVisible();
  await expect(getOption(page, 'Thursday evening')).toHaveCount(0);
});

test('a vote from a card loaded before the poll closed turns the card into results', async ({ page }) => {
  const tag = await createTag('Poll');
  const { id } = await createPoll(tag.id);
  await launchApp(page, await createMember({ tagIds: [tag.id] }));
  await getOption(page, 'Friday lunch').click();
  await callApi(await createSession('lia'), 'post', '/admin/polls/{id}/close', { params: { id } });

  await getButton(page, 'Vote · +5 points').click();

  await expect(getText(page, 'This poll has closed')).toBeVisible();
  await expect(getResult(page, 'Friday lunch: 0%, No votes')).toBeVisible();
});

test('a vote in a poll that was deleted removes its card from the feed', async ({ page }) => {
  const tag = await createTag('Poll');
  const { id } = await createPoll(tag.id);
  await launchApp(page, await createMember({ tagIds: [tag.id] }));
  await getOption(page, 'Friday lunch').click();
  await callApi(await createSession('lia'), 'delete', '/admin/polls/{id}', { params: { id } });

  await getButton(page, 'Vote · +5 points').click();

  await expect(getOption(page, 'Friday lunch')).toHaveCount(0);
});

test('an admin publishes a poll with a third option and a closing time', async ({ page }) => {
  const tag = await createTag('Poll');
  const member = await createMember({ tagIds: [tag.id] });
  await launchApp(page, await createSession('lia'));
  await openAdminSection(page, 'Polls');

  await getButton(page, 'New poll').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('Tea or coffee?');
  await getButton(page, 'Add an option').click();
  for (const [index, label] of ['Tea', 'Coffee', 'Water'].entries()) {
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(label);
  }
  await pickDateTime(page, 'Closes', '2099-05-04T16:30');
  await chooseAudience(page, tag.name);
  await getButton(page, 'Publish').click();

  await expect(page.getByRole('heading', { name: 'Tea or coffee?' })).toBeVisible();
  await launchApp(page, member);
  await expect(getOption(page, 'Water')).toBeVisible();
  await expect(getText(page, 'Closes 4 May 2099, 16:30')).toBeVisible();
});

test('an admin closes a poll early', async ({ page }) => {
  const tag = await createTag('Poll');
  const question = `Lunch in ${tag.name}?`;
  const { id } = await createPoll(tag.id, { question });
  const admin = await createSession('lia');
  await launchApp(page, admin);
  await openAdminSection(page, 'Polls');

  await getButton(page, `Close now: ${question}`).click();
  await getButton(page, 'Close poll').click();

  await expect(getText(page, 'Poll closed')).toBeVisible();
  expect(await callApi(admin, 'get', '/admin/polls/{id}', { params: { id } })).toMatchObject({
    isClosed: true,
  });
});
