import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '@/api/calendar.api';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ENTRY_APPEARANCE, type Agenda } from '../agenda';
import { formatSchedule, formatTimeOnDate } from '../event-format';
import { BirthdayRow } from './BirthdayRow';
import { EventRow } from './EventRow';

const LATER_EVENT_COUNT = 3;

export interface DayAgendaProps {
  date: string;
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

export function DayAgenda({ date, agenda, laterEvents }: DayAgendaProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { events, birthdays, birthdayCount } = agenda;
  if (events.length === 0 && birthdays.length === 0) {
    return <EmptyDay laterEvents={laterEvents} />;
  }
  return (
    <RowGroup>
      {events.map((event) => (
        <EventRow key={event.id} event={event} timeText={formatTimeOnDate(event, date)} />
      ))}
      {birthdays.map((birthday) => (
        <BirthdayRow key={birthday.userId} birthday={birthday} />
      ))}
      {birthdayCount > birthdays.length && (
        <ListRow
          {...ENTRY_APPEARANCE.birthday}
          title={t('calendar.allBirthdays', { count: birthdayCount })}
          onPress={() => navigation.navigate('Birthdays', { date })}
        />
      )}
    </RowGroup>
  );
}
