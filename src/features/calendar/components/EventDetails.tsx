import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '@/api/calendar.api';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/lib/format';
import { useHasPassed } from '@/lib/use-has-passed';
import { getDateRange } from '../agenda';
import { formatTimeOnDate, formatWeekdayDate, formatYearlyDate } from '../event-format';
import { getReminderTime } from '../reminders';
import { useReminder } from '../use-reminder';
import { EventHero } from './EventHero';

/** Unlike a list row, it never shortens its text. */
function Detail({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Row>
      <IconCircle name={icon} />
      <Column gap="none" isFlexible>
        <Text variant="label" selectable>
          {value}
        </Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Column>
    </Row>
  );
}

function Schedule({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const { first, last } = getDateRange(event);
  if (event.isYearly) {
    return <Detail icon="repeat" value={formatYearlyDate(first)} label={t('calendar.everyYear')} />;
  }
  if (first === last) {
    return <Detail icon="calendar" value={formatWeekdayDate(first)} label={formatTimeOnDate(event, first)} />;
  }
  return (
    <>
      <Detail icon="calendar" value={formatWeekdayDate(first)} label={formatTimeOnDate(event, first)} />
      <Detail icon="flag" value={formatWeekdayDate(last)} label={formatTimeOnDate(event, last)} />
    </>
  );
}

function ReminderSwitch({ event, reminderTime }: { event: CalendarEvent; reminderTime: Date }) {
  const { t } = useTranslation();
  const reminder = useReminder(event);
  const isTooLate = useHasPassed(reminderTime.toISOString());
  if (isTooLate) {
    return null;
  }
  return (
    <RowGroup>
      <SwitchRow
        icon="notifications"
        title={t('calendar.remindMe')}
        subtitle={t('calendar.remindMeHint', { time: formatTime(reminderTime) })}
        value={reminder.isOn}
        onChange={reminder.setIsOn}
      />
    </RowGroup>
  );
}

export function EventDetails({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const reminderTime = getReminderTime(event);
  return (
    <>
      <EventHero event={event} />
      <Card>
        <Schedule event={event} />
        {event.location ? (
          <Detail icon="location" value={event.location} label={t('calendar.location')} />
        ) : null}
      </Card>
      {reminderTime && <ReminderSwitch event={event} reminderTime={reminderTime} />}
      {event.description ? (
        <Card>
          <SectionHeader variant="cardTitle" title={t('calendar.about')} />
          <Text tone="secondary" selectable>
            {event.description}
          </Text>
        </Card>
      ) : null}
    </>
  );
}
