import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Entrance } from '@/components/ui/motion/Entrance';
import { addXp } from '@/lib/progress/xp';
import { pressButton, waitUntilSettled } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

import {
  firstChapter,
  firstEra,
  firstEraLastChapter,
  getHeading,
  getQuestIdsThrough,
  lastChapter,
  renderStory,
  secondChapter,
  secondEra,
  secondEraFirstChapter,
} from './fixtures';

/** Builds the stack that the last quest leaves: `originUrl`, the chapter, its summary. */
async function renderCompletion(chapter, originUrl = `/era/${chapter.eraId}`) {
  const result = await renderStory({ questIds: getQuestIdsThrough(chapter), url: originUrl });
  for (const url of [`/chapter/${chapter.id}`, `/chapter-complete/${chapter.id}`]) {
    act(() => router.push(url));
    await waitUntilSettled();
  }
  return result;
}

async function renderCompletionWithXp(xp) {
  const services = await createTestServices();
  const { playQuests, commitChange } = await openTestStore(services);
  await playQuests(firstChapter.questIds);
  await commitChange(({ profile }) => ({ profile: addXp(profile, xp - profile.xp) }));
  await renderApp(services, { url: `/chapter-complete/${firstChapter.id}` });
}

describe('a finished chapter', () => {
  test('shows its 50 XP', async () => {
    await renderCompletion(firstChapter);

    expect(screen.getByLabelText('+50 XP')).toBeOnTheScreen();
  });

  test('plays the celebration once', async () => {
    const { services } = await renderCompletion(firstChapter);

    expect(services.feedbackPlayer.playSound.mock.calls).toEqual([['celebration']]);
  });

  // The router's test library replaces Reanimated with a mock that has no timeline.
  test('colours each of its 10 silhouettes after a different delay', async () => {
    await renderCompletion(firstChapter);

    const delays = screen
      .UNSAFE_getAllByType(Entrance)
      .filter(({ props }) => props.testID === 'word-reveal')
      .map(({ props }) => props.delayMs);

    expect(new Set(delays).size).toBe(10);
  });

  test('opens the detail of a revealed word', async () => {
    const [word] = corpus.getChapterWords(firstChapter.id);
    const { app } = await renderCompletion(firstChapter);

    await pressButton(`${word.headword}, ${word.meaning.en}`);

    expect(app.getPathname()).toBe(`/word/${word.id}`);
  });

  test('names the chapter that it unlocked', async () => {
    await renderCompletion(firstChapter);

    expect(screen.getByText('Chapter 2 unlocked')).toBeOnTheScreen();
    expect(screen.getByText(secondChapter.title.en)).toBeOnTheScreen();
  });

  test('shows the level-up banner if its bonus crossed a threshold', async () => {
    await renderCompletionWithXp(440);

    expect(screen.getByLabelText(/^New level 3/)).toBeOnTheScreen();
  });

  test('shows no level-up banner if the threshold was reached before its bonus', async () => {
    await renderCompletionWithXp(450);

    expect(screen.queryByLabelText(/^New level/)).toBeNull();
  });

  test('leads to the next chapter', async () => {
    await renderCompletion(firstChapter);

    await pressButton('Next chapter');

    expect(getHeading(secondChapter.title.en)).toBeOnTheScreen();
  });

  test('is not in the back stack of the next chapter', async () => {
    const { app } = await renderCompletion(firstChapter);

    await pressButton('Next chapter');
    await pressButton('Back');

    expect(app.getPathname()).toBe(`/era/${firstEra.id}`);
  });

  test('returns to the era map with an empty back stack', async () => {
    const { app } = await renderCompletion(firstChapter);

    await pressButton('Era map');

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('returns to the era map when it was opened from another tab', async () => {
    const { app } = await renderCompletion(firstChapter, '/profile');

    await pressButton('Era map');

    expect(app.getPathname()).toBe('/');
  });
});

describe('a finished era', () => {
  test('presents the unlocked era after the chapter summary', async () => {
    await renderCompletion(firstEraLastChapter);

    await pressButton('Continue');

    expect(getHeading('Era complete!')).toBeOnTheScreen();
    expect(getHeading(secondEra.title.en)).toBeOnTheScreen();
  });

  test('leads to the first chapter of the next era', async () => {
    await renderCompletion(firstEraLastChapter);

    await pressButton('Continue');
    await pressButton('Next chapter');

    expect(getHeading(secondEraFirstChapter.title.en)).toBeOnTheScreen();
  });
});

describe('the finished story', () => {
  test('shows its totals after the chapter summary', async () => {
    await renderCompletion(lastChapter);

    await pressButton('Continue');

    expect(screen.getByLabelText('40 chapters')).toBeOnTheScreen();
    expect(screen.getByLabelText('400 words')).toBeOnTheScreen();
  });

  test('leads to the museum', async () => {
    const { app } = await renderCompletion(lastChapter);

    await pressButton('Continue');
    await pressButton('Museum');

    expect(app.getPathname()).toBe('/museum');
  });
});

test('the summary of an unfinished chapter redirects to the chapter', async () => {
  const { app } = await renderStory({ url: `/chapter-complete/${firstChapter.id}` });

  expect(app.getPathname()).toBe(`/chapter/${firstChapter.id}`);
});
