import {
  buildCursorCondition,
  escapeValue,
  insertRow,
  selectRequiredRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import { buildPersonColumn, type PersonRow } from '../members/person.ts';
import type { AuditCategory, AuditDetails } from './audit-actions.ts';
import type { AuditEventsQuery } from './audit.schemas.ts';

interface AuditEventFields {
  id: string;
  category: AuditCategory;
  details: AuditDetails;
  createdAt: Date;
}

export interface AuditEventRow extends AuditEventFields {
  actor: PersonRow | null;
  member: PersonRow | null;
}

export function insertAuditEvent(
  database: Database,
  event: AuditEventFields & { actorId: string | null; memberId: string | null },
): Promise<void> {
  return insertRow(database, 'audit_events', {
    id: event.id,
    category: event.category,
    actor_id: event.actorId,
    member_id: event.memberId,
    details: JSON.stringify(event.details),
    created_at: event.createdAt,
  });
}

function buildPageIdsSelect(query: AuditEventsQuery, userCondition: string): string {
  const { category, startAt, endAt, cursor, limit } = query;
  return `(SELECT id FROM audit_events
    WHERE ${userCondition}
      AND ${category ? `category = ${escapeValue(category)}` : 'TRUE'}
      AND ${startAt ? `created_at >= ${escapeValue(startAt, true, 'Z')}` : 'TRUE'}
      AND ${endAt ? `created_at < ${escapeValue(endAt, true, 'Z')}` : 'TRUE'}
      AND ${buildCursorCondition(['created_at', 'id'], 'DESC', cursor)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1})`;
}

export function selectAuditEvents(database: Database, query: AuditEventsQuery): Promise<AuditEventRow[]> {
  // A UNION reads one page from each index, where an OR would sort all of the user's entries.
  const userConditions = query.userId
    ? [`actor_id = ${escapeValue(query.userId)}`, `member_id = ${escapeValue(query.userId)}`]
    : ['TRUE'];
  return selectRows<AuditEventRow>(
    database,
    `SELECT audit_events.id, category, details, created_at AS createdAt,
       (SELECT ${buildPersonColumn('users')} FROM users WHERE users.id = actor_id) AS actor,
       (SELECT ${buildPersonColumn('users')} FROM users WHERE users.id = member_id) AS member
     FROM (${userConditions.map((condition) => buildPageIdsSelect(query, condition)).join(' UNION ')}) AS page_ids
     JOIN audit_events ON audit_events.id = page_ids.id
     ORDER BY created_at DESC, audit_events.id DESC LIMIT ${query.limit + 1}`,
  );
}

/** Returns what names an item in the log. `body` is null unless the item is a post whose own row exists. */
export function getContentTexts(database: Database, contentId: string) {
  return selectRequiredRow<{ title: string | null; body: string | null }>(
    database,
    `SELECT content_items.title, posts.body
     FROM content_items LEFT JOIN posts ON posts.id = content_items.id WHERE content_items.id = ?`,
    [contentId],
  );
}
