import { screen } from '@testing-library/react-native';

import { pressButton, rotateWindow, typeText } from '@/test/support/interactions';
import { renderWordWithNote } from '@/test/support/word-note';

test('the note deletion dialog stays open after a rotation', async () => {
  await renderWordWithNote('see chronicle');
  await pressButton('Delete note');

  await rotateWindow();

  expect(screen.getByText('Delete this note?')).toBeOnTheScreen();
});

test('the name typed for a new word set is unchanged after a rotation', async () => {
  await renderWordWithNote();
  await pressButton(/^Add to a set/);
  await pressButton('Create a set');
  await typeText('Name', 'Boats');

  await rotateWindow();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boats');
});
