import type { Page } from '@playwright/test';
import type { Post } from '@/api/posts.api';
import { callApi, createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { PHOTO_PATH } from '../support/members';
import { capturePagingStates } from '../support/paging-states';
import {
  CAROUSEL_TEXT,
  createTeam,
  deletePost,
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

async function findDemoPost(isMatch: (post: Post) => boolean): Promise<Post> {
  const { items } = await callApi(await createSession('sam'), 'get', '/feed');
  const post = items.filter((item) => item.kind === 'post').find(isMatch);
  if (!post) {
    throw new Error(`no demo post matches ${isMatch}`);
  }
  return post;
}

async function openPost(page: Page, post: Post): Promise<void> {
  await launchApp(page, await createSession('sam'), `/posts/${post.id}`);
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeVisible();
}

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
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('See you all on Monday!');
  await captureFailedWrite(page, {
    name: 'posts/comment',
    apiPath: /\/comments$/,
    button: getButton(page, 'Send comment'),
  });
});

test('post formats', async ({ page }) => {
  for (const type of ['video', 'link', 'text'] as const) {
    await openPost(page, await findDemoPost((post) => post.type === type && !post.mustRead));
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

test('comment states', async ({ page }) => {
  const { tag, member } = await createTeam();
  const post = await publishPost(tag);
  await captureStates(page, {
    name: 'posts/comments',
    apiPath: `/posts/${post.id}/comments`,
    openScreen: () => launchApp(page, member, `/posts/${post.id}`),
  });
  await deletePost(post);
});

test('next page of comments', async ({ page }) => {
  const post = await findDemoPost(({ body }) => CAROUSEL_TEXT.test(body));
  const apiPath = `/posts/${post.id}/comments`;
  const { items } = await callApi(await createSession('sam'), 'get', '/posts/{id}/comments', {
    params: { id: post.id },
  });
  await interceptApi(page, apiPath, (route) => fulfillJson(route, { items, nextCursor: 'second-page' }));
  await capturePagingStates(page, {
    name: 'posts/comments',
    apiPath,
    openScreen: () => openPost(page, post),
  });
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
  await scrollBy(page, 2_000);
  await captureScreen(page, 'post-admin/editor-options');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(getText(page, 'Family day is back')).toBeVisible();
  await captureScreen(page, 'post-admin/list-drafts');
  await interceptApi(page, /^\/admin\/posts\/\w+$/, (route) =>
    fulfillJson(route, { code: 'not_found', message: '' }, 404),
  );
  await getText(page, 'Family day is back').click();
  await expect(getText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'post-admin/editor-gone');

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
  await scrollBy(page, -2_000);
  await captureScreen(page, 'post-admin/editor-uploading');

  await getButton(page, 'Cancel the upload of icon.png').click();
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'post-admin/preview');

  await getButton(page, 'Back').click();
  await captureFailedWrite(page, {
    name: 'post-admin/editor',
    apiPath: '/admin/posts',
    button: getButton(page, 'Publish'),
  });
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
