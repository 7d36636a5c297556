import { requestApi } from './client';
import { LIMITS } from './limits';
import type { RequestBody, Schemas } from './types';

export type Post = Schemas['Post'];
export type PostStatus = Post['status'];
export type PostFilter = PostStatus | 'scheduled';
export type Comment = Schemas['Comment'];
export type LinkCard = Schemas['LinkCard'];
export type NewPost = RequestBody<'post', '/admin/posts'>;
export type PostChanges = RequestBody<'patch', '/admin/posts/{id}'>;

export function getPost(id: string) {
  return requestApi('get', '/posts/{id}', { params: { id } });
}

export function likePost(id: string) {
  return requestApi('post', '/posts/{id}/like', { params: { id } });
}

export function unlikePost(id: string) {
  return requestApi('delete', '/posts/{id}/like', { params: { id } });
}

export function listComments(postId: string, cursor: string) {
  return requestApi('get', '/posts/{id}/comments', {
    params: { id: postId },
    query: { cursor, limit: LIMITS.pageSize },
  });
}

export function createComment(postId: string, text: string, idempotencyKey: string) {
  return requestApi('post', '/posts/{id}/comments', {
    params: { id: postId },
    body: { text },
    idempotencyKey,
  });
}

export function deleteComment(id: string) {
  return requestApi('delete', '/comments/{id}', { params: { id } });
}

export function listAdminPosts(status: PostFilter | undefined, cursor: string) {
  return requestApi('get', '/admin/posts', { query: { status, cursor } });
}

export function getAdminPost(id: string) {
  return requestApi('get', '/admin/posts/{id}', { params: { id } });
}

export function createPost(body: NewPost, idempotencyKey: string) {
  return requestApi('post', '/admin/posts', { body, idempotencyKey });
}

export function updatePost(id: string, body: PostChanges) {
  return requestApi('patch', '/admin/posts/{id}', { params: { id }, body });
}

export function deletePost(id: string) {
  return requestApi('delete', '/admin/posts/{id}', { params: { id } });
}

export function fetchLinkCard(url: string) {
  return requestApi('post', '/admin/link-cards', { body: { url } });
}
