import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'pt-BR', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that its speakers find it whatever the app shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português (Brasil)',
  es: 'Español',
};

/** Returns "pt" for "pt-BR". */
export function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Returns the first of the phone's preferred languages that the app has, in any regional variant, or English. */
export function getPhoneLanguage(): Language {
  const [language = 'en'] = getLocales().flatMap(({ languageTag }) =>
    LANGUAGES.filter((candidate) => getLanguageCode(candidate) === getLanguageCode(languageTag)),
  );
  return language;
}
