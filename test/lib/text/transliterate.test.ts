import { transliterateWord } from '@/lib/text/transliterate';

test.each([
  ['вече', 'veche'],
  ['пищаль', 'pishchal'],
  ['ладья', 'ladya'],
  ['полюдье', 'polyudye'],
  ['ѳита', 'fita'],
])('%s is transliterated as %s', (word, expected) => {
  expect(transliterateWord(word)).toBe(expected);
});
