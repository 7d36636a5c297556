import type { Page } from '@playwright/test';
import type { Post } from '@/api/posts.api';
import { callApi, createMember, createSession } from '../support/api';
import { PHOTO_PATH } from '../support/members';
import {
  createTeam,
  getCardLikeButton,
  getMessageField,
  openNewPost,
  publishPost,
  VIDEO_PATH,
} from '../support/posts';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import {
  chooseAudience,
  chooseFiles,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  test,
} from '../support/test';

const CAROUSEL_TEXT = /^The new distribution centre/;

async function findDemoPost(isMatch: (post: Post) => boolean): Promise<Post> {
  const { items } = await callApi(await createSession('sam'), 'get', '/feed');
  const post = items.filter((item) => item.kind === 'post').find(isMatch);
  if (!post) {
    throw new Error(`no demo post matches ${isMatch}`);
  }
  return post;
}

async function openPost(page: Page, post: Post, session = createSession('sam')): Promise<void> {
  await launchApp(page, await session, `/posts/${post.id}`);
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeVisible();
}

test('feed', async ({ page, context }) => {
  await launchApp(page, await createSession('sam'));
  await expect(getText(page, CAROUSEL_TEXT)).toBeVisible();
  await captureScreen(page, 'feed/top');

  await context.setOffline(true);
  await page
    .getByRole('button', { name: /^Like,/ })
    .first()
    .click();
  await captureScreen(page, 'feed/cached-offline');
  await getText(page, CAROUSEL_TEXT).click();
  await captureScreen(page, 'posts/cached-offline');
  await getButton(page, 'Back').click();
  await context.setOffline(false);
  await expect(getText(page, "You're offline")).toHaveCount(0);

  for (const name of ['scrolled-1', 'scrolled-2', 'scrolled-3', 'scrolled-4']) {
    await scrollBy(page, 720);
    await captureScreen(page, `feed/${name}`);
  }
  await expect(async () => {
    await scrollBy(page, 3_000);
    await expect(getText(page, "You're all caught up")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await scrollBy(page, 3_000);
  await captureScreen(page, 'feed/end');
});

test('feed states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'feed/list',
    apiPath: '/feed',
    openScreen: () => launchApp(page, session),
  });

  await interceptApi(page, /^\/media\//, (route) => route.abort());
  await launchApp(page, session);
  await expect(getButton(page, "Couldn't load. Tap to retry").first()).toBeVisible();
  await captureScreen(page, 'feed/media-failed');
});

test('like and YouTube link', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag, {
    type: 'link',
    body: 'Three minutes on how to secure a load.',
    linkUrl: 'https://youtu.be/aaaaaaaaaaa',
    linkTitle: 'Load securing basics',
  });
  await launchApp(page, member);
  await getCardLikeButton(page, post.body).click();
  await expect(getText(page, '+1 point')).toBeVisible();
  await captureScreen(page, 'feed/liked');

  await getButton(page, 'Play video').first().click();
  await expect(getText(page, /plays here on a phone/)).toBeVisible();
  await captureScreen(page, 'posts/youtube');
});

test('post with photos and comments', async ({ page }) => {
  await openPost(page, await findDemoPost((post) => CAROUSEL_TEXT.test(post.body)));
  await captureScreen(page, 'posts/carousel');

  await getButton(page, 'Photo 1 of 4').click();
  await captureScreen(page, 'posts/photo-viewer');
  await getButton(page, 'Close').click();

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('See you all on Monday! '.repeat(23));
  await captureScreen(page, 'posts/comment-too-long');

  await getButton(page, 'Delete your comment').click();
  await captureScreen(page, 'posts/comment-delete');
});

test('post formats', async ({ page }) => {
  for (const type of ['video', 'link', 'text'] as const) {
    await openPost(page, await findDemoPost((post) => post.type === type));
    await captureScreen(page, `posts/${type}`);
  }
});

test('post states', async ({ page }) => {
  const session = await createSession('sam');
  const { id } = await findDemoPost((post) => post.type === 'text');
  await captureStates(page, {
    name: 'posts/detail',
    apiPath: /^\/(feed|posts)/,
    emptyBody: null,
    openScreen: () => launchApp(page, session, `/posts/${id}`),
  });
});

test('small phone with long names', async ({ page }) => {
  const { tag } = await createTeam();
  const name = 'Maria Fernanda de Albuquerque Conceição '.repeat(3).trim();
  const admin = await createMember({ name, role: 'admin', tagIds: [tag.id], pointBalance: 128_400 });
  const post = await callApi(admin, 'post', '/admin/posts', {
    body: { type: 'text', status: 'published', title: name, body: 'Unbroken'.repeat(12), tagIds: [tag.id] },
  });
  await callApi(admin, 'post', '/posts/{id}/comments', { params: { id: post.id }, body: { text: name } });
  await page.setViewportSize({ width: 320, height: 568 });

  await launchApp(page, admin);
  await expect(getText(page, post.body)).toBeVisible();
  await captureScreen(page, 'feed/small');
  await openNewPost(page);
  await captureScreen(page, 'post-admin/editor-small');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'post-admin/list-small');
  await openPost(page, post, Promise.resolve(admin));
  await captureScreen(page, 'posts/small');
});

test('admin post list', async ({ page }) => {
  const session = await createSession('alex');
  async function openScreen() {
    await launchApp(page, session);
    await openAdminSection(page, 'Posts');
  }

  await openScreen();
  const menuButton = getButton(page, /^Actions for /).first();
  await expect(menuButton).toBeVisible();
  await captureScreen(page, 'post-admin/list');
  await menuButton.click();
  await captureScreen(page, 'post-admin/menu');
  await page.getByRole('button', { name: 'Edit post' }).click();
  await expect(getMessageField(page)).toBeVisible();
  await captureScreen(page, 'post-admin/editor-published');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(getText(page, 'Family day is back')).toBeVisible();
  await captureScreen(page, 'post-admin/list-drafts');

  await captureStates(page, { name: 'post-admin/list', apiPath: '/admin/posts', openScreen });
});

test('post editor with photos', async ({ page }) => {
  await launchApp(page, await createSession('alex'));
  await openNewPost(page);
  await captureScreen(page, 'post-admin/editor-empty');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'post-admin/editor-invalid');

  await getMessageField(page).fill('Our new app icon is here. Look for it on your home screen.');
  await chooseFiles(page, getButton(page, 'Add photos'), [PHOTO_PATH, PHOTO_PATH]);
  await expect(getButton(page, 'Remove icon.png')).toHaveCount(2);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Publish to all')).toBeVisible();
  await captureScreen(page, 'post-admin/editor-confirm-everyone');
  await getButton(page, 'Cancel').click();

  await chooseAudience(page, 'Region South');
  await interceptApi(page, /^\/uploads\//, () => undefined);
  await chooseFiles(page, getButton(page, 'Add photos'), PHOTO_PATH);
  await captureScreen(page, 'post-admin/editor-uploading');

  await getButton(page, 'Cancel the upload of icon.png').click();
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'post-admin/preview');
});

test('post editor with a video and a link', async ({ page }) => {
  const { linkTitle, media } = await findDemoPost((post) => post.type === 'link');
  await interceptApi(page, '/admin/link-cards', (route) =>
    fulfillJson(route, { title: linkTitle, image: media[0] }),
  );
  await launchApp(page, await createSession('alex'));
  await openNewPost(page);

  await chooseFiles(page, getButton(page, 'Add video'), VIDEO_PATH);
  await expect(getButton(page, 'Remove green-fleet.mp4')).toBeVisible();
  await captureScreen(page, 'post-admin/editor-video');
  await getButton(page, 'Remove green-fleet.mp4').click();

  await getButton(page, 'Add link').click();
  await page.getByRole('textbox', { name: 'Web address' }).fill('example.com/safe-lifting');
  await captureScreen(page, 'post-admin/editor-add-link');
  await getButton(page.getByRole('dialog'), 'Add link').click();
  await expect(getButton(page, 'Remove link')).toBeVisible();
  await captureScreen(page, 'post-admin/editor-link');
});
