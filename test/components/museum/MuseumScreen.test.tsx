import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { sortByHeadword } from '@/lib/museum/entries';
import { removeStressMarks } from '@/lib/text/normalize';
import {
  getTextContent,
  openTab,
  pressButton,
  pressElement,
  typeText,
} from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus, getWordByText } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

const [firstWord] = sortByHeadword(corpus.getEraWords('early-rus'));
const veche = getWordByText('вече');

async function renderMuseum(collectedWordIds: string[] = []) {
  const services = await createTestServices();
  if (collectedWordIds.length > 0) {
    await (await openTestStore(services)).playQuiz(collectedWordIds);
  }
  return renderApp(services, { url: '/museum' });
}

function getSilhouettes() {
  return screen.getAllByLabelText(/^Undiscovered word/);
}

test('the count shows collected words out of the whole corpus', async () => {
  await renderMuseum([firstWord.id, veche.id]);

  expect(screen.getByText(`2 / ${corpus.words.length}`)).toBeOnTheScreen();
});

test('the grid mounts only the tiles near the viewport', async () => {
  await renderMuseum();

  expect(getSilhouettes().length).toBeLessThan(corpus.words.length / 4);
});

test('pressing a silhouette names the chapter that contains the word', async () => {
  await renderMuseum();

  await pressElement(getSilhouettes()[0]);

  const { order } = corpus.getChapter(firstWord.chapterId);
  expect(screen.getByText(`Early Rus, chapter ${order}`)).toBeOnTheScreen();
});

test('neither a silhouette nor its sheet renders the headword', async () => {
  await renderMuseum();

  await pressElement(getSilhouettes()[0]);

  const renderedText = removeStressMarks(getTextContent(screen.root));
  expect(renderedText).toContain(`It starts with “${firstWord.headword[0].toUpperCase()}”`);
  expect(renderedText).not.toContain(firstWord.headword);
});

test.each([
  ['Collected', 'Nothing collected yet'],
  ['Learned', 'No learned words yet'],
  ['Favourites', 'No favourites yet'],
])('the %s filter has its own empty state', async (filterName, expected) => {
  await renderMuseum();

  await pressButton(filterName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a word marked on its detail screen appears under Favourites', async () => {
  await renderMuseum([firstWord.id]);
  await pressButton(`${firstWord.headword}, collected`);

  await pressButton('Add to favourites');
  await pressButton('Back');
  await pressButton('Favourites');

  expect(screen.getByLabelText(`${firstWord.headword}, collected, favourite`)).toBeOnTheScreen();
});

test('a progress reset clears the query', async () => {
  const services = await createTestServices();
  await renderApp(services, { url: '/museum' });
  await typeText('Search words', 'veche');
  services.clock.advanceDays(1);

  await openTab('Profile');
  await pressButton('Reset progress');
  await typeText(/to confirm/, 'erase');
  await pressButton('Reset');
  await pressButton('Got it');
  await openTab('Museum');

  expect(screen.getByLabelText('Search words')).toHaveDisplayValue('');
});

describe('search', () => {
  test('lists a collected word with its meaning', async () => {
    await renderMuseum([veche.id]);

    await typeText('Search words', ' ВѢЧЕ ');

    expect(screen.getByText(veche.meaning.en)).toBeOnTheScreen();
  });

  test('counts an undiscovered match without showing it', async () => {
    await renderMuseum();

    await typeText('Search words', veche.meaning.ru);

    expect(screen.getByText('1 undiscovered word matches')).toBeOnTheScreen();
    expect(screen.queryByText(veche.meaning.en)).toBeNull();
  });

  test('offers to remove a filter that excludes every match', async () => {
    await renderMuseum([veche.id]);
    await pressButton('Learned');
    await typeText('Search words', 'veche');

    await pressButton('Search all words');

    expect(screen.getByText(veche.meaning.en)).toBeOnTheScreen();
  });

  test('offers to clear the query when nothing matches', async () => {
    await renderMuseum();
    await typeText('Search words', '%');

    await pressElement(screen.getByText('Clear search'));

    expect(screen.getByText('Hall of Early Rus')).toBeOnTheScreen();
  });
});

describe('dictionary mode', () => {
  beforeEach(async () => {
    await renderMuseum();
    await typeText('Search words', 'veche');
    await pressButton('Turn on dictionary mode');
  });

  test('shows an undiscovered match without collecting it', () => {
    expect(screen.getByText(veche.meaning.en)).toBeOnTheScreen();
    expect(screen.getByText(`0 / ${corpus.words.length}`)).toBeOnTheScreen();
  });

  test('omits its notice above an empty state', async () => {
    await pressButton('Learned');

    expect(screen.queryByText('All words are visible')).toBeNull();
  });

  test('can be turned off from its notice', async () => {
    await pressButton('Turn off');

    expect(screen.queryByText(veche.meaning.en)).toBeNull();
  });
});

describe('with a chapter list open in the story tab', () => {
  test.each([
    ['the introduction', () => pressButton('Begin')],
    [
      'the empty collection',
      async () => {
        await pressButton('Collected');
        await pressButton('Go to the story');
      },
    ],
    [
      'the locked chapter of a hidden word',
      async () => {
        const lockedWordIndex = sortByHeadword(corpus.getEraWords('early-rus')).findIndex(
          ({ chapterId }) => chapterId !== corpus.chapters[0].id,
        );
        await pressElement(getSilhouettes()[lockedWordIndex]);
        await pressButton(/^Early Rus, chapter/);
      },
    ],
  ])('%s leads to the era map with an empty back stack', async (_linkName, pressLink) => {
    const app = await renderApp(await createTestServices(), { url: '/era/early-rus' });
    await openTab('Museum');

    await pressLink();

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });
});
