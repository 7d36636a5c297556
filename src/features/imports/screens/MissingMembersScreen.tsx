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
import { useMissingMembers } from '../queries';
import { setTickedMemberIds, useTickedMemberIds } from '../ticked-members';

export function MissingMembersScreen({ route }: ScreenProps<'MissingMembers'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importId } = route.params;
  const membersQuery = useMissingMembers(importId);
  const tickedIds = useTickedMemberIds(importId);
  const members = membersQuery.data ?? [];
  const tickableIds = members.filter(({ role }) => role !== 'superadmin').map(({ id }) => id);

  function toggleMember(userId: string): void {
    const otherIds = tickedIds.filter((id) => id !== userId);
    setTickedMemberIds(importId, tickedIds.includes(userId) ? otherIds : [...tickedIds, userId]);
  }

  const bulkAction =
    tickedIds.length > 0
      ? { label: t('imports.missing.untickAll'), onPress: () => setTickedMemberIds(importId, []) }
      : {
          label: t('imports.missing.tickLoaded', { count: tickableIds.length }),
          onPress: () => setTickedMemberIds(importId, tickableIds),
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
                title={t('imports.missing.tickedCount', { count: tickedIds.length })}
                action={tickableIds.length > 0 ? bulkAction : undefined}
              />
            </>
          )
        }
        renderItem={(member) => (
          <MissingMemberRow
            member={member}
            isTicked={tickedIds.includes(member.id)}
            onToggle={() => toggleMember(member.id)}
          />
        )}
        empty={{
          icon: 'people',
          title: t('imports.missing.emptyTitle'),
          message: t('imports.missing.emptyMessage'),
        }}
      />
    </Screen>
  );
}
