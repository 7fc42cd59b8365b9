import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { readNoteAfterRestart, renderWordWithNote, typeNote } from '@/test/support/word-note';

test('adding a note stores it', async () => {
  const services = await renderWordWithNote();

  await typeNote('see chronicle');
  await pressButton('Done');

  expect(screen.getByText('see chronicle')).toBeOnTheScreen();
  expect(await readNoteAfterRestart(services)).toBe('see chronicle');
});

test('editing a note updates it', async () => {
  const services = await renderWordWithNote('see chronicle');

  await typeNote('see chronicle, year 862');
  await pressButton('Done');

  expect(screen.getByText('see chronicle, year 862')).toBeOnTheScreen();
  expect(await readNoteAfterRestart(services)).toBe('see chronicle, year 862');
});

test('clearing a note removes it', async () => {
  const services = await renderWordWithNote('see chronicle');

  await typeNote('  ');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  expect(await readNoteAfterRestart(services)).toBeUndefined();
});
