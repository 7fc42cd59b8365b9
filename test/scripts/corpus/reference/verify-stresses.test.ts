import { verifyStresses } from '@/scripts/corpus/reference/verify-stresses';
import type { WordEntry } from '@/scripts/corpus/schemas';
import { formatViolation } from '@/scripts/corpus/violation';

import { createFilesWithWords } from '../fixtures/corpus-entries';
import { createTemporaryDirectory } from '../fixtures/temporary-directory';

const stressException = 'Dal gives this stress.';

function verifyWords(...words: Partial<WordEntry>[]) {
  const directory = createTemporaryDirectory({
    'dictionaries/stress-first.tsv': 'шелом\tшело́м\nтворог\tтворо́г\nзело\tзело́\n',
    'dictionaries/stress-second.tsv': 'творог\tтво́рог\nКуна\tКу́на\n',
  });
  return verifyStresses(createFilesWithWords(...words), directory);
}

test('accepts a stress that only one of the lists gives', () => {
  expect(verifyWords({ headword: 'творог', stressIndex: 2 }).violations).toEqual([]);
});

test('rejects a stress that contradicts every list, naming the file and the word', () => {
  expect(verifyWords({ stressIndex: 1 }).violations.map(formatViolation)).toEqual([
    'kievan-rus/01-steppe.json: шелом: stressIndex 1 contradicts шело́м (stress-first, stressIndex 3)',
  ]);
});

test('checks a headword with historical letters under its modern spelling', () => {
  expect(verifyWords({ headword: 'зѣло', stressIndex: 1 }).violations).toHaveLength(1);
});

test('ignores a proper name that is spelt like the headword', () => {
  expect(verifyWords({ headword: 'куна', stressIndex: 3 }).violations).toEqual([]);
});

test('accepts a contradicted stress that has a stressException', () => {
  expect(verifyWords({ stressIndex: 1, stressException }).violations).toEqual([]);
});

test.each([
  ['agrees with a list', 'шелом'],
  ['is in no list', 'корзно'],
])('rejects a stressException on a word that %s', (_condition, headword) => {
  expect(verifyWords({ headword, stressException }).violations).toMatchObject([
    { message: 'stressException is not needed' },
  ]);
});

test('does not count an unlisted headword as checked', () => {
  expect(verifyWords({ headword: 'шелом' }, { headword: 'корзно' })).toMatchObject({
    checkedCount: 1,
    unlistedHeadwords: ['корзно'],
  });
});

test('throws if the directory has no stress list', () => {
  const directory = createTemporaryDirectory({ 'dictionaries/dal.tsv': '' });

  expect(() => verifyStresses(createFilesWithWords({}), directory)).toThrow('No stress-*.tsv file');
});
