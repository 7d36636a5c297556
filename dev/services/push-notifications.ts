import type { NotificationPermission, PushNotifications } from '@/services/push-notifications';

// The end-to-end tests set these keys: the permission, the answer to a request for it, and the tap that launches the app.
const PERMISSION_KEY = 'crewglow-preview.notificationPermission';
const ANSWER_KEY = 'crewglow-preview.notificationPermissionAnswer';
const TAP_KEY = 'crewglow-preview.notificationTap';

function readPermission(key: string): NotificationPermission {
  const value = localStorage.getItem(key);
  return value === 'undetermined' || value === 'denied' ? value : 'granted';
}

/** The browser receives no pushes. */
export const pushNotifications: PushNotifications = {
  getPermission: async () => readPermission(PERMISSION_KEY),

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, readPermission(ANSWER_KEY));
    return readPermission(PERMISSION_KEY);
  },

  /** Acts as a member who allows notifications in the phone's settings and returns to the app. */
  async openSettings() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },

  getToken: async () => null,

  subscribe({ onOpen }) {
    const tap = localStorage.getItem(TAP_KEY);
    localStorage.removeItem(TAP_KEY);
    if (tap) {
      onOpen(JSON.parse(tap));
    }
    return () => {};
  },

  async setBadgeCount() {},
  async reset() {},
};
