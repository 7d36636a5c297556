import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizResult } from '@/api/courses.api';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { ScreenProps } from '@/lib/screen-types';
import { QuizSkeleton } from '../components/CourseSkeletons';
import { QuizForm } from '../components/QuizForm';
import { QuizResultView } from '../components/QuizResultView';
import { useCourse, useQuiz } from '../queries';
import { listSteps } from '../steps';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const { courseId, quizId } = route.params;
  const { t } = useTranslation();
  const courseQuery = useCourse(courseId);
  const quizQuery = useQuiz(quizId);
  const [result, setResult] = useState<QuizResult>();

  const { data: course } = courseQuery;
  const { data: quiz } = quizQuery;
  const title =
    listSteps(course?.modules ?? []).find(({ id }) => id === quizId)?.title ?? t('courses.quiz.title');
  const query = {
    data: course && quiz && { course, quiz },
    error: quizQuery.error ?? (course ? null : courseQuery.error),
    dataUpdatedAt: quizQuery.dataUpdatedAt,
    refetch: () => Promise.all([courseQuery.refetch(), quizQuery.refetch()]),
  };
  const staleness = { error: query.error, savedAt: query.dataUpdatedAt };

  return (
    <QueryScreen title={title} query={query} skeleton={<QuizSkeleton />}>
      {(data) =>
        result ? (
          <QuizResultView {...data} title={title} result={result} onRetry={() => setResult(undefined)} />
        ) : (
          <QuizForm {...data} title={title} staleness={staleness} onResult={setResult} />
        )
      }
    </QueryScreen>
  );
}
