import { describe, expect, it } from 'vitest';
import { createClient } from '../../../test/client.ts';
import { uploadImage, uploadPdf } from '../../../test/factories/media.ts';
import { createAdmin, createMember } from '../../../test/factories/members.ts';
import {
  createPendingRedemption,
  createStoreItem,
  getStock,
  redeemItem,
} from '../../../test/factories/rewards.ts';
import { clock, runDueJobs } from '../../../test/test-server.ts';
import { DAY_MS } from '../../lib/time.ts';

describe('GET /store-items', () => {
  it('pages through the items, cheapest first', async () => {
    await createStoreItem({ name: 'Headphones', cost: 1_600 });
    await createStoreItem({ name: 'Mug', cost: 180 });
    await createStoreItem({ name: 'Cap', cost: 180 });
    const { client } = await createMember();

    const firstPage = await client.get('/store-items?limit=1');
    const secondPage = await client.get(`/store-items?cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items].map((item) => item.name)).toEqual([
      'Mug',
      'Cap',
      'Headphones',
    ]);
  });

  it.each([
    [80, 1],
    [79, 0],
    [-2, 0],
  ])('with maxCost %i lists %i of the items that cost 80', async (maxCost, expectedCount) => {
    await createStoreItem({ cost: 80 });
    const { client } = await createMember();

    const response = await client.get(`/store-items?maxCost=${maxCost}`);

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('lists an item that is out of stock', async () => {
    await createStoreItem({ stock: 0 });
    const { client } = await createMember();

    const response = await client.get('/store-items');

    expect(response.body.items).toMatchObject([{ stock: 0 }]);
  });

  it('lists an employees-only item for an employee', async () => {
    await createStoreItem({ isEmployeesOnly: true });
    const { client } = await createMember({ kind: 'employee' });

    const response = await client.get('/store-items');

    expect(response.body.items).toHaveLength(1);
  });
});

describe.each([
  { title: 'an inactive item', itemOptions: { active: false }, kind: 'employee' as const },
  {
    title: 'an employees-only item, for a partner',
    itemOptions: { isEmployeesOnly: true },
    kind: 'partner' as const,
  },
])('$title', ({ itemOptions, kind }) => {
  it('is absent from the list', async () => {
    await createStoreItem(itemOptions);
    const { client } = await createMember({ kind });

    expect((await client.get('/store-items')).body.items).toEqual([]);
  });

  it('answers 404 by id', async () => {
    const item = await createStoreItem(itemOptions);
    const { client } = await createMember({ kind });

    expect((await client.get(`/store-items/${item.id}`)).status).toBe(404);
  });

  it('answers 404 to a redemption', async () => {
    const item = await createStoreItem(itemOptions);
    const member = await createMember({ kind, pointBalance: 100 });

    expect((await redeemItem(member, item)).status).toBe(404);
  });

  it('is listed for admins', async () => {
    const item = await createStoreItem(itemOptions);
    const { client } = await createAdmin({ kind });

    expect((await client.get('/admin/store-items')).body.items).toMatchObject([{ id: item.id }]);
  });
});

describe('store item pictures', () => {
  async function createItemWithImage() {
    const admin = await createAdmin();
    const { fileId } = await uploadImage(admin);
    return { admin, fileId, item: await createStoreItem({ imageFileId: fileId }, admin) };
  }

  it('gives a member a link to the picture', async () => {
    const { fileId } = await createItemWithImage();
    const { client } = await createMember();

    expect((await client.get(`/files/${fileId}/link`)).status).toBe(200);
  });

  it('keeps the picture when unused files are deleted', async () => {
    const { admin, item } = await createItemWithImage();
    clock.advanceTime(15 * DAY_MS);

    await runDueJobs();

    const { body } = await admin.client.get(`/store-items/${item.id}`);
    expect((await createClient().get(body.imageUrl)).status).toBe(200);
  });

  it('removes the picture when imageFileId is null', async () => {
    const { admin, item } = await createItemWithImage();

    const response = await admin.client.patch(`/admin/store-items/${item.id}`, { imageFileId: null });

    expect(response.body).toMatchObject({ image: null, imageUrl: null });
  });

  it('refuses a file that is not an image', async () => {
    const { admin, item } = await createItemWithImage();
    const { fileId } = await uploadPdf(admin);

    const response = await admin.client.patch(`/admin/store-items/${item.id}`, { imageFileId: fileId });

    expect([response.status, response.body.code]).toEqual([400, 'wrong_file_kind']);
  });
});

describe('POST /admin/store-items', () => {
  it.each([
    ['name', { name: ' ' }],
    ['name', { name: 'x'.repeat(121) }],
    ['description', { description: 'x'.repeat(2_001) }],
    ['cost', { cost: 0 }],
    ['cost', { cost: 1.5 }],
    ['stock', { stock: -1 }],
    ['stock', { stock: 1_000_001 }],
  ])('refuses an invalid %s (case %#)', async (fieldName, fields) => {
    const { client } = await createAdmin();
    const validFields = { name: 'Mug', description: '', cost: 80, stock: 1, active: true };

    const response = await client.post('/admin/store-items', { ...validFields, ...fields });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [fieldName]]);
  });
});

describe('PATCH /admin/store-items/:id', () => {
  it('changes only the fields that it receives', async () => {
    const admin = await createAdmin();
    const { fileId } = await uploadImage(admin);
    const item = await createStoreItem({ imageFileId: fileId, isEmployeesOnly: true, active: false });

    const response = await admin.client.patch(`/admin/store-items/${item.id}`, { name: 'Large mug' });

    expect(response.body).toEqual({ ...item, name: 'Large mug' });
  });

  it('sets the stock when it still equals expectedStock', async () => {
    const item = await createStoreItem({ stock: 1 });
    const { client } = await createAdmin();

    const response = await client.patch(`/admin/store-items/${item.id}`, { stock: 10, expectedStock: 1 });

    expect(response.body.stock).toBe(10);
  });

  it('keeps a stock that a redemption changed since the editor read it', async () => {
    const { item } = await createPendingRedemption();
    const { client } = await createAdmin();

    const response = await client.patch(`/admin/store-items/${item.id}`, { stock: 10, expectedStock: 1 });

    expect([response.status, response.body.code, await getStock(item)]).toEqual([409, 'stock_changed', 0]);
  });

  it('accepts one of several concurrent edits of the same stock', async () => {
    const item = await createStoreItem({ stock: 1 });
    const { client } = await createAdmin();

    const responses = await Promise.all(
      [10, 20, 30, 40].map((stock) =>
        client.patch(`/admin/store-items/${item.id}`, { stock, expectedStock: 1 }),
      ),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409, 409]);
  });
});

describe('DELETE /admin/store-items/:id', () => {
  it('deletes an item that nobody has redeemed', async () => {
    const item = await createStoreItem();
    const { client } = await createAdmin();

    await client.delete(`/admin/store-items/${item.id}`);

    expect((await client.get(`/admin/store-items/${item.id}`)).status).toBe(404);
  });

  it('refuses an item that has a redemption', async () => {
    const { item } = await createPendingRedemption();
    const { client } = await createAdmin();

    const response = await client.delete(`/admin/store-items/${item.id}`);

    expect([response.status, response.body.code]).toEqual([409, 'store_item_in_use']);
  });
});
