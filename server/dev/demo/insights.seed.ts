import { crc32 } from 'node:zlib';
import { insertRows } from '../../src/database/sql.ts';
import { getLocalDate } from '../../src/lib/time.ts';
import { listDates } from '../../src/modules/insights/dates.ts';
import type { Seeder } from './seeder.ts';

const DAY_COUNT = 90;
const WEEKEND_DAYS = [0, 6];

/** Use of the app grows over the period and drops at weekends. */
function getActivePercent(date: string, dateIndex: number): number {
  const weekdayPercent = 45 + (40 * dateIndex) / DAY_COUNT;
  return WEEKEND_DAYS.includes(new Date(date).getUTCDay()) ? weekdayPercent / 2 : weekdayPercent;
}

export async function seedActiveDates(seeder: Seeder): Promise<void> {
  const { database, config, now } = seeder.createActorContext('lia');
  const dates = listDates(getLocalDate(now, config.COMPANY_TIME_ZONE), DAY_COUNT);
  const rows = seeder.getAudience([]).flatMap((username) => {
    const userId = seeder.createActorContext(username).actor.id;
    return dates
      .filter((date, dateIndex) => crc32(`${username}${dateIndex}`) % 100 < getActivePercent(date, dateIndex))
      .map((date) => ({ user_id: userId, date }));
  });
  await insertRows(database, 'active_dates', rows);
}
