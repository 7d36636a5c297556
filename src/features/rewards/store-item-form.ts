import type { AdminStoreItem, StoreItemChanges, StoreItemInput } from '@/api/rewards.api';

export interface StoreItemFormValues {
  name: string;
  description: string;
  cost: string;
  stock: string;
  active: boolean;
  isEmployeesOnly: boolean;
}

export function buildFormValues(item: AdminStoreItem | undefined): StoreItemFormValues {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    cost: String(item?.cost ?? ''),
    stock: String(item?.stock ?? ''),
    active: item?.active ?? true,
    isEmployeesOnly: item?.isEmployeesOnly ?? false,
  };
}

export function buildStoreItemInput(values: StoreItemFormValues, imageFileId: string | null): StoreItemInput {
  return { ...values, cost: Number(values.cost), stock: Number(values.stock), imageFileId };
}

function omitUnchanged<Value>(value: Value, seenValue: Value): Value | undefined {
  return value === seenValue ? undefined : value;
}

/** Returns only what differs from the item as the admin saw it, so that nobody else's change is overwritten. */
export function buildStoreItemChanges(input: StoreItemInput, seenItem: AdminStoreItem): StoreItemChanges {
  return {
    name: omitUnchanged(input.name, seenItem.name),
    description: omitUnchanged(input.description, seenItem.description),
    imageFileId: omitUnchanged(input.imageFileId, seenItem.image?.fileId ?? null),
    cost: omitUnchanged(input.cost, seenItem.cost),
    active: omitUnchanged(input.active, seenItem.active),
    isEmployeesOnly: omitUnchanged(input.isEmployeesOnly, seenItem.isEmployeesOnly),
    ...(input.stock !== seenItem.stock && { stock: input.stock, expectedStock: seenItem.stock }),
  };
}
