import { useTranslation } from 'react-i18next';
import type { CourseModuleSummary, CourseProgress } from '@/api/courses.api';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { findNextStep, isStepCompleted, listSteps, STEP_ICONS, type Step } from '../steps';

export interface CourseOutlineProps {
  modules: CourseModuleSummary[];
  /** Without it the steps have no state, as in an admin's preview. */
  progress?: CourseProgress;
  onOpenStep: (step: Step) => void;
}

interface StepRowProps extends Pick<CourseOutlineProps, 'progress' | 'onOpenStep'> {
  step: Step;
  isNext: boolean;
}

function StepRow({ step, progress, isNext, onOpenStep }: StepRowProps) {
  const { t } = useTranslation();
  const isCompleted = progress !== undefined && isStepCompleted(progress, step.id);
  const quizScore = progress?.quizScores.find(({ quizId }) => quizId === step.id);
  const unfinishedTone = quizScore ? 'warning' : 'accent';
  const captionParts =
    step.kind === 'quiz'
      ? [
          t('courses.questionCount', { count: step.questionCount }),
          quizScore &&
            t(quizScore.isPassed ? 'courses.outline.passed' : 'courses.outline.notPassed', {
              score: quizScore.score,
            }),
        ]
      : [t(`courses.lessonKinds.${step.kind}`), isCompleted && t('courses.outline.completed')];

  return (
    <ListRow
      icon={isCompleted ? 'checkmark' : STEP_ICONS[step.kind]}
      tone={isCompleted ? 'success' : unfinishedTone}
      title={step.title}
      subtitle={joinCaption(captionParts)}
      trailing={isNext ? <Chip tone="accent" label={t('courses.outline.upNext')} /> : undefined}
      onPress={() => onOpenStep(step)}
    />
  );
}

export function CourseOutline({ modules, progress, onOpenStep }: CourseOutlineProps) {
  const { t } = useTranslation();
  const allSteps = listSteps(modules);
  const nextStep = progress && findNextStep({ modules, progress });

  return (
    <Column gap="xl">
      {modules.map((module, index) => {
        const steps = allSteps.filter((step) => step.moduleId === module.id);
        return (
          <Column key={module.id}>
            <Column gap="none">
              <Row justify="space-between">
                <Text variant="overline" tone="accent">
                  {t('courses.outline.module', { number: index + 1 })}
                </Text>
                {progress && (
                  <Text variant="caption" tone="muted">
                    {t('courses.completedSteps', {
                      completedCount: steps.filter((step) => isStepCompleted(progress, step.id)).length,
                      count: steps.length,
                    })}
                  </Text>
                )}
              </Row>
              <Text role="heading" variant="section">
                {module.title}
              </Text>
            </Column>
            <RowGroup>
              {steps.map((step) => (
                <StepRow
                  key={step.id}
                  step={step}
                  progress={progress}
                  isNext={step.id === nextStep?.id}
                  onOpenStep={onOpenStep}
                />
              ))}
            </RowGroup>
          </Column>
        );
      })}
    </Column>
  );
}
