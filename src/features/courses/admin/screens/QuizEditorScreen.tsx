import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateView } from '@/components/states/StateView';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ScreenProps } from '@/lib/screen-types';
import { MoveButtons, ReorderHeader } from '../components/Reorder';
import { confirmRemoval } from '../confirmations';
import type { DraftQuestion } from '../draft/draft';
import { moveItem } from '../draft/list-edits';
import { addQuestion, updateModule, useDraftModule } from '../draft/open-drafts';
import { findQuestionProblems } from '../draft/problems';

export function QuizEditorScreen({ route: { params: address } }: ScreenProps<'QuizEditor'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { module, moduleNumber } = useDraftModule(address);
  const questions = module?.questions ?? [];
  const [isReordering, setIsReordering] = useState(false);

  async function deleteQuiz() {
    if (await confirmRemoval(address.builderId, 'quiz')) {
      navigation.goBack();
      updateModule(address, () => ({ questions: [] }));
    }
  }

  function renderQuestion(question: DraftQuestion, index: number) {
    const [problem] = findQuestionProblems(question);
    const name = t('courses.quiz.question', { number: index + 1 });
    const openEditor = () => navigation.navigate('QuestionEditor', { ...address, questionId: question.id });
    return (
      <ListRow
        key={question.id}
        icon={problem ? 'alert' : 'help'}
        tone={problem ? 'warning' : 'accent'}
        title={question.prompt.trim() || t('courseAdmin.untitledQuestion')}
        subtitle={
          problem?.message ??
          t('courseAdmin.quiz.answer', { choice: question.choices[question.correctIndex ?? 0] })
        }
        onPress={isReordering ? undefined : openEditor}
        action={
          isReordering && (
            <MoveButtons
              name={name}
              canMoveUp={index > 0}
              canMoveDown={index < questions.length - 1}
              onMove={(offset) =>
                updateModule(address, () => ({ questions: moveItem(questions, question.id, offset) }))
              }
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header title={t('courses.outline.quiz', { number: moduleNumber })}>
          {questions.length > 0 && (
            <HeaderButton icon="trash-outline" label={t('courseAdmin.quiz.delete')} onPress={deleteQuiz} />
          )}
        </Header>
      }
      footer={
        <Button
          icon="add"
          label={t('courseAdmin.quiz.addQuestion')}
          isDisabled={questions.length >= LIMITS.questionCount}
          onPress={() =>
            navigation.navigate('QuestionEditor', {
              ...address,
              questionId: addQuestion(address),
              isNew: true,
            })
          }
        />
      }
    >
      <ScrollContent>
        {questions.length === 0 ? (
          <StateView
            icon="help"
            title={t('courseAdmin.quiz.emptyTitle')}
            message={t('courseAdmin.quiz.emptyMessage')}
          />
        ) : (
          <>
            <ReorderHeader
              title={t('courses.questionCount', { count: questions.length })}
              isReordering={isReordering}
              onChange={setIsReordering}
            />
            <RowGroup>{questions.map(renderQuestion)}</RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
