import { useTranslation } from 'react-i18next';
import type { Performance } from '@/api/courses.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { ListRow } from '@/components/ui/ListRow';
import { MetricCard } from '@/components/ui/MetricCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { PointEntryRow } from '@/features/points/components/PointEntryRow';
import { usePointEntries } from '@/features/points/queries';
import { formatNumber } from '@/lib/format';
import { radii } from '@/theme/tokens';
import { CertificateList } from '../components/CertificateList';
import { MetricBlocks } from '../components/CourseSkeletons';
import { PointsChart } from '../components/PointsChart';
import { usePerformance } from '../queries';

function PerformanceSkeleton() {
  return (
    <Skeleton>
      <MetricBlocks />
      <SkeletonBlock height={190} radius={radii.card} />
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={196} radius={radii.card} />
    </Skeleton>
  );
}

function PerformanceSummary({ performance }: { performance: Performance }) {
  const { t } = useTranslation();
  const { completedCourseCount, courseCount, averageQuizScore, quizCount } = performance;
  return (
    <>
      <Row align="stretch" isStackedForLargeText>
        <MetricCard
          icon="school"
          tone="success"
          label={t('courses.performance.coursesCompleted')}
          value={formatNumber(completedCourseCount)}
          caption={t('courses.performance.ofCourses', { count: courseCount })}
        />
        <MetricCard
          icon="checkmark-done"
          label={t('courses.performance.averageScore')}
          value={
            averageQuizScore === null
              ? t('courses.performance.noScore')
              : t('common.percent', { value: averageQuizScore })
          }
          caption={t('courses.performance.acrossQuizzes', { count: quizCount })}
        />
      </Row>
      <PointsChart pointsByMonth={performance.pointsByMonth} />
      <CertificateList certificates={performance.certificates} />
      <SectionHeader title={t('courses.performance.history')} />
    </>
  );
}

export function PerformanceScreen() {
  const { t } = useTranslation();
  const performanceQuery = usePerformance();
  const entriesQuery = usePointEntries();
  const title = t('courses.performance.title');
  const query = {
    ...performanceQuery,
    refetch: () => Promise.all([performanceQuery.refetch(), entriesQuery.refetch()]),
  };

  return (
    <QueryScreen title={title} query={query} skeleton={<PerformanceSkeleton />}>
      {(performance) => (
        <Screen header={<Header title={title} />}>
          <PagedList
            isGrouped
            query={entriesQuery}
            otherQueries={[performanceQuery]}
            header={<PerformanceSummary performance={performance} />}
            renderItem={(entry) => <PointEntryRow entry={entry} />}
            empty={
              <RowGroup>
                <ListRow
                  icon="sparkles"
                  tone="muted"
                  title={t('courses.performance.noHistory')}
                  subtitle={t('courses.performance.noHistoryHint')}
                />
              </RowGroup>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
