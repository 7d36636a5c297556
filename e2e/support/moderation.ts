import type { Page } from '@playwright/test';
import { callApi, createMember } from './api';
import { createTeam, publishPost } from './posts';
import { expect, getButton } from './test';

/** Creates a post for a team of its own, with a comment by a second member of that team. */
export async function createCommentedPost(authorName: string, text: string) {
  const { tag, member } = await createTeam();
  const author = await createMember({ name: authorName, tagIds: [tag.id] });
  const post = await publishPost(tag);
  await callApi(author, 'post', '/posts/{id}/comments', { params: { id: post.id }, body: { text } });
  return { tag, member, author, post };
}

export async function chooseCommentAction(page: Page, authorName: string, action: string): Promise<void> {
  await getButton(page, `Actions for the comment by ${authorName}`).click();
  await getButton(page, action).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
}
