import { insertRow, type Database } from '../../database/sql.ts';
import type { AuditCategory, AuditDetails } from './audit-actions.ts';

interface NewAuditEvent {
  id: string;
  category: AuditCategory;
  actorId: string | null;
  memberId: string | null;
  details: AuditDetails;
  createdAt: Date;
}

export function insertAuditEvent(database: Database, event: NewAuditEvent): Promise<void> {
  return insertRow(database, 'audit_events', {
    id: event.id,
    category: event.category,
    actor_id: event.actorId,
    member_id: event.memberId,
    details: JSON.stringify(event.details),
    created_at: event.createdAt,
  });
}
