import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { initializeI18n } from '@/i18n/i18n';
import { hasFirebase } from './firebase';
import { pushNotifications } from './push-notifications';

jest.mock('./firebase');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const isAndroid = Platform.OS === 'android';
const NOTIFICATION = { request: { content: { data: { url: 'crewglow://posts/1', userId: 'sam' } } } };

function subscribeListeners() {
  const listeners = { onReceive: jest.fn(), onOpen: jest.fn(), onToken: jest.fn() };
  pushNotifications.subscribe(listeners);
  return listeners;
}

beforeAll(initializeI18n);

beforeEach(() => {
  Object.values(library).forEach((value) => jest.isMockFunction(value) && value.mockReset());
  jest.mocked(hasFirebase).mockReturnValue(true);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
});

describe('getPermission', () => {
  it.each([
    ['granted', true, true, 'granted'],
    ['undetermined', false, true, 'undetermined'],
    ['denied', false, true, 'undetermined'],
    ['denied', false, false, 'denied'],
    ['denied', true, true, 'denied'],
  ])(
    'converts status %s, granted %s, canAskAgain %s to %s',
    async (status, granted, canAskAgain, expected) => {
      library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

      expect(await pushNotifications.getPermission()).toBe(expected);
    },
  );
});

describe('getToken', () => {
  it("returns the phone's own token", async () => {
    expect(await pushNotifications.getToken()).toEqual({ platform: Platform.OS, token: 'device-token' });
  });

  it("creates the server's channel on Android only", async () => {
    await pushNotifications.getToken();

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [['updates', { name: 'News and updates', importance: 6 }]] : [],
    );
  });

  it('needs Firebase on Android only', async () => {
    jest.mocked(hasFirebase).mockReturnValue(false);

    expect(await pushNotifications.getToken()).toEqual(
      isAndroid ? null : { platform: 'ios', token: 'device-token' },
    );
  });
});

describe('subscribe', () => {
  it('reports the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

    expect(subscribeListeners().onOpen).toHaveBeenCalledWith({ url: 'crewglow://posts/1', userId: 'sam' });
  });

  it('clears a tap once it is reported', () => {
    subscribeListeners();

    library.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: NOTIFICATION });

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])(
    'shows a foreground notification when onReceive returns true (%s)',
    async (isShown) => {
      subscribeListeners().onReceive.mockReturnValue(isShown);

      const behavior = await library.setNotificationHandler.mock.calls[0][0].handleNotification(NOTIFICATION);

      expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown });
    },
  );
});

describe('reset', () => {
  it('unregisters the phone', async () => {
    await pushNotifications.reset();

    expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it("deletes the server's channel on Android when unregistering fails", async () => {
    library.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await pushNotifications.reset();

    expect(library.deleteNotificationChannelAsync.mock.calls).toEqual(isAndroid ? [['updates']] : []);
  });

  it("blocks the manifest's default channel on Android", async () => {
    await pushNotifications.reset();

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [['signed-out', { name: 'While signed out', importance: 2 }]] : [],
    );
  });

  it('removes delivered notifications when unregistering fails', async () => {
    library.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await pushNotifications.reset();

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});
