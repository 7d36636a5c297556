import dayjs from 'dayjs';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/forms/DateTimeField';

const DEFAULT_DAY_COUNT = 7;
const DEFAULT_HOUR = 17;

export interface DeadlineFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Date>;
  label: string;
  hint: string;
}

/** Returns the end of the working day a week from today. */
export function getDefaultDeadline(): Date {
  return dayjs().add(DEFAULT_DAY_COUNT, 'day').hour(DEFAULT_HOUR).startOf('hour').toDate();
}

/** A form's date and time that must lie in the future. */
export function DeadlineField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: DeadlineFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (deadline: Date) => deadline > new Date() || t('errors.time_in_past') },
  });
  return (
    <DateTimeField
      mode="datetime"
      value={field.value}
      minimumDate={new Date()}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
