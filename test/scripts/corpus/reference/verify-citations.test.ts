import type { Example } from '@/lib/corpus/types';
import { verifyCitations } from '@/scripts/corpus/reference/verify-citations';
import { formatViolation } from '@/scripts/corpus/violation';

import { createFilesWithExample } from '../fixtures/corpus-entries';
import { createTemporaryDirectory } from '../fixtures/temporary-directory';

const REFERENCE_TEXT = [
  '7\tПервая строка текста',
  '8\tКнязь взял ше[лом]ъ, / и поёт пѣ\u0301сню',
  '8\tВторая строка с тем же номером',
].join('\n');

function verifyExample(example: Partial<Example>) {
  const directory = createTemporaryDirectory({ 'texts/slovo.txt': REFERENCE_TEXT });
  return verifyCitations(createFilesWithExample(example), directory).violations.map(
    formatViolation,
  );
}

test.each([
  ['case', 'князь взял'],
  ['editorial brackets', 'взял шеломъ'],
  ['punctuation', 'Князь — взял!'],
  ['ё written as е', 'и поет'],
  ['stress marks', 'поёт пѣсню'],
])('ignores %s', (_difference, text) => {
  expect(verifyExample({ text })).toEqual([]);
});

test('searches every line that has the locator', () => {
  expect(verifyExample({ text: 'Вторая строка' })).toEqual([]);
});

test.each([
  ['an omitted word', 'Князь шеломъ'],
  ['a truncated word', 'взял шелом'],
  ['a modernised letter', 'поёт песню'],
  ['й written for и', 'й поёт'],
  ['a run across two lines', 'пѣсню Вторая строка'],
])('rejects %s, naming the file and the word', (_difference, text) => {
  expect(verifyExample({ text })).toEqual([
    `kievan-rus/01-steppe.json: шелом: examples.0: "${text}" is not in slovo at locator "8"`,
  ]);
});

test('rejects a wrong locator and names the right one', () => {
  expect(verifyExample({ text: 'Первая строка' })).toEqual([
    expect.stringContaining('found at locator "7"'),
  ]);
});

test('rejects a source that has no reference text', () => {
  expect(verifyExample({ sourceId: 'missing' })).toEqual([
    expect.stringContaining('"missing" has no reference text'),
  ]);
});
