import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, typeText } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';
import { createTestWordSet } from '@/test/support/word-sets';

import { renderWithWordSets } from './render-word-sets';

const wordSet = createTestWordSet(2);
const renderPicker = () => renderWithWordSets([wordSet], `/word-sets/${wordSet.id}/words`);
const getCheckbox = (word) => screen.getByRole('checkbox', { name: word.meaning.en });

test('a word of a locked era can be found and added', async () => {
  const { readWordSets } = await renderPicker();
  const word = corpus.words.at(-1);

  await typeText('Search words', word.headword);
  await pressElement(getCheckbox(word));

  expect((await readWordSets())[0].wordIds).toEqual([...wordSet.wordIds, word.id]);
});

test('renders only the rows near the viewport', async () => {
  await renderPicker();

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

test('an unticked word keeps its row in the list of selected words', async () => {
  await renderPicker();

  await pressButton('Selected: 2');
  await pressElement(getCheckbox(corpus.words[0]));

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(getCheckbox(corpus.words[0])).not.toBeChecked();
});

test('a search without matches offers to show all words', async () => {
  await renderPicker();

  await typeText('Search words', 'qqqq');
  await pressButton('Show all words');

  expect(getCheckbox(corpus.words[0])).toBeOnTheScreen();
});
