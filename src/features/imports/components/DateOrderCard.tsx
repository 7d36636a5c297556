import { useTranslation } from 'react-i18next';
import type { DateOrder, ImportPreview } from '@/api/imports.api';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatBirthday } from '@/features/members/birthday';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

export interface DateOrderCardProps {
  date: NonNullable<ImportPreview['ambiguousDate']>;
  value: DateOrder | null;
  isDisabled: boolean;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderCard({ date: { first, second }, value, isDisabled, onChange }: DateOrderCardProps) {
  const { t } = useTranslation();
  const birthdaysByOrder = {
    day_first: { day: first, month: second },
    month_first: { day: second, month: first },
  };
  const example = [first, second].map((part) => String(part).padStart(2, '0')).join('/');
  const title = t('imports.dateOrder.title', { example });
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={title} />
      <Text variant="caption" tone="muted">
        {t('imports.dateOrder.message')}
      </Text>
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {DATE_ORDERS.map((dateOrder) => (
          <OptionRow
            key={dateOrder}
            label={t(`imports.dateOrder.${dateOrder}`, { date: formatBirthday(birthdaysByOrder[dateOrder]) })}
            isSelected={dateOrder === value}
            isDisabled={isDisabled}
            onPress={() => onChange(dateOrder)}
          />
        ))}
      </Column>
    </Card>
  );
}
