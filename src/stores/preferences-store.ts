import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n/languages';
import type { ThemeName } from '@/theme/theme';

export type ThemePreference = ThemeName | 'system';
export type LanguagePreference = Language | 'system';

interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
}

/** Settings of this phone. They outlive a sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ theme: 'dark', language: 'system' }), {
    name: 'crewglow.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
