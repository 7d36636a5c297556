import { useTranslation } from 'react-i18next';
import type { Course, Quiz, QuizResult } from '@/api/courses.api';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StaleDataBanner, type StaleDataBannerProps } from '@/components/states/StaleDataBanner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSubmitQuiz } from '../queries';
import { useQuizAnswers } from '../use-quiz-answers';
import { QuizQuestionCard } from './QuizQuestionCard';

export interface QuizFormProps {
  title: string;
  course: Course;
  quiz: Quiz;
  staleness: StaleDataBannerProps;
  onResult: (result: QuizResult) => void;
}

export function QuizForm({ title, course, quiz, staleness, onResult }: QuizFormProps) {
  const { t } = useTranslation();
  const { questions, passScore, remainingAttemptCount } = quiz;
  const { answers, getChoiceIndex, selectChoice } = useQuizAnswers(questions);
  const submission = useSubmitQuiz(course, quiz.id);
  const isLocked = remainingAttemptCount === 0;
  useDiscardGuard(answers.length > 0 && !isLocked, {
    title: t('courses.quiz.leaveTitle'),
    message: t('courses.quiz.leaveMessage'),
    confirmLabel: t('courses.quiz.leave'),
    cancelLabel: t('courses.quiz.stay'),
  });

  const unansweredCount = questions.length - answers.length;
  const earlierScore = course.progress.quizScores.find(({ quizId }) => quizId === quiz.id);
  const answeredText = t('courses.quiz.answered', {
    answeredCount: answers.length,
    questionCount: questions.length,
  });

  const footer = (
    <>
      {isLocked && <Notice icon="time" tone="warning" message={t('courses.quiz.tryTomorrow')} />}
      <Button
        label={
          unansweredCount > 0 && !isLocked
            ? t('courses.quiz.answerMore', { count: unansweredCount })
            : t('courses.quiz.submit')
        }
        isDisabled={isLocked || unansweredCount > 0}
        isLoading={submission.isPending}
        onPress={() =>
          submission.submitRequest(
            { answers, expectedQuestionsHash: quiz.questionsHash },
            { onSuccess: onResult },
          )
        }
      />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <ScrollContent>
        <StaleDataBanner {...staleness} />
        <Column>
          <Row isWrapping gap="sm" justify="space-between">
            <Text variant="caption" tone="muted">
              {answeredText}
            </Text>
            <Row isWrapping gap="sm" style={{ flexShrink: 1 }}>
              <Chip tone="accent" label={t('courses.quiz.passMark', { score: passScore })} />
              <Chip
                tone={remainingAttemptCount > 1 ? 'secondary' : 'warning'}
                label={t('courses.quiz.triesLeft', { count: remainingAttemptCount })}
              />
            </Row>
          </Row>
          <ProgressBar label={answeredText} percent={(100 * answers.length) / questions.length} />
        </Column>
        {earlierScore?.isPassed && (
          <Notice
            icon="checkmark-circle"
            tone="success"
            message={t('courses.quiz.alreadyPassed', { score: earlierScore.score })}
          />
        )}
        {questions.map((question, index) => (
          <QuizQuestionCard
            key={question.id}
            question={question}
            questionNumber={index + 1}
            selectedIndex={getChoiceIndex(question)}
            isDisabled={isLocked || submission.isPending}
            onSelect={(choiceIndex) => selectChoice(question, choiceIndex)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
