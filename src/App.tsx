import { useEffect, useState } from 'react';
import { setApiUrl } from '@/api/client';
import { ErrorBoundary } from '@/components/states/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { applyLanguagePreference, watchLanguage } from '@/features/shell/language';
import { createQueryClient } from '@/features/shell/query-client';
import { restoreSession, watchSessionEnd } from '@/features/shell/session';
import { initializeI18n } from '@/i18n/i18n';
import { watchDeviceState } from '@/lib/network';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { usePreferencesStore } from '@/stores/preferences-store';
import { loadFonts } from '@/theme/fonts';
import { AppProviders } from './AppProviders';

async function restorePreferences(): Promise<void> {
  await Promise.all([initializeI18n(), usePreferencesStore.persist.rehydrate()]);
  await applyLanguagePreference();
}

/** Reads only local data, so that the first screen awaits no request. */
async function initializeApp(services: Services): Promise<void> {
  setApiUrl(services.apiUrl);
  watchDeviceState();
  await Promise.all([loadFonts(), restoreSession(services), restorePreferences()]);
}

export interface AppProps {
  services: Services;
  onReady?: () => void;
}

/** The entry point supplies the services and the safe-area insets. */
export function App({ services, onReady }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void initializeApp(services).finally(() => {
      setIsReady(true);
      onReady?.();
    });
    const stopWatching = watchSessionEnd(services, queryClient);
    return () => {
      stopWatching();
      queryClient.clear();
    };
  }, [services, queryClient, onReady]);

  useEffect(() => (isReady ? watchLanguage() : undefined), [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ErrorBoundary onError={services.crashReporter.reportCrash}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
