import { BULK_TIMEOUT_MS, requestApi } from './client';
import type { RequestBody, RequestQuery } from './types';

export type ProfileChanges = RequestBody<'patch', '/me'>;
export type MembersQuery = RequestQuery<'get', '/admin/users'>;
export type Invitation = RequestBody<'post', '/admin/users'>;
export type MemberChanges = RequestBody<'patch', '/admin/users/{id}'>;

export type BulkAction =
  | { name: 'addTag' | 'removeTag'; userIds: string[]; tagId: string }
  | { name: 'invite' | 'deactivate'; userIds: string[] };

const BULK_ACTION_PATHS = {
  addTag: '/admin/bulk-actions/add-tag',
  removeTag: '/admin/bulk-actions/remove-tag',
  invite: '/admin/bulk-actions/invite',
  deactivate: '/admin/bulk-actions/deactivate',
} as const;

export function getAccount() {
  return requestApi('get', '/me');
}

export function updateProfile(body: ProfileChanges) {
  return requestApi('patch', '/me', { body });
}

export function listMembers(query: MembersQuery) {
  return requestApi('get', '/admin/users', { query });
}

export function listMemberIds(query: MembersQuery) {
  return requestApi('get', '/admin/user-ids', { query });
}

export function runBulkAction({ name, ...body }: BulkAction, idempotencyKey: string) {
  return requestApi('post', BULK_ACTION_PATHS[name], { body, idempotencyKey, timeoutMs: BULK_TIMEOUT_MS });
}

export function getMemberCounts() {
  return requestApi('get', '/admin/user-counts');
}

export function getMember(id: string) {
  return requestApi('get', '/admin/users/{id}', { params: { id } });
}

export function inviteMember(body: Invitation, idempotencyKey: string) {
  return requestApi('post', '/admin/users', { body, idempotencyKey });
}

export function updateMember(id: string, body: MemberChanges) {
  return requestApi('patch', '/admin/users/{id}', { params: { id }, body });
}

export function resendInvitation(id: string, idempotencyKey: string) {
  return requestApi('post', '/admin/users/{id}/resend-invitation', { params: { id }, idempotencyKey });
}
