import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { addMilliseconds, getLocalDate, MINUTE_MS } from '../../lib/time.ts';
import type { QuietHours } from './notifications.schemas.ts';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Returns the end of the quiet period that contains `now`, or undefined outside quiet hours. */
export function getQuietPeriodEnd(
  now: Date,
  timeZone: string,
  { startTime, endTime }: Omit<QuietHours, 'isEnabled'>,
): Date | undefined {
  const localTime = dayjs(now).tz(timeZone).format('HH:mm');
  const isAfterStart = localTime >= startTime;
  const isBeforeEnd = localTime < endTime;
  const spansMidnight = startTime > endTime;
  const isQuiet = spansMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
  if (!isQuiet) {
    return undefined;
  }

  const endDate = dayjs.utc(getLocalDate(now, timeZone)).add(isBeforeEnd ? 0 : 1, 'day');
  const end = dayjs.tz(`${endDate.format('YYYY-MM-DD')} ${endTime}`, timeZone).toDate();
  // When clocks go back, `endTime` occurs twice and its first occurrence can be over.
  return end > now ? end : addMilliseconds(now, MINUTE_MS);
}
