import type { Page } from '@playwright/test';
import type { Dayjs } from 'dayjs';
import { createSession } from './api';
import { scrollUntilVisible } from './feed';
import { expect, getButton, launchApp, openAdminSection } from './test';

/** Chooses the time of an editor's "Publish" or pin row. */
export async function pickRowTime(page: Page, rowTitle: string, time: Dayjs): Promise<void> {
  await getButton(page, new RegExp(`^${rowTitle} .`)).click();
  await page.getByLabel('Picked value').fill(time.format('YYYY-MM-DDTHH:mm'));
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function openPostAction(page: Page, title: string, action: string): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Posts');
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(getButton(page, /^Actions for /).first()).toBeVisible();
  const menuButton = getButton(page, `Actions for ${title}`);
  await scrollUntilVisible(page, menuButton, 600);
  await menuButton.click();
  await getButton(page, action).click();
}
