import type { Locator, Page } from '@playwright/test';
import { scrollBy } from './screenshots';
import { expect } from './test';

/** A list mounts only the rows near the screen, so it is scrolled in steps of `stepDistance` until `target` exists. */
export async function scrollUntilVisible(page: Page, target: Locator, stepDistance: number): Promise<void> {
  await expect(async () => {
    if (!(await target.isVisible())) {
      await scrollBy(page, stepDistance);
    }
    await expect(target).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}
