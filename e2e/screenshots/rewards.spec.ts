import type { Page } from '@playwright/test';
import { callApi, createSession } from '../support/api';
import { capturePagingStates } from '../support/paging-states';
import { failWrites, openRedeemSheet, openStore, pressListButton } from '../support/rewards';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

const ITEM_PATH = /^\/store-items\/\w+$/;
const ADMIN_ITEM_PATH = /^\/admin\/store-items\/\w+$/;

async function openAdminScreen(page: Page, sectionName: string): Promise<void> {
  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, sectionName);
}

/** Answers the next reads of one item with its real record and `changes`. */
function interceptItem(page: Page, path: RegExp, changes: object) {
  return interceptApi(page, path, async (route) =>
    route.request().method() === 'GET'
      ? fulfillJson(route, { ...(await (await route.fetch()).json()), ...changes })
      : fulfillJson(route, { code: 'stock_changed', message: '' }, 409),
  );
}

test('store', async ({ page }) => {
  await openStore(page, await createSession('sam'));
  await expect(getText(page, 'Team mug')).toBeVisible();
  await captureScreen(page, 'store/list');
  await scrollBy(page, 2_000);
  await captureScreen(page, 'store/list-scrolled');

  await openStore(page, await createSession('priya'));
  await getButton(page, 'Within my balance').click();
  await expect(getText(page, 'Coffee on us')).toBeVisible();
  await captureScreen(page, 'store/list-filtered');

  await interceptApi(page, '/store-items', (route) =>
    new URL(route.request().url()).searchParams.has('maxCost')
      ? fulfillJson(route, { items: [], nextCursor: null })
      : route.fallback(),
  );
  await openStore(page, await createSession('priya'));
  await getButton(page, 'Within my balance').click();
  await expect(getText(page, 'Nothing in reach yet')).toBeVisible();
  await captureScreen(page, 'store/list-filtered-empty');
});

test('store states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'store/list',
    apiPath: '/store-items',
    openScreen: () => openStore(page, session),
  });
});

test('store pages', async ({ page }) => {
  const session = await createSession('sam');
  await capturePagingStates(page, {
    name: 'store/list',
    apiPath: '/store-items',
    pageSize: 6,
    openScreen: () => openStore(page, session),
  });
});

test('store item', async ({ page }) => {
  await openStore(page, await createSession('sam'));
  for (const [itemName, name] of [
    ['Crew T-shirt', 'store/item'],
    ['A day off', 'store/item-out-of-stock'],
    ['Headphones', 'store/item-points-needed'],
  ] as const) {
    await pressListButton(page, itemName);
    await expect(page.getByRole('heading', { name: itemName })).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
  }
});

test('store item states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'store/item',
    apiPath: ITEM_PATH,
    emptyBody: null,
    async openScreen() {
      await openStore(page, session);
      await pressListButton(page, 'Team mug');
    },
  });
});

test('redeem sheet', async ({ page }) => {
  const session = await createSession('sam');
  await openRedeemSheet(page, session, 'Crew T-shirt');
  await captureScreen(page, 'store/redeem');

  await interceptApi(page, '/redemptions', (route) =>
    fulfillJson(route, { code: 'cost_changed', message: '' }, 409),
  );
  await interceptItem(page, ITEM_PATH, { cost: 500 });
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('The cost changed')).toBeVisible();
  await captureScreen(page, 'store/redeem-cost-changed');

  await interceptApi(page, '/redemptions', (route) =>
    fulfillJson(route, { code: 'out_of_stock', message: '' }, 409),
  );
  await interceptItem(page, ITEM_PATH, { cost: 500, stock: 0 });
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'store/redeem-out-of-stock');

  await page.unrouteAll();
  await openRedeemSheet(page, session, 'Crew T-shirt');
  await page.getByRole('textbox', { name: 'Note' }).fill('Size L, South depot');
  await interceptApi(page, '/redemptions', (route) => route.abort());
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getText(page, /Couldn't reach the server/)).toHaveCount(0);
  await captureScreen(page, 'store/redeem-unconfirmed');

  const [redemption] = (await callApi(session, 'get', '/redemptions')).items;
  const pointBalance = session.user.pointBalance - 450;
  await interceptApi(page, '/redemptions', (route) =>
    fulfillJson(route, { ...redemption, pointsDelta: -450, pointBalance }),
  );
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Nice choice!')).toBeVisible();
  await captureScreen(page, 'store/redeemed');
});

test('my redemptions', async ({ page }) => {
  const session = await createSession('sam');
  async function openScreen() {
    await openStore(page, session);
    await getButton(page, 'My redemptions').click();
  }
  await openScreen();
  await expect(getText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'redemptions/list');
  await scrollBy(page, 2_000);
  await captureScreen(page, 'redemptions/list-closed');
  await captureStates(page, { name: 'redemptions/list', apiPath: '/redemptions', openScreen });
  await capturePagingStates(page, {
    name: 'redemptions/list',
    apiPath: '/redemptions',
    pageSize: 3,
    openScreen,
  });
});

test('redemption queue', async ({ page }) => {
  await openAdminScreen(page, 'Redemptions');
  await expect(getText(page, 'Size M, North office')).toBeVisible();
  await captureScreen(page, 'redemptions/queue-pending');

  await page.getByRole('tab', { name: 'Approved' }).click();
  await expect(getText(page, 'Locker 14')).toBeVisible();
  await captureScreen(page, 'redemptions/queue-approved');
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(getText(page, 'Cinema night for two')).toBeVisible();
  await captureScreen(page, 'redemptions/queue-closed');
});

test('redemption review', async ({ page }) => {
  await openAdminScreen(page, 'Redemptions');
  await getButton(page, 'Reject: Crew T-shirt for Nadia Osei').click();
  await captureScreen(page, 'redemptions/review-reject');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Approve: Crew T-shirt for Nadia Osei').click();
  await page.getByRole('textbox', { name: 'Note to the member' }).fill('At reception from Monday');
  await interceptApi(page, /\/approve$/, () => undefined);
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'redemptions/review-sending');
});

test('redemption queue states', async ({ page }) => {
  await captureStates(page, {
    name: 'redemptions/queue',
    apiPath: '/admin/redemptions',
    openScreen: () => openAdminScreen(page, 'Redemptions'),
  });
});

test('redemption queue pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'redemptions/queue',
    apiPath: '/admin/redemptions',
    pageSize: 4,
    openScreen: () => openAdminScreen(page, 'Redemptions'),
  });
});

test('store item list and editor', async ({ page }) => {
  await openAdminScreen(page, 'Store items');
  await expect(getText(page, 'Crew T-shirt')).toBeVisible();
  await captureScreen(page, 'store-admin/list');

  await getButton(page, 'New item').click();
  await captureScreen(page, 'store-admin/editor-new');
  await page.getByRole('textbox', { name: 'Cost in points' }).fill('0');
  await getButton(page, 'Add to the store').click();
  await captureScreen(page, 'store-admin/editor-errors');

  await page.getByRole('textbox', { name: 'Name' }).fill('Umbrella');
  await page.getByRole('textbox', { name: 'Cost in points' }).fill('120');
  await page.getByRole('textbox', { name: 'Stock' }).fill('15');
  await failWrites(page, '/admin/store-items');
  await getButton(page, 'Add to the store').click();
  await expect(getText(page, 'Something went wrong. Try again.')).toBeVisible();
  await captureScreen(page, 'store-admin/editor-failed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await pressListButton(page, 'Crew T-shirt');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Crew T-shirt');
  await captureScreen(page, 'store-admin/editor');

  await interceptItem(page, ADMIN_ITEM_PATH, { stock: 2 });
  await page.getByRole('textbox', { name: 'Stock' }).fill('23');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('The stock changed to 2')).toBeVisible();
  await captureScreen(page, 'store-admin/editor-stock-changed');
});

test('store item list states', async ({ page }) => {
  await captureStates(page, {
    name: 'store-admin/list',
    apiPath: '/admin/store-items',
    openScreen: () => openAdminScreen(page, 'Store items'),
  });
});

test('store item editor states', async ({ page }) => {
  await captureStates(page, {
    name: 'store-admin/editor',
    apiPath: ADMIN_ITEM_PATH,
    emptyBody: null,
    async openScreen() {
      await openAdminScreen(page, 'Store items');
      await pressListButton(page, 'Coffee on us');
    },
  });
});

test('store with a long name', async ({ page }) => {
  const session = await createSession('sam');
  const longName = { name: 'Limited anniversary edition '.repeat(5).slice(0, 120), image: null };
  const { items } = await callApi(session, 'get', '/store-items');
  await interceptApi(page, '/store-items', (route) =>
    fulfillJson(route, { items: [{ ...items[0], ...longName }, ...items.slice(1)], nextCursor: null }),
  );
  await interceptItem(page, ITEM_PATH, longName);
  await openStore(page, session);
  await expect(getText(page, longName.name)).toBeVisible();
  await captureScreen(page, 'store/list-long-name');

  await pressListButton(page, 'Limited anniversary');
  await getButton(page, 'Redeem').click();
  await captureScreen(page, 'store/redeem-long-name');
});
