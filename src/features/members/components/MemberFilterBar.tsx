import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { SearchField } from '@/components/forms/SearchField';
import { HeaderButton } from '@/components/layout/Header';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FilterChips } from '@/components/ui/FilterChips';
import { Column, Row } from '@/components/ui/Stack';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { useTags } from '@/features/tags/queries';
import { buildMembersQuery, STATUSES, type MemberFilters, type MemberStatus } from '../member-filters';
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

  function getStatusLabel(status: MemberStatus | 'all'): string {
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
      <FilterChips
        label={t('members.list.status')}
        unfilteredLabel={getStatusLabel('all')}
        options={STATUSES.map((status) => ({ value: status, label: getStatusLabel(status) }))}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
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
