import { addXp } from '@/lib/progress/xp';
import { createStoreServices, openTestStore } from '@/test/support/test-store';

const addTenXp = ({ profile }) => ({ profile: addXp(profile, 10) });

/** Starts a commit that fails, and returns once the store reports the failure. */
async function startFailingCommit() {
  const services = await createStoreServices();
  const store = await openTestStore(services);
  services.driver.isUnavailable = true;
  const commit = store.commitChange(addTenXp);
  const { writeFailure } = await new Promise((resolve) => store.progressStore.subscribe(resolve));
  services.driver.isUnavailable = false;
  return { ...store, commit, writeFailure };
}

test('overlapping commits each build on the previous result', async () => {
  const { commitChange, getProgress } = await openTestStore(await createStoreServices());

  await Promise.all([commitChange(addTenXp), commitChange(addTenXp)]);

  expect(getProgress().profile.xp).toBe(20);
});

test('a change is not published while its write has failed', async () => {
  const { getProgress } = await startFailingCommit();

  expect(getProgress().profile.xp).toBe(0);
});

test('a retried change is applied once', async () => {
  const { commit, writeFailure, getProgress } = await startFailingCommit();

  writeFailure.resolve('retry');
  await commit;

  expect(getProgress().profile.xp).toBe(10);
});

test('a cancelled commit resolves to null', async () => {
  const { commit, writeFailure } = await startFailingCommit();

  writeFailure.resolve('cancel');

  expect(await commit).toBeNull();
});

test('a commit queued behind a cancelled one does not include its change', async () => {
  const { writeFailure, commitChange, getProgress } = await startFailingCommit();
  const queuedCommit = commitChange(addTenXp);

  writeFailure.resolve('cancel');
  await queuedCommit;

  expect(getProgress().profile.xp).toBe(10);
});
