import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { Course, Quiz, QuizResult } from '@/api/courses.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { findNextStep, isStepCompleted, listSteps } from '../steps';
import { useCourseNavigation } from '../use-course-navigation';
import { ScoreRing } from './ScoreRing';

export interface QuizResultViewProps {
  title: string;
  course: Course;
  quiz: Quiz;
  result: QuizResult;
  onRetry: () => void;
}

function getResultMessage(t: TFunction, { course, quiz, result }: QuizResultViewProps): string {
  const { isPassed, isCertificateNew, remainingAttemptCount, progress } = result;
  if (isCertificateNew) {
    return t('courses.quiz.passedCourseMessage');
  }
  if (isPassed) {
    const nextStep = findNextStep({ ...course, progress }, quiz.id);
    return nextStep
      ? t('courses.quiz.passedNextMessage', { title: nextStep.title })
      : t('courses.quiz.passedMessage');
  }
  if (isStepCompleted(progress, quiz.id)) {
    return t('courses.quiz.earlierPassMessage');
  }
  return t(remainingAttemptCount > 0 ? 'courses.quiz.failedMessage' : 'courses.quiz.tryTomorrow');
}

function ResultActions({ course, quiz, result, onRetry }: QuizResultViewProps) {
  const { t } = useTranslation();
  const { continueAfterStep, moveToStep } = useCourseNavigation(course);
  if (isStepCompleted(result.progress, quiz.id)) {
    return <Button label={t('courses.quiz.continue')} onPress={() => continueAfterStep(quiz.id, result)} />;
  }

  const module = course.modules.find((candidate) => candidate.quiz?.id === quiz.id);
  const firstLesson = listSteps(course.modules).find(({ id }) => id === module?.lessons[0]?.id);
  return (
    <Row align="stretch" isStackedForLargeText>
      <Button
        isFlexible
        variant="secondary"
        label={t('courses.quiz.reviewLessons')}
        onPress={() => moveToStep(firstLesson)}
      />
      {result.remainingAttemptCount > 0 && (
        <Button isFlexible label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </Row>
  );
}

export function QuizResultView(props: QuizResultViewProps) {
  const { t } = useTranslation();
  const { title, quiz, result } = props;
  const { score, isPassed, remainingAttemptCount, progress } = result;
  const outcome = t(isPassed ? 'courses.quiz.passed' : 'courses.quiz.failed');
  const bestScore = progress.quizScores.find(({ quizId }) => quizId === quiz.id)?.score ?? score;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinCaption([outcome, t('common.percent', { value: score })]));
  }, [outcome, score, t]);

  return (
    <Screen header={<Header title={title} />} footer={<ResultActions {...props} />}>
      <ScrollContent>
        <Column align="center" justify="center" gap="xl" style={styles.content}>
          <ScoreRing score={score} tone={isPassed ? 'success' : 'warning'} />
          <Column gap="sm" style={styles.text}>
            <Text role="heading" variant="title" tone={isPassed ? 'success' : 'text'} isCentered>
              {outcome}
            </Text>
            <Text tone="secondary" isCentered>
              {getResultMessage(t, props)}
            </Text>
          </Column>
          <Row isWrapping gap="sm" justify="center">
            <Chip tone="accent" label={t('courses.quiz.passMark', { score: quiz.passScore })} />
            {bestScore > score && <Chip label={t('courses.quiz.bestScore', { score: bestScore })} />}
            {!isStepCompleted(progress, quiz.id) && (
              <Chip label={t('courses.quiz.triesLeft', { count: remainingAttemptCount })} />
            )}
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.lg },
  text: { maxWidth: 290 },
});
