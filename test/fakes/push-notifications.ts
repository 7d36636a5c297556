import type {
  NotificationData,
  NotificationPermission,
  PushListeners,
  PushNotifications,
  PushToken,
} from '@/services/push-notifications';

export function createFakePushNotifications() {
  let listeners: PushListeners | undefined;
  let pendingTap: NotificationData | undefined;

  function deliverTap(): void {
    if (listeners && pendingTap) {
      listeners.onOpen(pendingTap);
      pendingTap = undefined;
    }
  }

  const service = {
    getPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    openSettings: jest.fn(async () => {}),
    getToken: jest.fn(async (): Promise<PushToken | null> => null),
    setBadgeCount: jest.fn(async (_count: number) => {}),
    reset: jest.fn(),
    subscribe(newListeners) {
      listeners = newListeners;
      deliverTap();
      return () => (listeners = undefined);
    },
  } satisfies PushNotifications;

  return {
    ...service,
    emitTap(data: NotificationData): void {
      pendingTap = data;
      deliverTap();
    },
    emitPush: (data: NotificationData) => listeners?.onReceive(data),
    emitToken: (token: string) => listeners?.onToken(token),
  };
}
