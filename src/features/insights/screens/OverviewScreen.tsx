import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_DAY_COUNTS, type AdminTasks, type PeriodDayCount } from '@/api/insights.api';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { FirstSteps, WelcomeCard } from '../components/FirstSteps';
import { DailyCharts, KeyFigures } from '../components/OverviewFigures';
import { FiguresSkeleton, OverviewSkeleton } from '../components/OverviewSkeleton';
import { QuickActions } from '../components/QuickActions';
import { TaskList } from '../components/TaskList';
import { useAdminTasks, useOverview } from '../queries';

export function OverviewScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<PeriodDayCount>('30');
  const tasksQuery = useAdminTasks();
  const overviewQuery = useOverview(dayCount);
  const periodOptions = PERIOD_DAY_COUNTS.map((value) => ({
    value,
    label: t('insights.period', { count: Number(value) }),
  }));
  // Shown twice, because the charts are more than a screen below the key figures.
  const periodControl = <SegmentedControl options={periodOptions} value={dayCount} onChange={setDayCount} />;

  function renderContent(tasks: AdminTasks) {
    if (!tasks.setup.hasPublishedPost) {
      return (
        <>
          <WelcomeCard />
          <FirstSteps setup={tasks.setup} />
          <TaskList tasks={tasks} isHiddenWhenEmpty />
        </>
      );
    }
    const overview = getShownData(overviewQuery);
    const isOutdated = overviewQuery.isPlaceholderData;
    // One banner is enough when both requests have failed.
    const figuresError = tasksQuery.error && overview ? null : overviewQuery.error;
    return (
      <>
        {!tasks.setup.hasInvitedMembers && <FirstSteps setup={tasks.setup} />}
        {periodControl}
        <QueryState query={{ ...overviewQuery, error: figuresError }} skeleton={<FiguresSkeleton />}>
          {(data) => <KeyFigures overview={data} isOutdated={isOutdated} />}
        </QueryState>
        <TaskList tasks={tasks} />
        <QuickActions />
        {overview?.computedAt && (
          <>
            <SectionHeader title={t('insights.trends')} />
            {periodControl}
            <DailyCharts overview={overview} isOutdated={isOutdated} />
          </>
        )}
      </>
    );
  }

  return (
    <Screen header={<AdminHeader title={t('shell.adminSections.AdminOverview')} />}>
      <ScrollContent queries={[tasksQuery, overviewQuery]}>
        <QueryState query={tasksQuery} skeleton={<OverviewSkeleton />}>
          {renderContent}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
