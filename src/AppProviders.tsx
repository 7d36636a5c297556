import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext, type Services } from '@/services/services';
import { usePreferencesStore } from '@/stores/preferences-store';
import { ThemeNameContext } from '@/theme/theme';

interface AppProvidersProps {
  services: Services;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preferredTheme = usePreferencesStore(({ theme }) => theme);
  const themeName = preferredTheme === 'system' ? systemTheme : preferredTheme;
  useEffect(() => services.setSystemTheme(preferredTheme), [services, preferredTheme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeNameContext value={themeName}>
              <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
              <NavigationBar style="auto" />
              {children}
            </ThemeNameContext>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
