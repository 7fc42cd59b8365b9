import { fireEvent, screen } from '@testing-library/react-native';

import { getFirstSentence } from '@/lib/text/sentences';
import { dragBetween, startDragGame } from '@/test/support/board-drag';
import { advanceTime, pressButton, pressElement } from '@/test/support/interactions';
import {
  getConnectWords,
  getMeaningCard,
  getWordCard,
  playConnectBoard,
} from '@/test/support/players/connect-player';

let word, otherWord;

beforeEach(async () => {
  await startDragGame('connect');
  [word, otherWord] = getConnectWords();
});

function getMarkedCards(verdict) {
  return screen.queryAllByLabelText(`${verdict}. ${word.headword}: ${word.meaning.en}`);
}

test('two boards played by taps reach the result', async () => {
  await playConnectBoard();
  await pressButton('Continue');
  await playConnectBoard();
  await pressButton('Continue');

  expect(screen.getByLabelText('+120 XP')).toBeOnTheScreen();
});

test('a drag from a word to its meaning marks both cards as correct', async () => {
  await dragBetween(getWordCard(word), getMeaningCard(word));

  expect(getMarkedCards('Correct')).toHaveLength(2);
});

test('a drag from another meaning to a word marks the word and its own meaning as wrong', async () => {
  await dragBetween(getMeaningCard(otherWord), getWordCard(word));

  expect(getMarkedCards('Wrong')).toHaveLength(2);
});

test('an answer shows a line of the history of the word', async () => {
  await dragBetween(getWordCard(word), getMeaningCard(word));

  expect(screen.getByText(getFirstSentence(word.context.en))).toBeOnTheScreen();
});

test('a cancelled drag gives no answer', async () => {
  await dragBetween(getWordCard(word), getMeaningCard(word), { isCancelled: true });

  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});

test('a drag between two words gives no answer', async () => {
  await dragBetween(getWordCard(word), getWordCard(otherWord));

  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});

test('tapping a second word moves the selection to it', async () => {
  await pressElement(getWordCard(word));
  await pressElement(getWordCard(otherWord));

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(otherWord.headword);
});

test('a double tap on a wrong meaning does not select it for the next line', async () => {
  await pressElement(getWordCard(word));

  fireEvent.press(getMeaningCard(otherWord));
  await advanceTime(150);
  await pressElement(getMeaningCard(otherWord));

  expect(getMeaningCard(otherWord)).not.toBeSelected();
});

test('a wrong meaning can be selected after the double-tap interval', async () => {
  await pressElement(getWordCard(word));
  await pressElement(getMeaningCard(otherWord));

  await pressElement(getMeaningCard(otherWord));

  expect(getMeaningCard(otherWord)).toBeSelected();
});

test('a word card is read in Russian', () => {
  expect(getWordCard(word)).toHaveProp('accessibilityLanguage', 'ru');
});
