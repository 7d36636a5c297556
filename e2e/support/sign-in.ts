import type { Page } from '@playwright/test';
import { callApi, createSession, getMails } from './api';
import { createUsername } from './names';
import { expect, getButton } from './test';

/** Invites someone who has never signed in, at an address that no other test uses. */
export async function inviteMember(name: string) {
  const email = `${createUsername(name)}@example.com`;
  return callApi(await createSession('alex'), 'post', '/admin/users', { body: { email, name } });
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await getButton(page, 'Send code').click();
}

/** Waits for the code step and returns the code of the latest mail to `email`. */
export async function getMailedCode(page: Page, email: string): Promise<string> {
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const codes = (await getMails(email)).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []);
  return codes.at(-1) ?? '';
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Signs in through the app's screens. */
export async function signInWithCode(page: Page, email: string): Promise<void> {
  await submitEmail(page, email);
  await enterCode(page, await getMailedCode(page, email));
}
