// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from '@/lib/format';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: 'en',
    resources,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  // `{{count, number}}` follows the phone's locale, not the language of the strings.
  i18next.services.formatter?.add('number', formatNumber);
}
