import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Course, StepResult } from '@/api/courses.api';
import { Header, HeaderButton } from '@/components/layout/Header';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StaleDataBanner, type StaleDataBannerProps } from '@/components/states/StaleDataBanner';
import { StateView } from '@/components/states/StateView';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { useIsOffline } from '@/lib/network';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { CourseProgressBar } from '../components/CourseProgressBar';
import { LessonSkeleton } from '../components/CourseSkeletons';
import { LessonContent } from '../components/LessonContent';
import { useCompleteLesson, useCourse } from '../queries';
import { findNextStep, isStepCompleted, listSteps } from '../steps';
import { useCourseNavigation } from '../use-course-navigation';

interface LessonProps {
  course: Course;
  lessonId: string;
}

function LessonActions({ course, lessonId }: LessonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { moveToStep, continueAfterStep } = useCourseNavigation(course);
  const completion = useCompleteLesson(course);
  const steps = listSteps(course.modules);
  const followingStep = steps[steps.findIndex((step) => step.id === lessonId) + 1];

  function handleCompleted(result: StepResult) {
    // `CourseCompletedScreen` shows the course's points itself.
    if (result.pointsDelta > 0 && !result.isCertificateNew) {
      showToast('points', t('common.pointsEarned', { count: result.pointsDelta }));
    }
    if (navigation.isFocused()) {
      continueAfterStep(lessonId, result);
    }
  }

  const moveLabel = t(followingStep ? 'courses.lesson.next' : 'courses.backToCourse');
  if (isStepCompleted(course.progress, lessonId)) {
    return <Button variant="secondary" label={moveLabel} onPress={() => moveToStep(followingStep)} />;
  }
  const isFinalStep = !course.certificate && !findNextStep(course, lessonId);
  return (
    <Row gap="sm">
      <Button
        isFlexible
        icon="checkmark"
        label={t(isFinalStep ? 'courses.lesson.completeCourse' : 'courses.lesson.complete')}
        isLoading={completion.isPending}
        onPress={() => completion.submitRequest(lessonId, { onSuccess: handleCompleted })}
      />
      {/* Offline a lesson cannot be completed, but the member can read on. */}
      {isOffline && (
        <HeaderButton icon="arrow-forward" label={moveLabel} onPress={() => moveToStep(followingStep)} />
      )}
    </Row>
  );
}

function LessonView({ course, lessonId, staleness }: LessonProps & { staleness: StaleDataBannerProps }) {
  const { t } = useTranslation();
  const { returnToCourse } = useCourseNavigation(course);
  const module = course.modules.find(({ lessons }) => lessons.some(({ id }) => id === lessonId));
  const lesson = module?.lessons.find(({ id }) => id === lessonId);
  const steps = listSteps(course.modules);
  const position = { number: steps.findIndex((step) => step.id === lessonId) + 1, total: steps.length };

  return (
    <Screen
      header={
        <Header title={course.title}>
          <HeaderButton icon="list" label={t('courses.lesson.outline')} onPress={returnToCourse} />
        </Header>
      }
      footer={lesson && <LessonActions course={course} lessonId={lessonId} />}
    >
      <ScrollContent gap="lg">
        {lesson ? (
          <>
            <StaleDataBanner {...staleness} />
            <Column gap="sm">
              <Row>
                <Text variant="caption" tone="muted" numberOfLines={2} style={{ flex: 1 }}>
                  {joinCaption([t('courses.lesson.position', position), module?.title])}
                </Text>
                {isStepCompleted(course.progress, lessonId) && (
                  <Chip icon="checkmark" tone="success" label={t('courses.outline.completed')} />
                )}
              </Row>
              <CourseProgressBar progress={course.progress} />
            </Column>
            <LessonContent lesson={lesson} youtubePoster={course.cover ?? undefined} />
          </>
        ) : (
          <StateView
            icon="eye-off"
            title={t('states.goneTitle')}
            message={t('courses.lesson.removed')}
            action={{ label: t('courses.backToCourse'), onPress: returnToCourse }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>) {
  const { courseId, lessonId } = route.params;
  const { t } = useTranslation();
  const courseQuery = useCourse(courseId);
  // A lesson that the saved copy lacks may be new, so it is not reported as removed before the server responds.
  const hasLesson = listSteps(courseQuery.data?.modules ?? []).some((step) => step.id === lessonId);
  const isAwaitingLesson = !hasLesson && (courseQuery.isFetching || courseQuery.error !== null);
  const query = isAwaitingLesson ? { ...courseQuery, data: undefined } : courseQuery;
  return (
    <QueryScreen title={t('courses.lesson.title')} query={query} skeleton={<LessonSkeleton />}>
      {(course) => (
        <LessonView
          course={course}
          lessonId={lessonId}
          staleness={{ error: query.error, savedAt: query.dataUpdatedAt }}
        />
      )}
    </QueryScreen>
  );
}
