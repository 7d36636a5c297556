import path from 'node:path';
import type { Page } from '@playwright/test';
import type { NewPost } from '@/api/posts.api';
import { callApi, createMember, createSession, createTag } from './api';
import { getButton, openAdminSection } from './test';

export const VIDEO_PATH = path.join(__dirname, '../../server/dev/demo/assets/green-fleet.mp4');

export const CAROUSEL_TEXT = /^The new distribution centre/;
export const LONG_NAME = 'Maria Fernanda de Albuquerque Conceição '.repeat(3).trim();

/** Creates a tag and a member who holds only that tag. */
export async function createTeam(tagName = 'South') {
  const tag = await createTag(tagName);
  return { tag, member: await createMember({ tagIds: [tag.id] }) };
}

export async function publishPost(tag: { id: string }, fields: Partial<NewPost> = {}) {
  return callApi(await createSession('lia'), 'post', '/admin/posts', {
    body: { type: 'text', status: 'published', body: 'Gate B is open again', tagIds: [tag.id], ...fields },
  });
}

/** Keeps a test's own post out of the admin list's screenshots. */
export async function deletePost({ id }: { id: string }): Promise<void> {
  await callApi(await createSession('lia'), 'delete', '/admin/posts/{id}', { params: { id } });
}

export async function openNewPost(page: Page): Promise<void> {
  await openAdminSection(page, 'Posts');
  await getButton(page, 'New post').click();
}

export function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Finds the like toggle of the feed card that shows `text`. */
export function getCardLikeButton(page: Page, text: string) {
  return page
    .getByRole('article')
    .filter({ has: page.getByText(text, { exact: true }) })
    .getByRole('button', { name: /^(Like|Unlike),/ });
}
