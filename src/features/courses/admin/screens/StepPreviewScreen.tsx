import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import type { ScreenProps } from '@/lib/screen-types';
import { LessonContent } from '../../components/LessonContent';
import { QuizQuestionCard } from '../../components/QuizQuestionCard';
import { listSteps } from '../../steps';
import { useOpenDraft } from '../draft/open-drafts';
import { buildPreviewCourse, calculateScore, getQuizPreviewId } from '../draft/preview';

function ScoreNotice({ score, passScore }: { score: number; passScore: number }) {
  const { t } = useTranslation();
  return score >= passScore ? (
    <Notice icon="checkmark-circle" tone="success" message={t('courseAdmin.preview.passed', { score })} />
  ) : (
    <Notice
      icon="close-circle"
      tone="warning"
      message={t('courseAdmin.preview.failed', { score, passScore })}
    />
  );
}

/** A lesson or a quiz of the draft. A quiz is scored on the phone as soon as every question has an answer. */
export function StepPreviewScreen({ route }: ScreenProps<'StepPreview'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { builderId, stepId } = route.params;
  const draft = useOpenDraft(builderId);
  const [choiceIndexesById, setChoiceIndexesById] = useState<Record<string, number>>({});
  if (!draft) {
    return null;
  }

  const { modules, passScore } = buildPreviewCourse(draft);
  const steps = listSteps(modules);
  const stepIndex = steps.findIndex(({ id }) => id === stepId);
  const nextStep = steps[stepIndex + 1];
  const module = modules.find(({ id }) => id === steps[stepIndex]?.moduleId);
  const lesson = module?.lessons.find(({ id }) => id === stepId);
  const questions = draft.fields.modules.find(({ id }) => getQuizPreviewId(id) === stepId)?.questions ?? [];
  const isAnswered = questions.length > 0 && questions.every(({ id }) => id in choiceIndexesById);

  function leaveStep() {
    navigation.dispatch(
      nextStep ? StackActions.replace('StepPreview', { builderId, stepId: nextStep.id }) : StackActions.pop(),
    );
  }

  return (
    <Screen
      header={<Header title={t('courseAdmin.preview.title')} />}
      footer={
        <>
          {isAnswered && (
            <ScoreNotice score={calculateScore(questions, choiceIndexesById)} passScore={passScore} />
          )}
          <Button label={t(nextStep ? 'courses.lesson.next' : 'courses.backToCourse')} onPress={leaveStep} />
        </>
      }
    >
      <ScrollContent>
        <Text variant="caption" tone="muted">
          {joinCaption([
            t('courses.lesson.position', { number: stepIndex + 1, total: steps.length }),
            module?.title,
          ])}
        </Text>
        {lesson && <LessonContent lesson={lesson} />}
        {questions.map((question, index) => (
          <QuizQuestionCard
            key={question.id}
            question={question}
            questionNumber={index + 1}
            selectedIndex={choiceIndexesById[question.id]}
            onSelect={(choiceIndex) =>
              setChoiceIndexesById({ ...choiceIndexesById, [question.id]: choiceIndex })
            }
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
