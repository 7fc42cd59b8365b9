import { createHunt } from '@/lib/progress/hunt-rules';
import { resetProgress } from '@/lib/progress/profile-rules';
import { createSession } from '@/lib/progress/session-rules';
import { createWordProgress } from '@/lib/progress/word-rules';
import { bundledCorpus } from '@/services/database/bundled-corpus';
import { readTables } from '@/test/support/database-snapshot';
import { NOW } from '@/test/support/selection-context';
import { createStoreServices, openTestStore } from '@/test/support/test-store';

test('the stored corpus equals the bundled corpus', async () => {
  const { repository } = await createStoreServices();

  expect((await repository.openDatabase(NOW)).corpus).toEqual(bundledCorpus.loadCorpus());
});

test('a later launch does not evaluate the corpus asset, even after a reset', async () => {
  const loadCorpus = jest.fn(bundledCorpus.loadCorpus);
  const { repository } = await createStoreServices({ corpusAsset: { hash: 'hash', loadCorpus } });
  const { progress } = await repository.openDatabase(NOW);
  await repository.saveChange(resetProgress(progress, { keepsUserContent: false }, NOW));

  await repository.openDatabase(NOW);

  expect(loadCorpus).toHaveBeenCalledTimes(1);
});

test('a failed corpus load runs again on the next launch', async () => {
  const { driver, repository } = await createStoreServices();
  driver.shouldFail = (statement) => statement.includes('INSERT INTO Word');
  await expect(repository.openDatabase(NOW)).rejects.toThrow('disk I/O error');
  const nextLaunch = await createStoreServices({ file: driver.exportFile() });

  const { corpus } = await nextLaunch.repository.openDatabase(NOW);

  expect(corpus.words).toHaveLength(400);
});

test('a launch abandons the sessions and hunts that were left active', async () => {
  const { driver, repository } = await createStoreServices();
  await repository.openDatabase(NOW);
  await repository.saveChange({
    session: createSession({ id: 'session', gameType: 'quiz', origin: 'hub', rounds: 10 }, NOW),
    hunt: createHunt('hunt', ['veche'], NOW),
  });

  await repository.openDatabase(NOW);

  expect(await readTables(driver)).toMatchObject({
    GameSession: [{ status: 'abandoned' }],
    ArHunt: [{ status: 'abandoned' }],
  });
});

test('the rollback of one write does not undo an overlapping write', async () => {
  const { driver, repository } = await createStoreServices();
  await repository.openDatabase(NOW);
  driver.latencyMs = 1;

  await Promise.allSettled([
    repository.saveChange({ words: [createWordProgress('unknown-word', NOW)] }),
    repository.saveChange({ words: [createWordProgress('veche', NOW)] }),
  ]);

  expect((await readTables(driver)).WordProgress).toMatchObject([{ wordId: 'veche' }]);
});

test('a second answer to the same round is rejected', async () => {
  const services = await createStoreServices();
  await (await openTestStore(services)).playQuiz(['veche']);
  const [answer] = (await readTables(services.driver)).Answer;

  await expect(
    services.repository.saveChange({ answer: { ...answer, id: 'other' } }),
  ).rejects.toThrow('UNIQUE constraint failed');
});
