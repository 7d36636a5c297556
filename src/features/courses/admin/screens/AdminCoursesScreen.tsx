import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { CourseListSkeleton } from '../../components/CourseSkeletons';
import { AdminCourseCard } from '../components/AdminCourseCard';
import { StoredDraftList } from '../components/StoredDraftList';
import { useAdminCourses } from '../queries';
import { useCourseActions } from '../use-course-actions';

const FILTERS = ['all', 'published', 'draft', 'archived'] as const;

export function AdminCoursesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const coursesQuery = useAdminCourses(filter === 'all' ? undefined : filter);
  const actions = useCourseActions();

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminCourses')} />}
      footer={
        <Button
          icon="add"
          label={t('courseAdmin.list.newCourse')}
          onPress={() => navigation.navigate('CourseBuilder')}
        />
      }
    >
      <PagedList
        query={coursesQuery}
        skeleton={<CourseListSkeleton />}
        header={
          <>
            <StoredDraftList />
            <RowGroup>
              <ListRow
                icon="ribbon"
                tone="points"
                title={t('courseAdmin.lookup.title')}
                onPress={() => navigation.navigate('CertificateLookup')}
              />
            </RowGroup>
            <SegmentedControl
              options={FILTERS.map((value) => ({ value, label: t(`courseAdmin.list.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={{
          icon: 'school',
          title: t(`courseAdmin.list.empty.${filter}.title`),
          message: t(`courseAdmin.list.empty.${filter}.message`),
        }}
        renderItem={(course) => <AdminCourseCard course={course} actions={actions} />}
      />
    </Screen>
  );
}
