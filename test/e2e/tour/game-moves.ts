import type { Word } from '@/lib/corpus/types';
import { corpus, getWordByText } from '@/test/support/shipped-corpus';

import { getTimelineWord } from '../support/players/timeline-player';
import type { AppDriver } from './app-driver';

function createTextFilter(text: string, isMatch: boolean) {
  return isMatch ? { hasText: text } : { hasNotText: text };
}

export async function closeFeedback({ page, tapButton }: AppDriver) {
  await tapButton('games.continue');
  await page.getByTestId('feedback-panel').waitFor({ state: 'detached' });
}

export async function answerQuiz({ page, language }: AppDriver, { isCorrect }) {
  const { meaning } = getWordByText(await page.getByTestId('quiz-headword').textContent());
  const filter = createTextFilter(meaning[language], isCorrect);
  await page.getByTestId('quiz-option').filter(filter).first().tap();
}

export async function answerTimeline({ page, language }: AppDriver, { isCorrect }) {
  const { title } = corpus.getEra((await getTimelineWord(page)).eraId);
  const filter = createTextFilter(title[language], isCorrect);
  await page.getByTestId('timeline-era').filter(filter).first().tap();
}

/** Taps the card of `word`, and then the card with the meaning of `targetWord`. */
export async function connectCards({ page, language }: AppDriver, word: Word, targetWord = word) {
  for (const name of [word.headword, targetWord.meaning[language]]) {
    await page.getByRole('button', { name, exact: true }).tap();
  }
  await page
    .getByRole('button', { name: `${word.headword}:` })
    .first()
    .waitFor();
}
