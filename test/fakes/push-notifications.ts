import type { PushNotifications } from '@/services/push-notifications';

export function createFakePushNotifications() {
  return { reset: jest.fn() } satisfies PushNotifications;
}
