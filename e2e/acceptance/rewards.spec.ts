import { callApi, createMember, createSession } from '../support/api';
import {
  openPointAdjustment,
  openRedeemSheet,
  openStore,
  pressListButton,
  redeemItem,
  test,
} from '../support/rewards';
import { interceptApi } from '../support/screenshots';
import { chooseFiles, expect, getButton, getText, launchApp, openAdminSection } from '../support/test';

test('acceptance check 8: redeeming the last item charges its cost, empties the stock and is pending', async ({
  page,
  createStoreItem,
}) => {
  const item = await createStoreItem({ cost: 80, stock: 1 });
  await openRedeemSheet(page, await createMember({ pointBalance: 100 }), item.name);

  await getButton(page, 'Confirm').click();

  await getButton(page, 'Back to the store').click();
  await expect(getButton(page, /^Your balance: 20 points/)).toBeVisible();
  await expect(getButton(page, `${item.name} · 80 points · Out of stock`)).toBeVisible();
  await getButton(page, 'My redemptions').click();
  await expect(getText(page, 'Pending')).toBeVisible();
});

test('acceptance check 8: the attempt of a second member fails with "Out of stock"', async ({
  page,
  createStoreItem,
}) => {
  const item = await createStoreItem({ cost: 80, stock: 1 });
  await openRedeemSheet(page, await createMember({ pointBalance: 100 }), item.name);
  await redeemItem(await createMember({ pointBalance: 100 }), item);

  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Out of stock');
});

test('acceptance check 9: a rejection refunds the points and restores the stock', async ({
  page,
  createStoreItem,
}) => {
  const item = await createStoreItem({ cost: 80, stock: 1 });
  const member = await createMember({ pointBalance: 100 });
  await redeemItem(member, item);
  await launchApp(page, await createSession('lia'));
  await openAdminSection(page, 'Redemptions');

  await pressListButton(page, `Reject: ${item.name}`);
  await page.getByRole('textbox', { name: 'Note to the member' }).fill('Damaged in storage');
  await getButton(page, 'Reject').click();
  await expect(getText(page, 'Rejected and refunded')).toBeVisible();

  await openStore(page, member);
  await expect(getButton(page, /^Your balance: 100 points/)).toBeVisible();
  await expect(getButton(page, `${item.name} · 80 points · 1 left`)).toBeVisible();
  await getButton(page, 'My redemptions').click();
  await expect(getText(page, 'Damaged in storage')).toBeVisible();
});

test('a redemption whose response is lost is charged once when the member tries again', async ({
  page,
  createStoreItem,
}) => {
  const item = await createStoreItem({ cost: 80, stock: 5 });
  const member = await createMember({ pointBalance: 200 });
  await openRedeemSheet(page, member, item.name);
  await interceptApi(page, '/redemptions', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(getText(page, 'Nice choice!')).toBeVisible();
  expect((await callApi(member, 'get', '/me')).pointBalance).toBe(120);
});

test('an admin approves a redemption and marks it delivered', async ({ page, createStoreItem }) => {
  const item = await createStoreItem();
  const member = await createMember({ pointBalance: 100 });
  await redeemItem(member, item);
  await launchApp(page, await createSession('lia'));
  await openAdminSection(page, 'Redemptions');

  await pressListButton(page, `Approve: ${item.name}`);
  await getButton(page, 'Approve').click();
  await page.getByRole('tab', { name: 'Approved' }).click();
  await pressListButton(page, `Mark delivered: ${item.name}`);
  await getButton(page, 'Mark delivered').click();

  await expect(getText(page, 'Marked as delivered')).toBeVisible();
  expect((await callApi(member, 'get', '/redemptions')).items).toMatchObject([{ status: 'delivered' }]);
});

test('an admin creates a store item with a picture', async ({ page }) => {
  const admin = await createSession('lia');
  await launchApp(page, admin);
  await openAdminSection(page, 'Store items');
  await getButton(page, 'New item').click();
  await chooseFiles(page, getButton(page, 'Add a picture'), 'assets/icon.png');
  await expect(getButton(page, 'Remove icon.png')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Badge');
  await page.getByRole('textbox', { name: 'Cost in points' }).fill('25');
  await page.getByRole('textbox', { name: 'Stock' }).fill('4');
  await page.getByRole('switch', { name: 'Active' }).click();

  await getButton(page, 'Add to the store').click();

  await expect(getButton(page, /Badge.*25 points · 4 in stock.*Hidden/)).toBeVisible();
  const { items } = await callApi(admin, 'get', '/admin/store-items');
  expect(items.find((item) => item.name === 'Badge')?.image?.kind).toBe('image');
});

test("a super admin's adjustment changes the member's balance", async ({ page }) => {
  await createMember({ name: 'Ida Brandt', pointBalance: 100 });
  await openPointAdjustment(page, 'Ida Brandt');
  await page.getByRole('textbox', { name: 'Points' }).fill('50');
  await page.getByRole('textbox', { name: 'Note' }).fill('Covered the night shift');

  await getButton(page, 'Add points').click();
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, /Adjust points.*150 points/)).toBeVisible();
});
