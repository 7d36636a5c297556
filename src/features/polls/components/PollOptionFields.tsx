import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';
import type { PollFormValues } from '../use-poll-form';

export type PollOptionFieldsProps = Pick<UseFormReturn<PollFormValues>, 'control' | 'getValues'>;

export function PollOptionFields({ control, getValues }: PollOptionFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });

  function findRepetitionError(text: string, index: number) {
    const isRepeated = getValues('options')
      .slice(0, index)
      .some(({ label }) => label.trim().toLowerCase() === text.toLowerCase());
    return isRepeated ? t('polls.repeatedOption') : undefined;
  }

  return (
    <>
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs" align="flex-start">
          <Column isFlexible>
            <FormTextField
              control={control}
              name={`options.${index}.label`}
              label={t('polls.option', { position: index + 1 })}
              placeholder={t('polls.optionPlaceholder')}
              characterLimit={LIMITS.titleLength}
              validate={(text) => findRepetitionError(text, index)}
            />
          </Column>
          {fields.length > LIMITS.minPollOptionCount && (
            <IconButton
              icon="remove-circle-outline"
              label={t('polls.removeOption', { position: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          )}
        </Row>
      ))}
      {fields.length < LIMITS.pollOptionCount && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('polls.addOption')}
          onPress={() => append({ label: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: spacing.lg, marginRight: -spacing.sm } });
