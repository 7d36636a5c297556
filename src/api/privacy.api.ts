import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type CompanySettings = Schemas['CompanySettings'];

export function getCompanySettings() {
  return requestApi('get', '/company-settings');
}

export function updateCompanySettings(body: RequestBody<'patch', '/admin/company-settings'>) {
  return requestApi('patch', '/admin/company-settings', { body });
}

export function exportOwnData() {
  return requestApi('post', '/me/data-export');
}

export function deleteOwnAccount() {
  return requestApi('delete', '/me');
}

export function deleteMember(id: string, idempotencyKey: string) {
  return requestApi('delete', '/admin/users/{id}', { params: { id }, idempotencyKey });
}
