import { expect, type Page } from '@playwright/test';

import type { GameType } from '@/lib/corpus/types';
import { getGameUrl, getHubGameUrl } from '@/test/support/game-url';
import { corpus } from '@/test/support/shipped-corpus';

import { getSpellingWord } from './players/spelling-board';

type BoardPlayer = (page: Page) => Promise<void>;

async function completeRound(page: Page, playBoard: BoardPlayer) {
  await playBoard(page);
  await page.getByRole('button', { name: 'Дальше' }).tap();
  await expect(page.getByTestId('feedback-panel')).toBeHidden();
}

/** Plays the first quest of `gameType` to its result, and returns its round count. */
export async function playFirstQuest(page: Page, gameType: GameType, playBoard: BoardPlayer) {
  const { id, wordIds } = corpus.quests.find((quest) => quest.gameType === gameType);
  await page.goto(`${getGameUrl({ origin: 'quest', questId: id })}&seed=1`);
  for (let roundIndex = 0; roundIndex < wordIds.length; roundIndex += 1) {
    await completeRound(page, playBoard);
  }
  return wordIds.length;
}

/** Starts a game and plays it until the board asks for the corpus's longest headword. */
export async function openLongestWord(page: Page, gameType: GameType, playBoard: BoardPlayer) {
  const { id, chapterId, difficulty } = corpus.words.reduce((longest, word) =>
    word.headword.length >= longest.headword.length ? word : longest,
  );
  await page.goto(`${getHubGameUrl(gameType, { chapterId, difficulty })}&seed=1`);
  while ((await getSpellingWord(page)).id !== id) {
    await completeRound(page, playBoard);
  }
}
