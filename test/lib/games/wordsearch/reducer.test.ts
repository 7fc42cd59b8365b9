import { wordSearchDefinition } from '@/lib/games/wordsearch/definition';

const tur = { id: 'tur', headword: 'тур' };
const myod = { id: 'myod', headword: 'мёд' };
const initialBoard = {
  words: [tur, myod],
  answers: [],
  answerLines: [],
  grid: { size: 4, letters: [...['тура', 'умед', 'рооо', 'оооо'].join('')] },
  cellsByText: new Map([
    ['тур', [0, 1, 2]],
    ['мед', [5, 6, 7]],
  ]),
};

function selectLine(startIndex, endIndex, board = initialBoard) {
  return wordSearchDefinition.reduceBoard(board, { type: 'select', startIndex, endIndex });
}

function revealWord({ id }, board = initialBoard) {
  return wordSearchDefinition.reduceBoard(board, { type: 'reveal', wordId: id });
}

test('selecting a word is a correct answer', () => {
  expect(selectLine(0, 2).answers).toEqual([{ word: tur, isCorrect: true }]);
});

test('a word can be selected from its last letter', () => {
  expect(selectLine(2, 0).answers).toEqual([{ word: tur, isCorrect: true }]);
});

test('an accidental occurrence counts and is the one highlighted', () => {
  expect(selectLine(0, 8).answerLines).toEqual([[0, 4, 8]]);
});

test('е in the grid matches ё in the headword', () => {
  expect(selectLine(5, 7).answers).toEqual([{ word: myod, isCorrect: true }]);
});

test.each([
  ['is longer than the word', 0, 3],
  ['is not straight', 0, 6],
])('a line that %s is ignored', (_description, startIndex, endIndex) => {
  expect(selectLine(startIndex, endIndex)).toBe(initialBoard);
});

test('a found word cannot be found again', () => {
  expect(selectLine(0, 8, selectLine(0, 2)).answers).toHaveLength(1);
});

test('a revealed word is a wrong answer', () => {
  expect(revealWord(myod).answers).toEqual([{ word: myod, isCorrect: false }]);
});

test('a revealed word is highlighted where it was hidden', () => {
  expect(revealWord(myod).answerLines).toEqual([[5, 6, 7]]);
});

test('revealing a word twice gives one answer', () => {
  expect(revealWord(myod, revealWord(myod)).answers).toHaveLength(1);
});
