import { requestApi } from './client';
import { LIMITS } from './limits';
import type { RequestBody, Schemas } from './types';

export type Tag = Schemas['Tag'];
export type AdminTag = Schemas['AdminTag'];
export type TagDimension = Schemas['TagDimension'];
export type TagInput = RequestBody<'post', '/admin/tags'>;

export function listTags(cursor: string) {
  return requestApi('get', '/admin/tags', { query: { cursor, limit: LIMITS.pageSize } });
}

export function createTag(body: TagInput, idempotencyKey: string) {
  return requestApi('post', '/admin/tags', { body, idempotencyKey });
}

export function updateTag(id: string, body: TagInput) {
  return requestApi('patch', '/admin/tags/{id}', { params: { id }, body });
}

export function deleteTag(id: string) {
  return requestApi('delete', '/admin/tags/{id}', { params: { id } });
}
