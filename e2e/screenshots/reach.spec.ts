import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import { createSession } from '../support/api';
import { capturePagingStates } from '../support/paging-states';
import { createTeam, deletePost, getMessageField, openNewPost, publishPost } from '../support/posts';
import { openPostAction, pickRowTime } from '../support/reach';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

// The reported posts have tags, so that the members of other tests are not in their audiences.
const MUST_READ_TITLE = 'Do not use forklifts 4 and 7';
const CONFIRMED_TITLE = 'Approving overtime';
const ORDINARY_TITLE = 'The new distribution centre opens on Monday. Here is a first look inside.';

async function openMustReads(page: Page): Promise<void> {
  await launchApp(page, await createSession('sam'));
  await getButton(page, /posts must-read$/).click();
}

test('must-read and pinned posts', async ({ page }) => {
  await openMustReads(page);
  await expect(getText(page, MUST_READ_TITLE)).toBeVisible();
  await captureScreen(page, 'reach/must-reads');
  await getText(page, MUST_READ_TITLE).click();
  await captureScreen(page, 'reach/post-unconfirmed');

  await launchApp(page, await createSession('alex'));
  await expect(getButton(page, /Pinned until/)).toHaveCount(3);
  await captureScreen(page, 'reach/three-pins');
});

test('an urgent must-read post before and after its confirmation', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag, { title: 'Gate B reopens', isMustRead: true, isUrgent: true });
  await openPostAction(page, 'Gate B reopens', 'See reach');
  await getButton(page, 'See confirmations').click();
  await page.getByRole('tab', { name: /^Confirmed/ }).click();
  await expect(getText(page, 'No confirmations yet')).toBeVisible();
  await captureScreen(page, 'reach/confirmed-by-nobody');

  await launchApp(page, member);
  await expect(getText(page, 'Read and confirm').first()).toBeVisible();
  await captureScreen(page, 'reach/feed');
  await getText(page, 'Gate B reopens').click();
  await getButton(page, "I've read this").click();
  await expect(getText(page, "You confirmed that you've read this")).toBeVisible();
  await captureScreen(page, 'reach/post-confirmed');
  await deletePost(post);
});

test('must-read list states', async ({ page }) => {
  await captureStates(page, {
    name: 'reach/must-reads',
    apiPath: '/me/must-reads',
    openScreen: () => openMustReads(page),
  });
});

test('editor and scheduled items', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openNewPost(page);
  await page.getByRole('switch', { name: 'Must-read' }).click();
  await pickRowTime(page, 'Pin above the feed', dayjs().add(2, 'day').startOf('hour'));
  await scrollBy(page, 900);
  await captureScreen(page, 'reach/editor');
  await pickRowTime(page, 'Publish', dayjs().add(3, 'day').startOf('hour'));
  await getButton(page, 'Schedule').click();
  await scrollBy(page, 900);
  await captureScreen(page, 'reach/editor-errors');

  await openPostAction(page, MUST_READ_TITLE, 'Edit post');
  await getMessageField(page).fill('Forklift 9 has been recalled too.');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'reach/editor-ask-again');

  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Polls');
  await page.getByRole('tab', { name: 'Scheduled' }).click();
  await captureScreen(page, 'reach/scheduled-polls');
  await getButton(page, 'Continue editing').first().click();
  await expect(getButton(page, 'Schedule')).toBeVisible();
  await scrollBy(page, 900);
  await captureScreen(page, 'reach/poll-editor');
  await getButton(page, 'Back').click();
  await openAdminSection(page, 'Posts');
  await page.getByRole('tab', { name: 'Scheduled' }).click();
  await captureScreen(page, 'reach/scheduled-posts');
});

test('reach and confirmations', async ({ page }) => {
  // The demo data has already sent today's reminder for this post.
  await interceptApi(page, /\/reach$/, async (route) =>
    fulfillJson(route, { ...(await (await route.fetch()).json()), nextReminderAt: null }),
  );
  await openPostAction(page, MUST_READ_TITLE, 'See reach');
  await expect(getText(page, 'Confirmed by tag')).toBeVisible();
  await captureScreen(page, 'reach/report-must-read');
  await scrollBy(page, 900);
  await captureScreen(page, 'reach/report-by-tag');
  await getButton(page, 'See confirmations').click();
  await captureScreen(page, 'reach/unconfirmed');
  await getButton(page, /^Remind/).click();
  await captureScreen(page, 'reach/reminder');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Tag: All tags').click();
  await captureScreen(page, 'reach/tag-filter');
  await page.getByRole('radio', { name: 'Region South' }).click();
  await page.getByRole('tab', { name: /^Confirmed/ }).click();
  await captureScreen(page, 'reach/confirmed');
});

test('other reports', async ({ page }) => {
  await openPostAction(page, MUST_READ_TITLE, 'See reach');
  await expect(getText(page, /^You can remind them again/)).toBeVisible();
  await captureScreen(page, 'reach/report-reminded');
  await openPostAction(page, CONFIRMED_TITLE, 'See reach');
  await expect(getText(page, 'Confirmed by tag')).toBeVisible();
  await captureScreen(page, 'reach/report-all-confirmed');
  await openPostAction(page, ORDINARY_TITLE, 'See reach');
  await expect(getText(page, 'Seen by tag')).toBeVisible();
  await captureScreen(page, 'reach/report');
});

test('report states', async ({ page }) => {
  await captureStates(page, {
    name: 'reach/report',
    apiPath: /\/reach$/,
    emptyBody: null,
    openScreen: () => openPostAction(page, MUST_READ_TITLE, 'See reach'),
  });
});

test('confirmation list pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'reach/confirmations',
    apiPath: '/admin/posts/[^/]+/confirmations',
    pageSize: 10,
    async openScreen() {
      await openPostAction(page, 'New fire exits', 'See reach');
      await getButton(page, 'See confirmations').click();
    },
  });
});

test('confirmation list states', async ({ page }) => {
  await captureStates(page, {
    name: 'reach/confirmations',
    apiPath: /\/confirmations$/,
    async openScreen() {
      await openPostAction(page, CONFIRMED_TITLE, 'See reach');
      await getButton(page, 'See confirmations').click();
    },
  });
});
