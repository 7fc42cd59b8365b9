import { createHunt, recordHuntFind } from '@/lib/progress/hunt-rules';
import { updateSettings } from '@/lib/progress/profile-rules';
import { saveNote, toggleFavourite } from '@/lib/progress/word-rules';

import { corpus } from './shipped-corpus';
import { openTestStore, type TestStoreServices } from './test-store';
import { createTestWordSet } from './word-sets';

/** Writes to every user table: a done chapter, a hunt, a favourite, a note, a set and settings. */
export async function populateUserTables(services: TestStoreServices) {
  const wordId = corpus.words[0].id;
  const { commitChange, playQuests, getProgress } = await openTestStore(services);
  await playQuests(corpus.chapters[0].questIds);
  await commitChange((progress, now) =>
    recordHuntFind(progress, createHunt('hunt-1', [wordId], now), wordId, now),
  );
  await commitChange((progress, now) => toggleFavourite(progress, wordId, now));
  await commitChange((progress, now) => saveNote(progress, wordId, 'see chronicle', now));
  await commitChange(() => ({ wordSets: [createTestWordSet(1)] }));
  await commitChange((progress) =>
    updateSettings(progress, { theme: 'dark', isDictionaryMode: true }),
  );
  return getProgress();
}
