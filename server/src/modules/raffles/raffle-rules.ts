import { en } from '../../i18n/en.ts';
import { getTranslator, languageSchema } from '../../i18n/i18n.ts';

/** An editor sends the default rules back in the admin's language. Stored in English, they are translated for each reader. */
export function normalizeRules(rules: string | null | undefined): string {
  const isDefault = languageSchema.options.some(
    (language) => rules === getTranslator(language)('defaultRaffleRules'),
  );
  return !rules || isDefault ? en.defaultRaffleRules : rules;
}
