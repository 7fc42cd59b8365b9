import type { Page } from '@playwright/test';

import { getWinningLetters } from '@/test/support/players/hangman-guesses';

import { getSpellingWord, tapLetters } from './spelling-board';

/** Wins the visible round. The feedback panel is left open. */
export async function playHangmanBoard(page: Page) {
  await tapLetters(page, getWinningLetters(await getSpellingWord(page)));
}
