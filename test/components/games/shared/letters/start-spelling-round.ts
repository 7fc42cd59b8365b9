import { getHubGameUrl } from '@/test/support/game-url';
import { measureLetterArea } from '@/test/support/players/spelling-board';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { getWordByText } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

/** Opens a one-round game on `headword`, by making it the only collected word. */
export async function startSpellingRound(gameType: 'hangman' | 'anagram', headword: string) {
  const services = await createTestServices();
  const { playQuiz } = await openTestStore(services);
  await playQuiz([getWordByText(headword).id]);
  await renderApp(services, { url: getHubGameUrl(gameType, { isCollectedOnly: true }) });
  measureLetterArea();
  return services;
}
