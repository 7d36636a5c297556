import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationData, NotificationPermission, PushNotifications } from '../push-notifications';
import { BLOCKED_CHANNEL, PUSH_CHANNEL, saveAndroidChannel } from './android-channels';
import { hasFirebase } from './firebase';

/** Needs no connection. Android restores the member's settings for the deleted channel when it is created again. */
async function blockAndroidPushes(): Promise<void> {
  if (Platform.OS === 'android') {
    await saveAndroidChannel(BLOCKED_CHANNEL);
    await Notifications.deleteNotificationChannelAsync(PUSH_CHANNEL.id);
  }
}

// Android 13 and later report the status `denied` before the first request too, and tell the two apart by `canAskAgain`.
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function getData({ request }: Notifications.Notification): NotificationData {
  const getString = (key: keyof NotificationData) => {
    const value = request.content.data?.[key];
    return typeof value === 'string' ? value : undefined;
  };
  return { url: getString('url'), userId: getString('userId'), notificationId: getString('notificationId') };
}

export const pushNotifications: PushNotifications = {
  openSettings,

  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await saveAndroidChannel(PUSH_CHANNEL);
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    if (Platform.OS === 'android' && !hasFirebase()) {
      return null;
    }
    await saveAndroidChannel(PUSH_CHANNEL);
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
  },

  subscribe({ onReceive, onOpen, onToken }) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        // Otherwise the next subscription would open it again.
        Notifications.clearLastNotificationResponse();
        onOpen(getData(response.notification));
      }
    }

    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = onReceive(getData(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addPushTokenListener(({ data }) => onToken(data)),
    ];
    handleResponse(Notifications.getLastNotificationResponse());

    return () => {
      Notifications.setNotificationHandler(null);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  async setBadgeCount(count) {
    // Android derives the badge from the visible notifications, and removes them all when it is set to 0.
    if (Platform.OS === 'ios') {
      await Notifications.setBadgeCountAsync(count);
    }
  },

  async reset() {
    // Unregistering fails on an offline Android phone, which must not keep the other steps from running.
    await Promise.allSettled([
      blockAndroidPushes(),
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
    ]);
  },
};
