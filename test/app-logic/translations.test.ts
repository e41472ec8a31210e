import { describe, expect, test } from 'vitest';

import { i18n } from '@/i18n/i18n';
import { useLanguageStore } from '@/i18n/language-store';
import { de } from '@/i18n/locales/de';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';

function listEntries(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(table) {
  return Object.fromEntries(
    listEntries(table).map(([key, text]) => [key, [...new Set(text.match(/\{\{.*?\}\}|<\/?\w+>/g))].sort()]),
  );
}

describe.each(Object.entries({ de, es }))('%s', (_language, resources) => {
  test.each(Object.keys(en))('%s has the keys and placeholders of English', (namespace) => {
    expect(getPlaceholdersByKey(resources[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
  });
});

test('no text is empty', () => {
  expect(listEntries({ en, de, es }).filter(([, text]) => text === '')).toEqual([]);
});

test('choosing a language switches the texts at once', () => {
  useLanguageStore.getState().setLanguage('de');

  expect(i18n.t('rowCount', { count: 7412 })).toBe('7.412 Zeilen');
});
