import { useTranslation } from 'react-i18next';
import type { Course } from '@/api/courses.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/screen-types';
import { CourseOutline } from '../components/CourseOutline';
import { CourseOverview } from '../components/CourseOverview';
import { CourseSkeleton } from '../components/CourseSkeletons';
import { useCourse } from '../queries';
import { findNextStep } from '../steps';
import { useCourseNavigation, useOpenCertificate } from '../use-course-navigation';

function CourseActions({ course }: { course: Course }) {
  const { t } = useTranslation();
  const { openStep } = useCourseNavigation(course);
  const openCertificate = useOpenCertificate();
  const { certificate, progress } = course;
  const nextStep = findNextStep(course);

  return (
    <Row align="stretch" isStackedForLargeText>
      {certificate && (
        <Button
          isFlexible
          variant={nextStep ? 'secondary' : 'primary'}
          icon={nextStep ? undefined : 'ribbon'}
          label={t('courses.viewCertificate')}
          onPress={() => openCertificate(certificate)}
        />
      )}
      {nextStep && (
        <Button
          isFlexible
          icon="play"
          label={t(progress.status === 'not_started' ? 'courses.detail.start' : 'courses.detail.continue')}
          onPress={() => openStep(nextStep)}
        />
      )}
    </Row>
  );
}

function CourseDetails({ course, isAvailableOffline }: { course: Course; isAvailableOffline: boolean }) {
  const { t } = useTranslation();
  const { openStep } = useCourseNavigation(course);
  return (
    <Column gap="xl">
      <CourseOverview course={course} />
      <CourseOutline modules={course.modules} progress={course.progress} onOpenStep={openStep} />
      {isAvailableOffline && (
        <Row gap="sm" justify="center">
          <Icon name="cloud-done-outline" size={16} tone="muted" />
          <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
            {t('courses.detail.availableOffline')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const { t } = useTranslation();
  const query = useCourse(route.params.courseId);
  const shownCourse = getShownData(query);

  return (
    <Screen
      header={<Header title={t('courses.detail.title')} />}
      footer={shownCourse && <CourseActions course={shownCourse} />}
    >
      <ScrollContent queries={[query]}>
        <QueryState query={query} skeleton={<CourseSkeleton />}>
          {(course) => <CourseDetails course={course} isAvailableOffline={query.isAvailableOffline} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
