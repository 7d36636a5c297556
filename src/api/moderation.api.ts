import { requestApi } from './client';
import { LIMITS } from './limits';
import type { Schemas } from './types';

export type ReportReason = Schemas['ReportReason'];
export type ReportedComment = Schemas['ReportedComment'];

export function reportComment(id: string, reason: ReportReason) {
  return requestApi('post', '/comments/{id}/report', { params: { id }, body: { reason } });
}

export function blockCommentAuthor(id: string) {
  return requestApi('post', '/comments/{id}/block-author', { params: { id } });
}

export function listBlockedPeople(cursor: string) {
  return requestApi('get', '/me/blocked-people', { query: { cursor } });
}

export function unblockPerson(id: string) {
  return requestApi('delete', '/me/blocked-people/{id}', { params: { id } });
}

export function listReportedComments(cursor: string) {
  return requestApi('get', '/admin/reported-comments', { query: { cursor } });
}

export function dismissReports(commentId: string) {
  return requestApi('post', '/admin/reported-comments/{id}/dismiss', { params: { id: commentId } });
}

export function listAdminComments(postId: string, cursor: string) {
  return requestApi('get', '/admin/posts/{id}/comments', {
    params: { id: postId },
    query: { cursor, limit: LIMITS.pageSize },
  });
}

export function removeComment(id: string) {
  return requestApi('delete', '/admin/comments/{id}', { params: { id } });
}
