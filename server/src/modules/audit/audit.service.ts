import type { Context } from '../../context.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { presentPerson } from '../members/person.ts';
import { auditDetailsSchema, CATEGORY_BY_ACTION, type AuditDetails } from './audit-actions.ts';
import { insertAuditEvent, selectAuditEvents } from './audit.repository.ts';
import type { AuditEvent, AuditEventsQuery } from './audit.schemas.ts';

/** The context of a request, or that of a job or a command, which has no actor. */
export type AuditContext = Pick<Context, 'database' | 'now'> & { actor?: { id: string } };

type AuditEventInput = AuditDetails & {
  /** The member whom the change concerns. */
  memberId?: string | null;
  /** Defaults to the actor of `context`. A job passes the user who requested its work, or nothing. */
  actorId?: string;
};

/** Writes an entry of the audit log. Call it in the transaction of the change. It locks no other row. */
export function recordAuditEvent(
  { database, now, actor }: AuditContext,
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

export async function listAuditEvents(context: Context, query: AuditEventsQuery): Promise<Page<AuditEvent>> {
  const rows = await selectAuditEvents(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => ({
    ...row,
    actor: row.actor && presentPerson(context, row.actor),
    member: row.member && presentPerson(context, row.member),
  }));
}
