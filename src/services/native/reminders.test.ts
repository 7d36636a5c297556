import {
  cancelScheduledNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { initializeI18n } from '@/i18n/i18n';
import { reminders } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = {
  id: 'open-day',
  title: 'Open day',
  body: 'Starts at 10:00',
  triggerAt: new Date('2027-03-20T09:00:00Z'),
  url: 'crewglow://events/open-day',
};

beforeAll(initializeI18n);
beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('reminders', () => {
  it('schedules a notification under the id of the reminder', async () => {
    await reminders.schedule(REMINDER);

    expect(scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'open-day',
      content: {
        title: 'Open day',
        body: 'Starts at 10:00',
        sound: true,
        data: { url: 'crewglow://events/open-day' },
      },
      trigger: { type: 'date', date: new Date('2027-03-20T09:00:00Z'), channelId: 'reminders' },
    });
  });

  it('creates its notification channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await reminders.schedule(REMINDER);

    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      'reminders',
      expect.objectContaining({ name: 'Event reminders' }),
    );
  });

  it('cancels the notification with the id of the reminder', async () => {
    await reminders.cancel('open-day');

    expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('open-day');
  });
});
