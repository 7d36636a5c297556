// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber, getLocale, resetFormats } from '@/lib/format';
import { LANGUAGES, type Language } from './languages';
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

export function getLanguage(): Language {
  return LANGUAGES.find((language) => language === i18next.language) ?? 'en';
}

let appliedLocale = getLocale();

/** Also applies a change of the phone's locale. After either change, every user of `useTranslation` renders again. */
export async function setLanguage(language: Language): Promise<void> {
  const locale = getLocale();
  if (language !== getLanguage() || locale !== appliedLocale) {
    appliedLocale = locale;
    resetFormats(language);
    await i18next.changeLanguage(language);
  }
}
