import type { ActorContext } from '../../context.ts';
import { buildPage, mapPage } from '../../http/pagination.ts';
import { getLocalDate } from '../../lib/time.ts';
import { presentPerson } from '../members/person.ts';
import {
  countBirthdaysByDay,
  selectBirthdayDays,
  selectBirthdays,
  type BirthdayRow,
  type DayRange,
} from './birthdays.repository.ts';
import { getDateInMonth, getDayOfMonth, parseCalendarMonth, type CalendarMonth } from './calendar-month.ts';
import type { Birthday, BirthdayPage, BirthdaysQuery, Calendar } from './calendar.schemas.ts';

const MAX_BIRTHDAY_COUNT_PER_DATE = 20;
/** A month with more birthdays lists those of one date. */
const MAX_BIRTHDAY_COUNT_PER_MONTH = 100;

function presentBirthday(context: ActorContext, month: CalendarMonth, row: BirthdayRow): Birthday {
  const { id, name, photoFileId, photoUrl } = presentPerson(context, row);
  return { date: getDateInMonth(month, row.day), userId: id, name, photoFileId, photoUrl };
}

/** Returns the days whose birthdays fall on `day`. In a common year, 28 February includes the 29th. */
function getDateRange({ monthNumber, dayCount }: CalendarMonth, day: number): DayRange {
  return { monthNumber, firstDay: day, lastDay: monthNumber === 2 && day === dayCount ? 29 : day };
}

/** Returns the day that the app selects when it shows `month`: today, or else the first. */
function getInitialDay({ actor, now }: ActorContext, month: CalendarMonth): number {
  const today = getLocalDate(now, actor.timeZone);
  return today.startsWith(month.yearMonth) ? getDayOfMonth(today) : 1;
}

function sumCounts(rows: { count: number }[]): number {
  return rows.reduce((total, { count }) => total + count, 0);
}

export async function getMonthBirthdays(
  context: ActorContext,
  month: CalendarMonth,
): Promise<Omit<Calendar, 'events'>> {
  const { database, actor } = context;
  const monthRange = { monthNumber: month.monthNumber, firstDay: 1, lastDay: 31 };
  const dayRows = await selectBirthdayDays(database, actor, monthRange, MAX_BIRTHDAY_COUNT_PER_MONTH + 1);

  const isWholeMonthListed = (dayRows[0]?.cappedCount ?? 0) <= MAX_BIRTHDAY_COUNT_PER_MONTH;
  const range = isWholeMonthListed ? monthRange : getDateRange(month, getInitialDay(context, month));
  const limit = isWholeMonthListed ? MAX_BIRTHDAY_COUNT_PER_MONTH : MAX_BIRTHDAY_COUNT_PER_DATE;
  const rows = await selectBirthdays(database, actor, range, { cursor: undefined, limit });
  const countRows = await countBirthdaysByDay(database, actor, range);

  const getDates = (days: { day: number }[]) => [
    ...new Set(days.map(({ day }) => getDateInMonth(month, day))),
  ];
  const listedDates = getDates(countRows);
  const birthdays = rows.map((row) => presentBirthday(context, month, row));
  return {
    birthdayDates: getDates(dayRows),
    birthdays: listedDates.flatMap((date) =>
      birthdays.filter((birthday) => birthday.date === date).slice(0, MAX_BIRTHDAY_COUNT_PER_DATE),
    ),
    birthdayCounts: listedDates.map((date) => ({
      date,
      count: sumCounts(countRows.filter(({ day }) => getDateInMonth(month, day) === date)),
    })),
  };
}

export async function listBirthdays(context: ActorContext, query: BirthdaysQuery): Promise<BirthdayPage> {
  const { database, actor } = context;
  const month = parseCalendarMonth(query.date);
  const range = getDateRange(month, getDayOfMonth(query.date));
  const rows = await selectBirthdays(database, actor, range, query);
  const page = buildPage(rows, query.limit, (row) => [row.sortGroup, row.name, row.id]);
  return {
    ...mapPage(page, (row) => presentBirthday(context, month, row)),
    totalCount: sumCounts(await countBirthdaysByDay(database, actor, range)),
  };
}
