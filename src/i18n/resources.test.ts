import { t } from 'i18next';
import * as en from './en';
import * as es from './es';
import { initializeI18n } from './i18n';
import * as ptBR from './pt-BR';

/** Returns each string under its dotted key, such as "common.roles.member". */
function flattenStrings(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listKeys(tree: object): string[] {
  return flattenStrings(tree)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(tree: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenStrings(tree).map(([key, text]) => [key, (text.match(/{{.*?}}|<\/?\w+>/g) ?? []).sort()]),
  );
}

function listPluralKeys(suffix: string): string[] {
  return listKeys(en)
    .filter((key) => key.endsWith(suffix))
    .map((key) => key.slice(0, -suffix.length))
    .sort();
}

beforeAll(initializeI18n);

describe.each([
  ['pt-BR', ptBR],
  ['es', es],
])('the %s strings', (_language, strings) => {
  it('have the keys of the English strings', () => {
    expect(listKeys(strings)).toEqual(listKeys(en));
  });

  it('have the placeholders of the English strings', () => {
    expect(getPlaceholdersByKey(strings)).toEqual(getPlaceholdersByKey(en));
  });

  it('contain no empty string', () => {
    expect(flattenStrings(strings).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('plurals', () => {
  it('have both a singular and a plural form', () => {
    expect(listPluralKeys('_one')).toEqual(listPluralKeys('_other'));
  });

  it.each([
    ['pt-BR', 0, 'pontos'],
    ['pt-BR', 1, 'ponto'],
    ['pt-BR', 2, 'pontos'],
    ['pt-BR', 1_000_000, 'pontos'],
    ['es', 0, 'puntos'],
    ['es', 1, 'punto'],
    ['es', 2, 'puntos'],
    ['es', 1_000_000, 'puntos'],
  ])('in %s use for the count %d the form "%s"', (lng, count, expectedText) => {
    expect(t('points.unit', { lng, count })).toBe(expectedText);
  });

  it('keep a zero form that the strings define', () => {
    expect(t('courses.quiz.triesLeft', { lng: 'pt-BR', count: 0 })).toBe('Sem tentativas hoje');
  });
});
