import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type StoreItem = Schemas['StoreItem'];
export type AdminStoreItem = Schemas['AdminStoreItem'];
export type StoreItemInput = RequestBody<'post', '/admin/store-items'>;
export type StoreItemChanges = RequestBody<'patch', '/admin/store-items/{id}'>;
export type Redemption = Schemas['Redemption'];
export type RedemptionResult = Schemas['RedemptionResult'];
export type RedemptionStatus = Schemas['RedemptionStatus'];
export type RedemptionInput = RequestBody<'post', '/redemptions'>;
export type AdminRedemption = Schemas['AdminRedemption'];
export type QueueStatus = 'pending' | 'approved' | 'closed';
export type ReviewAction = 'approve' | 'deliver' | 'reject';

export function listStoreItems(maxCost: number | undefined, cursor: string) {
  return requestApi('get', '/store-items', { query: { maxCost, cursor } });
}

export function getStoreItem(id: string) {
  return requestApi('get', '/store-items/{id}', { params: { id } });
}

export function listRedemptions(cursor: string) {
  return requestApi('get', '/redemptions', { query: { cursor } });
}

export function createRedemption(body: RedemptionInput, idempotencyKey: string) {
  return requestApi('post', '/redemptions', { body, idempotencyKey });
}

export function listAdminStoreItems(cursor: string) {
  return requestApi('get', '/admin/store-items', { query: { cursor } });
}

export function getAdminStoreItem(id: string) {
  return requestApi('get', '/admin/store-items/{id}', { params: { id } });
}

export function createStoreItem(body: StoreItemInput, idempotencyKey: string) {
  return requestApi('post', '/admin/store-items', { body, idempotencyKey });
}

export function updateStoreItem({ id, ...body }: StoreItemChanges & { id: string }, idempotencyKey: string) {
  return requestApi('patch', '/admin/store-items/{id}', { params: { id }, body, idempotencyKey });
}

export function deleteStoreItem(id: string) {
  return requestApi('delete', '/admin/store-items/{id}', { params: { id } });
}

export function listAdminRedemptions(status: QueueStatus, cursor: string) {
  return requestApi('get', '/admin/redemptions', { query: { status, cursor } });
}

export function reviewRedemption(
  { id, action, note }: { id: string; action: ReviewAction; note: string },
  idempotencyKey: string,
): Promise<AdminRedemption> {
  return requestApi('post', `/admin/redemptions/{id}/${action}`, {
    params: { id },
    body: { note },
    idempotencyKey,
  });
}
