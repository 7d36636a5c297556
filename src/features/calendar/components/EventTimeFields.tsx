import dayjs from 'dayjs';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/theme/tokens';
import type { EventFormValues } from '../event-form';

interface FieldsProps {
  control: Control<EventFormValues>;
}

export function EventTimeFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field: startField } = useController({ control, name: 'start', rules: { deps: 'end' } });
  const { field: endField, fieldState: endState } = useController({
    control,
    name: 'end',
    rules: {
      validate: (end, { kind, start }) =>
        kind !== 'event' || !end || end > start || t('calendar.endBeforeStart'),
    },
  });

  /** Moves the end with the start, so that the event keeps its duration. */
  function changeStart(start: Date) {
    const shiftMs = dayjs(start).diff(startField.value);
    startField.onChange(start);
    if (endField.value && endField.value > startField.value) {
      endField.onChange(dayjs(endField.value).add(shiftMs, 'millisecond').toDate());
    }
  }

  return (
    <>
      <DateTimeField
        label={t('calendar.starts')}
        mode="datetime"
        value={startField.value}
        onChange={changeStart}
      />
      <Row gap="xs" align="flex-start">
        <Column isFlexible>
          <DateTimeField
            label={t('forms.optionalLabel', { label: t('calendar.ends') })}
            mode="datetime"
            value={endField.value}
            minimumDate={startField.value}
            error={endState.error?.message}
            onChange={endField.onChange}
          />
        </Column>
        {endField.value && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('calendar.removeEnd')}
            onPress={() => endField.onChange(null)}
            // Aligns the button with the value, below a label that grows with the text size.
            style={{ marginTop: spacing.lg * fontScale }}
          />
        )}
      </Row>
    </>
  );
}

export function CommemorativeDateField({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'start' }).field;
  return <DateTimeField label={t('calendar.date')} mode="date" value={value} onChange={onChange} />;
}

export function YearlySwitch({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'isYearly' }).field;
  return (
    <RowGroup>
      <SwitchRow icon="repeat" title={t('calendar.repeatYearly')} value={value} onChange={onChange} />
    </RowGroup>
  );
}
