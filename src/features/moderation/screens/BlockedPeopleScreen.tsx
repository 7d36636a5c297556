import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useBlockedPeople, useUnblockPerson } from '../queries';

function BlockedPersonRow({ person }: { person: Schemas['Person'] }) {
  const { t } = useTranslation();
  const unblockPerson = useUnblockPerson(person);
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.name}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('moderation.blockedPeople.unblock')}
          accessibilityLabel={t('moderation.blockedPeople.unblockPerson', { name: person.name })}
          isLoading={unblockPerson.isPending}
          onPress={() => unblockPerson.submitRequest()}
        />
      }
    />
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const peopleQuery = useBlockedPeople();
  const hasPeople = Boolean(peopleQuery.data?.length);
  return (
    <Screen header={<Header title={t('moderation.blockedPeople.title')} />}>
      <PagedList
        isGrouped
        query={peopleQuery}
        header={hasPeople && <Text tone="secondary">{t('moderation.blockedPeople.hint')}</Text>}
        renderItem={(person) => <BlockedPersonRow key={person.id} person={person} />}
        empty={{
          icon: 'people',
          title: t('moderation.blockedPeople.emptyTitle'),
          message: t('moderation.blockedPeople.emptyMessage'),
        }}
      />
    </Screen>
  );
}
