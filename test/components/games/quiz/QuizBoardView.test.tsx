import { screen } from '@testing-library/react-native';

import { getGameUrl } from '@/test/support/game-url';
import { getTextContent, pressButton, pressElement } from '@/test/support/interactions';
import { playBoards } from '@/test/support/players/play-boards';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

const DUE_WORDS = corpus.words.slice(0, 3);

/** Starts a review of `dueWords` and answers its first `roundCount` rounds. */
async function playReview(roundCount, dueWords = DUE_WORDS) {
  const services = await createTestServices();
  await (await openTestStore(services)).playQuiz(dueWords.map(({ id }) => id));
  services.clock.advanceDays(10);
  await renderApp(services, { url: getGameUrl({ origin: 'review' }) });
  await playBoards(roundCount, () => pressElement(screen.getAllByTestId('quiz-option')[0]));
}

function getPromptText() {
  return getTextContent(screen.getByTestId('quiz-prompt'));
}

test('the second review question shows a meaning and is answered with its word', async () => {
  await playReview(1);
  const word = DUE_WORDS.find(({ meaning }) => getPromptText().includes(meaning.en));

  await pressButton(word.headword);

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('the third review question shows a citation and is answered with the omitted word', async () => {
  await playReview(2);
  const word = DUE_WORDS.find(({ examples }) =>
    examples.some(({ text, wordForm }) =>
      getPromptText().includes(text.replaceAll(wordForm, '_______')),
    ),
  );

  await pressButton(word.headword);

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('a review that leaves no word due offers only Back', async () => {
  await playReview(3);

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Replay|Review more/ })).toBeNull();
});

test('a review that leaves a word due can be continued with that word', async () => {
  await playReview(10, corpus.words.slice(0, 11));

  await pressButton('Review more');

  expect(screen.getByText('0 / 1')).toBeOnTheScreen();
});
