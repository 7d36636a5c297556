import type { Reminder, Reminders } from '@/services/reminders';

export function createFakeReminders() {
  const scheduledById = new Map<string, Reminder>();
  const reminders = {
    schedule: async (reminder: Reminder) => void scheduledById.set(reminder.id, reminder),
    cancel: async (id: string) => void scheduledById.delete(id),
    cancelAll: jest.fn(async () => scheduledById.clear()),
  } satisfies Reminders;
  return { ...reminders, scheduledById };
}
