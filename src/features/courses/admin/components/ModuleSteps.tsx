import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { STEP_ICONS } from '../../steps';
import type { DraftLesson, DraftModule } from '../draft/draft';
import { moveLesson } from '../draft/list-edits';
import { updateModules } from '../draft/open-drafts';
import { findLessonProblems, findQuestionProblems } from '../draft/problems';
import { MoveButtons } from './Reorder';

export interface ModuleStepsProps {
  builderId: string;
  module: DraftModule;
  moduleNumber: number;
  /** Whether the previous module exists and can receive this module's first lesson. */
  canMoveToPreviousModule: boolean;
  /** Whether the next module exists and can receive this module's last lesson. */
  canMoveToNextModule: boolean;
  isReordering: boolean;
}

export function ModuleSteps({
  builderId,
  module: { id: moduleId, lessons, questions },
  moduleNumber,
  canMoveToPreviousModule,
  canMoveToNextModule,
  isReordering,
}: ModuleStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasQuizProblem = questions.some((question) => findQuestionProblems(question).length > 0);

  function renderLesson(lesson: DraftLesson, index: number) {
    const title = lesson.title.trim() || t('courseAdmin.untitledLesson');
    const [problem] = findLessonProblems(lesson);
    const openEditor = () =>
      navigation.navigate('LessonEditor', { builderId, moduleId, lessonId: lesson.id });
    return (
      <Fragment key={lesson.id}>
        {index > 0 && <Divider inset={spacing.lg} />}
        <ListRow
          icon={problem ? 'alert' : STEP_ICONS[lesson.kind]}
          tone={problem ? 'warning' : 'accent'}
          title={title}
          subtitle={joinCaption([t(`courses.lessonKinds.${lesson.kind}`), problem?.message])}
          onPress={isReordering ? undefined : openEditor}
          action={
            isReordering && (
              <MoveButtons
                name={title}
                canMoveUp={index > 0 || canMoveToPreviousModule}
                canMoveDown={index < lessons.length - 1 || canMoveToNextModule}
                onMove={(offset) =>
                  updateModules(builderId, (modules) => moveLesson(modules, lesson.id, offset))
                }
              />
            )
          }
        />
      </Fragment>
    );
  }

  return (
    <>
      {lessons.map(renderLesson)}
      {questions.length > 0 && lessons.length > 0 && <Divider inset={spacing.lg} />}
      {questions.length > 0 && (
        <ListRow
          icon={hasQuizProblem ? 'alert' : STEP_ICONS.quiz}
          tone={hasQuizProblem ? 'warning' : 'accent'}
          title={t('courses.outline.quiz', { number: moduleNumber })}
          subtitle={joinCaption([
            t('courses.questionCount', { count: questions.length }),
            hasQuizProblem && t('courseAdmin.needsWork'),
          ])}
          onPress={
            isReordering ? undefined : () => navigation.navigate('QuizEditor', { builderId, moduleId })
          }
        />
      )}
    </>
  );
}
