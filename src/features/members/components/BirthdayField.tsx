import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/forms/SelectField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { formatNumber } from '@/lib/format';
import { countDaysInMonth, formatBirthday, formatMonth, type Birthday } from '../birthday';
import { NumberGrid } from './NumberGrid';

export interface BirthdayFieldProps {
  value: Birthday | null;
  onChange: (birthday: Birthday | null) => void;
}

/** The platforms' date pickers all ask for a year, which the app never stores. */
export function BirthdayField({ value, onChange }: BirthdayFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [{ day, month }, setDraft] = useState<Partial<Birthday>>({});

  function openPicker() {
    setDraft(value ?? {});
    setIsOpen(true);
  }

  function selectMonth(newMonth: number) {
    setDraft({ month: newMonth, day: day && day <= countDaysInMonth(newMonth) ? day : undefined });
  }

  function finishPicking(birthday: Birthday | null) {
    onChange(birthday);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        icon="gift-outline"
        label={t('forms.optionalLabel', { label: t('members.birthday.label') })}
        valueText={value ? formatBirthday(value) : undefined}
        placeholder={t('members.birthday.placeholder')}
        hint={t('members.birthday.hint')}
        onPress={openPicker}
      />
      <Sheet
        isOpen={isOpen}
        title={t('members.birthday.label')}
        onClose={() => setIsOpen(false)}
        footer={
          <Row>
            {value && (
              <Button
                isFlexible
                variant="secondary"
                label={t('common.remove')}
                onPress={() => finishPicking(null)}
              />
            )}
            <Button
              isFlexible
              label={t('common.done')}
              isDisabled={!day || !month}
              onPress={() => day && month && finishPicking({ day, month })}
            />
          </Row>
        }
      >
        <NumberGrid
          label={t('members.birthday.month')}
          optionCount={12}
          columnCount={4}
          value={month}
          onChange={selectMonth}
          formatOption={formatMonth}
        />
        <NumberGrid
          label={t('members.birthday.day')}
          optionCount={31}
          maxValue={month && countDaysInMonth(month)}
          columnCount={7}
          value={day}
          onChange={(newDay) => setDraft({ month, day: newDay })}
          formatOption={formatNumber}
        />
      </Sheet>
    </>
  );
}
