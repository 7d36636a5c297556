import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import type { Reminders } from '../reminders';
import { REMINDER_CHANNEL, saveAndroidChannel } from './android-channels';

export const reminders: Reminders = {
  async schedule({ id, title, body, triggerAt, url }) {
    await saveAndroidChannel(REMINDER_CHANNEL);
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: REMINDER_CHANNEL.id },
    });
  },
  cancel: cancelScheduledNotificationAsync,
  cancelAll: cancelAllScheduledNotificationsAsync,
};
