import type { Page } from '@playwright/test';

import { corpus, getWordByText } from '@/test/support/shipped-corpus';

import { dragByTouch } from '../touch-drag';

export async function getTimelineWord(page: Page) {
  await page.getByTestId('timeline-answer').waitFor({ state: 'detached' });
  return getWordByText(await page.getByTestId('timeline-headword').textContent());
}

export async function getEraTarget(page: Page, isCorrect: boolean) {
  const word = await getTimelineWord(page);
  const title = corpus.getEra(word.eraId).title.ru;
  return page
    .getByTestId('timeline-era')
    .filter(isCorrect ? { hasText: title } : { hasNotText: title })
    .first();
}

/** Drags the visible word onto an era. The feedback panel is left open. */
export async function playTimelineBoard(page: Page, isCorrect = true) {
  await dragByTouch(page, page.getByTestId('timeline-card'), await getEraTarget(page, isCorrect));
}
