import { screen } from '@testing-library/react-native';

import { renderWithWordSets } from '@/test/components/word-sets/render-word-sets';
import { pressButton } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';
import { createTestWordSet } from '@/test/support/word-sets';

async function startGameWithWords(gameName, words) {
  const wordSet = createTestWordSet(0, { wordIds: words.map(({ id }) => id) });
  await renderWithWordSets([wordSet], `/word-sets/${wordSet.id}`);
  await pressButton(gameName);
}

test('explains that synonyms count as one word', async () => {
  const { synonymGroup } = corpus.words.find((word) => word.synonymGroup);
  const synonyms = corpus.words.filter((word) => word.synonymGroup === synonymGroup);

  await startGameWithWords('Pairs', synonyms);

  expect(screen.getByText('Words with similar meanings count as one.')).toBeOnTheScreen();
});

test('gives the length limit of the word search', async () => {
  const longWord = corpus.words.find(({ headword }) => headword.length > 8);

  await startGameWithWords('Word search', [longWord]);

  expect(screen.getByText(/^Words with more than 8 letters/)).toBeOnTheScreen();
});

test('explains which words the timeline uses', async () => {
  const ineligibleWord = corpus.words.find((word) => !word.isTimelineEligible);

  await startGameWithWords('Timeline', [ineligibleWord]);

  expect(screen.getByText(/clearly belong to one era/)).toBeOnTheScreen();
});

test('gives no reason when every word counts', async () => {
  const shortWord = corpus.words.find(({ headword }) => /^[а-я]{4}$/.test(headword));

  await startGameWithWords('Word search', [shortWord]);

  expect(screen.getByText(/Suitable words: 1/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Words with/)).toBeNull();
});
