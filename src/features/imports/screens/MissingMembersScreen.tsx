import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/screen-types';
import { MissingMemberRow } from '../components/MissingMemberRow';
import { setDeactivationIds, useDeactivationIds } from '../deactivation-selection';
import { useMissingMembers } from '../queries';

export function MissingMembersScreen({ route }: ScreenProps<'MissingMembers'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importId } = route.params;
  const membersQuery = useMissingMembers(importId);
  const deactivationIds = useDeactivationIds(importId);
  const members = membersQuery.data ?? [];
  const selectableIds = members.filter(({ role }) => role !== 'superadmin').map(({ id }) => id);

  function toggleMember(userId: string): void {
    const otherIds = deactivationIds.filter((id) => id !== userId);
    setDeactivationIds(importId, deactivationIds.includes(userId) ? otherIds : [...deactivationIds, userId]);
  }

  const bulkAction = selectableIds.every((id) => deactivationIds.includes(id))
    ? { label: t('imports.missing.deselectAll'), onPress: () => setDeactivationIds(importId, []) }
    : {
        label: t('imports.missing.selectLoaded', { count: selectableIds.length }),
        onPress: () => setDeactivationIds(importId, [...new Set([...deactivationIds, ...selectableIds])]),
      };

  return (
    <Screen
      header={<Header title={t('imports.missing.title')} />}
      footer={members.length > 0 && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <PagedList
        isGrouped
        query={membersQuery}
        header={
          members.length > 0 && (
            <>
              <Text tone="secondary">{t('imports.missing.note')}</Text>
              <SectionHeader
                variant="cardTitle"
                title={t('imports.missing.deactivationCount', { count: deactivationIds.length })}
                action={selectableIds.length > 0 ? bulkAction : undefined}
              />
            </>
          )
        }
        renderItem={(member) => (
          <MissingMemberRow
            member={member}
            isSelected={deactivationIds.includes(member.id)}
            onToggle={() => toggleMember(member.id)}
          />
        )}
        empty={{
          icon: 'people',
          title: t('imports.missing.emptyTitle'),
          message: t('imports.missing.emptyMessage'),
          action: { label: t('states.goBack'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
