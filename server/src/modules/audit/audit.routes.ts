import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { auditEventSchema, auditEventsQuerySchema } from './audit.schemas.ts';
import { listAuditEvents } from './audit.service.ts';

export const auditEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/audit-events',
    operationId: 'listAuditEvents',
    summary: 'List the audit log, newest first',
    role: 'superadmin',
    query: auditEventsQuerySchema,
    response: definePage(auditEventSchema),
    handle: (context, { query }) => listAuditEvents(context, query),
  }),
];
