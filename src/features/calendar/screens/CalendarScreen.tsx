import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Calendar } from '@/api/calendar.api';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/features/shell/components/MainHeader';
import { buildAgendas, getLaterEvents } from '../agenda';
import { AgendaError } from '../components/AgendaError';
import { DayAgenda } from '../components/DayAgenda';
import { MonthCard } from '../components/MonthCard';
import { formatWeekdayDate } from '../event-format';
import { useCalendar, useFirstBirthdays } from '../queries';
import { useReminderSync } from '../use-reminder-sync';
import { useToday } from '../use-today';

const EMPTY_CALENDAR: Calendar = { events: [], birthdayDates: [], birthdays: [], birthdayCounts: [] };

export function CalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  // Undefined follows today, also when the app returns from the background on a later day.
  const [chosenDate, setChosenDate] = useState<string>();
  const selectedDate = chosenDate ?? today;
  const month = selectedDate.slice(0, 'YYYY-MM'.length);
  const calendarQuery = useCalendar(month);
  const reminderSync = useReminderSync();
  const calendar = calendarQuery.data ?? EMPTY_CALENDAR;
  const agendasByDate = useMemo(() => buildAgendas(calendar, month), [calendar, month]);
  const agenda = agendasByDate.get(selectedDate);
  const areBirthdaysOmitted = !agenda?.birthdays;
  const birthdaysQuery = useFirstBirthdays(selectedDate, areBirthdaysOmitted);
  const queries = [calendarQuery, reminderSync, ...(areBirthdaysOmitted ? [birthdaysQuery] : [])];
  const todayAction = { label: t('time.today'), onPress: () => setChosenDate(undefined) };

  return (
    <Screen header={<TabHeader title={t('shell.tabs.Calendar')} />}>
      <ScrollContent queries={queries}>
        <MonthCard
          today={today}
          selectedDate={selectedDate}
          agendasByDate={agendasByDate}
          onSelectDate={(date) => setChosenDate(date === today ? undefined : date)}
        />
        <SectionHeader
          title={formatWeekdayDate(selectedDate)}
          action={selectedDate === today ? undefined : todayAction}
        />
        {calendarQuery.error && !calendarQuery.data ? (
          <AgendaError error={calendarQuery.error} onRetry={calendarQuery.refetch} />
        ) : (
          <QueryState query={calendarQuery} skeleton={<RowsSkeleton rowCount={3} />}>
            {() =>
              agenda && (
                <DayAgenda
                  date={selectedDate}
                  agenda={agenda}
                  birthdaysQuery={birthdaysQuery}
                  laterEvents={getLaterEvents(calendar, selectedDate)}
                />
              )
            }
          </QueryState>
        )}
      </ScrollContent>
    </Screen>
  );
}
