import { getChapterStatus } from '@/lib/progress/chapter-rules';
import { saveNote } from '@/lib/progress/word-rules';
import { bundledCorpus } from '@/services/database/bundled-corpus';
import { readTables } from '@/test/support/database-snapshot';
import { createStoreServices, openTestStore } from '@/test/support/test-store';

const original = bundledCorpus.loadCorpus();
const [retiredWord, editedWord, ...unchangedWords] = original.words;
const [firstChapter, ...laterChapters] = original.chapters;

const updated = {
  ...original,
  chapters: [firstChapter, { ...firstChapter, id: 'added-chapter' }, ...laterChapters],
  words: [
    { ...editedWord, difficulty: 3, headword: 'правка' },
    ...unchangedWords,
    { ...retiredWord, id: 'added-word' },
  ],
};

/** Finishes the first chapter on the original corpus, then launches on the updated one. */
async function launchAfterUpdate() {
  const oldServices = await createStoreServices();
  const { playQuests, commitChange } = await openTestStore(oldServices);
  await playQuests(firstChapter.questIds);
  await commitChange((progress, now) => saveNote(progress, retiredWord.id, 'keep me', now));
  const tablesBefore = await readTables(oldServices.driver);
  const services = await createStoreServices({
    file: oldServices.driver.exportFile(),
    corpusAsset: { hash: 'updated', loadCorpus: () => updated },
  });
  const { progressStore } = await openTestStore(services);
  return { ...progressStore.getState(), driver: services.driver, tablesBefore };
}

test('the app sees the edited and added words, and not the retired one', async () => {
  expect((await launchAfterUpdate()).corpus.words).toEqual(updated.words);
});

test('every user row is kept', async () => {
  const { driver, tablesBefore } = await launchAfterUpdate();

  expect(await readTables(driver)).toEqual({
    ...tablesBefore,
    Profile: [{ ...tablesBefore.Profile[0], corpusHash: 'updated' }],
  });
});

test('a retired word stays in the Word table', async () => {
  const { driver } = await launchAfterUpdate();

  expect(await driver.executeStatement('SELECT id FROM Word WHERE isRetired = 1')).toEqual([
    { id: retiredWord.id },
  ]);
});

test('a chapter added after a done chapter is available', async () => {
  const { corpus, progress } = await launchAfterUpdate();

  expect(getChapterStatus(corpus, progress.chapters, 'added-chapter')).toBe('available');
});
