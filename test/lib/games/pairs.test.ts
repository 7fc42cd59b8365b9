import fc from 'fast-check';

import { getCardStatus, pairsDefinition } from '@/lib/games/pairs';
import { getBoardHistory } from '@/test/support/board-history';
import { matchAllPairs } from '@/test/support/players/pairs-strategy';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const { reduceBoard } = pairsDefinition;
const HIDE_MISMATCH = { type: 'hide-mismatch' };
/** In these tests, an upper-case letter names a headword card and a lower-case one its meaning. */
const CARD_NAMES = 'AaBbCcDdEeFf';
const WORDS = corpus.words.slice(0, 6);

const anyAction = fc.oneof(
  { weight: 5, arbitrary: fc.nat(12).map((cardIndex) => ({ type: 'flip', cardIndex })) },
  fc.constant(HIDE_MISMATCH),
);
const anyHistory = fc
  .tuple(
    fc.shuffledSubarray([...corpus.words], { minLength: 6, maxLength: 6 }),
    fc.array(anyAction, { size: 'medium' }),
    fc.integer(),
  )
  .map(([words, actions, seed]) => getBoardHistory(pairsDefinition, words, actions, seed));

function flipCards(cardNames) {
  const cards = WORDS.flatMap((word) =>
    ['headword', 'meaning'].map((content) => ({ word, content })),
  );
  const [board] = getBoardHistory(pairsDefinition, WORDS);
  return [...cardNames.replaceAll(' ', '')]
    .map((name) => ({ type: 'flip', cardIndex: CARD_NAMES.indexOf(name) }))
    .reduce(reduceBoard, { ...board, cards });
}

function getCardNames(board, status) {
  return [...CARD_NAMES]
    .filter((_name, index) => getCardStatus(board, board.cards[index]) === status)
    .join('');
}

describe('any board', () => {
  test('has one headword card and one meaning card for each word', () => {
    fc.assert(
      fc.property(anyHistory, ([{ words, cards }]) => {
        const expected = words.flatMap(({ id }) => [`${id} headword`, `${id} meaning`]);
        expect(cards.map(({ word, content }) => `${word.id} ${content}`).sort()).toEqual(
          expected.sort(),
        );
      }),
    );
  });

  test('never shows more than two unmatched cards', () => {
    fc.assert(
      fc.property(anyHistory, (boards) => {
        expect(Math.max(...boards.map((board) => board.selectedCards.length))).toBeLessThanOrEqual(
          2,
        );
      }),
    );
  });

  test('never answers a word twice', () => {
    fc.assert(
      fc.property(anyHistory, (boards) => {
        const { answers } = boards.at(-1);
        expect(new Set(answers.map(({ word }) => word.id)).size).toBe(answers.length);
      }),
    );
  });

  test('gives six correct answers to a player who forgets no card', async () => {
    await fc.assert(
      fc.asyncProperty(anyHistory, async ([initialBoard]) => {
        let board = initialBoard;
        await matchAllPairs(async (cardIndex) => {
          board = reduceBoard(board, { type: 'flip', cardIndex });
          return board.cards[cardIndex].word.headword;
        });

        expect(board.answers.map((answer) => answer.isCorrect)).toEqual(Array(6).fill(true));
      }),
    );
  });
});

test('any of the twelve cards can come first', () => {
  const firstCards = Array.from(
    { length: 200 },
    (_value, seed) => getBoardHistory(pairsDefinition, WORDS, [], seed)[0].cards[0],
  );

  expect(new Set(firstCards.map(({ word, content }) => `${word.id} ${content}`)).size).toBe(12);
});

describe('moves', () => {
  test('a card does not match itself', () => {
    expect(getCardNames(flipCards('AA'), 'selected')).toBe('A');
  });

  test('a matched card cannot be selected', () => {
    expect(flipCards('Aa A').selectedCards).toEqual([]);
  });

  test('every two cards count as one move', () => {
    expect(flipCards('Ab Cc D').moveCount).toBe(2);
  });
});

describe('mismatch', () => {
  test('stays face up', () => {
    expect(getCardNames(flipCards('Ab'), 'mismatched')).toBe('Ab');
  });

  test('is turned back by hide-mismatch', () => {
    expect(getCardNames(reduceBoard(flipCards('Ab'), HIDE_MISMATCH), 'hidden')).toBe(CARD_NAMES);
  });

  test.each(['C', 'b'])('is replaced by card %s, which starts the next move', (cardName) => {
    expect(getCardNames(flipCards(`Ab ${cardName}`), 'selected')).toBe(cardName);
  });

  test('a late hide-mismatch keeps the first card of the next move', () => {
    expect(getCardNames(reduceBoard(flipCards('Ab C'), HIDE_MISMATCH), 'selected')).toBe('C');
  });
});

test.each([
  ['correct', 'a miss before its partner was seen', 'Ab Aa'],
  ['correct', 'two misses before its partner was seen', 'Ab Ac Aa'],
  ['correct', 'misses in which its cards were second', 'BA Ca Aa'],
  ['wrong', 'its headword missed a seen meaning', 'Ba Ac Aa'],
  ['wrong', 'its meaning missed a seen headword', 'Ab ac Aa'],
])('a pair is %s after %s', (status, _description, cardNames) => {
  expect(getCardNames(flipCards(cardNames), status)).toBe('Aa');
});
