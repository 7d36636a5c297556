import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { addMilliseconds, DAY_MS, getLocalDate } from '../../lib/time.ts';
import { deleteActiveDatesBefore } from './active-dates.repository.ts';
import {
  countActiveMembers,
  countActiveMembersByDate,
  countCertificatesByQuarterHour,
  countReachedMembersByTag,
  countUnconfirmedMembers,
  sumPointsByDate,
} from './counts.repository.ts';
import { addDays, listDates } from './dates.ts';
import { PERIOD_DAY_COUNTS, type DailyTotals } from './insights.schemas.ts';
import {
  findLastTotalsDate,
  replaceDailyTotals,
  replaceMustReadTotals,
  replacePeriodTotals,
  type PeriodTotals,
} from './totals.repository.ts';

const LONGEST_PERIOD_DAY_COUNT = Math.max(...PERIOD_DAY_COUNTS);
// The longest period is compared with the one before it.
const HISTORY_DAY_COUNT = 2 * LONGEST_PERIOD_DAY_COUNT;
// Points count on the member's own date, which can be this many days behind the company's.
const LATE_ENTRY_DAY_COUNT = 2;
const MUST_READ_POST_COUNT = 10;

function getFirstPeriodDate({ config, now }: Context, dayCount: number): string {
  return addDays(getLocalDate(now, config.COMPANY_TIME_ZONE), 1 - dayCount);
}

/** Computes the totals of every date that may have changed since the last run. */
async function computeDailyTotals({ database, config, now }: Context): Promise<DailyTotals[]> {
  const today = getLocalDate(now, config.COMPANY_TIME_ZONE);
  const lastDate = await findLastTotalsDate(database, today);
  const dates = listDates(today, HISTORY_DAY_COUNT).filter(
    (date) => lastDate === null || date >= addDays(lastDate, -LATE_ENTRY_DAY_COUNT),
  );

  const activityRows = await countActiveMembersByDate(database, dates);
  const pointRows = await sumPointsByDate(database, dates);
  const since = addMilliseconds(now, -(dates.length + 1) * DAY_MS);
  const certificateCountsByDate = new Map<string, number>();
  for (const { issuedAt, certificateCount } of await countCertificatesByQuarterHour(database, since)) {
    const date = getLocalDate(issuedAt, config.COMPANY_TIME_ZONE);
    certificateCountsByDate.set(date, (certificateCountsByDate.get(date) ?? 0) + certificateCount);
  }

  return dates.map((date) => ({
    ...(pointRows.find((row) => row.date === date) ?? { date, issuedPoints: 0, spentPoints: 0 }),
    activeMemberCount: activityRows.find((row) => row.date === date)?.activeMemberCount ?? 0,
    certificateCount: certificateCountsByDate.get(date) ?? 0,
  }));
}

async function computePeriodTotals(context: Context): Promise<PeriodTotals[]> {
  const { database, now } = context;
  const periods = [];
  for (const dayCount of PERIOD_DAY_COUNTS) {
    const since = addMilliseconds(now, -dayCount * DAY_MS);
    const activityCounts = await countActiveMembers(database, getFirstPeriodDate(context, dayCount));
    periods.push({ dayCount, ...activityCounts, tags: await countReachedMembersByTag(database, since) });
  }
  return periods;
}

export async function updateTotals(context: Context): Promise<void> {
  const days = await computeDailyTotals(context);
  const periods = await computePeriodTotals(context);
  const mustReads = await countUnconfirmedMembers(context.database, MUST_READ_POST_COUNT);

  await runTransaction(context, async ({ database, now }) => {
    await replacePeriodTotals(database, periods, now);
    await replaceDailyTotals(database, days);
    await replaceMustReadTotals(database, mustReads);
  });
  await deleteActiveDatesBefore(context.database, getFirstPeriodDate(context, LONGEST_PERIOD_DAY_COUNT));
}
