import { requestApi } from './client';
import type { RequestBody, RequestQuery, Schemas } from './types';

export type Calendar = Schemas['Calendar'];
export type CalendarEvent = Schemas['Event'];
export type EventSummary = Schemas['EventSummary'];
export type EventKind = Schemas['EventKind'];
export type Birthday = Schemas['Birthday'];
export type EventInput = RequestBody<'post', '/admin/events'>;
export type EventChanges = RequestBody<'patch', '/admin/events/{id}'>;
export type EventPeriod = NonNullable<RequestQuery<'get', '/admin/events'>['period']>;

export function getCalendar(month: string) {
  return requestApi('get', '/calendar', { query: { month } });
}

export function listBirthdays(date: string, cursor: string) {
  return requestApi('get', '/calendar/birthdays', { query: { date, cursor } });
}

export function getEvent(id: string) {
  return requestApi('get', '/events/{id}', { params: { id } });
}

export function lookUpEvents(ids: string[]) {
  return requestApi('post', '/events/lookup', { body: { ids } });
}

export function listAdminEvents(period: EventPeriod, cursor: string) {
  return requestApi('get', '/admin/events', { query: { period, cursor } });
}

export function getAdminEvent(id: string) {
  return requestApi('get', '/admin/events/{id}', { params: { id } });
}

export function createEvent(body: EventInput, idempotencyKey: string) {
  return requestApi('post', '/admin/events', { body, idempotencyKey });
}

export function updateEvent(id: string, body: EventChanges) {
  return requestApi('patch', '/admin/events/{id}', { params: { id }, body });
}

export function deleteEvent(id: string) {
  return requestApi('delete', '/admin/events/{id}', { params: { id } });
}
