import { dismissAllNotificationsAsync } from 'expo-notifications';
import type { PushNotifications } from '../push-notifications';

export const pushNotifications: PushNotifications = { reset: dismissAllNotificationsAsync };
