import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createNativeServices } from '@/services/native/native-services';

const services = createNativeServices();
services.crashReporter.start();
void preventAutoHideAsync();

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services, onReady: hide })),
);
