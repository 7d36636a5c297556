import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportFilter } from '@/api/admin-courses.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { StateView } from '@/components/states/StateView';
import { Text } from '@/components/ui/Text';
import { ExportButton } from '@/features/exports/components/ExportButton';
import type { ScreenProps } from '@/lib/screen-types';
import { ReportSkeleton } from '../../components/CourseSkeletons';
import { ReportMemberRow } from '../components/ReportMemberRow';
import { ReportMetrics, ReportStateFilter } from '../components/ReportSummary';
import { ReportTagFilter } from '../components/ReportTagFilter';
import { useCourseReport, useReportMembers } from '../queries';

export function CourseReportScreen({ route }: ScreenProps<'CourseReport'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const [filter, setFilter] = useState<ReportFilter>({});
  const courseQuery = useCourseReport(courseId, undefined);
  const countsQuery = useCourseReport(courseId, filter.tagId);
  const membersQuery = useReportMembers(courseId, filter);
  const counts = countsQuery.data;
  const isFiltered = Boolean(filter.tagId ?? filter.state);
  const title = t('courseAdmin.report.title');

  const tagFilter = (
    <ReportTagFilter tagId={filter.tagId} onChange={(tagId) => setFilter({ ...filter, tagId })} />
  );
  const emptyState = (
    <StateView
      icon="people"
      title={t('courseAdmin.report.emptyTitle')}
      message={t(isFiltered ? 'courseAdmin.report.noMatchMessage' : 'courseAdmin.report.emptyMessage')}
      action={
        isFiltered ? { label: t('courseAdmin.report.clearFilters'), onPress: () => setFilter({}) } : undefined
      }
    />
  );

  return (
    <QueryScreen title={title} query={courseQuery} skeleton={<ReportSkeleton />}>
      {(course) => (
        <Screen
          header={
            <Header title={title}>
              <ExportButton source={{ kind: 'course_report', courseId, filters: filter }} />
            </Header>
          }
        >
          <PagedList
            isGrouped
            query={membersQuery}
            otherQueries={[countsQuery]}
            header={
              <>
                <Text role="heading" variant="title">
                  {course.title}
                </Text>
                {tagFilter}
                {counts ? (
                  <>
                    <ReportMetrics report={counts} />
                    <ReportStateFilter
                      report={counts}
                      value={filter.state}
                      onChange={(state) => setFilter({ ...filter, state })}
                    />
                  </>
                ) : (
                  // When both requests fail, the list below already shows the error.
                  !membersQuery.error && (
                    <QueryState query={countsQuery} skeleton={<RowsSkeleton rowCount={3} />}>
                      {() => null}
                    </QueryState>
                  )
                )}
              </>
            }
            empty={emptyState}
            renderItem={(member) => (
              <ReportMemberRow key={member.id} member={member} quizzes={course.quizzes} />
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
