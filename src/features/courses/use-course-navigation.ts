import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Certificate, CourseSummary, StepResult } from '@/api/courses.api';
import { courseKeys } from './queries';
import { findNextStep, type Step } from './steps';

export function useCourseNavigation({ id: courseId, modules }: Pick<CourseSummary, 'id' | 'modules'>) {
  const navigation = useNavigation();

  function getStepRoute({ id, kind }: Step) {
    return kind === 'quiz'
      ? { name: 'Quiz', params: { courseId, quizId: id } }
      : { name: 'Lesson', params: { courseId, lessonId: id } };
  }

  function openStep(step: Step) {
    const { name, params } = getStepRoute(step);
    // `push` would open the step twice after a double tap.
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  /** Replaces the current screen when the course was not opened through its outline. */
  function returnToCourse() {
    navigation.dispatch(StackActions.popTo('Course', { courseId }));
  }

  /** Steps replace each other, so that going back leaves the sequence at once. */
  function moveToStep(step: Step | undefined) {
    if (step) {
      const { name, params } = getStepRoute(step);
      navigation.dispatch(StackActions.replace(name, params));
    } else {
      returnToCourse();
    }
  }

  function continueAfterStep(stepId: string, { progress, isCertificateNew, pointsDelta }: StepResult) {
    if (isCertificateNew) {
      navigation.dispatch(StackActions.replace('CourseCompleted', { courseId, earnedPoints: pointsDelta }));
    } else {
      moveToStep(findNextStep({ modules, progress }, stepId));
    }
  }

  return { openStep, moveToStep, continueAfterStep, returnToCourse };
}

/** The certificate is passed to its screen through the cache, so it opens at once and offline. */
export function useOpenCertificate() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function openCertificate(certificate: Certificate, { isReplacing = false } = {}) {
    queryClient.setQueryData(courseKeys.certificate(certificate.id), certificate);
    const params = { certificateId: certificate.id };
    navigation.dispatch(
      isReplacing
        ? StackActions.replace('Certificate', params)
        : CommonActions.navigate('Certificate', params),
    );
  };
}
