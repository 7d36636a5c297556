import type { Route } from '@playwright/test';
import { callApi, createMember, createSession } from '../support/api';
import { scrollUntilVisible } from '../support/feed';
import { PHOTO_PATH } from '../support/members';
import {
  createTeam,
  getCardLikeButton,
  getMessageField,
  openNewPost,
  publishPost,
  VIDEO_PATH,
} from '../support/posts';
import { interceptApi } from '../support/screenshots';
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

test("acceptance check 1: a post for North is not in a South member's feed, and its id is not found", async ({
  page,
}) => {
  const [south, north] = [await createTeam('South'), await createTeam('North')];
  await publishPost(south.tag, { body: 'News for the south' });
  await launchApp(page, await createSession('lia'));
  await openNewPost(page);
  await getMessageField(page).fill('News for the north');
  await chooseAudience(page, north.tag.name);
  const creation = page.waitForResponse((response) => response.status() === 201);
  await getButton(page, 'Publish').click();
  const { id } = await (await creation).json();

  await launchApp(page, south.member);

  await expect(getText(page, 'News for the south')).toBeVisible();
  await expect(getText(page, 'News for the north')).toHaveCount(0);
  await launchApp(page, south.member, `/posts/${id}`);
  await expect(getText(page, 'No longer available')).toBeVisible();
});

test('acceptance check 2: a like counts and earns a point, which an unlike takes back', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag);
  await launchApp(page, member);
  await expect(getButton(page, '0 points')).toBeVisible();
  const likeButton = getCardLikeButton(page, post.body);

  await likeButton.click();

  await expect(likeButton).toHaveAccessibleName('Unlike, 1 like');
  await expect(getButton(page, '1 point')).toBeVisible();

  await likeButton.click();

  await expect(likeButton).toHaveAccessibleName('Like, 0 likes');
  await expect(getButton(page, '0 points')).toBeVisible();
});

test('acceptance check 3: the 21st like of the day is saved without points', async ({ page }) => {
  const { tag, member } = await createTeam();
  for (let index = 0; index < 20; index += 1) {
    const { id } = await publishPost(tag);
    await callApi(member, 'post', '/posts/{id}/like', { params: { id } });
  }
  const post = await publishPost(tag, { body: 'The 21st post' });
  await launchApp(page, member);
  const like = page.waitForResponse((response) => response.url().endsWith('/like'));

  await getCardLikeButton(page, post.body).click();

  await like;
  await launchApp(page, member);
  await expect(getCardLikeButton(page, post.body)).toHaveAccessibleName('Unlike, 1 like');
  await expect(getButton(page, '20 points')).toBeVisible();
});

test('acceptance check 12: an offline relaunch shows cached posts and refuses a like', async ({
  page,
  context,
}) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag);
  await launchApp(page, member);
  await expect(getText(page, post.body)).toBeVisible();

  await context.setOffline(true);
  await page.reload();

  await expect(getText(page, 'Offline')).toBeVisible();
  await getCardLikeButton(page, post.body).click();
  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getCardLikeButton(page, post.body)).toHaveAccessibleName('Like, 0 likes');
});

test('the feed loads its second page on scrolling', async ({ page }) => {
  const { tag, member } = await createTeam();
  await publishPost(tag, { body: 'The oldest post' });
  for (let index = 0; index < 20; index += 1) {
    await publishPost(tag);
  }
  await launchApp(page, member);

  await scrollUntilVisible(page, getText(page, 'The oldest post'), 400);

  await expect(getText(page, 'The oldest post')).toBeVisible();
});

test('opening a tab sends at most two requests, in parallel and none per row', async ({ page }) => {
  const expectedPathsByTab = [
    ['Feed', ['/feed', '/me/summary']],
    ['Learn', ['/courses']],
    ['Calendar', ['/calendar']],
    ['Files', ['/file-directories', '/recent-file-items']],
    ['Store', ['/store-items']],
  ] as const;
  const pendingRoutes: Route[] = [];
  const getPendingPaths = () => pendingRoutes.map((route) => new URL(route.request().url()).pathname).sort();
  // Pictures, the profile sync at launch and the batch of post views are not requests of a tab.
  await interceptApi(page, /^(?!\/media\/|\/me$|\/post-views$)/, (route) => pendingRoutes.push(route));
  // With a fixed clock no query becomes stale during the test.
  await page.clock.setFixedTime(new Date());
  await launchApp(page, await createSession('sam'));

  for (const [tabName, expectedPaths] of expectedPathsByTab) {
    await openTab(page, tabName);
    await expect.poll(getPendingPaths).toEqual(expectedPaths);

    await Promise.all(pendingRoutes.splice(0).map((route) => route.continue()));
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect(getPendingPaths()).toEqual([]);
  }
});

test('a comment earns two points, and deleting it takes them back', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag);
  await launchApp(page, member);
  await getText(page, post.body).click();

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Good news');
  await getButton(page, 'Send comment').click();

  await expect(getButton(page, '1 comment')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, '2 points')).toBeVisible();

  await getText(page, post.body).click();
  await getButton(page, 'Delete your comment').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No comments yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, '0 points')).toBeVisible();
});

test('a long discussion scrolls to the comment that was just sent', async ({ page }) => {
  const { tag, member } = await createTeam();
  const { id } = await publishPost(tag);
  for (let index = 0; index < 30; index += 1) {
    await callApi(member, 'post', '/posts/{id}/comments', {
      params: { id },
      body: { text: `Comment ${index}` },
    });
  }
  await launchApp(page, member, `/posts/${id}`);
  await expect(getText(page, 'Comment 0')).toBeVisible();

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('The last word');
  await getButton(page, 'Send comment').click();

  await expect(getButton(page, '31 comments')).toBeAttached();
  await expect(getText(page, 'The last word').and(page.locator('div'))).toBeInViewport();
});

test('a video that an admin uploads plays for a member', async ({ page }) => {
  const { tag, member } = await createTeam();
  await launchApp(page, await createSession('lia'));
  await openNewPost(page);
  await chooseFiles(page, getButton(page, 'Add video'), VIDEO_PATH);
  await expect(getButton(page, 'Remove green-fleet.mp4')).toBeVisible();
  await chooseAudience(page, tag.name);
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Post published')).toBeVisible();
  await launchApp(page, member);

  await page
    .getByRole('article')
    .filter({ hasText: tag.name })
    .getByRole('button', { name: 'Play video' })
    .click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);
});

test('a draft with two photos is published later as a carousel', async ({ page }) => {
  const { tag, member } = await createTeam();
  await launchApp(page, await createSession('lia'));
  await openNewPost(page);
  await getMessageField(page).fill(`Tour for ${tag.name}`);
  await chooseFiles(page, getButton(page, 'Add photos'), [PHOTO_PATH, PHOTO_PATH]);
  await expect(getButton(page, 'Remove icon.png')).toHaveCount(2);
  await chooseAudience(page, tag.name);
  await getButton(page, 'Save draft').click();
  await page.getByRole('tab', { name: 'Drafts' }).click();

  await getText(page, `Tour for ${tag.name}`).click();
  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Post published')).toBeVisible();
  await launchApp(page, member);
  await expect(page.getByRole('article').filter({ hasText: tag.name })).toContainText('1/2');
});

test("an archived post leaves the admin's own feed and is listed under Archived", async ({ page }) => {
  const { tag } = await createTeam();
  const post = await publishPost(tag, { body: `Notice for ${tag.name}` });
  await launchApp(page, await createMember({ role: 'admin', tagIds: [tag.id] }));

  await getButton(page, `Actions for ${post.body}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
  await getButton(page.getByRole('dialog', { name: 'Archive this post?' }), 'Archive').click();

  await expect(getText(page, post.body)).toHaveCount(0);
  await openAdminSection(page, 'Posts');
  await page.getByRole('tab', { name: 'Archived' }).click();
  await expect(getText(page, post.body)).toBeVisible();
});

test('an admin deletes a post from its editor', async ({ page }) => {
  const { tag } = await createTeam();
  const post = await publishPost(tag, { body: `Mistake for ${tag.name}`, status: 'draft' });
  await launchApp(page, await createSession('lia'));
  await openAdminSection(page, 'Posts');
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await getText(page, post.body).click();

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getButton(page, 'New post')).toBeVisible();
  await expect(getText(page, post.body)).toHaveCount(0);
});
