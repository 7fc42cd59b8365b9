import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '@/test/support/interactions';
import { getQuizWord } from '@/test/support/players/quiz-player';
import { corpus } from '@/test/support/shipped-corpus';
import { createTestWordSet } from '@/test/support/word-sets';

import { renderWithWordSets } from './render-word-sets';

const wordSet = createTestWordSet(4);
const renderWordSet = () => renderWithWordSets([wordSet], `/word-sets/${wordSet.id}`);

test('a set can be renamed to another spelling of its own name', async () => {
  await renderWordSet();

  await pressButton('Rename the set');
  await typeText('Name', 'CLASS 6');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'CLASS 6' })).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Delete', 0],
])('pressing %s in the delete dialog leaves %i sets', async (buttonName, expectedCount) => {
  const { readWordSets } = await renderWordSet();

  await pressButton('Delete the set');
  await pressButton(buttonName);

  expect(await readWordSets()).toHaveLength(expectedCount);
});

test('a game takes its words from the set', async () => {
  await renderWordSet();

  await pressButton('Quiz');

  expect(wordSet.wordIds).toContain(getQuizWord().id);
});

test('a game that needs more words leads to the picker', async () => {
  await renderWordSet();

  await pressButton('Pairs');
  await pressButton('Add words');

  expect(screen.getByLabelText('Search words')).toBeOnTheScreen();
});

test('a set of the whole corpus mounts only its first words', async () => {
  await renderWithWordSets([createTestWordSet(corpus.words.length)], `/word-sets/${wordSet.id}`);

  expect(screen.getByText(corpus.words[0].meaning.en)).toBeOnTheScreen();
  expect(screen.queryByText(corpus.words.at(-1).meaning.en)).toBeNull();
});

test('a set whose words are all retired shows the empty state', async () => {
  await renderWithWordSets([{ ...wordSet, wordIds: ['retired'] }], `/word-sets/${wordSet.id}`);

  expect(screen.getByText('No words yet')).toBeOnTheScreen();
});
