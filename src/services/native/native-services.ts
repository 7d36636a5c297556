import { RefreshControl } from 'react-native';
import type { Services } from '../services';
import { DateTimePicker } from './DateTimePicker';
import { YoutubePlayer } from './YoutubePlayer';
import { getApiUrl } from './api-url';
import { crashReporter } from './crash-reporter';
import { documents } from './documents';
import { fileStore } from './file-store';
import { fileTransfer } from './file-transfer';
import { pushNotifications } from './push-notifications';
import { reminders } from './reminders';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { setSystemTheme } from './system-theme';
import { createVideoPoster } from './video-poster';

export function createNativeServices(): Services {
  return {
    apiUrl: getApiUrl(),
    secureStorage,
    fileTransfer,
    fileStore,
    documents,
    sharing,
    reminders,
    pushNotifications,
    crashReporter,
    createVideoPoster,
    setSystemTheme,
    DateTimePicker,
    RefreshControl,
    YoutubePlayer,
  };
}
