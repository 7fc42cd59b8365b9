import type { Example } from '@/lib/corpus/types';

import { createFilesWithExample, SOURCE_DETAILS } from '../fixtures/corpus-entries';
import { runRule, type RejectionCase } from '../fixtures/run-rule';

const REJECTION_CASES: RejectionCase<Partial<Example>>[] = [
  ['an example has 4 to 30 words', { text: 'испити / шеломомь — Дону' }, 'is 3'],
  ['an example has 4 to 30 words', { text: 'слово '.repeat(31) }, 'is 31'],
  ['an example contains its word form as a whole word', { wordForm: 'шелом' }, '"шелом"'],
  ['an example has no ellipsis at either end', { text: 'испити Дону…' }, 'ellipsis'],
  [
    'an example has no editorial, combining or private-use character',
    { text: 'испи[ти] Дону' },
    'editorial',
  ],
  [
    'an example has no editorial, combining or private-use character',
    { text: 'бг\u0483ъ' },
    'combining',
  ],
  ['an example cites a listed source', { sourceId: 'unlisted' }, '"unlisted"'],
  [
    'exactly the examples before 1700 have a Russian translation',
    { translation: { en: 'Text' } },
    'is required',
  ],
];

test.each(REJECTION_CASES)('"%s" rejects %j', (ruleName, example, expectedMessage) => {
  expect(runRule(ruleName, createFilesWithExample(example))).toContain(expectedMessage);
});

test('a Russian translation of a work of 1700 is rejected', () => {
  const sources = [{ ...SOURCE_DETAILS, id: 'slovo', year: 1700 }];
  const files = { ...createFilesWithExample({}), sources };

  expect(runRule('exactly the examples before 1700 have a Russian translation', files)).toContain(
    'is not allowed',
  );
});
