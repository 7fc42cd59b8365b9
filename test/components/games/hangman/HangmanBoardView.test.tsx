import { screen } from '@testing-library/react-native';

import { startSpellingRound } from '@/test/components/games/shared/letters/start-spelling-round';
import { getHubGameUrl } from '@/test/support/game-url';
import { getTextContent } from '@/test/support/interactions';
import { playHangmanBoard } from '@/test/support/players/hangman-player';
import { playBoards } from '@/test/support/players/play-boards';
import { pressLetters } from '@/test/support/players/spelling-board';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { getLastAnnouncement } from '@/test/support/screen-reader';

test('guessing и shows и and no other letter, not even й', async () => {
  await startSpellingRound('hangman', 'вещий');

  await pressLetters('и');

  expect(getTextContent(screen.getByTestId('hangman-word'))).toBe('И');
});

test('the label of the word names only guessed letters', async () => {
  await startSpellingRound('hangman', 'вещий');

  await pressLetters('и');

  expect(screen.getByTestId('hangman-word')).toHaveAccessibleName(
    'Word: blank, blank, blank, И, blank',
  );
});

test('a lost round shows the remaining letters', async () => {
  await startSpellingRound('hangman', 'вещий');

  await playHangmanBoard(false);

  expect(getTextContent(screen.getByTestId('hangman-word'))).toBe('ВЕЩИЙ');
});

test('a used key is disabled', async () => {
  await startSpellingRound('hangman', 'вещий');

  await pressLetters('а');

  expect(screen.getByLabelText('А: not in the word')).toBeDisabled();
});

test.each([
  ['hit', 'в', 'В: in the word. Word: В, blank, blank, blank, blank'],
  ['miss', 'а', 'А: not in the word. 5 of 6 candles are lit'],
])('a %s is announced', async (_status, letter, expected) => {
  await startSpellingRound('hangman', 'вещий');

  await pressLetters(letter);

  expect(getLastAnnouncement()).toEqual(expected);
});

test('a key plays the selection haptic', async () => {
  const { feedbackPlayer } = await startSpellingRound('hangman', 'вещий');

  await pressLetters('в');

  expect(feedbackPlayer.playHaptic.mock.calls).toEqual([['selection']]);
});

test('ten won rounds end with a result of 120 XP', async () => {
  await renderApp(await createTestServices(), { url: getHubGameUrl('hangman') });

  await playBoards(10, () => playHangmanBoard());

  expect(screen.getByLabelText('+120 XP')).toBeOnTheScreen();
});

test('in English a key shows the transliteration of its letter', async () => {
  await startSpellingRound('hangman', 'вещий');

  expect(getTextContent(screen.getByLabelText('Ж'))).toBe('Жzh');
});

test('an unused key is read in Russian', async () => {
  await startSpellingRound('hangman', 'вещий');

  expect(screen.getByLabelText('Ж')).toHaveProp('accessibilityLanguage', 'ru');
});
