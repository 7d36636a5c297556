import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schemas } from '@/api/types';
import { callApi, createSession, type Session } from './api';
import { fulfillJson, interceptApi, scrollBy } from './screenshots';
import { expect, getButton, launchApp, openAdminSection, openTab, test as baseTest } from './test';

type StoreItem = Schemas['AdminStoreItem'];
type ItemOptions = Partial<Pick<StoreItem, 'name' | 'cost' | 'stock'>>;

export const test = baseTest.extend<{ createStoreItem: (options?: ItemOptions) => Promise<StoreItem> }>({
  /** A store item reaches every member, so it is hidden again after the test. */
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  async createStoreItem({}, runTest) {
    const admin = await createSession('alex');
    const itemIds: string[] = [];
    await runTest(async (options) => {
      const defaults = {
        name: `Cap ${randomUUID().slice(0, 4)}`,
        description: '',
        cost: 80,
        stock: 1,
        active: true,
      };
      const item = await callApi(admin, 'post', '/admin/store-items', { body: { ...defaults, ...options } });
      itemIds.push(item.id);
      return item;
    });
    for (const id of itemIds) {
      await updateStoreItem(id, { active: false });
    }
  },
});

async function updateStoreItem(id: string, body: Partial<Pick<StoreItem, 'cost' | 'active'>>): Promise<void> {
  await callApi(await createSession('alex'), 'patch', '/admin/store-items/{id}', { params: { id }, body });
}

export function redeemItem(member: Session, item: StoreItem) {
  return callApi(member, 'post', '/redemptions', { body: { itemId: item.id, expectedCost: item.cost } });
}

/** Answers the writes to `pathPattern` with a 500, and lets its reads through. */
export function failWrites(page: Page, pathPattern: string | RegExp) {
  return interceptApi(page, pathPattern, (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : fulfillJson(route, { code: 'internal_error', message: '' }, 500),
  );
}

export async function openStore(page: Page, session: Session): Promise<void> {
  await launchApp(page, session);
  await openTab(page, 'Store');
}

/** A list mounts only the rows near the screen, so this scrolls until the button exists. */
export async function pressListButton(page: Page, name: string | RegExp): Promise<void> {
  const button = page.getByRole('button', { name });
  await expect(async () => {
    if ((await button.count()) === 0) {
      await scrollBy(page, 400);
    }
    await expect(button).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await button.click();
}

export async function openRedeemSheet(page: Page, session: Session, itemName: string): Promise<void> {
  await openStore(page, session);
  await pressListButton(page, itemName);
  await getButton(page, 'Redeem').click();
  await expect(getButton(page, 'Confirm')).toBeVisible();
}

export async function openPointAdjustment(page: Page, memberName: string): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Members');
  await page.getByRole('searchbox').fill(memberName);
  await page.getByRole('button', { name: memberName }).click();
  await page.getByRole('button', { name: 'Adjust points' }).click();
}
