import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { initializeI18n, setLanguage } from '@/i18n/i18n';
import { renameAndroidChannels } from './android-channels';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getNotificationChannelAsync: async (id: string) => (id === 'reminders' ? { id } : null),
  setNotificationChannelAsync: jest.fn(),
}));

beforeAll(initializeI18n);

describe('renameAndroidChannels', () => {
  it('translates the channels that exist and creates none', async () => {
    await setLanguage('es');

    await renameAndroidChannels();

    expect(jest.mocked(setNotificationChannelAsync).mock.calls).toEqual(
      Platform.select({
        android: [['reminders', { name: 'Recordatorios de eventos', importance: 6 }]],
        ios: [],
      }),
    );
  });
});
