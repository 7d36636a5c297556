import dayjs, { type ConfigType } from 'dayjs';
import { t } from 'i18next';
import type { EventSummary } from '@/api/calendar.api';
import {
  countDaysFromToday,
  formatDate,
  formatDateParts,
  formatDay,
  formatTime,
  joinCaption,
} from '@/lib/format';
import { getDateRange } from './agenda';

/** Returns, for example, "Sunday 14 March", with the year when it is not the current one. */
export function formatWeekdayDate(value: ConfigType): string {
  const year = dayjs(value).isSame(dayjs(), 'year') ? undefined : 'numeric';
  return formatDateParts(value, { weekday: 'long', day: 'numeric', month: 'long', year });
}

export function formatYearlyDate(date: string): string {
  return formatDateParts(date, { day: 'numeric', month: 'long' });
}

/** Describes the part of an event that falls on `date`. */
export function formatTimeOnDate(event: EventSummary, date: string): string {
  const { startsAt, endsAt } = event;
  const { first, last } = getDateRange(event);
  if (!startsAt || (first < date && date < last)) {
    return t('calendar.allDay');
  }
  if (!endsAt) {
    return formatTime(startsAt);
  }
  if (first === last) {
    return t('calendar.range', { start: formatTime(startsAt), end: formatTime(endsAt) });
  }
  return date === first
    ? t('calendar.fromTime', { time: formatTime(startsAt) })
    : t('calendar.untilTime', { time: formatTime(endsAt) });
}

/** Says when an event takes place, for a list that spans several days. */
export function formatSchedule(event: EventSummary): string {
  const { first, last } = getDateRange(event);
  if (event.isYearly) {
    return joinCaption([formatYearlyDate(first), t('calendar.everyYear')]);
  }
  return first === last
    ? joinCaption([formatDay(first), formatTimeOnDate(event, first)])
    : t('calendar.longRange', { start: formatDate(first), end: formatDate(last) });
}

export function isEventOver({ startsAt, endsAt }: EventSummary): boolean {
  return startsAt !== null && dayjs().isAfter(endsAt ?? startsAt);
}

/** Says how far away an event is: "In 4 days", "Tomorrow", "Happening now", "Started" or "Ended". */
export function formatCountdown(event: EventSummary): string {
  if (isEventOver(event)) {
    // An event without an end may go on for the rest of its day.
    const mayBeRunning = !event.endsAt && dayjs().isSame(event.startsAt, 'day');
    return t(mayBeRunning ? 'calendar.started' : 'calendar.ended');
  }
  if (dayjs().isAfter(event.startsAt)) {
    return t('calendar.happeningNow');
  }
  const dayCount = countDaysFromToday(event.startsAt);
  return dayCount > 1 ? t('calendar.inDays', { count: dayCount }) : formatDay(event.startsAt);
}
