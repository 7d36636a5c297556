import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useCurrentUser } from '@/stores/current-user';
import { BulkActionBar } from '../components/BulkActionBar';
import { BulkTagSheet } from '../components/BulkTagSheet';
import { MemberCreationButtons } from '../components/MemberCreationButtons';
import { MemberFilterBar } from '../components/MemberFilterBar';
import { MemberRow } from '../components/MemberRow';
import { SelectionControls } from '../components/SelectionControls';
import { SelectionHeader } from '../components/SelectionHeader';
import { buildMembersQuery, NO_FILTERS } from '../member-filters';
import { useMemberCounts, useMembers } from '../queries';
import { useBulkActions } from '../use-bulk-actions';
import { useMemberFilters } from '../use-member-filters';
import { useMemberSelection } from '../use-member-selection';

export function AdminMembersScreen() {
  const { t } = useTranslation();
  const isSuperadmin = useCurrentUser().role === 'superadmin';
  const [filters, setFilters] = useMemberFilters();
  const searchText = useDebouncedValue(filters.searchText);
  const filterQuery = buildMembersQuery({ ...filters, searchText });
  const membersQuery = useMembers(filterQuery);
  const countsQuery = useMemberCounts();
  const selection = useMemberSelection();
  const { selectedIds, stopSelecting } = selection;
  const bulkActions = useBulkActions(selectedIds, stopSelecting);

  return (
    <Screen
      header={
        selectedIds ? (
          <SelectionHeader selectedCount={selectedIds.size} onClose={stopSelecting} />
        ) : (
          <AdminHeader title={t('shell.adminSections.AdminMembers')} />
        )
      }
      footer={
        selectedIds ? <BulkActionBar actions={bulkActions} /> : isSuperadmin && <MemberCreationButtons />
      }
    >
      <PagedList
        isGrouped
        isKeyboardAware
        query={membersQuery}
        otherQueries={[countsQuery]}
        header={
          <>
            <MemberFilterBar
              filters={filters}
              counts={countsQuery.data}
              onChange={(changes) => setFilters({ ...filters, ...changes })}
            />
            {membersQuery.data?.length ? (
              <SelectionControls selection={selection} filterQuery={filterQuery} />
            ) : null}
          </>
        }
        renderItem={(member) => (
          <MemberRow
            member={member}
            isSelected={selectedIds?.has(member.id)}
            onToggle={() => selection.toggleMember(member.id)}
          />
        )}
        empty={{
          icon: 'people',
          title: t('members.list.emptyTitle'),
          message: t('members.list.emptyMessage'),
          action: { label: t('members.list.showEveryone'), onPress: () => setFilters(NO_FILTERS) },
        }}
      />
      <BulkTagSheet {...bulkActions.tagSheetProps} />
    </Screen>
  );
}
