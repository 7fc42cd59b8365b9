import { createSearchKey, normalizeLetters } from '@/lib/text/normalize';

describe('normalizeLetters', () => {
  test.each([
    ['lowercases', 'ВЕЧЕ', 'вече'],
    ['removes an acute accent', 'ве\u0301че', 'вече'],
    ['removes a precomposed grave accent', 'вѐче', 'вече'],
    ['maps ё to е', 'Ёлка', 'елка'],
    ['keeps й', 'повой', 'повой'],
    ['composes a decomposed й', 'повои\u0306', 'повой'],
    ['keeps historical letters', 'ѣіѳѵ', 'ѣіѳѵ'],
  ])('%s', (_name, text, expected) => {
    expect(normalizeLetters(text)).toBe(expected);
  });
});

describe('createSearchKey', () => {
  test.each([
    ['folds historical letters', 'ѢІѲѴ', 'еифи'],
    ['drops the final ъ of each word', 'шеломъ, тулъ', 'шелом, тул'],
    ['keeps ъ inside a word', 'подъячий', 'подъячий'],
    ['trims and collapses whitespace', '  боевой\u00a0 конь ', 'боевой конь'],
    ['folds a typographic apostrophe', 'Prince’s', "prince's"],
    ['keeps SQL wildcards as text', '%_', '%_'],
  ])('%s', (_name, text, expected) => {
    expect(createSearchKey(text)).toBe(expected);
  });
});
