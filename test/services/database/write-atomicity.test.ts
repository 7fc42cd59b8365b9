import { createHunt, recordHuntFind } from '@/lib/progress/hunt-rules';
import { resetProgress } from '@/lib/progress/profile-rules';
import { createSession, recordAnswer } from '@/lib/progress/session-rules';
import { saveNote } from '@/lib/progress/word-rules';
import { createFakeSqlDriver } from '@/test/fakes/fake-sql-driver';
import { CORPUS_TABLES, readTables, USER_TABLES } from '@/test/support/database-snapshot';
import { NOW } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';
import { createStoreServices, openTestStore } from '@/test/support/test-store';

const { questIds } = corpus.chapters[0];
const WORD_SET = { id: 'set', name: 'Class 6', wordIds: ['veche'], createdAt: NOW.toISOString() };

function createAnswerChange(progress, sessionFields) {
  const session = createSession(
    { id: 'session', gameType: 'quiz', origin: 'hub', ...sessionFields },
    NOW,
  );
  return recordAnswer(
    progress,
    corpus,
    session,
    { id: 'answer', roundIndex: 0, wordId: corpus.words[0].id, isCorrect: true },
    NOW,
  );
}

const CHANGE_FACTORIES = {
  'an answer': (progress) => createAnswerChange(progress, { rounds: 10 }),
  'a finished game': (progress) => createAnswerChange(progress, { rounds: 1 }),
  'a finished chapter': (progress) =>
    createAnswerChange(progress, { rounds: 1, origin: 'quest', questId: questIds.at(-1) }),
  'a finished hunt': (progress) =>
    recordHuntFind(progress, createHunt('hunt', ['veche'], NOW), 'veche', NOW),
  'a note': (progress) => saveNote(progress, 'veche', 'see chronicle', NOW),
  'a word set': () => ({ wordSets: [{ ...WORD_SET, name: 'Class 7' }] }),
  'a word set deletion': () => ({ deletedWordSetId: WORD_SET.id }),
  'a reset': (progress) => resetProgress(progress, { keepsUserContent: false }, NOW),
  'a reset that keeps user content': (progress) =>
    resetProgress(progress, { keepsUserContent: true }, NOW),
};

/** Runs `write` on a copy of `file`, reopens the copy and returns its rows. */
async function runWrite({ file, write, tableNames }, shouldFailAt = () => false) {
  const { driver, repository } = await createStoreServices({ file });
  let statementCount = 0;
  driver.shouldFail = () => shouldFailAt(statementCount++);
  const [{ status }] = await Promise.allSettled([write(repository)]);
  const reopenedDriver = await createFakeSqlDriver(driver.exportFile());
  return { status, statementCount, tables: await readTables(reopenedDriver, tableNames) };
}

describe.each([
  ['one statement fails', (index, failureIndex) => index === failureIndex],
  ['storage is lost from a statement onwards', (index, failureIndex) => index >= failureIndex],
])('when %s', (_name, shouldFail) => {
  async function expectNoPartialWrite(scenario) {
    const tablesBefore = await readTables(
      await createFakeSqlDriver(scenario.file),
      scenario.tableNames,
    );
    const success = await runWrite(scenario);
    expect(success.tables).not.toEqual(tablesBefore);
    for (let failureIndex = 0; failureIndex < success.statementCount; failureIndex += 1) {
      const { status, tables } = await runWrite(scenario, (index) =>
        shouldFail(index, failureIndex),
      );
      expect({ failureIndex, status, tables }).toEqual({
        failureIndex,
        status: 'rejected',
        tables: tablesBefore,
      });
    }
  }

  test('the first corpus load leaves no rows', async () => {
    await expectNoPartialWrite({
      write: (repository) => repository.openDatabase(NOW),
      tableNames: [...CORPUS_TABLES, ...USER_TABLES],
    });
  });

  test.each(Object.entries(CHANGE_FACTORIES))(
    '%s leaves the earlier state',
    async (_operation, createChange) => {
      const services = await createStoreServices();
      const { playQuests, commitChange, getProgress } = await openTestStore(services);
      await playQuests(questIds.slice(0, -1));
      await commitChange(() => ({ wordSets: [WORD_SET] }));
      const change = createChange(getProgress());

      await expectNoPartialWrite({
        file: services.driver.exportFile(),
        write: (repository) => repository.saveChange(change),
      });
    },
  );
});
