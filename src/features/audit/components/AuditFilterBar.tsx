import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '@/components/ui/FilterButton';
import { FilterChips } from '@/components/ui/FilterChips';
import { Column, Row } from '@/components/ui/Stack';
import { formatPeriod, type AuditFilters } from '../audit-filters';
import { CATEGORIES } from '../categories';
import { PeriodSheet } from './PeriodSheet';
import { PersonSheet } from './PersonSheet';

export interface AuditFilterBarProps {
  filters: AuditFilters;
  onChange: (changes: AuditFilters) => void;
}

export function AuditFilterBar({ filters, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'person' | 'period'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        <FilterButton
          icon="person-outline"
          name={t('audit.person.title')}
          value={filters.person?.name ?? t('audit.person.any')}
          isSet={filters.person !== undefined}
          onPress={() => setOpenSheet('person')}
        />
        <FilterButton
          icon="calendar-outline"
          name={t('audit.period.title')}
          value={formatPeriod(filters)}
          isSet={Boolean(filters.startDay ?? filters.endDay)}
          onPress={() => setOpenSheet('period')}
        />
      </Row>
      <FilterChips
        label={t('audit.category')}
        unfilteredLabel={t('audit.categories.all')}
        options={CATEGORIES.map((value) => ({ value, label: t(`audit.categories.${value}`) }))}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <PersonSheet
        isOpen={openSheet === 'person'}
        onClose={closeSheet}
        onChange={(person) => onChange({ person })}
      />
      <PeriodSheet
        isOpen={openSheet === 'period'}
        onClose={closeSheet}
        period={filters}
        onChange={onChange}
      />
    </Column>
  );
}
