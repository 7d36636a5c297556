import dayjs from 'dayjs';
import type { ActorContext } from '../../context.ts';
import { getLocalDate } from '../../lib/time.ts';
import { selectUserCertificates } from './certificates.repository.ts';
import { presentCertificate } from './certificates.service.ts';
import { selectVisibleCourseIds } from './courses.repository.ts';
import { getQuizTotals, sumEarnedPointsByMonth } from './performance.repository.ts';
import type { Performance } from './performance.schemas.ts';

const MONTH_COUNT = 6;

async function getPointsByMonth({
  database,
  actor,
  now,
}: ActorContext): Promise<Performance['pointsByMonth']> {
  const firstMonth = dayjs(getLocalDate(now, actor.timeZone))
    .startOf('month')
    .subtract(MONTH_COUNT - 1, 'month');
  const rows = await sumEarnedPointsByMonth(database, actor.id, firstMonth.format('YYYY-MM-DD'));
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = firstMonth.add(index, 'month').format('YYYY-MM');
    return { month, points: rows.find((row) => row.month === month)?.points ?? 0 };
  });
}

export async function getPerformance(context: ActorContext): Promise<Performance> {
  const { database, actor } = context;
  const certificates = await selectUserCertificates(database, actor.id);
  const completedCourseIds = new Set(certificates.map((certificate) => certificate.courseId));
  const visibleCourseIds = await selectVisibleCourseIds(database, actor);
  return {
    completedCourseCount: certificates.length,
    courseCount: certificates.length + visibleCourseIds.filter((id) => !completedCourseIds.has(id)).length,
    ...(await getQuizTotals(database, actor.id)),
    pointsByMonth: await getPointsByMonth(context),
    certificates: certificates.map((certificate) => presentCertificate(context, certificate)),
  };
}
