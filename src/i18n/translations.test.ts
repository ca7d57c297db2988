import { i18n } from '.';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from './languages';

interface TranslationTree {
  [key: string]: string | TranslationTree;
}

function flattenTree(tree: TranslationTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTree(value, `${prefix}${key}.`),
  );
}

function listEntries(language: Language) {
  return flattenTree(i18n.getResourceBundle(language, 'translation'));
}

function listKeys(language: Language): string[] {
  return listEntries(language)
    .map(([key]) => key)
    .sort();
}

function listVariables(language: Language): string[] {
  return listEntries(language)
    .flatMap(([key, text]) => (text.match(/{{.*?}}/g) ?? []).map(variable => `${key} ${variable}`))
    .sort();
}

describe.each(LANGUAGES.filter(language => language !== DEFAULT_LANGUAGE))('%s', language => {
  test('has the keys and plural forms of the default language', () => {
    expect(listKeys(language)).toEqual(listKeys(DEFAULT_LANGUAGE));
  });

  test('has the interpolation variables of the default language', () => {
    expect(listVariables(language)).toEqual(listVariables(DEFAULT_LANGUAGE));
  });
});

test.each([
  [0, '0 घंटा'],
  [1, '1 घंटा'],
  [2, '2 घंटे'],
])('Hindi pluralizes a count of %i as %s', (count, expectedText) => {
  expect(i18n.t('dates.hours', { count, lng: 'hi' })).toBe(expectedText);
});
