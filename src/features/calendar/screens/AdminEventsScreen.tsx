import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventPeriod } from '@/api/calendar.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatAudience } from '@/features/content/audience';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useTags } from '@/features/tags/queries';
import { ENTRY_APPEARANCE } from '../agenda';
import { formatSchedule } from '../event-format';
import { useAdminEvents } from '../queries';

const PERIODS: EventPeriod[] = ['upcoming', 'past'];

export function AdminEventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const eventsQuery = useAdminEvents(period);
  const { data: tags } = useTags();

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminEvents')} />}
      footer={
        <Button
          icon="add"
          label={t('calendar.newEvent')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      }
    >
      <PagedList
        isGrouped
        query={eventsQuery}
        header={
          <SegmentedControl
            options={PERIODS.map((value) => ({ value, label: t(`calendar.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        renderItem={(event) => (
          <ListRow
            {...ENTRY_APPEARANCE[event.kind]}
            title={event.title}
            subtitle={`${formatSchedule(event)}\n${formatAudience(event, tags)}`}
            trailing={
              event.status === 'draft' ? (
                <Chip tone="warning" label={t('content.statuses.draft')} />
              ) : undefined
            }
            onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
          />
        )}
        empty={{
          icon: 'calendar',
          title: t(`calendar.emptyPeriods.${period}.title`),
          message: t(`calendar.emptyPeriods.${period}.message`),
        }}
      />
    </Screen>
  );
}
