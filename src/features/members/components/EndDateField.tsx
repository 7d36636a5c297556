import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';

export interface EndDateFieldProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function EndDateField({ value, onChange }: EndDateFieldProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <DateTimeField
        mode="date"
        label={t('forms.optionalLabel', { label: t('members.account.endDate') })}
        hint={t('members.account.endDateHint')}
        value={value ? dayjs(value).toDate() : null}
        minimumDate={dayjs().startOf('day').toDate()}
        onChange={(date) => onChange(dayjs(date).format('YYYY-MM-DD'))}
      />
      {value ? (
        <Button
          isCompact
          variant="ghost"
          label={t('members.account.removeEndDate')}
          onPress={() => onChange(null)}
        />
      ) : null}
    </Column>
  );
}
