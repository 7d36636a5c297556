import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import type { Period } from '../audit-filters';

const PRESET_DAY_COUNTS = [1, 7, 30];

export interface PeriodSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodSheet({ isOpen, onClose, period: { startDay, endDay }, onChange }: PeriodSheetProps) {
  const { t } = useTranslation();
  const today = dayjs().startOf('day');
  const presets = [
    { label: t('audit.period.any'), day: undefined },
    ...PRESET_DAY_COUNTS.map((count) => ({
      label: t('audit.period.lastDays', { count }),
      day: today.subtract(count - 1, 'day').toDate(),
    })),
  ];

  // A day that would reverse the period moves its other end along.
  function changeStartDay(value: Date) {
    const day = dayjs(value).startOf('day').toDate();
    onChange({ startDay: day, endDay: endDay && endDay < day ? day : endDay });
  }

  function changeEndDay(value: Date) {
    const day = dayjs(value).startOf('day').toDate();
    onChange({ startDay: startDay && startDay > day ? day : startDay, endDay: day });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('audit.period.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Row role="radiogroup" aria-label={t('audit.period.title')} gap="sm" isWrapping>
        {presets.map(({ label, day }) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={!endDay && startDay?.getTime() === day?.getTime()}
            onPress={() => onChange({ startDay: day, endDay: undefined })}
          />
        ))}
      </Row>
      <DateTimeField
        mode="date"
        label={t('audit.period.start')}
        value={startDay ?? null}
        onChange={changeStartDay}
      />
      <DateTimeField
        mode="date"
        label={t('audit.period.end')}
        value={endDay ?? null}
        onChange={changeEndDay}
      />
    </Sheet>
  );
}
