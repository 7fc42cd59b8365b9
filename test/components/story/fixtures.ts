import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/lib/progress/profile-rules';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore, readStoredProgress } from '@/test/support/test-store';

export const [firstEra, secondEra] = corpus.eras;
export const [firstChapter, secondChapter] = corpus.chapters;
export const firstEraLastChapter = corpus.getEraChapters(firstEra.id).at(-1);
export const [secondEraFirstChapter] = corpus.getEraChapters(secondEra.id);
export const lastChapter = corpus.chapters.at(-1);

export const TABLET_LANDSCAPE_WINDOW = { width: 1180, height: 820 };

/** Returns the ids of all quests up to the end of `chapter`. */
export function getQuestIdsThrough(chapter) {
  return corpus.chapters
    .slice(0, corpus.chapters.indexOf(chapter) + 1)
    .flatMap(({ questIds }) => questIds);
}

/** Stores `questIds` as finished and applies `settings`, then launches the app. */
export async function renderStory({ questIds = [], settings = {}, ...renderOptions } = {}) {
  const services = await createTestServices();
  const { playQuests, commitChange } = await openTestStore(services);
  await playQuests(questIds);
  await commitChange((progress) => updateSettings(progress, settings));
  const app = await renderApp(services, renderOptions);
  return { app, services };
}

export async function readStoredChapters(services) {
  return (await readStoredProgress(services)).chapters;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
