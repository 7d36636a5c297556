import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, formatTime } from '@/lib/format';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useServices } from '@/services/services';
import { SelectField } from './SelectField';

const FORMATTERS = { date: formatDate, time: formatTime, datetime: formatDateTime };

export interface DateTimeFieldProps extends Pick<DateTimePickerProps, 'mode' | 'minimumDate'> {
  label: string;
  value: Date | null;
  onChange: (value: Date) => void;
  hint?: string;
  error?: string;
}

export function DateTimeField({
  label,
  mode,
  value,
  minimumDate,
  onChange,
  hint,
  error,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        valueText={value ? FORMATTERS[mode](value) : undefined}
        placeholder={t('forms.chooseDate')}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        isOpen={isOpen}
        title={label}
        mode={mode}
        value={value ?? dayjs(minimumDate).add(1, 'hour').startOf('hour').toDate()}
        minimumDate={minimumDate}
        onConfirm={(chosenValue) => onChange(dayjs(chosenValue).startOf('minute').toDate())}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
