import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';
import { formatPeriod, type AuditFilters } from '../audit-filters';
import { CATEGORIES } from '../categories';
import { FilterButton } from './FilterButton';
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
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('audit.category')}
        showsHorizontalScrollIndicator={false}
        style={styles.categories}
        contentContainerStyle={styles.categoriesContent}
      >
        {[undefined, ...CATEGORIES].map((category) => (
          <ChoiceChip
            key={category ?? 'all'}
            role="radio"
            label={t(`audit.categories.${category ?? 'all'}`)}
            isSelected={category === filters.category}
            onPress={() => onChange({ category })}
          />
        ))}
      </ScrollView>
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

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen.
  categories: { marginHorizontal: -spacing.lg },
  categoriesContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
