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

  /** Takes the current screen's place when the course was not opened through its outline. */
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

/** The certificate is handed to its screen through the cache, so it opens at once and offline. */
export function useOpenCertificate() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function openCertificate(certificate: Certificate, actionName: 'push' | 'replace' = 'push') {
    queryClient.setQueryData(courseKeys.certificate(certificate.id), certificate);
    navigation.dispatch(StackActions[actionName]('Certificate', { certificateId: certificate.id }));
  };
}
