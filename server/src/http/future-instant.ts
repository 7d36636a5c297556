import { InvalidInputError } from './errors.ts';

export function assertFutureInstant(fieldName: string, instant: Date, now: Date): void {
  if (instant <= now) {
    throw new InvalidInputError(
      { [fieldName]: `${instant.toISOString()} is not after the current time ${now.toISOString()}` },
      'time_in_past',
    );
  }
}
