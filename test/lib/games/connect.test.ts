import fc from 'fast-check';

import { connectDefinition } from '@/lib/games/connect';
import { getBoardHistory } from '@/test/support/board-history';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const words = corpus.words.slice(0, 5);
const [first, second, third] = words;

function drawLines(lines, seed = 1) {
  const actions = lines.map(([word, owner]) => ({ wordId: word.id, meaningWordId: owner.id }));
  return getBoardHistory(connectDefinition, words, actions, seed).at(-1);
}

test('the meaning column has the meaning of each word once', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const meaningIds = drawLines([], seed).meaningWords.map(({ id }) => id);

      expect(meaningIds.sort()).toEqual(words.map(({ id }) => id).sort());
    }),
  );
});

test('the meanings are never in the order of the words', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      expect(drawLines([], seed).meaningWords).not.toEqual(words);
    }),
  );
});

test('a line to the meaning of the word is a correct answer', () => {
  expect(drawLines([[first, first]]).answers).toEqual([{ word: first, isCorrect: true }]);
});

test('a line to another meaning is a wrong answer for the word only', () => {
  expect(drawLines([[first, second]]).answers).toEqual([{ word: first, isCorrect: false }]);
});

test('a wrongly chosen meaning can still be connected to its own word', () => {
  const { answers } = drawLines([
    [first, second],
    [second, second],
  ]);

  expect(answers[1]).toEqual({ word: second, isCorrect: true });
});

test('a line to the meaning of an answered word is ignored', () => {
  const { answers } = drawLines([
    [first, second],
    [third, first],
  ]);

  expect(answers).toHaveLength(1);
});

test('no sequence of lines answers a word twice', () => {
  const anyWord = fc.constantFrom(...words);
  fc.assert(
    fc.property(fc.array(fc.tuple(anyWord, anyWord)), (lines) => {
      const { answers } = drawLines(lines);

      expect(new Set(answers.map(({ word }) => word)).size).toBe(answers.length);
    }),
  );
});
