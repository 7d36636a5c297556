import type { Page } from '@playwright/test';
import { callApi, createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { chooseCommentAction, createCommentedPost } from '../support/moderation';
import { deletePost } from '../support/posts';
import { captureScreen, captureStates } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

async function openBlockedPeople(page: Page): Promise<void> {
  await launchApp(page, await createSession('sam'));
  await getButton(page, 'Profile').click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
}

async function openQueue(page: Page): Promise<void> {
  await launchApp(page, await createSession('lia'));
  await openAdminSection(page, 'Moderation');
}

async function openAdminComments(page: Page): Promise<void> {
  await openQueue(page);
  await getButton(page, 'See all comments on Share a ride to work').first().click();
}

test('reporting and blocking', async ({ page }) => {
  const { member, post } = await createCommentedPost('Dana Reed', 'About time. Whoever broke it should pay.');
  await launchApp(page, member);
  await getText(page, post.body).click();
  await getButton(page, 'Actions for the comment by Dana Reed').click();
  await captureScreen(page, 'moderation/comment-menu');

  await getButton(page, 'Report comment').click();
  await page.getByRole('radio', { name: 'Bullying or harassment' }).click();
  await captureScreen(page, 'moderation/report');

  await page.getByRole('switch', { name: 'Also block Dana Reed' }).click();
  await captureFailedWrite(page, {
    name: 'moderation/report',
    apiPath: /\/report$/,
    button: getButton(page, 'Send report'),
  });

  await page.reload();
  await getText(page, post.body).click();
  await chooseCommentAction(page, 'Dana Reed', 'Block Dana Reed');
  await captureScreen(page, 'moderation/block');

  await getButton(page, 'Block').click();
  await expect(getText(page, 'No comments to show')).toBeVisible();
  await captureScreen(page, 'moderation/blocked');
  await deletePost(post);
});

test('comments switched off while a member writes', async ({ page }) => {
  const { member, post } = await createCommentedPost('Dana Reed', 'Good to know, thanks.');
  await launchApp(page, member);
  await getText(page, post.body).click();
  const commentField = page.getByRole('textbox', { name: 'Write a comment' });
  await commentField.fill('Is gate A open too?');
  await callApi(await createSession('lia'), 'patch', '/admin/posts/{id}', {
    params: { id: post.id },
    body: { areCommentsEnabled: false },
  });
  await getButton(page, 'Send comment').click();
  await expect(getButton(page, 'Send comment')).toBeDisabled();
  await captureScreen(page, 'moderation/comments-off-unsent');

  await commentField.clear();
  await expect(commentField).toHaveCount(0);
  await captureScreen(page, 'moderation/comments-off');
  await deletePost(post);
});

test('blocked people', async ({ page }) => {
  await openBlockedPeople(page);
  await expect(getText(page, 'Zoe Campbell')).toBeVisible();
  await captureScreen(page, 'moderation/blocked-people');

  await captureStates(page, {
    name: 'moderation/blocked-people',
    apiPath: '/me/blocked-people',
    openScreen: () => openBlockedPeople(page),
  });
});

test('moderation queue', async ({ page }) => {
  await openQueue(page);
  await expect(getText(page, 'Zoe Campbell')).toBeVisible();
  await captureScreen(page, 'moderation/queue');

  await getButton(page, 'Remove the comment by Zoe Campbell').click();
  await captureScreen(page, 'moderation/remove');

  await captureStates(page, {
    name: 'moderation/queue',
    apiPath: '/admin/reported-comments',
    openScreen: () => openQueue(page),
  });
});

test("a post's comments for admins", async ({ page }) => {
  await openAdminComments(page);
  await expect(getText(page, 'Count me in for the Hillcrest route.')).toBeVisible();
  await captureScreen(page, 'moderation/admin-comments');

  await captureStates(page, {
    name: 'moderation/admin-comments',
    apiPath: /^\/admin\/posts\/\w+\/comments$/,
    openScreen: () => openAdminComments(page),
  });
});
