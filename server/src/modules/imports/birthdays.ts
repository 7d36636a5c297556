import { isValidBirthday } from '../members/birthday.ts';
import type { Birthday, DateOrder } from './imports.schemas.ts';

/** A date without its year. When `isDayFirst` is false, the file's date order says which number is the day. */
export interface ParsedDate {
  first: number;
  second: number;
  isDayFirst: boolean;
}

const MONTH_NAME_LOCALES = ['en', 'en-GB', 'pt', 'es', 'fr', 'de'];
const TIME_PATTERN = /[t ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m|z|[+-]\d{2}:?\d{2})?$/;
const YEAR_FIRST_PATTERN = /^(?:\d{4} ?[-/.年] ?|--)(\d{1,2}) ?[-/.月] ?(\d{1,2})[.日]?$/;
const COMPACT_PATTERN = /^(?:19|20)\d{2}(\d{2})(\d{2})$/;
const NUMERIC_PATTERN = /^(\d{1,2}) ?[-/. ] ?(\d{1,2})(?: ?[-/. ] ?(?:\d{2}|\d{4})|\.)?$/;
const DAY_THEN_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?:de |of )?(\p{L}+)[-/., ]*(?:de )?(?:\d{2}|\d{4})?$/u;
const NAME_THEN_DAY_PATTERN = /^(\p{L}+)[-/. ]*(\d{1,2})(?:st|nd|rd|th)?(?:[-/., ]+(?:\d{2}|\d{4}))?$/u;

function listMonthNames(locale: string, month: 'short' | 'long'): [string, number][] {
  const format = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => [
    format.format(Date.UTC(2000, index)).toLowerCase().replace('.', ''),
    index + 1,
  ]);
}

const MONTHS_BY_NAME = new Map(
  MONTH_NAME_LOCALES.flatMap((locale) => [
    ...listMonthNames(locale, 'short'),
    ...listMonthNames(locale, 'long'),
  ]),
);

function createNamedDate(day = '', monthName = ''): ParsedDate | undefined {
  const month = MONTHS_BY_NAME.get(monthName);
  return month ? { first: Number(day), second: month, isDayFirst: true } : undefined;
}

/** Returns undefined for text in no known date format. */
export function parseDate(text: string): ParsedDate | undefined {
  const date = text.normalize('NFKC').toLowerCase().replace(TIME_PATTERN, '');

  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(date) ?? COMPACT_PATTERN.exec(date);
  if (yearFirstMatch) {
    return { first: Number(yearFirstMatch[2]), second: Number(yearFirstMatch[1]), isDayFirst: true };
  }
  const numericMatch = NUMERIC_PATTERN.exec(date);
  if (numericMatch) {
    return { first: Number(numericMatch[1]), second: Number(numericMatch[2]), isDayFirst: false };
  }
  const dayFirstMatch = DAY_THEN_NAME_PATTERN.exec(date);
  if (dayFirstMatch) {
    return createNamedDate(dayFirstMatch[1], dayFirstMatch[2]);
  }
  const nameFirstMatch = NAME_THEN_DAY_PATTERN.exec(date);
  return nameFirstMatch ? createNamedDate(nameFirstMatch[2], nameFirstMatch[1]) : undefined;
}

/** Returns the distinct birthdays that `date` can stand for: none, one, or two while `dateOrder` is null. */
export function listReadings(
  { first, second, isDayFirst }: ParsedDate,
  dateOrder: DateOrder | null,
): Birthday[] {
  const dayFirst = { day: first, month: second };
  const monthFirst = { day: second, month: first };
  if (isDayFirst || first === second || dateOrder === 'day_first') {
    return [dayFirst].filter(isValidBirthday);
  }
  return (dateOrder === 'month_first' ? [monthFirst] : [dayFirst, monthFirst]).filter(isValidBirthday);
}

/** Returns the order of the dates that are valid in only one, or null when there is no such date or they disagree. */
export function inferDateOrder(dates: ParsedDate[]): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const date of dates) {
    const isValidDayFirst = listReadings(date, 'day_first').length > 0;
    const isValidMonthFirst = listReadings(date, 'month_first').length > 0;
    if (isValidDayFirst !== isValidMonthFirst) {
      orders.add(isValidDayFirst ? 'day_first' : 'month_first');
    }
  }
  const [order = null] = orders;
  return orders.size === 1 ? order : null;
}
