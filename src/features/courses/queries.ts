import { useQuery, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isConnectionError } from '@/api/api-error';
import {
  completeLesson,
  getCertificate,
  getCourse,
  getCourseIds,
  getPerformance,
  getQuiz,
  listCourses,
  submitQuiz,
  type Course,
  type CourseSummary,
  type Quiz,
  type QuizSubmission,
  type StepResult,
} from '@/api/courses.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { mapPagedItems, usePagedQuery, type PagedData, type PagedQuery } from '@/api/use-paged-query';
import { POINTS_QUERY_KEY } from '@/features/shell/query-client';
import { useServices } from '@/services/services';
import {
  attachLocalImages,
  deleteOfflineCourse,
  getOfflineCourseIds,
  readOfflineCourse,
  readOfflineCourses,
} from './offline-courses';

export const courseKeys = {
  all: ['courses'] as const,
  list: ['courses', 'list'] as const,
  detail: (id: string) => ['courses', 'detail', id] as const,
  quiz: (id: string) => ['courses', 'quiz', id] as const,
  certificate: (id: string) => ['courses', 'certificate', id] as const,
  pruning: ['courses', 'pruning'] as const,
  offlineCopies: ['courses', 'offline'] as const,
  offlineList: ['courses', 'offline', 'list'] as const,
  offlineCopy: (id: string) => ['courses', 'offline', 'detail', id] as const,
  performance: [...POINTS_QUERY_KEY, 'performance'] as const,
};

/** The inverse of `courseKeys.detail`. */
export function findDetailCourseId([feature, scope, id]: QueryKey): string | undefined {
  return feature === 'courses' && scope === 'detail' && typeof id === 'string' ? id : undefined;
}

/** The member's courses. While they cannot be loaded, their offline copies are returned instead. */
export function useCourses(): PagedQuery<CourseSummary> {
  const { fileStore } = useServices();
  const query = usePagedQuery({ queryKey: courseKeys.list, getPage: listCourses });
  const { data: copies = [] } = useQuery({
    queryKey: courseKeys.offlineList,
    queryFn: () => readOfflineCourses(fileStore),
    enabled: !query.data && query.error !== null,
  });

  if (query.data || !copies[0]) {
    return query;
  }
  return {
    ...query,
    data: copies.map((copy) => attachLocalImages(copy.course, copy)),
    dataUpdatedAt: copies[0].savedAt,
  };
}

/** A course. Its offline copy is shown until the server answers, and whenever it does not. */
export function useCourse(id: string) {
  const { fileStore } = useServices();
  const { data, error, dataUpdatedAt, isStale, isFetching, refetch } = useQuery({
    queryKey: courseKeys.detail(id),
    queryFn: () => getCourse(id),
  });
  const { data: copy } = useQuery({
    queryKey: courseKeys.offlineCopy(id),
    queryFn: () => readOfflineCourse(fileStore, id),
  });
  const course = useMemo(() => (copy ? attachLocalImages(data ?? copy.course, copy) : data), [data, copy]);

  return {
    data: course,
    error,
    dataUpdatedAt: dataUpdatedAt || (copy?.savedAt ?? 0),
    isStale,
    isFetching,
    refetch,
    isAvailableOffline: copy?.hasAllImages ?? false,
  };
}

/** Deletes the offline copies of courses that the member may no longer see: at launch, on return and on reconnection. */
export function useOfflineCoursePruning() {
  const queryClient = useQueryClient();
  const { fileStore } = useServices();

  async function pruneOfflineCourses(): Promise<string[]> {
    // Read before the request, because a course that is opened during it may be newer than the response.
    const savedIds = getOfflineCourseIds();
    const visibleIds = savedIds.length > 0 ? (await getCourseIds()).courseIds : [];
    const hiddenIds = savedIds.filter((id) => !visibleIds.includes(id));
    for (const id of hiddenIds) {
      await deleteOfflineCourse(fileStore, id);
      void queryClient.resetQueries({ queryKey: courseKeys.offlineCopies });
      void queryClient.resetQueries({ queryKey: courseKeys.detail(id) });
      void queryClient.invalidateQueries({ queryKey: courseKeys.list });
    }
    return hiddenIds;
  }

  return useQuery({
    queryKey: courseKeys.pruning,
    queryFn: pruneOfflineCourses,
    refetchOnReconnect: 'always',
  });
}

function storeStepResult(
  queryClient: QueryClient,
  course: Course,
  { progress, certificate }: StepResult,
): void {
  const detailKey = courseKeys.detail(course.id);
  // A read that started before the write would restore the previous progress.
  void queryClient.cancelQueries({ queryKey: detailKey });
  if (!queryClient.setQueryData<Course>(detailKey, (data) => data && { ...data, progress, certificate })) {
    void queryClient.invalidateQueries({ queryKey: detailKey });
  }
  queryClient.setQueryData<PagedData<CourseSummary>>(courseKeys.list, (data) =>
    mapPagedItems(data, (item) => (item.id === course.id ? { ...item, progress, certificate } : item)),
  );
  // The order may have changed. The tab reloads when it is next shown.
  void queryClient.invalidateQueries({ queryKey: courseKeys.list, refetchType: 'none' });
}

/** An error response means that the screen shows an outdated course or quiz. */
function reloadAfterErrorResponse(queryClient: QueryClient, error: Error): void {
  if (!isConnectionError(error)) {
    void queryClient.invalidateQueries({ queryKey: courseKeys.all });
  }
}

export function useCompleteLesson(course: Course) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: completeLesson,
    meta: { isPointsToastHidden: true },
    onSuccess: (result) => storeStepResult(queryClient, course, result),
    onError: (error) => reloadAfterErrorResponse(queryClient, error),
  });
}

export function useQuiz(id: string) {
  // The remaining attempts change at midnight and on the member's other phones.
  return useQuery({ queryKey: courseKeys.quiz(id), queryFn: () => getQuiz(id), staleTime: 0 });
}

export function useSubmitQuiz(course: Course, quizId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (submission: QuizSubmission, idempotencyKey) =>
      submitQuiz(quizId, submission, idempotencyKey),
    meta: { isPointsToastHidden: true },
    onSuccess(result) {
      storeStepResult(queryClient, course, result);
      queryClient.setQueryData<Quiz>(
        courseKeys.quiz(quizId),
        (quiz) => quiz && { ...quiz, remainingAttemptCount: result.remainingAttemptCount },
      );
    },
    onError: (error) => reloadAfterErrorResponse(queryClient, error),
  });
}

export function useCertificate(id: string) {
  // A certificate never changes.
  return useQuery({
    queryKey: courseKeys.certificate(id),
    queryFn: () => getCertificate(id),
    staleTime: Infinity,
  });
}

export function usePerformance() {
  return useQuery({ queryKey: courseKeys.performance, queryFn: getPerformance });
}
