import type { Actor, ActorContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { presentMemberAudience } from '../content/content.presenter.ts';
import type { Audience } from '../content/content.schemas.ts';
import { getMonthBirthdays } from './birthdays.service.ts';
import { getDateInMonth, getDayOfMonth, parseCalendarMonth, type CalendarMonth } from './calendar-month.ts';
import type { Calendar, CalendarEvent, EventSummary } from './calendar.schemas.ts';
import {
  selectVisibleEvents,
  selectVisibleEventsInMonth,
  type EventRow,
  type EventSummaryRow,
} from './events.repository.ts';

export function presentEvent(row: EventRow, audience: Audience): CalendarEvent {
  return { ...row, ...audience, isYearly: Boolean(row.isYearly) };
}

function presentOccurrence(actor: Actor, month: CalendarMonth, row: EventSummaryRow): EventSummary {
  const { id, kind, title, location, startsAt, endsAt } = row;
  const date = row.date && getDateInMonth(month, getDayOfMonth(row.date));
  const isYearly = Boolean(row.isYearly);
  return {
    id,
    kind,
    title,
    location,
    startsAt,
    endsAt,
    date,
    isYearly,
    ...presentMemberAudience(actor, row),
  };
}

export async function getCalendar(context: ActorContext, yearMonth: string): Promise<Calendar> {
  const { database, actor } = context;
  const month = parseCalendarMonth(yearMonth);
  const [eventRows, birthdays] = await Promise.all([
    selectVisibleEventsInMonth(database, actor, month),
    getMonthBirthdays(context, month),
  ]);
  return {
    events: eventRows.map((row) => presentOccurrence(actor, month, row)),
    ...birthdays,
  };
}

/** Returns those of the events that the actor may see, in no defined order. */
export async function getVisibleEvents(
  { database, actor }: ActorContext,
  ids: string[],
): Promise<CalendarEvent[]> {
  const rows = await selectVisibleEvents(database, actor.id, ids);
  return rows.map((row) => presentEvent(row, presentMemberAudience(actor, row)));
}

export async function getEvent(context: ActorContext, id: string): Promise<CalendarEvent> {
  const [event] = await getVisibleEvents(context, [id]);
  return requireFound(event, 'event', id);
}
