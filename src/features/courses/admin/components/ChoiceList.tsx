import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@/api/limits';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme/tokens';
import { MIN_CHOICE_COUNT } from '@shared/publish-rules';
import type { DraftQuestion } from '../draft/draft';
import { removeChoice } from '../draft/list-edits';

export interface ChoiceListProps {
  question: DraftQuestion;
  onChange: (changes: Partial<DraftQuestion>) => void;
  findError: (field: string) => string | undefined;
}

export function ChoiceList({ question, onChange, findError }: ChoiceListProps) {
  const { t } = useTranslation();
  const { choices, correctIndex } = question;
  const error = findError('choices') ?? findError('correctIndex');

  function renderChoice(choice: string, index: number) {
    const number = index + 1;
    const isCorrect = index === correctIndex;
    return (
      <Row key={index} gap="none" align="flex-start">
        <Touchable
          role="radio"
          aria-label={t('courseAdmin.question.markCorrect', { number })}
          aria-checked={isCorrect}
          onPress={() => onChange({ correctIndex: index })}
          style={styles.radio}
        >
          <Icon
            name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            tone={isCorrect ? 'success' : 'muted'}
          />
        </Touchable>
        <Column isFlexible>
          <TextField
            label={t('courseAdmin.question.choice', { number })}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            value={choice}
            onChangeText={(text) =>
              onChange({ choices: choices.map((item, itemIndex) => (itemIndex === index ? text : item)) })
            }
            style={styles.input}
            characterLimit={LIMITS.titleLength}
            error={findError(`choices.${index}`)}
          />
        </Column>
        {choices.length > MIN_CHOICE_COUNT && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('courseAdmin.question.removeChoice', { number })}
            onPress={() => onChange(removeChoice(question, index))}
            style={styles.removeButton}
          />
        )}
      </Row>
    );
  }

  return (
    <Card>
      <Column gap="xs">
        <SectionHeader variant="cardTitle" title={t('courseAdmin.question.choices')} />
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'danger' : 'muted'}>
          {error ?? t('courseAdmin.question.choicesHint')}
        </Text>
      </Column>
      {choices.map(renderChoice)}
      {choices.length < LIMITS.choiceCount && (
        <Button
          isCompact
          variant="ghost"
          icon="add"
          label={t('courseAdmin.question.addChoice')}
          onPress={() => onChange({ choices: [...choices, ''] })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingVertical: 10 },
  // The top margins align both controls with the input below its label.
  radio: {
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: spacing.lg,
  },
  removeButton: { marginTop: spacing.lg, marginRight: -spacing.md },
});
