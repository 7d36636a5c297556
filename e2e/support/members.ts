import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Session } from './api';
import { expect, getButton, launchApp, openAdminSection } from './test';

export const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

export const LONG_NAME = 'Maria Aparecida Conceição de Albuquerque '.repeat(3).slice(0, 120);

export async function openProfile(page: Page, session: Session): Promise<void> {
  await launchApp(page, session);
  await getButton(page, 'Profile').click();
}

export async function openMembers(page: Page, session: Session): Promise<void> {
  await launchApp(page, session);
  await openAdminSection(page, 'Members');
}

/** Works from the member list. */
export async function openMember(page: Page, email: string): Promise<void> {
  await page.getByRole('searchbox').fill(email);
  await expect(page.getByRole('button', { name: '@example.com' })).toHaveCount(1);
  await page.getByRole('button', { name: email }).click();
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function pickBirthday(page: Page, month: string, day: string): Promise<void> {
  await page.getByRole('button', { name: 'Birthday (optional)' }).click();
  await chooseOption(page, month);
  await chooseOption(page, day);
  await closeSheet(page, 'Done');
}
