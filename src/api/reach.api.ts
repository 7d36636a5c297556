import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type MustRead = NonNullable<Schemas['MustRead']>;
export type PinnedPost = Schemas['PinnedPost'];
export type PostReach = Schemas['PostReach'];
export type ReachCounts = Schemas['ReachCounts'];
export type TagReach = Schemas['TagReach'];
export type MustReadConfirmation = Schemas['MustReadConfirmation'];

export interface ConfirmationFilter {
  isConfirmed: boolean;
  tagId: string | undefined;
}

export function listMustReads(cursor: string) {
  return requestApi('get', '/me/must-reads', { query: { cursor } });
}

export function confirmPost(id: string, revision: number) {
  return requestApi('post', '/posts/{id}/confirm', { params: { id }, body: { revision } });
}

export function reportPostViews(body: RequestBody<'post', '/post-views'>) {
  return requestApi('post', '/post-views', { body });
}

export function getPostReach(id: string) {
  return requestApi('get', '/admin/posts/{id}/reach', { params: { id } });
}

export function listConfirmations(id: string, { isConfirmed, tagId }: ConfirmationFilter, cursor: string) {
  return requestApi('get', '/admin/posts/{id}/confirmations', {
    params: { id },
    query: { isConfirmed: isConfirmed ? 'true' : 'false', tagId, cursor },
  });
}

export function sendReminder(id: string) {
  return requestApi('post', '/admin/posts/{id}/remind', { params: { id } });
}
