import { createContext, use, type ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { ThemePreference } from '@/stores/preferences-store';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { Documents } from './documents';
import type { FileStore } from './file-store';
import type { FileTransfer } from './file-transfer';
import type { PushNotifications } from './push-notifications';
import type { Reminders } from './reminders';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { YoutubePlayerProps } from './youtube-player';

/** What the app needs from the phone. An entry point constructs it and passes it to `App`. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
  fileTransfer: FileTransfer;
  fileStore: FileStore;
  documents: Documents;
  sharing: Sharing;
  reminders: Reminders;
  pushNotifications: PushNotifications;
  crashReporter: CrashReporter;
  /** Saves a frame of a local video as a JPEG file and returns its URI. */
  createVideoPoster(videoUri: string): Promise<string>;
  /** Makes what the system draws for the app, such as its dialogs and bars, follow the app's theme. */
  setSystemTheme(theme: ThemePreference): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  YoutubePlayer: ComponentType<YoutubePlayerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
