import fc from 'fast-check';

import { countMisses, hangmanDefinition, isLetterGuessed } from '@/lib/games/hangman';
import { getBoardHistory } from '@/test/support/board-history';
import { getWinningLetters } from '@/test/support/players/hangman-guesses';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1, numRuns: 500 });

function guessLetters(headword, letters = '') {
  const actions = [...letters].map((letter) => ({ letter }));
  return getBoardHistory(hangmanDefinition, [{ ...corpus.words[0], headword }], actions).at(-1);
}

/** A shipped word, with all the keys of its keyboard in a random order. */
const anyRound = fc.constantFrom(...corpus.words).chain((word) => {
  const keys = guessLetters(word.headword).keyboardLetters;
  return fc.record({
    word: fc.constant(word),
    letters: fc.shuffledSubarray(keys, { minLength: keys.length }),
  });
});

describe('keyboard', () => {
  test('has a key for every letter of the word', () => {
    fc.assert(
      fc.property(anyRound, ({ word, letters }) => {
        expect(letters).toEqual(expect.arrayContaining(getWinningLetters(word)));
      }),
    );
  });

  test.each([
    ['шелом', ''],
    ['повѣса', 'ѣ'],
    ['ѳиміам', 'іѳ'],
    ['сѵнод', 'ѵ'],
  ])('for %s adds the historical letters "%s" to 32 modern keys', (headword, expected) => {
    expect(guessLetters(headword).keyboardLetters.slice(32)).toEqual([...expected]);
  });
});

describe('letter comparison', () => {
  test('guessing и does not reveal й', () => {
    expect(isLetterGuessed(guessLetters('вещий', 'и'), 'й')).toBe(false);
  });

  test('guessing е reveals ё', () => {
    expect(isLetterGuessed(guessLetters('червлёный', 'е'), 'ё')).toBe(true);
  });

  test('guessing е does not reveal ѣ', () => {
    expect(isLetterGuessed(guessLetters('повѣса', 'е'), 'ѣ')).toBe(false);
  });

  test('ignores case', () => {
    expect(guessLetters('тул', 'ТУЛ').answers).toMatchObject([{ isCorrect: true }]);
  });
});

describe('outcome', () => {
  test('the word can be won after five misses', () => {
    expect(guessLetters('тул', 'абвгдтул').answers).toMatchObject([{ isCorrect: true }]);
  });

  test('the sixth miss loses', () => {
    expect(guessLetters('тул', 'абвгде').answers).toMatchObject([{ isCorrect: false }]);
  });

  test('repeating a guess changes nothing', () => {
    fc.assert(
      fc.property(anyRound, ({ word, letters }) => {
        const doubledLetters = letters.flatMap((letter) => [letter, letter]);
        expect(guessLetters(word.headword, doubledLetters)).toEqual(
          guessLetters(word.headword, letters),
        );
      }),
    );
  });

  test('a round is won exactly if its last letter comes before the sixth miss', () => {
    fc.assert(
      fc.property(anyRound, fc.nat(10), ({ word, letters }, prefixLength) => {
        const wordLetters = getWinningLetters(word);
        const prefix = letters.slice(0, prefixLength).filter((letter) => letter !== wordLetters[0]);
        const missCount = prefix.filter((letter) => !wordLetters.includes(letter)).length;

        const { answers } = guessLetters(word.headword, [...prefix, ...wordLetters]);

        expect(answers).toMatchObject([{ isCorrect: missCount < 6 }]);
      }),
    );
  });

  test('no order of guesses exceeds six misses', () => {
    fc.assert(
      fc.property(anyRound, ({ word, letters }) => {
        expect(countMisses(guessLetters(word.headword, letters))).toBeLessThanOrEqual(6);
      }),
    );
  });
});
