import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

const word = corpus.words[0];

async function answerInThirdSession(isCorrect: boolean) {
  const services = await createTestServices();
  const { playQuiz } = await openTestStore(services);
  await playQuiz([word.id]);
  await playQuiz([word.id]);
  await renderApp(services, { url: '/museum' });
  await pressButton('Collected');
  await pressButton(`${word.headword}, collected`);
  await pressButton('Practise this word');
  await playQuizBoard(isCorrect);
  await pressButton('Close the game');
  await pressButton('Leave');
  await pressButton('Back');
}

test('a correct answer in a third session shows the word as learned in the museum', async () => {
  await answerInThirdSession(true);

  expect(screen.getByRole('button', { name: `${word.headword}, learned` })).toBeOnTheScreen();
});

test('a wrong answer in a third session leaves the word collected', async () => {
  await answerInThirdSession(false);

  expect(screen.getByRole('button', { name: `${word.headword}, collected` })).toBeOnTheScreen();
});
