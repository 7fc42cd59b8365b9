import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, typeText } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';
import { createTestWordSet } from '@/test/support/word-sets';

import { renderWithWordSets } from './render-word-sets';

const wordUrl = `/word/${corpus.words[0].id}`;

test('ticking a set adds the word to it', async () => {
  await renderWithWordSets([createTestWordSet()], wordUrl);

  await pressButton('Add to a set');
  await pressElement(screen.getByRole('checkbox', { name: 'Class 6' }));
  await pressButton('Close');

  expect(screen.getByText('In 1 set')).toBeOnTheScreen();
});

test('a set created from the sheet contains the word', async () => {
  await renderWithWordSets([], wordUrl);

  await pressButton('Add to a set');
  await pressButton('Create a set');
  await typeText('Name', 'Lesson 1');
  await pressButton('Create');

  expect(screen.getByRole('checkbox', { name: 'Lesson 1' })).toBeChecked();
});
