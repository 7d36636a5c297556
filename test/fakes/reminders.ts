import type { Reminders } from '@/services/reminders';

export function createFakeReminders() {
  return { cancelAll: jest.fn() } satisfies Reminders;
}
