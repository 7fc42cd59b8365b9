import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { updateSettings } from '@/lib/progress/profile-rules';
import { readTables } from '@/test/support/database-snapshot';
import { getHubGameUrl } from '@/test/support/game-url';
import { advanceTime, pressButton, waitUntilSettled } from '@/test/support/interactions';
import { getQuizOption, getQuizWord, playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { getLastAnnouncement } from '@/test/support/screen-reader';
import { openTestStore } from '@/test/support/test-store';

async function startQuiz(settings = {}) {
  const services = await createTestServices();
  await (
    await openTestStore(services)
  ).commitChange((progress) => updateSettings(progress, settings));
  const app = await renderApp(services, { url: getHubGameUrl('quiz') });
  return { ...services, app };
}

describe('feedback', () => {
  test('a wrong answer shows the meaning of the word', async () => {
    await startQuiz();
    const { meaning } = getQuizWord();

    await playQuizBoard(false);

    expect(
      within(screen.getByTestId('feedback-panel')).getByText(meaning.en, { exact: false }),
    ).toBeOnTheScreen();
  });

  test('an answer is announced to the screen reader', async () => {
    await startQuiz();
    const { headword, meaning } = getQuizWord();

    await playQuizBoard(true);

    expect(getLastAnnouncement()).toEqual(`Correct. ${headword}: ${meaning.en}`);
  });

  test('a newly collected word plays its sound', async () => {
    const { feedbackPlayer } = await startQuiz();

    await playQuizBoard(true);

    expect(feedbackPlayer.playSound.mock.calls).toEqual([['collected']]);
  });

  test.each([
    ['isSoundEnabled', 'playSound'],
    ['isHapticsEnabled', 'playHaptic'],
  ])('with %s off, %s is not called', async (setting, method) => {
    const { feedbackPlayer } = await startQuiz({ [setting]: false });

    await playQuizBoard(true);

    expect(feedbackPlayer[method]).not.toHaveBeenCalled();
  });
});

describe('a double tap', () => {
  test('stores one answer', async () => {
    const { driver } = await startQuiz();
    const option = getQuizOption(true);

    fireEvent.press(option);
    fireEvent.press(option);
    await waitUntilSettled();

    expect((await readTables(driver)).Answer).toHaveLength(1);
  });

  test('that lands on Continue does not skip the feedback', async () => {
    await startQuiz();

    fireEvent.press(getQuizOption(true));
    await advanceTime(100);
    await pressButton('Continue');

    expect(screen.getByTestId('feedback-panel')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('by going back asks first, and staying keeps the board', async () => {
    await startQuiz();
    const word = getQuizWord();

    act(() => router.back());
    await pressButton('Stay');

    expect(getQuizWord()).toBe(word);
  });

  test('closes the game after the confirmation', async () => {
    const { app } = await startQuiz();

    await pressButton('Close the game');
    await pressButton('Leave');

    expect(app.getPathname()).toBe('/');
  });

  test('abandons the session with its answer XP and without the bonus', async () => {
    const { driver } = await startQuiz();
    await playQuizBoard(true);

    await pressButton('Close the game');
    await pressButton('Leave');

    expect(await readTables(driver)).toMatchObject({
      Profile: [{ xp: 10 }],
      GameSession: [{ status: 'abandoned', xpAwarded: 10 }],
    });
  });
});

describe('an answer that cannot be stored', () => {
  beforeEach(async () => {
    const { driver } = await startQuiz();
    driver.isUnavailable = true;
    await playQuizBoard(true);
    driver.isUnavailable = false;
  });

  test('is reported', () => {
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  test('counts after Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  test('does not count after Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('0 / 10')).toBeOnTheScreen();
  });
});

test('rotating the device keeps the board', async () => {
  await startQuiz();
  const word = getQuizWord();

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));

  expect(getQuizWord()).toBe(word);
});
