import { useTranslation } from 'react-i18next';
import type { CourseReport, ReportState } from '@/api/admin-courses.api';
import { FilterChips } from '@/components/ui/FilterChips';
import { MetricCard } from '@/components/ui/MetricCard';
import { Row } from '@/components/ui/Stack';
import { formatNumber } from '@/lib/format';

export function ReportMetrics({ report }: { report: CourseReport }) {
  const { t } = useTranslation();
  const { memberCount, completedCount, overdueCount, dueDayCount } = report;
  // Rounded down, so that 100% means that everyone has finished.
  const percent = memberCount > 0 ? Math.floor((completedCount * 100) / memberCount) : 0;
  return (
    <Row align="stretch" isStackedForLargeText>
      <MetricCard
        icon="ribbon"
        tone="success"
        label={t('courseAdmin.report.states.completed')}
        value={t('common.percent', { value: percent })}
        caption={t('courseAdmin.report.finishedOf', { finishedCount: completedCount, count: memberCount })}
      />
      <MetricCard
        icon="alarm"
        tone={overdueCount > 0 ? 'danger' : 'accent'}
        label={t('courseAdmin.report.states.overdue')}
        value={formatNumber(overdueCount)}
        caption={
          dueDayCount ? t('courseAdmin.dueDays', { count: dueDayCount }) : t('courseAdmin.report.noDueDate')
        }
      />
    </Row>
  );
}

export interface ReportStateFilterProps {
  report: CourseReport;
  value: ReportState | undefined;
  onChange: (state: ReportState | undefined) => void;
}

export function ReportStateFilter({ report, value, onChange }: ReportStateFilterProps) {
  const { t } = useTranslation();
  const formatLabel = (state: string, count: number) => t('courseAdmin.report.stateCount', { state, count });
  const stateCounts: { state: ReportState; count: number }[] = [
    { state: 'not_started', count: report.notStartedCount },
    { state: 'in_progress', count: report.inProgressCount },
    { state: 'overdue', count: report.overdueCount },
    { state: 'completed', count: report.completedCount },
  ];
  return (
    <FilterChips
      label={t('courseAdmin.report.filterByState')}
      unfilteredLabel={formatLabel(t('courseAdmin.report.allStates'), report.memberCount)}
      options={stateCounts.map(({ state, count }) => ({
        value: state,
        label: formatLabel(t(`courseAdmin.report.states.${state}`), count),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
