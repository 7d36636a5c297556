import * as en from './en';
import * as es from './es';
import * as ptBR from './pt-BR';

interface StringTree {
  [key: string]: string | StringTree;
}

/**
 * Repeats each `_other` string as `_many` and `_zero` unless the tree defines them. CLDR puts whole millions
 * in the category `many` in Portuguese and Spanish, where i18next would find no string, and 0 in `one` in
 * Portuguese, where people write "0 pontos".
 */
function addPluralForms(tree: StringTree): StringTree {
  const derivedForms: StringTree = {};
  const strings: StringTree = {};
  for (const [key, value] of Object.entries(tree)) {
    strings[key] = typeof value === 'string' ? value : addPluralForms(value);
    if (key.endsWith('_other')) {
      derivedForms[key.replace(/_other$/, '_many')] = value;
      derivedForms[key.replace(/_other$/, '_zero')] = value;
    }
  }
  return { ...derivedForms, ...strings };
}

/** Gathers the features' error messages under `errors`, keyed by the API's error codes. */
function mergeErrors({ commonErrors, ...sections }: typeof en) {
  return {
    ...sections,
    errors: {
      ...commonErrors,
      ...sections.auth.errors,
      ...sections.calendar.errors,
      ...sections.courseAdmin.errors,
      ...sections.courses.errors,
      ...sections.imports.errors,
      ...sections.media.errors,
      ...sections.members.errors,
      ...sections.moderation.errors,
      ...sections.notifications.errors,
      ...sections.polls.errors,
      ...sections.posts.errors,
      ...sections.raffles.errors,
      ...sections.reach.errors,
      ...sections.rewards.errors,
      ...sections.tags.errors,
    },
  };
}

export const resources = {
  en: { translation: mergeErrors(en) },
  'pt-BR': { translation: addPluralForms(mergeErrors(ptBR)) },
  es: { translation: addPluralForms(mergeErrors(es)) },
};
