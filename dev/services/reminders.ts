import type { Reminders } from '@/services/reminders';

export const reminders: Reminders = { async cancelAll() {} };
