import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { useCurrentUser } from '@/stores/current-user';
import { radii } from '@/theme/tokens';
import { EventDetails } from '../components/EventDetails';
import { useEvent } from '../queries';
import { useReminderSync } from '../use-reminder-sync';

function EventSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={154} radius={radii.card} />
      <SkeletonBlock height={126} radius={radii.card} />
      <SkeletonBlock height={66} radius={radii.card} />
    </Skeleton>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role !== 'member';
  const eventQuery = useEvent(eventId);
  // The reminder must follow the time that this screen shows.
  const reminderSync = useReminderSync();
  const event = getShownData(eventQuery);

  const header = (
    <Header title={t(`calendar.kinds.${event?.kind ?? 'event'}`)}>
      {isAdmin && event && (
        <HeaderButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EventEditor', { eventId })}
        />
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <ScrollContent queries={[eventQuery, reminderSync]}>
        <QueryState query={eventQuery} skeleton={<EventSkeleton />}>
          {(loadedEvent) => <EventDetails event={loadedEvent} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
