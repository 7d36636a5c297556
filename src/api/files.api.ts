import { requestApi } from './client';
import { LIMITS } from './limits';
import type { RequestBody, RequestQuery, Schemas } from './types';

export type FileItem = Schemas['FileItem'];
export type FileItemKind = Schemas['FileItemKind'];
export type FileDirectory = Schemas['FileDirectory'];
export type RecentFileItems = Schemas['RecentFileItems'];
export type FileItemFilter = Pick<RequestQuery<'get', '/file-items'>, 'directoryName' | 'kind'>;
export type FileItemInput = RequestBody<'post', '/admin/file-items'>;
export type FileItemChanges = RequestBody<'patch', '/admin/file-items/{id}'>;

export function listFileDirectories(cursor: string) {
  return requestApi('get', '/file-directories', { query: { cursor } });
}

export function listFileItems(filter: FileItemFilter, cursor: string) {
  return requestApi('get', '/file-items', { query: { ...filter, cursor } });
}

export function getRecentFileItems() {
  return requestApi('get', '/recent-file-items');
}

export function getFileItem(id: string) {
  return requestApi('get', '/file-items/{id}', { params: { id } });
}

export function lookUpFileItems(ids: string[]) {
  return requestApi('post', '/file-items/lookup', { body: { ids } });
}

export function listAdminFileDirectories(cursor: string) {
  return requestApi('get', '/admin/file-directories', { query: { cursor, limit: LIMITS.pageSize } });
}

export function renameFileDirectory(body: RequestBody<'post', '/admin/file-directories/rename'>) {
  return requestApi('post', '/admin/file-directories/rename', { body });
}

export function listAdminFileItems(filter: FileItemFilter, cursor: string) {
  return requestApi('get', '/admin/file-items', { query: { ...filter, cursor } });
}

export function getAdminFileItem(id: string) {
  return requestApi('get', '/admin/file-items/{id}', { params: { id } });
}

export function createFileItem(body: FileItemInput, idempotencyKey: string) {
  return requestApi('post', '/admin/file-items', { body, idempotencyKey });
}

export function updateFileItem(id: string, body: FileItemChanges) {
  return requestApi('patch', '/admin/file-items/{id}', { params: { id }, body });
}

export function deleteFileItem(id: string) {
  return requestApi('delete', '/admin/file-items/{id}', { params: { id } });
}
