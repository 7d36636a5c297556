import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useCurrentUser } from '@/stores/current-user';
import { MemberFilterBar } from '../components/MemberFilterBar';
import { MemberRow } from '../components/MemberRow';
import { buildMembersQuery, NO_FILTERS } from '../member-filters';
import { useMemberCounts, useMembers } from '../queries';

export function AdminMembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuperadmin = useCurrentUser().role === 'superadmin';
  const [filters, setFilters] = useState(NO_FILTERS);
  const searchText = useDebouncedValue(filters.searchText);
  const membersQuery = useMembers(buildMembersQuery({ ...filters, searchText }));
  const countsQuery = useMemberCounts();

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminMembers')} />}
      footer={
        isSuperadmin && (
          <Button
            icon="person-add"
            label={t('members.account.invite')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      <PagedList
        isGrouped
        isKeyboardAware
        query={membersQuery}
        otherQueries={[countsQuery]}
        header={
          <MemberFilterBar
            filters={filters}
            counts={countsQuery.data}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
        }
        renderItem={(member) => <MemberRow member={member} />}
        empty={{
          icon: 'people',
          title: t('members.list.emptyTitle'),
          message: t('members.list.emptyMessage'),
          action: { label: t('members.list.showEveryone'), onPress: () => setFilters(NO_FILTERS) },
        }}
      />
    </Screen>
  );
}
