import fc from 'fast-check';

import { planSession } from '@/lib/games/session-plan';
import { takeDistinctWords } from '@/lib/games/synonyms';
import { wordSearchDefinition } from '@/lib/games/wordsearch/definition';
import { OFFENSIVE_STEMS } from '@/lib/games/wordsearch/offensive-stems';
import { createSeededRandom, shuffleItems } from '@/lib/random';
import { findOccurrences } from '@/test/support/find-in-grid';
import { createSelectionContext } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1, numRuns: 100 });

function createBoard(words, { seed = 1, ...overrides } = {}) {
  const context = { ...createSelectionContext({ seed }), fallbackWords: [], ...overrides };
  return wordSearchDefinition.createBoard(words, { ...context, origin: 'hub', boardIndex: 0 });
}

function createWords(...headwords) {
  return headwords.map((headword) => ({ id: headword, headword }));
}

function pickUsableWords({ seed, isTablet }, minLength = 0) {
  const pool = corpus.words.filter(
    (word) =>
      wordSearchDefinition.isWordUsable(word, isTablet) && word.headword.length >= minLength,
  );
  return takeDistinctWords(shuffleItems(pool, createSeededRandom(seed)), 6);
}

const anyOptions = fc.record({ seed: fc.integer(), isTablet: fc.boolean() });
const anyBoard = anyOptions.map((options) => createBoard(pickUsableWords(options), options));
const fiveWords = createWords('шелом', 'вира', 'комонь', 'тиун', 'вежа');

test('each of the six words can be found in the grid', () => {
  fc.assert(
    fc.property(anyBoard, ({ words, grid }) => {
      const isFindable = ({ headword }) => findOccurrences(grid.letters, headword).length > 0;

      expect(words.filter(isFindable)).toHaveLength(6);
    }),
  );
});

test('the grid is 8×8 modern letters on a phone and 10×10 on a tablet', () => {
  fc.assert(
    fc.property(anyOptions, (options) => {
      const { grid } = createBoard(pickUsableWords(options), options);

      expect(grid.letters.join('')).toMatch(options.isTablet ? /^[а-я]{100}$/ : /^[а-я]{64}$/);
    }),
  );
});

test('no direction spells an offensive stem outside a hidden word', () => {
  const stems = OFFENSIVE_STEMS.flatMap((stem) => [stem, [...stem].reverse().join('')]);
  fc.assert(
    fc.property(anyBoard, ({ grid, cellsByText }) => {
      const isOutsideWords = (line) =>
        [...cellsByText.values()].every((cells) => line.some((cell) => !cells.includes(cell)));
      const lines = stems.flatMap((stem) => findOccurrences(grid.letters, stem));

      expect(lines.filter(isOutsideWords)).toEqual([]);
    }),
  );
});

test('a headword that contains an offensive stem is still hidden', () => {
  const words = [...fiveWords, ...createWords('гробля')];

  expect(createBoard(words).words).toEqual(words);
});

test('six words as long as the side of the grid need no swap', () => {
  fc.assert(
    fc.property(anyOptions, (options) => {
      const words = pickUsableWords(options, options.isTablet ? 10 : 8);

      expect(createBoard(words, options).words).toEqual(words);
    }),
  );
});

test('six short words run in at least three directions', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const { cellsByText } = createBoard([...fiveWords, ...createWords('гридь')], { seed });
      const cellSteps = [...cellsByText.values()].map(([first, second]) => second - first);

      expect(new Set(cellSteps).size).toBeGreaterThanOrEqual(3);
    }),
  );
});

test.each(corpus.quests.filter(({ gameType }) => gameType === 'wordsearch'))(
  'quest $id gets an 8×8 board with its own words',
  ({ id: questId, wordIds }) => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const plan = planSession({ origin: 'quest', questId }, createSelectionContext({ seed }));

        expect(plan.boards[0].words.map(({ id }) => id).sort()).toEqual([...wordIds].sort());
      }),
    );
  },
);

test('a word that does not fit is swapped for a fallback word', () => {
  const fallbackWords = createWords('гридь');

  const board = createBoard([...createWords('столоначальник'), ...fiveWords], { fallbackWords });

  expect(board.words).toEqual([...fiveWords, ...fallbackWords]);
});

test('a word that does not fit gives no board if there is no fallback word', () => {
  expect(createBoard([...createWords('столоначальник'), ...fiveWords])).toBeNull();
});

test('the retries on a pool that cannot fit do not grow with the pool', () => {
  function countRandomCalls(poolSize) {
    const pool = createWords(
      ...Array.from({ length: poolSize }, (_, index) => `подорожная${index}`),
    );
    let callCount = 0;
    const random = () => {
      callCount += 1;
      return 0.5;
    };
    createBoard(pool.slice(0, 6), { fallbackWords: pool.slice(6), random });
    return callCount;
  }

  expect(countRandomCalls(400)).toBe(countRandomCalls(20));
});

test.each([
  { headword: 'подворье', isTablet: false, expected: true },
  { headword: 'подорожная', isTablet: false, expected: false },
  { headword: 'подорожная', isTablet: true, expected: true },
  { headword: 'ѳита', isTablet: true, expected: false },
])(
  'isWordUsable is $expected for $headword when isTablet is $isTablet',
  ({ headword, isTablet, expected }) => {
    expect(wordSearchDefinition.isWordUsable({ headword }, isTablet)).toBe(expected);
  },
);
