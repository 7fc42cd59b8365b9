import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from '@/test/support/interactions';
import { createTestWordSet } from '@/test/support/word-sets';

import { renderWithWordSets } from './render-word-sets';

async function enterNewName(name) {
  await pressButton('Create a set');
  await typeText('Name', name);
}

test('shows the empty state without sets', async () => {
  await renderWithWordSets([], '/word-sets');

  expect(screen.getByText('Make a set of your own')).toBeOnTheScreen();
});

test('creating a set opens its page', async () => {
  await renderWithWordSets([], '/word-sets');

  await enterNewName('Lesson 1');
  await pressButton('Create');

  expect(screen.getByRole('heading', { name: 'Lesson 1' })).toBeOnTheScreen();
  expect(screen.getByText('No words yet')).toBeOnTheScreen();
});

test('the card after the last set asks for the name of a new one', async () => {
  await renderWithWordSets([createTestWordSet(3)], '/word-sets');

  await pressButton(/^Another set/);

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test.each([
  ['an empty', '  ', 'Enter a name for the set.'],
  ['a too long', 'a'.repeat(61), 'Shorten the name to 60 characters.'],
  ['a duplicate', 'CLASS  6', 'You already have a set with this name.'],
])('refuses %s name with a message', async (_description, name, expectedMessage) => {
  const { readWordSets } = await renderWithWordSets([createTestWordSet()], '/word-sets');

  await enterNewName(name);
  await pressButton('Create');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readWordSets()).toHaveLength(1);
});

test('a double tap creates one set', async () => {
  const { readWordSets } = await renderWithWordSets([], '/word-sets');
  await enterNewName('Lesson 1');

  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  await pressButton('Create');

  expect(await readWordSets()).toHaveLength(1);
});

test('a failed write keeps the typed name', async () => {
  const { driver } = await renderWithWordSets([], '/word-sets');
  await enterNewName('Lesson 1');
  driver.shouldFail = (statement) => statement.includes('WordSet');

  await pressButton('Create');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lesson 1');
});
