import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type PointEntry = Schemas['PointEntry'];
export type PointReason = Schemas['PointReason'];
export type PointRule = Schemas['PointRule'];
export type MemberPointRule = Schemas['MemberPointRule'];
export type PointAdjustmentInput = RequestBody<'post', '/admin/users/{id}/point-adjustments'>;

export function listPointEntries(cursor: string) {
  return requestApi('get', '/me/point-entries', { query: { cursor } });
}

export async function listMemberPointRules(): Promise<MemberPointRule[]> {
  return (await requestApi('get', '/me/point-rules')).items;
}

export async function listPointRules(): Promise<PointRule[]> {
  return (await requestApi('get', '/admin/point-rules')).items;
}

export function updatePointRule({ reason, amount, dailyCap }: PointRule) {
  return requestApi('put', '/admin/point-rules/{reason}', { params: { reason }, body: { amount, dailyCap } });
}

export function listUserPointEntries(userId: string, cursor: string) {
  return requestApi('get', '/admin/users/{id}/point-entries', { params: { id: userId }, query: { cursor } });
}

export function adjustPoints(userId: string, body: PointAdjustmentInput, idempotencyKey: string) {
  return requestApi('post', '/admin/users/{id}/point-adjustments', {
    params: { id: userId },
    body,
    idempotencyKey,
  });
}
