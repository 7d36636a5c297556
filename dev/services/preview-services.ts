import type { Services } from '@/services/services';
import { DateTimePicker } from './DateTimePicker';
import { RefreshControl } from './RefreshControl';
import { YoutubePlayer } from './YoutubePlayer';
import { documents } from './documents';
import { fileStore } from './file-store';
import { fileTransfer } from './file-transfer';
import { pushNotifications } from './push-notifications';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { createVideoPoster } from './video-poster';

/** Browser stand-ins for the parts of the phone. */
export function createPreviewServices(): Services {
  return {
    // The end-to-end tests store the address of their own server under this key.
    apiUrl: localStorage.getItem('crewglow-preview.apiUrl') ?? `http://${location.hostname}:3000`,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    crashReporter: { start() {}, reportCrash: console.error },
    fileTransfer,
    fileStore,
    documents,
    sharing,
    reminders,
    pushNotifications,
    createVideoPoster,
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    DateTimePicker,
    RefreshControl,
    YoutubePlayer,
  };
}
