import { screen } from '@testing-library/react-native';

import { fireLayout, pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

/** Stores 6 correct answers on 15 March and 2 wrong ones on 16 March, then opens the profile. */
async function renderPlayedProfile({ idleDayCount = 0 } = {}) {
  const wordIds = corpus.words.map(({ id }) => id);
  const services = await createTestServices();
  const { playQuiz } = await openTestStore(services);
  await playQuiz(wordIds.slice(0, 6));
  services.clock.advanceDays(1);
  await playQuiz(wordIds.slice(6, 8), false);
  services.clock.advanceDays(idleDayCount);
  await renderApp(services, { url: '/profile' });
}

test('the level panel shows the title, the total XP and the XP to the next level', async () => {
  await renderPlayedProfile();

  expect(screen.getByLabelText('Level 2: Pupil')).toBeOnTheScreen();
  expect(screen.getByText('100 XP')).toBeOnTheScreen();
  expect(screen.getByText('300 to level 3')).toBeOnTheScreen();
});

test('the tiles show the totals', async () => {
  await renderPlayedProfile();

  for (const label of ['75% accuracy', '6 collected', '0 learned', '0 chapters']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  [0, '2 days in a row', 'Today is counted'],
  [1, '2 days in a row', 'Play today to keep it going'],
  [2, 'Start a day streak', 'One answer a day is enough'],
])('%i days after the last answer the streak reads "%s. %s"', async (idleDayCount, title, hint) => {
  await renderPlayedProfile({ idleDayCount });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(hint)).toBeOnTheScreen();
});

describe('the 30-day chart', () => {
  test('has a text equivalent', async () => {
    await renderPlayedProfile();

    expect(screen.getByRole('img', { name: 'March 15: 6; March 16: 2' })).toBeOnTheScreen();
    expect(screen.getByText('8 answers on 2 active days')).toBeOnTheScreen();
  });

  test('draws bars in proportion to the answer counts', async () => {
    await renderPlayedProfile();
    fireLayout(screen.getByTestId('activity-plot'), { width: 320, height: 88 });

    const getHeight = (localDate) => screen.getByTestId(`activity-bar-${localDate}`).props.height;
    expect(getHeight('2027-03-15') / getHeight('2027-03-16')).toBeCloseTo(3);
  });

  test('shows its empty state once the last answer is 30 days old', async () => {
    await renderPlayedProfile({ idleDayCount: 30 });

    expect(screen.getByText(/No answers in these days/)).toBeOnTheScreen();
  });
});

describe('the per-game chart', () => {
  test('has a text equivalent for played and unplayed games', async () => {
    await renderPlayedProfile();

    expect(screen.getByLabelText('Quiz: 75%, 6 of 8 correct')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/no answers yet/)).toHaveLength(6);
  });

  test('draws a bar in proportion to the accuracy', async () => {
    await renderPlayedProfile();
    fireLayout(screen.getByTestId('accuracy-track-quiz'), { width: 200, height: 8 });

    expect(screen.getByTestId('accuracy-bar-quiz')).toHaveProp('width', 150);
  });

  test('leads to the games from its empty state', async () => {
    const app = await renderApp(await createTestServices(), { url: '/profile' });

    await pressButton('Choose a game');

    expect(app.getPathname()).toBe('/games');
  });
});

test('the header button opens the settings', async () => {
  const app = await renderApp(await createTestServices(), { url: '/profile' });

  await pressButton('Settings');

  expect(app.getPathname()).toBe('/settings');
});
