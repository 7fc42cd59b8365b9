import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressButton, rotateWindow } from '@/test/support/interactions';

import {
  firstChapter,
  firstEra,
  firstEraLastChapter,
  getButton,
  getHeading,
  getQuestIdsThrough,
  lastChapter,
  renderStory,
  secondChapter,
  secondEra,
  TABLET_LANDSCAPE_WINDOW,
} from './fixtures';

function fireCurrentEraLayout(y: number) {
  const layout = { x: 16, y, width: 288, height: 340 };
  fireEvent(screen.getByTestId('era-map-scroll-target'), 'layout', { nativeEvent: { layout } });
}

test('a new user sees four locked eras', async () => {
  await renderStory();

  expect(screen.getAllByRole('button', { name: /, 0%, locked$/ })).toHaveLength(4);
});

test('a new user begins with the first chapter', async () => {
  const { app } = await renderStory();

  await pressButton('Begin the story');

  expect(app.getPathname()).toBe(`/chapter/${firstChapter.id}`);
});

test('Continue opens the first unfinished chapter', async () => {
  const { app } = await renderStory({ questIds: firstChapter.questIds });

  await pressButton('Continue');

  expect(app.getPathname()).toBe(`/chapter/${secondChapter.id}`);
});

test('the header shows the day streak and the level', async () => {
  await renderStory({ questIds: firstChapter.questIds });

  expect(screen.getByLabelText('1 day in a row')).toBeOnTheScreen();
  expect(screen.getByLabelText('Level 2')).toBeOnTheScreen();
});

test('the picture of the current era opens its chapter list', async () => {
  const { app } = await renderStory();

  await pressButton(/All chapters/);

  expect(app.getPathname()).toBe(`/era/${firstEra.id}`);
});

test('a finished era shows 100%', async () => {
  await renderStory({ questIds: getQuestIdsThrough(firstEraLastChapter) });

  expect(getButton(/^Early Rus, .*, 100%, done$/)).toBeOnTheScreen();
});

test.each([
  { condition: 'on a small phone', options: { window: { width: 320, height: 568 } } },
  { condition: 'with large text', options: { fontScale: 2 } },
])('the map scrolls the current era to the top $condition', async ({ options }) => {
  await renderStory(options);

  fireCurrentEraLayout(354);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 354, animated: false });
});

test('a rotation scrolls to the current era again', async () => {
  await renderStory({ window: { width: 320, height: 568 } });
  fireCurrentEraLayout(354);
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await rotateWindow();
  fireCurrentEraLayout(354);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 354, animated: false });
});

test('a locked era says what unlocks it', async () => {
  await renderStory();

  await pressButton(/^Muscovite Rus/);

  expect(screen.getByText('Unlocks after the era “Kievan Rus”')).toBeOnTheScreen();
});

test("a rotation keeps a locked era's sheet open", async () => {
  await renderStory({ window: TABLET_LANDSCAPE_WINDOW });
  await pressButton(/^Kievan Rus/);

  await rotateWindow();

  expect(getButton('Go to your chapter')).toBeOnTheScreen();
});

test('a locked era offers the current chapter', async () => {
  const { app } = await renderStory();

  await pressButton(/^Kievan Rus/);
  await pressButton('Go to your chapter');

  expect(app.getPathname()).toBe(`/chapter/${firstChapter.id}`);
});

test('dictionary mode opens a locked era', async () => {
  const { app } = await renderStory({ settings: { isDictionaryMode: true } });

  await pressButton(/^Kievan Rus/);

  expect(app.getPathname()).toBe(`/era/${secondEra.id}`);
});

test('a finished story shows its closing card instead of Continue', async () => {
  await renderStory({ questIds: getQuestIdsThrough(lastChapter) });

  expect(getHeading('The tale is told')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('a tablet in landscape shows the current era both expanded and on the path', async () => {
  await renderStory({ window: TABLET_LANDSCAPE_WINDOW });

  expect(screen.getAllByRole('button', { name: /^Early Rus/ })).toHaveLength(2);
});
