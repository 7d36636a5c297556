import type { ActorContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { presentMemberAudience } from '../content/content.presenter.ts';
import type { Audience } from '../content/content.schemas.ts';
import { presentPerson } from '../members/person.ts';
import {
  countBirthdaysByDay,
  selectBirthdaysOnDate,
  selectFirstBirthdaysByDay,
  type BirthdayRow,
} from './birthdays.repository.ts';
import { getDateInMonth, getDayOfMonth, parseCalendarMonth, type CalendarMonth } from './calendar-month.ts';
import type { Birthday, BirthdaysQuery, Calendar, CalendarEvent } from './calendar.schemas.ts';
import { selectVisibleEvents, selectVisibleEventsInMonth, type EventRow } from './events.repository.ts';

const MAX_BIRTHDAY_COUNT_PER_DATE = 20;

export function presentEvent(row: EventRow, audience: Audience): CalendarEvent {
  return { ...row, ...audience, isYearly: Boolean(row.isYearly) };
}

function presentBirthday(context: ActorContext, month: CalendarMonth, row: BirthdayRow): Birthday {
  const { id, ...person } = presentPerson(context, row);
  return { date: getDateInMonth(month, row.day), userId: id, ...person };
}

/** The statement limits each stored day, so a date that includes 29 February can have twice as many rows. */
function limitBirthdaysPerDate(sortedBirthdays: Birthday[]): Birthday[] {
  return sortedBirthdays.filter(
    ({ date }, index) => sortedBirthdays[index - MAX_BIRTHDAY_COUNT_PER_DATE]?.date !== date,
  );
}

export async function getCalendar(context: ActorContext, yearMonth: string): Promise<Calendar> {
  const { database, actor } = context;
  const month = parseCalendarMonth(yearMonth);
  const [eventRows, birthdayRows, countRows] = await Promise.all([
    selectVisibleEventsInMonth(database, actor.id, month),
    selectFirstBirthdaysByDay(database, actor, month, MAX_BIRTHDAY_COUNT_PER_DATE),
    countBirthdaysByDay(database, actor, month),
  ]);
  return {
    events: eventRows.map((row) => ({
      ...presentEvent(row, presentMemberAudience(actor, row)),
      date: row.date && getDateInMonth(month, getDayOfMonth(row.date)),
    })),
    birthdays: limitBirthdaysPerDate(birthdayRows.map((row) => presentBirthday(context, month, row))),
    birthdayCounts: countRows.map(({ day, count }) => ({ date: getDateInMonth(month, day), count })),
  };
}

export async function listBirthdays(context: ActorContext, query: BirthdaysQuery): Promise<Page<Birthday>> {
  const month = parseCalendarMonth(query.date);
  const rows = await selectBirthdaysOnDate(context.database, context.actor, month, query);
  const page = buildPage(rows, query.limit, (row) => [row.sortGroup, row.name, row.id]);
  return mapPage(page, (row) => presentBirthday(context, month, row));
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
