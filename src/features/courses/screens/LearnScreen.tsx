import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/features/shell/components/MainHeader';
import { useCurrentUser } from '@/stores/current-user';
import { CourseCard } from '../components/CourseCard';
import { CourseSkeleton } from '../components/CourseSkeletons';
import { CurrentCourseCard } from '../components/CurrentCourseCard';
import { useCourses, useOfflineCoursePruning } from '../queries';
import { findCurrentCourse, findNextStep } from '../steps';

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role !== 'member';
  const query = useCourses();
  const pruningQuery = useOfflineCoursePruning();

  const courses = query.data ?? [];
  const currentCourse = findCurrentCourse(courses);
  const nextStep = currentCourse && findNextStep(currentCourse);
  const performanceAction = {
    label: t('courses.performance.title'),
    onPress: () => navigation.navigate('Performance'),
  };
  const newCourseAction = {
    label: t('courseAdmin.list.newCourse'),
    onPress: () => navigation.navigate('CourseBuilder'),
  };

  return (
    <Screen header={<TabHeader title={t('shell.tabs.Learn')} />}>
      <PagedList
        query={query}
        otherQueries={[pruningQuery]}
        skeleton={<CourseSkeleton />}
        header={
          courses.length > 0 && (
            <>
              {currentCourse && nextStep && <CurrentCourseCard course={currentCourse} nextStep={nextStep} />}
              <SectionHeader title={t('courses.list.yourCourses')} action={performanceAction} />
            </>
          )
        }
        renderItem={(course) => <CourseCard course={course} />}
        empty={{
          icon: 'school',
          title: t('courses.list.emptyTitle'),
          message: t('courses.list.emptyMessage'),
          action: isAdmin ? newCourseAction : performanceAction,
        }}
      />
    </Screen>
  );
}
