import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.ts';

// Time zones range from UTC+14 to UTC-12.
const MAX_EAST_OFFSET_MS = 14 * HOUR_MS;
const MAX_WEST_OFFSET_MS = 12 * HOUR_MS;

export interface CalendarMonth {
  /** YYYY-MM. */
  yearMonth: string;
  /** 1 to 12. */
  monthNumber: number;
  dayCount: number;
  /** When the month starts in the easternmost time zone. */
  earliestStart: Date;
  /** When the month ends in the westernmost time zone. */
  latestEnd: Date;
}

/** Returns the month of `text`, which starts with YYYY-MM. */
export function parseCalendarMonth(text: string): CalendarMonth {
  const yearMonth = text.slice(0, 7);
  const start = new Date(`${yearMonth}-01T00:00:00Z`);
  const end = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + 1));
  return {
    yearMonth,
    monthNumber: start.getUTCMonth() + 1,
    dayCount: (end.getTime() - start.getTime()) / DAY_MS,
    earliestStart: addMilliseconds(start, -MAX_EAST_OFFSET_MS),
    latestEnd: addMilliseconds(end, MAX_WEST_OFFSET_MS),
  };
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Returns the date on which `day` falls in `month`. 29 February falls on the 28th in a common year. */
export function getDateInMonth(month: CalendarMonth, day: number): string {
  return `${month.yearMonth}-${String(Math.min(day, month.dayCount)).padStart(2, '0')}`;
}
