import { requestApi } from './client';
import type { RequestQuery, Schemas } from './types';

export type AuditEvent = Schemas['AuditEvent'];
export type AuditDetails = Schemas['AuditDetails'];
export type AuditCategory = Schemas['AuditCategory'];
export type AuditEventsQuery = RequestQuery<'get', '/admin/audit-events'>;

export function listAuditEvents(query: AuditEventsQuery) {
  return requestApi('get', '/admin/audit-events', { query });
}
