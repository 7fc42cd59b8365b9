import type { Page } from '@playwright/test';

import { findWordEnds } from '@/test/support/find-in-grid';

import { dragByTouch } from '../touch-drag';

/** Returns each listed headword with the cells of its first and last letters. */
export async function findHiddenWords(page: Page) {
  const cells = page.getByTestId('wordsearch-cell');
  await cells.first().waitFor();
  const letters = await cells.allTextContents();
  const headwords = await page.getByTestId('wordsearch-headword').allTextContents();
  return headwords.map((headword) => {
    const [firstCell, lastCell] = findWordEnds(letters, headword).map((index) => cells.nth(index));
    return { headword, firstCell, lastCell };
  });
}

/** Drags across every word of the visible board. The final panel is left open. */
export async function playWordSearchBoard(page: Page) {
  for (const { firstCell, lastCell } of await findHiddenWords(page)) {
    await dragByTouch(page, firstCell, lastCell);
  }
}
