import { screen } from '@testing-library/react-native';

import { parseContextText } from '@/lib/corpus/context-text';
import { pressButton, pressElement } from '@/test/support/interactions';
import { playBoards } from '@/test/support/players/play-boards';
import { playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';

import {
  firstChapter,
  getButton,
  getHeading,
  readStoredChapters,
  renderStory,
  secondChapter,
  TABLET_LANDSCAPE_WINDOW,
} from './fixtures';

const url = `/chapter/${firstChapter.id}`;
const [firstQuestId, secondQuestId] = firstChapter.questIds;
const paragraphs = parseContextText(firstChapter.contextText.en);
const openingText = paragraphs[0].map(({ text }) => text).join('');
const firstLinkedWord = corpus.getWord(paragraphs.flat().find((segment) => segment.wordId).wordId);

function getHistoryText(chapter) {
  return chapter.contextText.en.split('\n\n').at(-1);
}

function getGameRequest(app) {
  return JSON.parse(app.getSearchParams().request);
}

async function playFirstQuest() {
  await pressButton('Quest 1 of 3');
  const roundCount = corpus.getQuest(firstQuestId).wordIds.length;
  await playBoards(roundCount, () => playQuizBoard());
}

describe('reading', () => {
  test('opening an available chapter stores it as in progress', async () => {
    const { services } = await renderStory({ url });

    expect((await readStoredChapters(services))[firstChapter.id].status).toBe('in_progress');
  });

  test.each([
    { language: 'ru', fontFamily: 'Ponomar_400Regular' },
    { language: 'en', fontFamily: 'NotoSerif_700Bold' },
  ])('the drop capital in $language uses $fontFamily', async ({ language, fontFamily }) => {
    await renderStory({ url, settings: { language } });

    const capital = screen.getByTestId('drop-capital', { includeHiddenElements: true });

    expect(capital).toHaveTextContent(firstChapter.contextText[language][0]);
    expect(capital).toHaveStyle({ fontFamily });
  });

  test('the screen reader speaks the opening paragraph with its first letter', async () => {
    await renderStory({ url });

    expect(screen.getByLabelText(openingText)).toBeOnTheScreen();
  });

  test('the opening paragraph starts with a character, from which iOS takes its line height', async () => {
    await renderStory({ url });

    expect(screen.getByLabelText(openingText).children[0]).toBe('\u200B');
  });

  test('the history paragraph has its own heading', async () => {
    await renderStory({ url });

    expect(getHeading('Historical background')).toBeOnTheScreen();
    expect(screen.getByText(getHistoryText(firstChapter))).toBeOnTheScreen();
  });

  test('every word of the chapter has a card with its meaning', async () => {
    await renderStory({ url });

    for (const word of corpus.getChapterWords(firstChapter.id)) {
      expect(screen.getByText(word.meaning.en)).toBeOnTheScreen();
    }
  });

  test('a highlighted word opens its meaning sheet', async () => {
    await renderStory({ url });

    await pressElement(screen.getAllByRole('link')[0]);

    expect(screen.getByText(firstLinkedWord.description.en)).toBeOnTheScreen();
  });

  test('the meaning sheet leads to the word detail', async () => {
    const { app } = await renderStory({ url });

    await pressElement(screen.getAllByRole('link')[0]);
    await pressButton('More about this word');

    expect(app.getPathname()).toBe(`/word/${firstLinkedWord.id}`);
  });
});

describe('quests', () => {
  test.each([
    { orientation: 'portrait', window: undefined },
    { orientation: 'landscape', window: TABLET_LANDSCAPE_WINDOW },
  ])('the main button starts the current quest in $orientation', async ({ window }) => {
    const { app } = await renderStory({ url, window, questIds: [firstQuestId] });

    await pressButton('Quest 2 of 3');

    expect(getGameRequest(app)).toEqual({ origin: 'quest', questId: secondQuestId });
  });

  test('a quest after the current one cannot be started', async () => {
    await renderStory({ url });

    expect(getButton(/^Quest 2: .*, not yet$/)).toBeDisabled();
  });

  test('a done quest can be replayed', async () => {
    const { app } = await renderStory({ url, questIds: [firstQuestId] });

    await pressButton('Quest 1: Quiz, done');

    expect(getGameRequest(app)).toEqual({ origin: 'quest', questId: firstQuestId });
  });

  test('quest progress survives leaving the chapter', async () => {
    await renderStory({ url });
    await playFirstQuest();

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Continue');

    expect(getButton('Quest 2 of 3')).toBeOnTheScreen();
  });

  test('quest progress survives a restart', async () => {
    const { app, services } = await renderStory({ url });
    await playFirstQuest();

    app.unmount();
    await renderApp(await createTestServices({ file: services.driver.exportFile() }), { url });

    expect(getButton('Quest 2 of 3')).toBeOnTheScreen();
  });

  test('a done chapter offers the next one', async () => {
    await renderStory({ url, questIds: firstChapter.questIds });

    await pressButton('Next chapter');

    expect(getHeading(secondChapter.title.en)).toBeOnTheScreen();
  });
});

describe('a locked chapter', () => {
  const lockedUrl = `/chapter/${secondChapter.id}`;
  const settings = { isDictionaryMode: true };

  test('shows what unlocks it instead of its text', async () => {
    await renderStory({ url: lockedUrl });

    expect(
      screen.getByText(`Unlocks after the chapter “${firstChapter.title.en}”`),
    ).toBeOnTheScreen();
    expect(screen.queryByText(getHistoryText(secondChapter))).toBeNull();
  });

  test('offers the current chapter', async () => {
    const { app } = await renderStory({ url: lockedUrl });

    await pressButton('Go to your chapter');

    expect(app.getPathname()).toBe(url);
  });

  test('is readable in dictionary mode', async () => {
    await renderStory({ url: lockedUrl, settings });

    expect(screen.getByText(getHistoryText(secondChapter))).toBeOnTheScreen();
  });

  test('starts no quest in dictionary mode', async () => {
    await renderStory({ url: lockedUrl, settings });

    for (const button of screen.getAllByRole('button', { name: /^Quest / })) {
      expect(button).toBeDisabled();
    }
  });

  test('stays locked after it is read in dictionary mode', async () => {
    const { services } = await renderStory({ url: lockedUrl, settings });

    expect(await readStoredChapters(services)).toEqual({});
  });
});
