import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { SearchField } from '@/components/forms/SearchField';
import { HeaderButton } from '@/components/layout/Header';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Stack';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { useTags } from '@/features/tags/queries';
import { spacing } from '@/theme/tokens';
import { buildMembersQuery, STATUSES, type MemberFilters } from '../member-filters';
import { MemberFilterSheet } from './MemberFilterSheet';

export interface MemberFilterBarProps {
  filters: MemberFilters;
  counts: Schemas['UserCounts'] | undefined;
  onChange: (changes: Partial<MemberFilters>) => void;
}

function TagFilterChip({ tagId, onRemove }: { tagId: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const tag = useTags().data?.find(({ id }) => id === tagId);
  return <ChoiceChip isSelected label={tag?.name ?? t('members.list.deletedTag')} onPress={onRemove} />;
}

export function MemberFilterBar({ filters, counts, onChange }: MemberFilterBarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { role, kind, tagId } = filters;
  const hasSheetFilters = Boolean(role ?? kind ?? tagId);
  // The counts are those of the whole company, so they would contradict a narrowed list.
  const countsByStatus = counts &&
    !hasSheetFilters &&
    !filters.searchText && {
      all: counts.activeCount + counts.deactivatedCount,
      neverSignedIn: counts.neverSignedInCount,
      deactivated: counts.deactivatedCount,
    };

  function getStatusLabel(status: MemberFilters['status']): string {
    const name = t(`members.list.statuses.${status}`);
    return countsByStatus ? t('members.list.statusWithCount', { name, count: countsByStatus[status] }) : name;
  }

  return (
    <Column gap="sm">
      <Row gap="sm" isStackedForLargeText>
        <Column isFlexible>
          <SearchField
            label={t('members.list.search')}
            value={filters.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
          />
        </Column>
        <Row gap="sm">
          <HeaderButton
            icon="options-outline"
            label={t('members.list.filters')}
            onPress={() => setIsSheetOpen(true)}
          />
          <ExportButton source={{ kind: 'members', filters: buildMembersQuery(filters) }} />
        </Row>
      </Row>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('members.list.status')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.statuses}
        contentContainerStyle={styles.statusesContent}
      >
        {STATUSES.map((status) => (
          <ChoiceChip
            key={status}
            role="radio"
            label={getStatusLabel(status)}
            isSelected={status === filters.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ScrollView>
      {hasSheetFilters && (
        <Row gap="sm" isWrapping>
          {role && (
            <ChoiceChip
              isSelected
              label={t(`common.roles.${role}`)}
              onPress={() => onChange({ role: undefined })}
            />
          )}
          {kind && (
            <ChoiceChip
              isSelected
              label={t(`common.kinds.${kind}`)}
              onPress={() => onChange({ kind: undefined })}
            />
          )}
          {tagId ? <TagFilterChip tagId={tagId} onRemove={() => onChange({ tagId: undefined })} /> : null}
        </Row>
      )}
      <MemberFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen.
  statuses: { marginHorizontal: -spacing.lg },
  statusesContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
