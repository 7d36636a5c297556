import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';
import type { Reminders } from '../reminders';

export const reminders: Reminders = { cancelAll: cancelAllScheduledNotificationsAsync };
