import { expect } from '@playwright/test';

import { expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { emulateDevice, test } from './support/fixtures';
import { playAnagramBoard } from './support/players/anagram-player';
import { getSpellingWord, tapLetters } from './support/players/spelling-board';
import { openLongestWord, playFirstQuest } from './support/spelling-session';

test('an anagram quest is played to its result by touch', async ({ page }) => {
  const roundCount = await playFirstQuest(page, 'anagram', playAnagramBoard);

  await expect(page.getByLabel(`+${roundCount * 10 + 20} опыта`)).toBeVisible();
});

test('the slots and tiles of the longest word fit on every device', async ({ page }) => {
  await openLongestWord(page, 'anagram', playAnagramBoard);

  await expectNoLayoutFaultsOnAnyDevice(
    page,
    '[data-testid=spelling-meaning], [data-testid^=anagram-]',
  );
});

test('rotation keeps a placed tile', async ({ page }) => {
  await openLongestWord(page, 'anagram', playAnagramBoard);
  const [letter] = (await getSpellingWord(page)).headword;
  await tapLetters(page, letter);

  await emulateDevice(page, 'phoneLandscape');

  await expect(page.getByTestId('anagram-slot').first()).toHaveText(letter.toUpperCase());
});
