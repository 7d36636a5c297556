import { addMilliseconds, DAY_MS } from '../../lib/time.ts';

/** Takes and returns a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return addMilliseconds(new Date(date), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns the `dayCount` dates that end with `lastDate`, oldest first. */
export function listDates(lastDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}
