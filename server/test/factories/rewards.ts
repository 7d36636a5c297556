import type { Test } from 'supertest';
import type { z } from 'zod';
import type { createStoreItemSchema, StoreItem } from '../../src/modules/rewards/store-items.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createAdmin, createMember, type TestMember } from './members.ts';

type StoreItemOptions = Partial<z.input<typeof createStoreItemSchema>>;

/** Creates an active item that costs 80 points and has a stock of 1, unless `options` says otherwise. */
export async function createStoreItem(
  options: StoreItemOptions = {},
  admin?: TestMember,
): Promise<StoreItem> {
  const { client } = admin ?? (await createAdmin());
  const defaults = { name: 'Team mug', description: 'Stoneware', cost: 80, stock: 1, active: true };
  return requireSuccess(client.post('/admin/store-items', { ...defaults, ...options }));
}

export async function updateStoreItem(item: StoreItem, changes: StoreItemOptions): Promise<void> {
  const { client } = await createAdmin();
  await requireSuccess(client.patch(`/admin/store-items/${item.id}`, changes));
}

export async function getStock(item: StoreItem): Promise<number> {
  const { client } = await createAdmin();
  const { stock } = await requireSuccess(client.get(`/admin/store-items/${item.id}`));
  return stock;
}

export function redeemItem(member: TestMember, item: StoreItem, memberNote?: string): Test {
  return member.client.post('/redemptions', { itemId: item.id, expectedCost: item.cost, memberNote });
}

/** A new member with 100 points redeems a new item that costs 80 and has a stock of 1. */
export async function createPendingRedemption() {
  const member = await createMember({ name: 'Sam Ito', pointBalance: 100 });
  const item = await createStoreItem();
  const { id } = await requireSuccess<{ id: string }>(redeemItem(member, item));
  return { id, member, item };
}
