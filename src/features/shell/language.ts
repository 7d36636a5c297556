import { AppState } from 'react-native';
import { setLanguage } from '@/i18n/i18n';
import { getPhoneLanguage } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferences-store';

export function applyLanguagePreference(): Promise<void> {
  const { language } = usePreferencesStore.getState();
  return setLanguage(language === 'system' ? getPhoneLanguage() : language);
}

/** Follows the preference and the phone's settings. Returns the function that stops watching. */
export function watchLanguage(): () => void {
  const unsubscribe = usePreferencesStore.subscribe(() => void applyLanguagePreference());
  // iOS restarts an app when the phone's language changes. Android keeps it running.
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      void applyLanguagePreference();
    }
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
