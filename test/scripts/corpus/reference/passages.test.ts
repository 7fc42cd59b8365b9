import { findExcerpts } from '@/scripts/corpus/reference/passages';

test.each([
  ['веч', 'созваша Вѣче'],
  ['тиун', 'а се «тиѹнъ»'],
  ['гривн', 'дай (гри)внѹ'],
])('the stem %s matches "%s"', (stem, text) => {
  expect(findExcerpts([{ locator: '1', text }], stem)).toEqual([{ locator: '1', text }]);
});

test('a stem does not match the middle of a word', () => {
  expect(findExcerpts([{ locator: '1', text: 'отвечал' }], 'веч')).toEqual([]);
});

test('an excerpt has 15 words on each side of the match', () => {
  const text = `${'до '.repeat(40)}вече${' после'.repeat(40)}`;

  expect(findExcerpts([{ locator: '1', text }], 'веч')).toEqual([
    { locator: '1', text: `${'до '.repeat(15)}вече${' после'.repeat(15)}` },
  ]);
});
