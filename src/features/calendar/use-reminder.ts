import { useTranslation } from 'react-i18next';
import type { EventSummary } from '@/api/calendar.api';
import { useNotificationPermission } from '@/features/notifications/use-notification-permission';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import { addReminder, MAX_REMINDER_COUNT, removeReminder, useReminderStore } from './reminders';

export function useReminder(event: EventSummary) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { requestPermission } = useNotificationPermission();
  const { eventIds } = useReminderStore();

  async function enableReminder() {
    if (eventIds.length >= MAX_REMINDER_COUNT) {
      showToast('error', t('calendar.tooManyReminders', { limit: MAX_REMINDER_COUNT }));
    } else if (await requestPermission()) {
      await addReminder(reminders, event);
      showToast('success', t('calendar.reminderSet'));
    }
  }

  function setIsOn(isOn: boolean) {
    const change = isOn ? enableReminder() : removeReminder(reminders, event.id);
    change.catch(() => showToast('error', t('calendar.reminderFailed')));
  }

  return { isOn: eventIds.includes(event.id), setIsOn };
}
