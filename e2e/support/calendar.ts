import type { Locator, Page } from '@playwright/test';
import dayjs from 'dayjs';
import { expect, getButton } from './test';

/** Returns the grid's cell for a day such as "14 March". */
export function getDayCell(page: Page, dayAndMonth: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^\\w+day,? ${dayAndMonth}`) });
}

/** Pages forward from the current month to the month of `date` (YYYY-MM-DD), and selects that day. */
export async function selectDate(page: Page, date: string): Promise<void> {
  const monthCount = dayjs(date)
    .startOf('month')
    .diff(dayjs(getUtcDate(0)).startOf('month'), 'month');
  await expect(getButton(page, 'Next month')).toBeVisible();
  for (let index = 0; index < monthCount; index += 1) {
    await getButton(page, 'Next month').click();
  }
  await getDayCell(page, dayjs(date).format('D MMMM')).click();
}

/** Returns the date `dayOffset` days from today in UTC, the time zone of the tests' browser and server. */
export function getUtcDate(dayOffset: number): string {
  return dayjs()
    .add(dayOffset * 24, 'hour')
    .toISOString()
    .slice(0, 10);
}
