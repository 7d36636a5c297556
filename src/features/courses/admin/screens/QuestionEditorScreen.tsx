import { useNavigation, StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { TextField } from '@/components/forms/TextField';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/lib/screen-types';
import { ChoiceList } from '../components/ChoiceList';
import { confirmRemoval } from '../confirmations';
import { isBlankQuestion, type DraftQuestion } from '../draft/draft';
import { removeItem, updateItem } from '../draft/list-edits';
import { addQuestion, updateModule, useDraftModule } from '../draft/open-drafts';
import { findFieldError, findQuestionProblems } from '../draft/problems';
import { useItemEditor } from '../use-item-editor';

export function QuestionEditorScreen({ route: { params } }: ScreenProps<'QuestionEditor'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questionId, isNew = false } = params;
  const questions = useDraftModule(params).module?.questions ?? [];
  const questionIndex = questions.findIndex(({ id }) => id === questionId);
  const question = questions[questionIndex];

  function removeQuestion() {
    updateModule(params, (module) => ({ questions: removeItem(module.questions, questionId) }));
  }

  useItemEditor({
    isPresent: question !== undefined,
    isNewAndBlank: isNew && question !== undefined && isBlankQuestion(question),
    removeItem: removeQuestion,
  });

  if (!question) {
    return null;
  }
  const problems = findQuestionProblems(question);
  const findError = (field: string) => findFieldError(problems, field, !isNew);

  function updateQuestion(changes: Partial<DraftQuestion>) {
    updateModule(params, (module) => ({
      questions: updateItem(module.questions, questionId, () => changes),
    }));
  }

  function startNextQuestion() {
    const nextParams = { ...params, questionId: addQuestion(params), isNew: true };
    navigation.dispatch(StackActions.replace('QuestionEditor', nextParams));
  }

  return (
    <Screen
      header={
        <Header title={t('courses.quiz.question', { number: questionIndex + 1 })}>
          <HeaderButton
            icon="trash-outline"
            label={t('courseAdmin.question.delete')}
            onPress={async () => (await confirmRemoval(params.builderId, 'question')) && removeQuestion()}
          />
        </Header>
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button
            isFlexible
            variant="secondary"
            label={t('courseAdmin.question.addAnother')}
            isDisabled={isBlankQuestion(question) || questions.length >= LIMITS.questionCount}
            onPress={startNextQuestion}
          />
          <Button isFlexible label={t('common.done')} onPress={navigation.goBack} />
        </Row>
      }
    >
      <ScrollContent gap="lg">
        <TextField
          multiline
          label={t('courseAdmin.question.prompt')}
          placeholder={t('courseAdmin.question.promptPlaceholder')}
          value={question.prompt}
          onChangeText={(prompt) => updateQuestion({ prompt })}
          characterLimit={LIMITS.questionPromptLength}
          error={findError('prompt')}
        />
        <ChoiceList question={question} onChange={updateQuestion} findError={findError} />
      </ScrollContent>
    </Screen>
  );
}
