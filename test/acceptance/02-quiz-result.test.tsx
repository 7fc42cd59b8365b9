import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/interactions';
import { playBoards } from '@/test/support/players/play-boards';
import { playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';

describe('after a first quiz with 7 correct answers of 10', () => {
  beforeEach(async () => {
    await renderApp(await createTestServices());
    await openTab('Games');
    await pressButton('Quiz. Not played yet');
    await playBoards(10, (roundIndex) => playQuizBoard(roundIndex < 7));
  });

  test('the result shows 70% accuracy and 90 XP', () => {
    expect(screen.getByLabelText('70% accuracy')).toBeOnTheScreen();
    expect(screen.getByLabelText('+90 XP')).toBeOnTheScreen();
  });

  test('7 words are collected', async () => {
    await pressButton('Back');
    await pressButton('My words');

    expect(screen.getByLabelText('7 words in play')).toBeOnTheScreen();
  });

  test('the quiz card shows the best score and the play count', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Quiz. Best 70 · 1 game' })).toBeOnTheScreen();
  });
});
