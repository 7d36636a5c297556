import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Reminders } from '../reminders';

const ANDROID_CHANNEL_ID = 'reminders';

export const reminders: Reminders = {
  async schedule({ id, title, body, triggerAt, url }) {
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: t('calendar.reminderChannel'),
        importance: AndroidImportance.HIGH,
      });
    }
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: ANDROID_CHANNEL_ID },
    });
  },
  cancel: cancelScheduledNotificationAsync,
  cancelAll: cancelAllScheduledNotificationsAsync,
};
