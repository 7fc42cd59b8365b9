import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, BackHandler } from 'react-native';

import {
  advanceTime,
  pressButton,
  rotateWindow,
  typeText,
  waitUntilSettled,
} from '@/test/support/interactions';
import { readNoteAfterRestart, renderWordWithNote, typeNote } from '@/test/support/word-note';

const OVERLONG_TEXT = 'я'.repeat(503);

test('quotes, emoji, wildcards and SQL are unchanged after a restart', async () => {
  const expected = `"it's" «вѣче» 👩‍👩‍👧 100% _ \\ {{count}}\n'); DROP TABLE WordProgress; --`;
  const services = await renderWordWithNote();

  await typeNote(expected);
  await pressButton('Done');

  expect(await readNoteAfterRestart(services)).toBe(expected);
});

test('the counter counts code points', async () => {
  await renderWordWithNote();

  await typeNote('a😀');

  expect(screen.getByText('2 / 500')).toBeOnTheScreen();
});

test('a note of exactly 500 code points is stored', async () => {
  const expected = '😀'.repeat(500);
  const services = await renderWordWithNote();

  await typeNote(expected);
  await pressButton('Done');

  expect(await readNoteAfterRestart(services)).toBe(expected);
});

describe('typed text is stored', () => {
  test('after a pause', async () => {
    const services = await renderWordWithNote();
    await typeNote('draft');
    expect(await readNoteAfterRestart(services)).toBeUndefined();

    await waitUntilSettled();

    expect(await readNoteAfterRestart(services)).toBe('draft');
  });

  test('when the screen closes', async () => {
    const services = await renderWordWithNote();
    await typeNote('draft');

    await act(async () => router.back());

    expect(await readNoteAfterRestart(services)).toBe('draft');
  });

  test('on Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const services = await renderWordWithNote();
    await typeNote('draft');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByLabelText('Note text')).toBeNull();
    expect(await readNoteAfterRestart(services)).toBe('draft');
  });

  test('when the app moves to the background', async () => {
    const services = await renderWordWithNote();
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await typeNote('draft');

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(await readNoteAfterRestart(services)).toBe('draft');
  });
});

describe('text over the limit', () => {
  test('shows how much to remove', async () => {
    await renderWordWithNote();

    await typeNote(OVERLONG_TEXT);

    expect(screen.getByText('Remove 3 characters to save the note.')).toBeOnTheScreen();
  });

  test('stays whole when the user declines to discard it', async () => {
    await renderWordWithNote();
    await typeNote(OVERLONG_TEXT);

    await pressButton('Done');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(OVERLONG_TEXT);
  });

  test('stays whole after a rotation', async () => {
    await renderWordWithNote();
    await typeNote(OVERLONG_TEXT);

    await rotateWindow();

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(OVERLONG_TEXT);
  });

  test('leaves the stored note unchanged when it is discarded', async () => {
    const services = await renderWordWithNote('original');
    await typeNote(OVERLONG_TEXT);

    await pressButton('Done');
    await pressButton('Close without saving');

    expect(await readNoteAfterRestart(services)).toBe('original');
  });
});

test('restoring the stored text during a slow autosave keeps that text', async () => {
  const services = await renderWordWithNote('original');
  services.driver.latencyMs = 1000;
  await typeNote('draft');
  await waitUntilSettled();

  await typeText('Note text', 'original');
  await pressButton('Done');
  await advanceTime(10_000);

  expect(await readNoteAfterRestart(services)).toBe('original');
});

test('a cancelled failed write keeps the typed text', async () => {
  const services = await renderWordWithNote();
  await typeNote('draft');
  services.driver.isUnavailable = true;

  await pressButton('Done');
  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('draft');
});

test.each([
  { buttonName: 'Delete', expected: undefined },
  { buttonName: 'Cancel', expected: 'original' },
])(
  '$buttonName in the deletion dialog leaves the note $expected',
  async ({ buttonName, expected }) => {
    const services = await renderWordWithNote('original');

    await pressButton('Delete note');
    await pressButton(buttonName);

    expect(await readNoteAfterRestart(services)).toBe(expected);
  },
);
