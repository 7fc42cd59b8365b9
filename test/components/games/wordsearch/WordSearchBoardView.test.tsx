import { fireEvent, screen } from '@testing-library/react-native';

import { dragBetween, startDragGame } from '@/test/support/board-drag';
import { advanceTime, pressButton, pressElement } from '@/test/support/interactions';
import {
  getEndCells,
  getWordSearchWords,
  playWordSearchBoard,
} from '@/test/support/players/wordsearch-player';

let word, firstCell, lastCell;

beforeEach(async () => {
  await startDragGame('wordsearch');
  [word] = getWordSearchWords();
  [firstCell, lastCell] = getEndCells(word);
});

test('a board played by taps reaches the result', async () => {
  await playWordSearchBoard();
  await pressButton('Continue');

  expect(screen.getByLabelText('+80 XP')).toBeOnTheScreen();
});

test('a drag across a word marks it as found', async () => {
  await dragBetween(firstCell, lastCell);

  expect(screen.getByLabelText(`Found ${word.headword}: ${word.meaning.en}`)).toBeOnTheScreen();
});

test('a drag clears the tapped cell', async () => {
  await pressElement(lastCell);

  await dragBetween(firstCell, firstCell);

  expect(lastCell).not.toBeSelected();
});

test('a second tap on a cell deselects it', async () => {
  await pressElement(firstCell);
  expect(firstCell).toBeSelected();

  await pressElement(firstCell);
  expect(firstCell).not.toBeSelected();
});

test('the reveal button marks the first unanswered word as revealed', async () => {
  await pressButton('Show a word');

  expect(screen.getByLabelText(`Revealed ${word.headword}: ${word.meaning.en}`)).toBeOnTheScreen();
});

test('a double tap on the reveal button reveals one word', async () => {
  fireEvent.press(screen.getByLabelText('Show a word'));
  await advanceTime(100);
  await pressButton('Show a word');

  expect(screen.getByText('1 / 6')).toBeOnTheScreen();
});
