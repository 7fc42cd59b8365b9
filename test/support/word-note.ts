import { saveNote } from '@/lib/progress/word-rules';

import { pressButton, typeText } from './interactions';
import { createTestServices, renderApp } from './render-app';
import { corpus } from './shipped-corpus';
import { openTestStore, readProgressAfterRestart, type TestStoreServices } from './test-store';

const wordId = corpus.words[0].id;

/** Opens the detail of a word whose stored note is `note`. */
export async function renderWordWithNote(note = '') {
  const services = await createTestServices();
  const { commitChange } = await openTestStore(services);
  await commitChange((progress, now) => saveNote(progress, wordId, note, now));
  await renderApp(services, { url: `/word/${wordId}` });
  return services;
}

/** Opens the note editor and replaces its text. Returns before the autosave delay has elapsed. */
export async function typeNote(text: string) {
  await pressButton(/^(Add a|Edit) note$/);
  await typeText('Note text', text);
}

/** Returns the note that a new launch reads from the database file of `services`. */
export async function readNoteAfterRestart(services: TestStoreServices) {
  return (await readProgressAfterRestart(services)).words[wordId]?.note;
}
