import dayjs from 'dayjs';
import type { Seeder } from './seeder.ts';

/** Returns the start of the hour `dayOffset` days from now, as an admin would pick it for a deadline. */
export function getFullHour(seeder: Seeder, dayOffset: number): Date {
  return dayjs(seeder.getInstant(dayOffset)).startOf('hour').toDate();
}
