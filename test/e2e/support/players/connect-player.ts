import type { Page } from '@playwright/test';

import type { Word } from '@/lib/corpus/types';
import { getWordByText } from '@/test/support/shipped-corpus';

import { dragByTouch } from '../touch-drag';

export async function getConnectWords(page: Page) {
  await page.locator('[data-testid="connect-word"]:enabled').first().waitFor();
  return (await page.getByTestId('connect-word-text').allTextContents()).map(getWordByText);
}

/** Returns the card of an unanswered `word` and the card of its meaning. */
export function getConnectCards(page: Page, word: Word) {
  return [word.headword, word.meaning.ru].map((label) =>
    page.getByTestId('drag-area').getByLabel(label, { exact: true }),
  );
}

/** Drags a line from every word of the visible board. The final panel is left open. */
export async function playConnectBoard(page: Page) {
  for (const word of await getConnectWords(page)) {
    const [wordCard, meaningCard] = getConnectCards(page, word);
    await dragByTouch(page, wordCard, meaningCard);
  }
}
