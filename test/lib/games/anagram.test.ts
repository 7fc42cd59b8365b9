import fc from 'fast-check';

import { anagramDefinition, findPlacement, isTilePlaced } from '@/lib/games/anagram';
import { normalizeLetters } from '@/lib/text/normalize';
import { getBoardHistory } from '@/test/support/board-history';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const { reduceBoard, isWordUsable } = anagramDefinition;

const anyWord = fc.constantFrom(...corpus.words);
const anyAction = fc.oneof(
  { weight: 6, arbitrary: fc.nat(14).map((tileIndex) => ({ type: 'place', tileIndex })) },
  fc.nat(14).map((slotIndex) => ({ type: 'remove', slotIndex })),
  fc.constant({ type: 'undo' }),
);
const anyBoard = fc
  .tuple(anyWord, fc.array(anyAction, { size: 'medium' }), fc.integer())
  .map(([word, actions, seed]) => getBoardHistory(anagramDefinition, [word], actions, seed).at(-1));

function createBoard(headword, seed = 1) {
  return getBoardHistory(anagramDefinition, [{ ...corpus.words[0], headword }], [], seed)[0];
}

function placeLetters(initialBoard, letters) {
  return [...letters].reduce((board, letter) => {
    const tileIndex = board.tiles.findIndex(
      (tile, index) => tile.letter === letter && !isTilePlaced(board, index),
    );
    return reduceBoard(board, { type: 'place', tileIndex });
  }, initialBoard);
}

function getSlotText(board) {
  return board.tiles.map((_tile, index) => findPlacement(board, index)?.letter ?? '_').join('');
}

function getUnplacedText(board) {
  return board.tiles
    .map(({ letter }, index) => (isTilePlaced(board, index) ? '' : letter))
    .join('');
}

describe('generator', () => {
  test('the shuffle never spells the word', () => {
    const headwords = fc.oneof(
      anyWord.map((word) => word.headword),
      fc.constantFrom('око', 'ещё'),
    );
    fc.assert(
      fc.property(headwords, fc.integer(), (headword, seed) => {
        const shuffled = getUnplacedText(createBoard(headword, seed));
        expect(normalizeLetters(shuffled)).not.toBe(normalizeLetters(headword));
      }),
    );
  });

  test('a word of one repeated letter is not usable', () => {
    expect(isWordUsable({ headword: 'ааа' })).toBe(false);
  });
});

describe('moves', () => {
  test('tiles are conserved under any taps and undos', () => {
    fc.assert(
      fc.property(anyBoard, (board) => {
        const letters = getSlotText(board).replaceAll('_', '') + getUnplacedText(board);
        expect([...letters].sort()).toEqual([...board.word.headword].sort());
      }),
    );
  });

  test('removing a tile leaves the others in their slots', () => {
    const board = placeLetters(createBoard('шелом'), 'шол');

    expect(getSlotText(reduceBoard(board, { type: 'remove', slotIndex: 1 }))).toBe('ш_л__');
  });

  test('a tile goes to the first empty slot', () => {
    const board = reduceBoard(placeLetters(createBoard('шелом'), 'шол'), {
      type: 'remove',
      slotIndex: 1,
    });

    expect(getSlotText(placeLetters(board, 'е'))).toBe('шел__');
  });

  test('undo reverts the latest placement', () => {
    fc.assert(
      fc.property(anyBoard, (board) => {
        fc.pre(getUnplacedText(board).length > 1);
        const nextBoard = placeLetters(board, getUnplacedText(board)[0]);

        expect(getSlotText(reduceBoard(nextBoard, { type: 'undo' }))).toBe(getSlotText(board));
      }),
    );
  });
});

describe('answer', () => {
  test('is given exactly when every slot is filled', () => {
    fc.assert(
      fc.property(anyBoard, (board) => {
        expect(board.answers).toHaveLength(getSlotText(board).includes('_') ? 0 : 1);
      }),
    );
  });

  test('is wrong for another order of the letters', () => {
    expect(placeLetters(createBoard('тул'), 'лут').answers).toMatchObject([{ isCorrect: false }]);
  });

  test('is correct whichever of two equal tiles comes first', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        expect(placeLetters(createBoard('комонь', seed), 'комонь').answers).toMatchObject([
          { isCorrect: true },
        ]);
      }),
    );
  });

  test('treats ё as е', () => {
    expect(placeLetters(createBoard('червлёный'), 'чёрвленый').answers).toMatchObject([
      { isCorrect: true },
    ]);
  });
});

describe('revealing the solution', () => {
  test('is a wrong answer', () => {
    expect(reduceBoard(createBoard('тул'), { type: 'reveal' }).answers).toMatchObject([
      { isCorrect: false },
    ]);
  });

  test('spells the word in the slots', () => {
    fc.assert(
      fc.property(anyBoard, (board) => {
        fc.pre(board.answers.length === 0);
        expect(getSlotText(reduceBoard(board, { type: 'reveal' }))).toBe(board.word.headword);
      }),
    );
  });
});
