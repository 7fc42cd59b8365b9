test('Russian plurals are correct on an engine without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const { createTranslator } = jest.requireActual('@/i18n/create-translator');
  const { t } = createTranslator('ru');

  expect([0, 1, 2, 5, 11, 21].map((count) => t('common.wordCount', { count }))).toEqual([
    '0 слов',
    '1 слово',
    '2 слова',
    '5 слов',
    '11 слов',
    '21 слово',
  ]);
});
