import dayjs from 'dayjs';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/tokens';

export interface FutureTimeRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Date | null>;
  icon: IconName;
  title: string;
  formatSubtitle: (time: Date | null) => string;
  clearLabel: string;
  /** Where the picker starts while no time is chosen. */
  getSuggestedTime: () => Date;
  /** Returns the error for a time in the future, or undefined when it is valid. */
  validate?: (time: Date, values: Values) => string | undefined;
  /** A field whose validation reads this time, and runs again when it changes. */
  dependentName?: FieldPath<Values>;
}

/** A row of a form that holds a time in the future, or none. */
export function FutureTimeRow<Values extends FieldValues>({
  control,
  name,
  icon,
  title,
  formatSubtitle,
  clearLabel,
  getSuggestedTime,
  validate,
  dependentName,
}: FutureTimeRowProps<Values>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function findError(time: Date | null, values: Values): string | undefined {
    if (!time) {
      return undefined;
    }
    return time > new Date() ? validate?.(time, values) : t('errors.time_in_past');
  }
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: findError, deps: dependentName },
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={formatSubtitle(field.value)}
        action={
          field.value && (
            <IconButton icon="close" tone="muted" label={clearLabel} onPress={() => field.onChange(null)} />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger" style={styles.error}>
          {fieldState.error.message}
        </Text>
      )}
      <DateTimePicker
        isOpen={isOpen}
        title={title}
        mode="datetime"
        value={field.value ?? getSuggestedTime()}
        minimumDate={new Date()}
        onConfirm={(time) => field.onChange(dayjs(time).startOf('minute').toDate())}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
