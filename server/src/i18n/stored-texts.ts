import type { ViewerContext } from '../context.ts';
import { en } from './en.ts';
import { DEFAULT_LANGUAGE, getTranslator } from './i18n.ts';

/** The texts that the server stores in English, in a column that otherwise holds what a user wrote. */
type StoredTextKey = 'formerMember' | 'defaultRaffleRules';

/** Returns `text` in the viewer's language if it is the server's own text `key`, and otherwise unchanged. */
export function translateStoredText({ actor }: ViewerContext, key: StoredTextKey, text: string): string {
  return text === en[key] ? getTranslator(actor?.language ?? DEFAULT_LANGUAGE)(key) : text;
}
