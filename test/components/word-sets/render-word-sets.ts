import type { WordSet } from '@/lib/progress/types';
import { readProgress } from '@/services/database/progress-queries';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { openTestStore } from '@/test/support/test-store';

/** Stores `wordSets`, launches the app and opens `url`. */
export async function renderWithWordSets(wordSets: WordSet[], url: string) {
  const services = await createTestServices();
  const { commitChange } = await openTestStore(services);
  await commitChange(() => ({ wordSets }));
  await renderApp(services, { url });
  return {
    driver: services.driver,
    readWordSets: async () => (await readProgress(services.driver)).wordSets,
  };
}
