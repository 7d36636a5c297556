import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type Poll = Schemas['Poll'];
export type PollOption = Schemas['PollOption'];
export type AdminPoll = Schemas['AdminPoll'];
export type PollFilter = AdminPoll['status'] | 'scheduled';
export type PollInput = RequestBody<'post', '/admin/polls'>;
export type PollChanges = RequestBody<'patch', '/admin/polls/{id}'>;

export function getPoll(id: string) {
  return requestApi('get', '/polls/{id}', { params: { id } });
}

export function castVote(id: string, optionId: string) {
  return requestApi('post', '/polls/{id}/vote', { params: { id }, body: { optionId } });
}

export function listAdminPolls(status: PollFilter, cursor: string) {
  return requestApi('get', '/admin/polls', { query: { status, cursor } });
}

export function getAdminPoll(id: string) {
  return requestApi('get', '/admin/polls/{id}', { params: { id } });
}

export function createPoll(body: PollInput, idempotencyKey: string) {
  return requestApi('post', '/admin/polls', { body, idempotencyKey });
}

export function updatePoll(id: string, body: PollChanges) {
  return requestApi('patch', '/admin/polls/{id}', { params: { id }, body });
}

export function closePoll(id: string) {
  return requestApi('post', '/admin/polls/{id}/close', { params: { id } });
}

export function deletePoll(id: string) {
  return requestApi('delete', '/admin/polls/{id}', { params: { id } });
}
