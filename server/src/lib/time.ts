export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing a formatter costs about 50 times as much as using one.
const dateFormattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Returns the calendar date of `instant` in `timeZone` as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  let formatter = dateFormattersByTimeZone.get(timeZone);
  if (!formatter) {
    // The Swedish short date format is ISO 8601.
    formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });
    dateFormattersByTimeZone.set(timeZone, formatter);
  }
  return formatter.format(instant);
}
