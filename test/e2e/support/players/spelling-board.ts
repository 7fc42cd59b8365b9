import type { Page } from '@playwright/test';

import { getWordByText } from '@/test/support/shipped-corpus';

/** Returns the word whose meaning the board shows. */
export async function getSpellingWord(page: Page) {
  return getWordByText(await page.getByTestId('spelling-meaning').innerText());
}

/** Taps one unused key or tile for each of `letters`. */
export async function tapLetters(page: Page, letters: Iterable<string>) {
  for (const letter of letters) {
    await page.getByLabel(letter.toUpperCase(), { exact: true }).first().tap();
  }
}
