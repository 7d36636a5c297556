import { buildSummary } from '../../test/fixtures/summary';
import { callApi, createMember, createSession, deleteMember } from '../support/api';
import { capturePagingStates } from '../support/paging-states';
import {
  CAROUSEL_TEXT,
  createTeam,
  deletePost,
  getCardLikeButton,
  LONG_NAME,
  publishPost,
} from '../support/posts';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

test('feed', async ({ page, context }) => {
  await launchApp(page, await createSession('sam'));
  await expect(getText(page, CAROUSEL_TEXT)).toBeVisible();
  await captureScreen(page, 'feed/top');

  await context.setOffline(true);
  await getButton(page, /^Like,/)
    .first()
    .click();
  await captureScreen(page, 'feed/like-offline');
  await expect(getText(page, "You're offline")).toHaveCount(0);
  await getText(page, CAROUSEL_TEXT).click();
  await captureScreen(page, 'posts/cached-offline');
  await getButton(page, 'Back').click();
  await context.setOffline(false);
  await expect(getText(page, 'Offline')).toHaveCount(0);

  for (const name of ['scrolled-1', 'scrolled-2']) {
    await scrollBy(page, 1_100);
    await captureScreen(page, `feed/${name}`);
  }

  await context.setOffline(true);
  await page.reload();
  await expect(getText(page, 'New fire exits').first()).toBeVisible();
  await captureScreen(page, 'feed/cached-offline');
});

test('refreshing', async ({ page }) => {
  await launchApp(page, await createSession('sam'));
  await expect(getText(page, CAROUSEL_TEXT)).toBeVisible();
  await interceptApi(page, '/feed', () => undefined);

  await page.mouse.move(8, 200);
  await page.mouse.down();
  await page.mouse.move(8, 400);
  await page.mouse.up();
  await expect(page.getByRole('progressbar', { name: 'Refreshing' })).toBeVisible();
  await captureScreen(page, 'feed/refreshing');
});

test('next page', async ({ page }) => {
  const session = await createSession('sam');
  await capturePagingStates(page, {
    name: 'feed/list',
    apiPath: '/feed',
    openScreen: () => launchApp(page, session),
  });
});

test('feed states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'feed/list',
    apiPath: '/feed',
    async openScreen() {
      await interceptApi(page, '/me/summary', (route) => fulfillJson(route, buildSummary()));
      await launchApp(page, session);
    },
  });

  await interceptApi(page, /^\/media\//, (route) => route.abort());
  await launchApp(page, session);
  await expect(getButton(page, "Couldn't load. Tap to retry").first()).toBeVisible();
  await captureScreen(page, 'feed/media-failed');
});

test('like', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag);
  await launchApp(page, member);
  await getCardLikeButton(page, post.body).click();
  await expect(getText(page, '+1 point')).toBeVisible();
  await captureScreen(page, 'feed/liked');
  await deletePost(post);
});

test('YouTube link', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag, {
    type: 'link',
    body: 'Three minutes on how to secure a load.',
    linkUrl: 'https://youtu.be/aaaaaaaaaaa',
    linkTitle: 'Load securing basics',
  });
  await launchApp(page, member);
  await expect(getText(page, post.body)).toBeVisible();
  await captureScreen(page, 'feed/youtube');

  await getButton(page, 'Play video').first().click();
  await expect(getText(page, /plays here on a phone/)).toBeVisible();
  await captureScreen(page, 'posts/youtube');
  await deletePost(post);
});

test('long names', async ({ page }) => {
  const { tag } = await createTeam();
  const admin = await createMember({
    name: LONG_NAME,
    role: 'admin',
    tagIds: [tag.id],
    pointBalance: 128_400,
  });
  const post = await callApi(admin, 'post', '/admin/posts', {
    body: {
      type: 'text',
      status: 'published',
      title: LONG_NAME,
      body: 'Unbroken'.repeat(12),
      tagIds: [tag.id],
      pinnedUntil: '2099-05-04T12:00:00.000Z',
    },
  });
  await callApi(admin, 'post', '/posts/{id}/comments', {
    params: { id: post.id },
    body: { text: LONG_NAME },
  });

  await launchApp(page, admin);
  await expect(getText(page, post.body)).toBeVisible();
  await captureScreen(page, 'feed/long-names');
  await getText(page, post.body).click();
  await expect(getButton(page, 'Delete your comment')).toBeVisible();
  await captureScreen(page, 'posts/long-names');
  await getButton(page, 'Back').click();
  await openAdminSection(page, 'Posts');
  await captureScreen(page, 'post-admin/list-long-names');
  await deletePost(post);
  await deleteMember(admin);
});
