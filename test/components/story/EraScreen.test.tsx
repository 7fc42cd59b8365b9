import { screen } from '@testing-library/react-native';

import { pressButton, rotateWindow } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';

import {
  firstChapter,
  firstEra,
  getButton,
  renderStory,
  secondChapter,
  secondEra,
  TABLET_LANDSCAPE_WINDOW,
} from './fixtures';

const url = `/era/${firstEra.id}`;

function queryChapterCards() {
  return screen.queryAllByRole('button', { name: /^Chapter \d+, / });
}

test('a chapter in progress shows its collected words and its current quest', async () => {
  const quest = corpus.getQuest(firstChapter.questIds[0]);
  await renderStory({ url, questIds: [quest.id] });

  expect(getButton(/^Chapter 1, /)).toHaveAccessibleName(
    `Chapter 1, ${firstChapter.title.en}, in progress, ${quest.wordIds.length} of 10 words, quest 2 of 3`,
  );
});

test('a done chapter is followed by an available and a locked one', async () => {
  await renderStory({ url, questIds: firstChapter.questIds });

  expect(getButton(/^Chapter 1, .*, done, 10 of 10 words$/)).toBeOnTheScreen();
  expect(getButton(/^Chapter 2, .*, available, 0 of 10 words$/)).toBeOnTheScreen();
  expect(getButton(/^Chapter 3, .*, locked, 0 of 10 words$/)).toBeOnTheScreen();
});

test('an available chapter opens', async () => {
  const { app } = await renderStory({ url });

  await pressButton(/^Chapter 1, /);

  expect(app.getPathname()).toBe(`/chapter/${firstChapter.id}`);
});

test('a locked chapter says what unlocks it', async () => {
  await renderStory({ url });

  await pressButton(/^Chapter 3, /);

  expect(
    screen.getByText(`Unlocks after the chapter “${secondChapter.title.en}”`),
  ).toBeOnTheScreen();
});

test("a rotation keeps a locked chapter's sheet open", async () => {
  await renderStory({ url });
  await pressButton(/^Chapter 3, /);

  await rotateWindow();

  expect(getButton('Go to your chapter')).toBeOnTheScreen();
});

test('a locked era offers the current chapter', async () => {
  const { app } = await renderStory({ url: `/era/${secondEra.id}` });

  await pressButton('Go to your chapter');

  expect(app.getPathname()).toBe(`/chapter/${firstChapter.id}`);
});

test('a locked era shows what unlocks it instead of its chapters', async () => {
  await renderStory({ url: `/era/${secondEra.id}` });

  expect(screen.getByText('Unlocks after the era “Early Rus”')).toBeOnTheScreen();
  expect(queryChapterCards()).toHaveLength(0);
});

test('dictionary mode opens a chapter of a locked era', async () => {
  const { app } = await renderStory({
    url: `/era/${secondEra.id}`,
    settings: { isDictionaryMode: true },
  });

  await pressButton(/^Chapter 2, /);

  expect(app.getPathname()).toBe(`/chapter/${corpus.getEraChapters(secondEra.id)[1].id}`);
});

test('the landscape arrangement lists every chapter of the era', async () => {
  await renderStory({ url, window: TABLET_LANDSCAPE_WINDOW });

  expect(queryChapterCards()).toHaveLength(corpus.getEraChapters(firstEra.id).length);
});
