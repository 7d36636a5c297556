import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type Raffle = Schemas['Raffle'];
export type AdminRaffle = Schemas['AdminRaffle'];
export type RafflePhase = 'open' | 'ended';
export type RaffleInput = RequestBody<'post', '/admin/raffles'>;

export function listRaffles(phase: RafflePhase, cursor: string) {
  return requestApi('get', '/raffles', { query: { phase, cursor } });
}

export function getRaffle(id: string) {
  return requestApi('get', '/raffles/{id}', { params: { id } });
}

export function enterRaffle(id: string) {
  return requestApi('post', '/raffles/{id}/enter', { params: { id } });
}

export function listAdminRaffles(phase: RafflePhase, cursor: string) {
  return requestApi('get', '/admin/raffles', { query: { phase, cursor } });
}

export function getAdminRaffle(id: string) {
  return requestApi('get', '/admin/raffles/{id}', { params: { id } });
}

export function createRaffle(body: RaffleInput, idempotencyKey: string) {
  return requestApi('post', '/admin/raffles', { body, idempotencyKey });
}

export function updateRaffle(id: string, body: RequestBody<'patch', '/admin/raffles/{id}'>) {
  return requestApi('patch', '/admin/raffles/{id}', { params: { id }, body });
}

export function drawRaffle(id: string) {
  return requestApi('post', '/admin/raffles/{id}/draw', { params: { id } });
}

export function cancelRaffle(id: string) {
  return requestApi('post', '/admin/raffles/{id}/cancel', { params: { id } });
}

export function deleteRaffle(id: string) {
  return requestApi('delete', '/admin/raffles/{id}', { params: { id } });
}
