import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '@/api/calendar.api';
import type { QueryResult } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ENTRY_APPEARANCE, type Agenda, type DayBirthdays } from '../agenda';
import { formatSchedule, formatTimeOnDate } from '../event-format';
import { AgendaError } from './AgendaError';
import { BirthdayRow } from './BirthdayRow';
import { EventRow } from './EventRow';

const LATER_EVENT_COUNT = 3;

export interface DayAgendaProps {
  date: string;
  /** Loads the birthdays that `agenda` omits. */
  birthdaysQuery: QueryResult<DayBirthdays>;
  agenda: Agenda;
  /** Listed when the day itself is empty. */
  laterEvents: EventSummary[];
}

function EmptyDay({ laterEvents }: Pick<DayAgendaProps, 'laterEvents'>) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="cafe"
          tone="muted"
          title={t('calendar.emptyDayTitle')}
          subtitle={t('calendar.emptyDayMessage')}
        />
      </RowGroup>
      {laterEvents.length > 0 && (
        <>
          <SectionHeader title={t('calendar.laterThisMonth')} />
          <RowGroup>
            {laterEvents.slice(0, LATER_EVENT_COUNT).map((event) => (
              <EventRow key={event.id} event={event} timeText={formatSchedule(event)} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

interface DayRowsProps {
  date: string;
  events: EventSummary[];
  birthdays?: DayBirthdays;
}

function DayRows({ date, events, birthdays }: DayRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {events.map((event) => (
        <EventRow key={event.id} event={event} timeText={formatTimeOnDate(event, date)} />
      ))}
      {birthdays?.items.map((birthday) => (
        <BirthdayRow key={birthday.userId} birthday={birthday} />
      ))}
      {birthdays && birthdays.totalCount > birthdays.items.length && (
        <ListRow
          {...ENTRY_APPEARANCE.birthday}
          title={t('calendar.allBirthdays', { count: birthdays.totalCount })}
          onPress={() => navigation.navigate('Birthdays', { date })}
        />
      )}
    </RowGroup>
  );
}

export function DayAgenda({ date, agenda, birthdaysQuery, laterEvents }: DayAgendaProps) {
  const { events } = agenda;
  const birthdays = agenda.birthdays ?? birthdaysQuery.data;
  if (!birthdays) {
    return (
      <>
        {events.length > 0 && <DayRows date={date} events={events} />}
        {birthdaysQuery.error ? (
          <AgendaError error={birthdaysQuery.error} onRetry={birthdaysQuery.refetch} />
        ) : (
          <RowsSkeleton rowCount={3} />
        )}
      </>
    );
  }
  if (events.length === 0 && birthdays.items.length === 0) {
    return <EmptyDay laterEvents={laterEvents} />;
  }
  return <DayRows date={date} events={events} birthdays={birthdays} />;
}
