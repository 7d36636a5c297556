import type { Context } from '../../context.ts';
import { getLocalDate } from '../../lib/time.ts';
import { countReportedComments } from '../moderation/reports.repository.ts';
import { listDates } from './dates.ts';
import type { AdminTasks, DailyTotals, Overview } from './insights.schemas.ts';
import { getTaskCounts } from './tasks.repository.ts';
import {
  findActivityTotals,
  selectDailyTotals,
  selectMustReadTotals,
  selectTagReachTotals,
} from './totals.repository.ts';

const MUST_READ_TASK_COUNT = 3;

function sumField(days: DailyTotals[], field: 'issuedPoints' | 'spentPoints' | 'certificateCount'): number {
  return days.reduce((sum, day) => sum + day[field], 0);
}

export async function getOverview({ database, config, now }: Context, dayCount: number): Promise<Overview> {
  const dates = listDates(getLocalDate(now, config.COMPANY_TIME_ZONE), 2 * dayCount);
  const rowsByDate = new Map((await selectDailyTotals(database, dates)).map((row) => [row.date, row]));
  const allDays = dates.map(
    (date) =>
      rowsByDate.get(date) ?? {
        date,
        activeMemberCount: 0,
        issuedPoints: 0,
        spentPoints: 0,
        certificateCount: 0,
      },
  );
  const days = allDays.slice(dayCount);
  const activity = await findActivityTotals(database, dayCount);

  return {
    ...(activity ?? { computedAt: null, memberCount: 0, activeMemberCount: 0 }),
    certificateCount: sumField(days, 'certificateCount'),
    previousCertificateCount: sumField(allDays.slice(0, dayCount), 'certificateCount'),
    issuedPoints: sumField(days, 'issuedPoints'),
    spentPoints: sumField(days, 'spentPoints'),
    days,
    tags: await selectTagReachTotals(database, dayCount),
  };
}

export async function getAdminTasks({ database }: Context): Promise<AdminTasks> {
  const { hasTags, hasInvitedMembers, hasPublishedPost, ...counts } = await getTaskCounts(database);
  return {
    ...counts,
    setup: {
      hasTags: Boolean(hasTags),
      hasInvitedMembers: Boolean(hasInvitedMembers),
      hasPublishedPost: Boolean(hasPublishedPost),
    },
    reportedCommentCount: await countReportedComments(database),
    mustReads: await selectMustReadTotals(database, MUST_READ_TASK_COUNT),
  };
}
