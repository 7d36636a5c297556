import type { PushNotifications } from '@/services/push-notifications';

export const pushNotifications: PushNotifications = { async reset() {} };
