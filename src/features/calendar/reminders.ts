import dayjs from 'dayjs';
import { t } from 'i18next';
import { lookUpEvents, type EventSummary } from '@/api/calendar.api';
import { formatTime, joinCaption } from '@/lib/format';
import type { Reminders } from '@/services/reminders';
import { createAccountStore } from '@/stores/account-store';

// iOS keeps only 64 pending notifications.
export const MAX_REMINDER_COUNT = 60;

/** The events for which the member has switched on "Remind me" on this phone. */
export const useReminderStore = createAccountStore<{ eventIds: string[] }>('reminders', { eventIds: [] });

/** Returns the time one hour before the event, or null when it has passed or the event has no time. */
export function getReminderTime({ startsAt }: EventSummary): Date | null {
  const reminderTime = startsAt ? dayjs(startsAt).subtract(1, 'hour') : null;
  return reminderTime?.isAfter(dayjs()) ? reminderTime.toDate() : null;
}

function scheduleNotification(reminders: Reminders, event: EventSummary): Promise<void> {
  const triggerAt = getReminderTime(event);
  if (!triggerAt) {
    return reminders.cancel(event.id);
  }
  return reminders.schedule({
    id: event.id,
    title: event.title,
    body: joinCaption([t('calendar.reminderBody', { time: formatTime(event.startsAt) }), event.location]),
    triggerAt,
    url: `crewglow://events/${event.id}`,
  });
}

export async function addReminder(reminders: Reminders, event: EventSummary): Promise<void> {
  await scheduleNotification(reminders, event);
  useReminderStore.setState(({ eventIds }) => ({ eventIds: [...new Set([...eventIds, event.id])] }));
}

export async function removeReminder(reminders: Reminders, eventId: string): Promise<void> {
  await reminders.cancel(eventId);
  useReminderStore.setState(({ eventIds }) => ({ eventIds: eventIds.filter((id) => id !== eventId) }));
}

/** Reschedules each reminder from its event's current state, and removes those of deleted, hidden and begun events. */
export async function syncReminders(reminders: Reminders): Promise<void> {
  const { eventIds } = useReminderStore.getState();
  if (eventIds.length === 0) {
    return;
  }
  const { items } = await lookUpEvents(eventIds);
  for (const eventId of eventIds) {
    const event = items.find(({ id }) => id === eventId);
    // The member may have switched the reminder off, or signed out, since the request was sent.
    const isStillOn = useReminderStore.getState().eventIds.includes(eventId);
    if (event && isStillOn && dayjs().isBefore(event.startsAt)) {
      await scheduleNotification(reminders, event);
    } else {
      await removeReminder(reminders, eventId);
    }
  }
}
