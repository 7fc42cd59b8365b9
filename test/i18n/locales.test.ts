import { en } from '@/i18n/locales/en';
import { ru } from '@/i18n/locales/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(keys) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('both languages have the same keys', () => {
  expect(listBaseKeys(listKeys(ru))).toEqual(listBaseKeys(listKeys(en)));
});

test.each([
  ['ru', ru, ['one', 'few', 'many']],
  ['en', en, ['one', 'other']],
])('every plural key in %s has all of its forms', (_language, resource, forms) => {
  const keys = listKeys(resource);
  const pluralKeys = listBaseKeys(keys.filter((key) => PLURAL_SUFFIX.test(key)));

  const missingKeys = pluralKeys
    .flatMap((key) => forms.map((form) => `${key}_${form}`))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
