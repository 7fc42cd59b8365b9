import { screen } from '@testing-library/react-native';

import { removeStressMarks } from '@/lib/text/normalize';
import { getHubGameUrl } from '@/test/support/game-url';
import { getTextContent } from '@/test/support/interactions';
import { playHangmanBoard } from '@/test/support/players/hangman-player';
import { getSpellingWord } from '@/test/support/players/spelling-board';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { openTestStore } from '@/test/support/test-store';

async function guessSixWrongLetters() {
  const services = await createTestServices();
  await renderApp(services, { url: getHubGameUrl('hangman') });
  const word = getSpellingWord();
  await playHangmanBoard(false);
  return { services, word };
}

test('six wrong letters lose the round', async () => {
  await guessSixWrongLetters();

  expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  expect(screen.getByText('All the candles are out')).toBeOnTheScreen();
});

test('a lost round shows the word and its meaning', async () => {
  const { word } = await guessSixWrongLetters();

  const panelText = removeStressMarks(getTextContent(screen.getByTestId('feedback-panel')));
  expect(panelText).toContain(word.headword);
  expect(panelText).toContain(word.meaning.en);
});

test('a lost round is stored as an attempt', async () => {
  const { services, word } = await guessSixWrongLetters();

  const { getProgress } = await openTestStore(services);
  expect(getProgress().words[word.id]).toMatchObject({ attempts: 1, correct: 0 });
});
