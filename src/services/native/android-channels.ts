import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

// The server names this channel in each FCM message.
export const PUSH_CHANNEL = { id: 'updates', nameKey: 'notifications.channelName' } as const;
// The `defaultChannel` of app.config.ts, which FCM uses for a message whose own channel does not exist.
export const BLOCKED_CHANNEL = { id: 'signed-out', nameKey: 'notifications.blockedChannelName' } as const;
export const REMINDER_CHANNEL = { id: 'reminders', nameKey: 'calendar.reminderChannel' } as const;

const CHANNELS = [PUSH_CHANNEL, BLOCKED_CHANNEL, REMINDER_CHANNEL];

/** Creates the channel, or renames it. Android keeps the member's settings of an existing one. */
export async function saveAndroidChannel(channel: (typeof CHANNELS)[number]): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channel.id, {
      name: t(channel.nameKey),
      importance: channel === BLOCKED_CHANNEL ? AndroidImportance.NONE : AndroidImportance.HIGH,
    });
  }
}

/** Gives the existing channels their names in the current language. */
export async function renameAndroidChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const channel of CHANNELS) {
      if (await getNotificationChannelAsync(channel.id)) {
        await saveAndroidChannel(channel);
      }
    }
  }
}
