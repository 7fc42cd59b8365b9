import type { Page } from '@playwright/test';

import { matchAllPairs } from '@/test/support/players/pairs-strategy';

/** Matches all six pairs correctly. The completion panel is left open. */
export async function playPairsBoard(page: Page) {
  await matchAllPairs(async (cardIndex) => {
    const card = page.getByTestId('pairs-card').nth(cardIndex);
    await card.tap();
    const faceUpCard = card.and(page.getByLabel(': '));
    return faceUpCard.getAttribute('aria-label');
  });
}
