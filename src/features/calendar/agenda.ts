import dayjs, { type ConfigType } from 'dayjs';
import type { Birthday, Calendar, EventKind, EventSummary } from '@/api/calendar.api';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export type EntryKind = EventKind | 'birthday';

export const ENTRY_APPEARANCE: Record<EntryKind, { icon: IconName; tone: Tone }> = {
  event: { icon: 'people', tone: 'accent' },
  commemorative: { icon: 'star', tone: 'points' },
  birthday: { icon: 'balloon', tone: 'like' },
};

export interface DayBirthdays {
  items: Birthday[];
  /** Exceeds the length of `items` on a day with more than one response lists. */
  totalCount: number;
}

export interface Agenda {
  events: EventSummary[];
  hasBirthdays: boolean;
  /** Undefined when the month's response omits them: a month with many birthdays lists one day's. */
  birthdays: DayBirthdays | undefined;
}

/** Returns the day of `value` in the phone's time zone as YYYY-MM-DD. */
export function formatIsoDate(value?: ConfigType): string {
  return dayjs(value).format('YYYY-MM-DD');
}

/** Returns the first and last day that an event covers. An end at midnight does not cover the day that begins. */
export function getDateRange({ date, startsAt, endsAt }: EventSummary): { first: string; last: string } {
  const first = date ?? formatIsoDate(startsAt);
  return { first, last: endsAt ? formatIsoDate(dayjs(endsAt).subtract(1, 'millisecond')) : first };
}

function getDayBirthdays(calendar: Calendar, date: string): Omit<Agenda, 'events'> {
  const hasBirthdays = calendar.birthdayDates.includes(date);
  const items = calendar.birthdays.filter((birthday) => birthday.date === date);
  const totalCount = calendar.birthdayCounts.find((entry) => entry.date === date)?.count ?? 0;
  return { hasBirthdays, birthdays: hasBirthdays && items.length === 0 ? undefined : { items, totalCount } };
}

/** Returns the agenda of every day of `month` (YYYY-MM), keyed by date. */
export function buildAgendas(calendar: Calendar, month: string): Map<string, Agenda> {
  const ranges = calendar.events.map((event) => ({ event, ...getDateRange(event) }));
  const firstDay = dayjs(`${month}-01`);
  const dates = Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    formatIsoDate(firstDay.add(index, 'day')),
  );
  return new Map(
    dates.map((date) => [
      date,
      {
        events: ranges.filter(({ first, last }) => first <= date && date <= last).map(({ event }) => event),
        ...getDayBirthdays(calendar, date),
      },
    ]),
  );
}

export function getEntryKinds({ events, hasBirthdays }: Agenda): EntryKind[] {
  const eventKinds = new Set(events.map(({ kind }) => kind));
  return hasBirthdays ? [...eventKinds, 'birthday'] : [...eventKinds];
}

/** Returns the events that begin after `date` in the same month, the earliest first. */
export function getLaterEvents(calendar: Calendar, date: string): EventSummary[] {
  const lastDate = formatIsoDate(dayjs(date).endOf('month'));
  return calendar.events
    .map((event) => ({ event, ...getDateRange(event) }))
    .filter(({ first }) => date < first && first <= lastDate)
    .sort((left, right) => left.first.localeCompare(right.first))
    .map(({ event }) => event);
}
