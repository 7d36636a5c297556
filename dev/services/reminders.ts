import type { Reminder, Reminders } from '@/services/reminders';

// The end-to-end tests read this key.
const STORAGE_KEY = 'crewglow-preview.reminders';

function replaceReminder(id: string, newReminders: Reminder[]): void {
  const storedReminders: Reminder[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
  const otherReminders = storedReminders.filter((reminder) => reminder.id !== id);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...otherReminders, ...newReminders]));
}

/** Records the scheduled reminders in the browser's storage and shows none. */
export const reminders: Reminders = {
  schedule: async (reminder) => replaceReminder(reminder.id, [reminder]),
  cancel: async (id) => replaceReminder(id, []),
  cancelAll: async () => localStorage.removeItem(STORAGE_KEY),
};
