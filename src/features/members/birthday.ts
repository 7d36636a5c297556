import dayjs from 'dayjs';
import { formatDateParts } from '@/lib/format';
import type { User } from '@/stores/session-store';

// A birthday has no year. This one has a 29 February.
const LEAP_YEAR = 2024;

export interface Birthday {
  day: number;
  /** 1 to 12. */
  month: number;
}

function createDate(month: number, day = 1): Date {
  return new Date(LEAP_YEAR, month - 1, day, 12);
}

export function getBirthday({ birthdayDay: day, birthdayMonth: month }: User): Birthday | null {
  return day && month ? { day, month } : null;
}

export function countDaysInMonth(month: number): number {
  return dayjs(createDate(month)).daysInMonth();
}

export function formatBirthday({ day, month }: Birthday): string {
  return formatDateParts(createDate(month, day), { day: 'numeric', month: 'long' });
}

export function formatMonth(month: number): string {
  return formatDateParts(createDate(month), { month: 'short' });
}
