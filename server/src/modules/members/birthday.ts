// A birthday has no year, so February has 29 days.
const DAY_COUNTS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export function isValidBirthday({ day, month }: { day: number; month: number }): boolean {
  return day >= 1 && day <= (DAY_COUNTS_BY_MONTH[month - 1] ?? 0);
}
