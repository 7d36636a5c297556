import { createInstance, type TFunction } from 'i18next';
import { z } from 'zod';
import { en } from './en.ts';
import { es } from './es.ts';
import { ptBR } from './pt-BR.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const languageSchema = z.enum(['en', 'pt-BR', 'es']).meta({ id: 'Language' });
export type Language = z.output<typeof languageSchema>;

export const DEFAULT_LANGUAGE = 'en';

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  'pt-BR': { translation: ptBR },
  es: { translation: es },
};

// The mail layout escapes what it renders as HTML.
const i18n = createInstance({ lng: DEFAULT_LANGUAGE, resources, interpolation: { escapeValue: false } });
await i18n.init();

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
