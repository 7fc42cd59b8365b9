import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

async function renderHubAfterThreeAnswers({ isCorrect, elapsedDayCount = 0 }) {
  const services = await createTestServices();
  const { playQuiz } = await openTestStore(services);
  const wordIds = corpus.words.slice(0, 3).map(({ id }) => id);
  await playQuiz(wordIds, isCorrect);
  services.clock.advanceDays(elapsedDayCount);
  await renderApp(services, { url: '/games' });
}

test('offers a new user a quiz', async () => {
  await renderApp(await createTestServices(), { url: '/games' });

  await pressButton('Play');

  expect(screen.getByTestId('quiz-headword')).toBeOnTheScreen();
});

test('says that missed words return tomorrow', async () => {
  await renderHubAfterThreeAnswers({ isCorrect: false });

  expect(screen.getByText('3 words to review tomorrow')).toBeOnTheScreen();
});

test('gives the number of days until a later review', async () => {
  await renderHubAfterThreeAnswers({ isCorrect: true });

  expect(screen.getByText(/^3 words to review in \d+ days$/)).toBeOnTheScreen();
});

test('shows the number of due words', async () => {
  await renderHubAfterThreeAnswers({ isCorrect: false, elapsedDayCount: 1 });

  expect(screen.getByText('3 words are waiting')).toBeOnTheScreen();
});

test('one press starts a review of the due words', async () => {
  await renderHubAfterThreeAnswers({ isCorrect: false, elapsedDayCount: 1 });

  await pressButton('Start');

  expect(screen.getByText('0 / 3')).toBeOnTheScreen();
});
