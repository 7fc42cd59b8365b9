import type { Page } from '@playwright/test';

import { getSpellingWord, tapLetters } from './spelling-board';

/** Builds the word of the visible round. The feedback panel is left open. */
export async function playAnagramBoard(page: Page) {
  const { headword } = await getSpellingWord(page);
  await tapLetters(page, headword);
}
