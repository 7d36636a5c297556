import type { Actor } from '../../context.ts';
import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import { getAudienceKeys } from '../content/audience-entries.repository.ts';
import { AUDIENCE_COLUMNS, CONTENT_COLUMNS, type ContentRow } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { getDateInMonth, type CalendarMonth } from './calendar-month.ts';
import type { AdminEventsQuery, EventKind } from './calendar.schemas.ts';

interface EventFields {
  kind: EventKind;
  description: string | null;
  location: string | null;
  startsAt: Date | null;
  endsAt: Date | null;
  date: string | null;
  isYearly: boolean;
}

export interface EventRow extends ContentRow, Omit<EventFields, 'isYearly'> {
  title: string;
  isYearly: SqlBoolean;
}

export type EventSummaryRow = Omit<EventRow, 'description' | 'status' | 'publishedAt' | 'createdAt'>;

const OCCURRENCE_COLUMNS = `events.kind, events.location, events.starts_at AS startsAt, events.ends_at AS endsAt,
  events.date, events.is_yearly AS isYearly`;

const EVENT_COLUMNS = `${CONTENT_COLUMNS}, ${OCCURRENCE_COLUMNS}, events.description`;

const EVENT_TABLES = 'events JOIN content_items ON content_items.id = events.id';

export function selectVisibleEventsInMonth(database: Database, actor: Actor, month: CalendarMonth) {
  const [start, end] = [month.earliestStart, month.latestEnd].map((instant) =>
    escapeValue(instant, true, 'Z'),
  );
  return selectRows<EventSummaryRow>(
    database,
    `SELECT STRAIGHT_JOIN events.id, content_items.title, ${OCCURRENCE_COLUMNS}, ${AUDIENCE_COLUMNS}
     FROM (SELECT content_id AS id FROM event_entries
           WHERE audience_key IN (?) AND starts_at < ${end} AND last_at >= ${start}
             AND (is_multi_day = TRUE OR (is_multi_day = FALSE AND starts_at >= ${start} - INTERVAL 1 DAY))
           UNION
           SELECT id FROM events WHERE date <= ? AND MONTH(date) = ? AND (is_yearly OR date >= ?)) AS matches
     JOIN content_items ON content_items.id = matches.id
     ${buildVisibilityJoin(actor.id)}
     JOIN events ON events.id = matches.id
     ORDER BY events.kind, events.starts_at, DAY(events.date), events.id`,
    [
      getAudienceKeys(actor),
      getDateInMonth(month, month.dayCount),
      month.monthNumber,
      getDateInMonth(month, 1),
    ],
  );
}

export function selectVisibleEvents(database: Database, userId: string, ids: string[]): Promise<EventRow[]> {
  return selectRows<EventRow>(
    database,
    `SELECT ${EVENT_COLUMNS} FROM ${EVENT_TABLES} ${buildVisibilityJoin(userId)}
     WHERE events.id IN (${buildValueList(ids)})`,
  );
}

export function findAdminEvent(database: Database, id: string): Promise<EventRow | undefined> {
  return selectRow<EventRow>(
    database,
    `SELECT ${EVENT_COLUMNS} FROM ${EVENT_TABLES} WHERE events.id = ? AND content_items.status <> 'archived'`,
    [id],
  );
}

/** Returns the expression for a commemorative date's first occurrence from `today` on, or else its only one. */
function buildNextDateExpression(today: string): string {
  const todayValue = escapeValue(today);
  const yearCount = `YEAR(${todayValue}) - YEAR(date)`;
  const hasPassedThisYear = `date + INTERVAL (${yearCount}) YEAR < ${todayValue}`;
  return `IF(is_yearly AND date < ${todayValue}, date + INTERVAL (${yearCount} + (${hasPassedThisYear})) YEAR, date)`;
}

export function selectAdminEvents(
  database: Database,
  { now, today }: { now: Date; today: string },
  { period, cursor, limit }: AdminEventsQuery,
) {
  const direction = period === 'upcoming' ? 'ASC' : 'DESC';
  return selectRows<EventRow & { occursAt: Date }>(
    database,
    `SELECT ${EVENT_COLUMNS}, page.occursAt
     FROM (SELECT id, occursAt
           FROM (SELECT events.id,
                   COALESCE(starts_at, CAST(${buildNextDateExpression(today)} AS DATETIME(3))) AS occursAt,
                   IF(events.kind = 'event', last_at > ?, is_yearly OR date >= ?) AS isUpcoming
                 FROM ${EVENT_TABLES} WHERE content_items.status <> 'archived') AS occurrences
           WHERE ${period ? `isUpcoming = ${period === 'upcoming'}` : 'TRUE'}
             AND ${buildCursorCondition(['occursAt', 'id'], direction, cursor)}
           ORDER BY occursAt ${direction}, id ${direction} LIMIT ${limit + 1}) AS page
     JOIN (${EVENT_TABLES}) ON events.id = page.id
     ORDER BY page.occursAt ${direction}, page.id ${direction}`,
    [now, today],
  );
}

function getColumnValues(fields: Partial<EventFields>) {
  return {
    kind: fields.kind,
    description: fields.description,
    location: fields.location,
    starts_at: fields.startsAt,
    ends_at: fields.endsAt,
    date: fields.date,
    is_yearly: fields.isYearly,
  };
}

export function insertEvent(database: Database, id: string, fields: Partial<EventFields>): Promise<void> {
  return insertRow(database, 'events', { id, ...getColumnValues(fields) });
}

export function updateEventRow(database: Database, id: string, changes: Partial<EventFields>): Promise<void> {
  return updateRow(database, 'events', id, getColumnValues(changes));
}
