import dayjs from 'dayjs';
import { t } from 'i18next';
import type { CourseSummary } from '@/api/courses.api';
import { countDaysFromToday, formatDate } from '@/lib/format';

const URGENT_DAY_COUNT = 3;
const RELATIVE_DAY_COUNT = 14;

interface DueStatus {
  dueAt: string;
  label: string;
  tone: 'danger' | 'warning' | 'secondary';
  isOverdue: boolean;
}

function formatDueDate(dueAt: string, dayCount: number): string {
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'courses.status.dueToday' : 'courses.status.dueTomorrow');
  }
  return dayCount <= RELATIVE_DAY_COUNT
    ? t('courses.status.dueInDays', { count: dayCount })
    : t('courses.status.dueOn', { date: formatDate(dueAt) });
}

/** Returns undefined for a course that has no due date or is completed. */
export function getDueStatus({
  dueAt,
  progress,
}: Pick<CourseSummary, 'dueAt' | 'progress'>): DueStatus | undefined {
  if (!dueAt || progress.status === 'completed') {
    return undefined;
  }
  if (dayjs().isAfter(dueAt)) {
    return { dueAt, label: t('courses.status.overdue'), tone: 'danger', isOverdue: true };
  }
  const dayCount = countDaysFromToday(dueAt);
  const tone = dayCount <= URGENT_DAY_COUNT ? 'warning' : 'secondary';
  return { dueAt, label: formatDueDate(dueAt, dayCount), tone, isOverdue: false };
}
