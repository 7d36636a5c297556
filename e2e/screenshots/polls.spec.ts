import { callApi, createMember, createSession, createTag } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { createPoll } from '../support/polls';
import { captureScreen, captureStates, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

const LONG_TEXT =
  'Should the night shift at the new distribution centre start one hour earlier from the first of next month, or not?';

async function findDemoPollId(question: string): Promise<string | undefined> {
  const { items } = await callApi(await createSession('alex'), 'get', '/admin/polls', {
    query: { limit: 50 },
  });
  return items.find((poll) => poll.question === question)?.id;
}

/** Keeps a test's own poll out of the admin list's screenshots. */
async function deletePoll(id: string): Promise<void> {
  await callApi(await createSession('lia'), 'delete', '/admin/polls/{id}', { params: { id } });
}

test('voting', async ({ page }) => {
  const tag = await createTag('Site');
  const poll = await createPoll(tag.id);
  for (const option of [...poll.options, ...poll.options.slice(1)]) {
    const body = { optionId: option.id };
    await callApi(await createMember({ tagIds: [tag.id] }), 'post', '/polls/{id}/vote', {
      params: { id: poll.id },
      body,
    });
  }
  await launchApp(page, await createMember({ tagIds: [tag.id] }), `/polls/${poll.id}`);
  await expect(page.getByRole('heading', { name: 'Poll', exact: true })).toBeVisible();
  await captureScreen(page, 'polls/poll-open');

  await page.getByRole('radio', { name: 'Friday lunch' }).click();
  await captureFailedWrite(page, {
    name: 'polls/vote',
    apiPath: /\/vote$/,
    button: getButton(page, 'Vote · +5 points'),
  });

  await getButton(page, 'Vote · +5 points').click();
  await expect(getText(page, '6 votes · You voted')).toBeVisible();
  await captureScreen(page, 'polls/poll-voted');
  await deletePoll(poll.id);
});

test('poll in the feed', async ({ page }) => {
  const tag = await createTag('Site');
  const poll = await createPoll(tag.id);
  await launchApp(page, await createMember({ tagIds: [tag.id] }));
  await page.getByRole('radio', { name: 'Friday lunch' }).click();
  await captureScreen(page, 'polls/feed-chosen');
  await deletePoll(poll.id);
});

test('closed poll', async ({ page }) => {
  const pollId = await findDemoPollId('How do you usually get to work?');
  await launchApp(page, await createSession('sam'), `/polls/${pollId}`);
  await expect(getText(page, /Final results/)).toBeVisible();
  await captureScreen(page, 'polls/poll-closed');
});

test('long texts', async ({ page }) => {
  const tag = await createTag('Site');

  const poll = await createPoll(tag.id, { question: LONG_TEXT, options: [LONG_TEXT, 'No'] });
  await launchApp(page, await createMember({ tagIds: [tag.id] }), `/polls/${poll.id}`);
  await expect(page.getByRole('heading', { name: 'Poll', exact: true })).toBeVisible();
  await page.getByRole('radio', { name: LONG_TEXT }).click();
  await getButton(page, 'Vote · +5 points').click();
  await expect(getText(page, '1 vote · You voted')).toBeVisible();
  await captureScreen(page, 'polls/poll-long-texts');
  await deletePoll(poll.id);
});

test('poll states', async ({ page }) => {
  const session = await createSession('sam');
  const appPath = `/polls/${await findDemoPollId('Where should we hold the team day?')}`;
  await captureStates(page, {
    name: 'polls/poll',
    apiPath: appPath,
    emptyBody: null,
    openScreen: () => launchApp(page, session, appPath),
  });
});

test('admin list and editor', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Polls');
  await expect(getButton(page, /^Close now/).first()).toBeVisible();
  await captureScreen(page, 'polls/admin-list');

  await getButton(page, /^Close now/)
    .first()
    .click();
  await captureScreen(page, 'polls/admin-close');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Archived' }).click();
  await getButton(page, 'Actions for Which colour should the new jackets be?').click();
  await captureScreen(page, 'polls/admin-actions');
  await getButton(page, 'Edit').click();
  await expect(getText(page, "Options can't change after the first vote")).toBeVisible();
  await captureScreen(page, 'polls/editor-closed');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(getButton(page, 'Continue editing')).toBeVisible();
  await captureScreen(page, 'polls/admin-drafts');
  await getButton(page, 'Continue editing').click();
  await expect(page.getByRole('textbox', { name: 'Option 3' })).toBeVisible();
  await captureScreen(page, 'polls/editor-draft');

  await page.getByRole('textbox', { name: 'Option 3' }).fill('No preference');
  await captureFailedWrite(page, {
    name: 'polls/editor',
    apiPath: /^\/admin\/polls\/\w+$/,
    button: getButton(page, 'Save draft'),
  });
});

test('new poll', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Polls');
  await getButton(page, 'New poll').click();
  await captureScreen(page, 'polls/editor-new');

  await page.getByRole('textbox', { name: 'Option 1' }).fill('Yes');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('yes');
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Another option already says this')).toBeVisible();
  await captureScreen(page, 'polls/editor-errors');

  await scrollBy(page, 600);
  await captureScreen(page, 'polls/editor-end');
});

test('admin list states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'polls/admin-list',
    apiPath: '/admin/polls',
    async openScreen() {
      await launchApp(page, session);
      await openAdminSection(page, 'Polls');
    },
  });
});
