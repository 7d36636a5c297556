import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ThemeName } from '@/theme/theme';

export type ThemePreference = ThemeName | 'system';

/** Settings of this phone. They outlive a sign-out. */
export const usePreferencesStore = create<{ theme: ThemePreference }>()(
  persist((): { theme: ThemePreference } => ({ theme: 'dark' }), {
    name: 'crewglow.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
