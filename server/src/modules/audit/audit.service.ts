import type { Context } from '../../context.ts';
import { createId } from '../../lib/ids.ts';
import { auditDetailsSchema, CATEGORY_BY_ACTION, type AuditDetails } from './audit-actions.ts';
import { insertAuditEvent } from './audit.repository.ts';

type AuditEventInput = AuditDetails & {
  /** The member whom the change concerns. */
  memberId?: string | null;
  /** Defaults to the actor of `context`. A job passes the user who requested its work, or nothing. */
  actorId?: string;
};

/** Writes an entry of the audit log. Call it in the transaction of the change. It locks no other row. */
export function recordAuditEvent(
  { database, now, actor }: Context & { actor?: { id: string } },
  event: AuditEventInput,
): Promise<void> {
  return insertAuditEvent(database, {
    id: createId(),
    category: CATEGORY_BY_ACTION[event.action],
    actorId: event.actorId ?? actor?.id ?? null,
    memberId: event.memberId ?? null,
    // Parsing drops every field that the action does not declare.
    details: auditDetailsSchema.parse(event),
    createdAt: now,
  });
}
