import type { AdminStoreItem, StoreItemInput } from '@/api/rewards.api';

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
