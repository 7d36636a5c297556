import { RefreshControl } from 'react-native';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';
import { createFakeDocuments } from './documents';
import { createFakeFileStore } from './file-store';
import { createFakePushNotifications } from './push-notifications';
import { createFakeReminders } from './reminders';

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    apiUrl: 'https://api.example.com',
    secureStorage: createFakeSecureStorage(),
    fileTransfer: { getFileSize: jest.fn(), uploadFile: jest.fn() },
    fileStore: createFakeFileStore(),
    documents: createFakeDocuments(),
    sharing: { shareFile: jest.fn() },
    reminders: createFakeReminders(),
    pushNotifications: createFakePushNotifications(),
    crashReporter: { start: jest.fn(), reportCrash: jest.fn() },
    createVideoPoster: jest.fn(),
    setSystemTheme: jest.fn(),
    DateTimePicker: () => null,
    RefreshControl,
    YoutubePlayer: () => null,
  } satisfies Services;
}
