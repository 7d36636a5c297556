import type { Page } from '@playwright/test';
import type { Dayjs } from 'dayjs';
import { expect, getButton } from './test';

/** Chooses the time of an editor's "Publish" or pin row. */
export async function pickRowTime(page: Page, rowTitle: string, time: Dayjs): Promise<void> {
  await getButton(page, new RegExp(`^${rowTitle} .`)).click();
  await page.getByLabel('Picked value').fill(time.format('YYYY-MM-DDTHH:mm'));
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
