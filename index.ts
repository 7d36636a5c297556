import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import i18next from 'i18next';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { renameAndroidChannels } from '@/services/native/android-channels';
import { createNativeServices } from '@/services/native/native-services';

const services = createNativeServices();
services.crashReporter.start();
i18next.on('languageChanged', () => void renameAndroidChannels());
void preventAutoHideAsync();

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services, onReady: hide })),
);
