import { createPose, getCameraDirection } from '@/lib/hunt/camera-pose';
import type { HuntRequest } from '@/lib/hunt/hunt-request';
import { createHuntStore } from '@/store/hunt-store';
import { createStoreServices, openTestStore, readStoredProgress } from '@/test/support/test-store';

async function startHunt(request: HuntRequest = { wordCount: 5 }) {
  const services = await createStoreServices();
  const { progressStore, getProgress } = await openTestStore(services);
  const { getState } = createHuntStore(services, progressStore, request);
  await getState().startHunt();

  const aimAtNextCard = () =>
    getState().setSensorPose(createPose(getState().remainingCards[0].direction));
  async function collectNextCard() {
    aimAtNextCard();
    await getState().collectLockedCard();
  }
  function cancelFailedWrites() {
    services.driver.isUnavailable = true;
    progressStore.subscribe(({ writeFailure }) => writeFailure?.resolve('cancel'));
  }
  return { services, getState, getProgress, aimAtNextCard, collectNextCard, cancelFailedWrites };
}

test('a find is stored as a word collected in AR', async () => {
  const { services, getState, collectNextCard } = await startHunt();

  await collectNextCard();

  const { words } = await readStoredProgress(services);
  expect(words[getState().foundWordIds[0]]).toMatchObject({
    collected: true,
    collectedVia: 'ar',
    attempts: 0,
  });
});

test('a double tap pays for the card once', async () => {
  const { getState, getProgress, aimAtNextCard } = await startHunt();
  aimAtNextCard();

  await Promise.all([getState().collectLockedCard(), getState().collectLockedCard()]);

  expect(getProgress().profile.xp).toBe(15);
});

test('no card locks while a meaning is open', async () => {
  const { getState, aimAtNextCard, collectNextCard } = await startHunt();
  await collectNextCard();

  aimAtNextCard();

  expect(getState().lockedWordId).toBeNull();
});

test('a card stays in the room when its write is cancelled', async () => {
  const { getState, collectNextCard, cancelFailedWrites } = await startHunt();
  cancelFailedWrites();

  await collectNextCard();

  expect(getState().remainingCards).toHaveLength(5);
});

test('ending early keeps the XP of the finds without the bonus', async () => {
  const { getState, getProgress, collectNextCard } = await startHunt();
  await collectNextCard();

  await getState().endHunt();

  expect(getState().hunt.status).toBe('abandoned');
  expect(getProgress().profile.xp).toBe(15);
});

test('an ended hunt collects nothing', async () => {
  const { getState, getProgress, collectNextCard } = await startHunt();
  await getState().endHunt();

  await collectNextCard();

  expect(getProgress().profile.xp).toBe(0);
});

test('the hunt ends even when its write is cancelled', async () => {
  const { getState, cancelFailedWrites } = await startHunt();
  cancelFailedWrites();

  await getState().endHunt();

  expect(getState().isSummaryVisible).toBe(true);
});

test('the first sensor pose discards an earlier drag', async () => {
  const { getState } = await startHunt();
  getState().dragView({ headingDeg: 0, elevationDeg: 40 });

  getState().setSensorPose(createPose({ headingDeg: 0, elevationDeg: 5 }));

  expect(getCameraDirection(getState().pose).elevationDeg).toBeCloseTo(5);
});

test.each(['left', 'right'] as const)(
  'steps to the %s reach all 15 cards in one revolution',
  async (side) => {
    const { getState } = await startHunt({ wordCount: 15 });

    for (let stepCount = 0; stepCount < 15 + 360 / 45; stepCount += 1) {
      await getState().collectLockedCard();
      getState().closeMeaning();
      getState().stepView(side);
    }

    expect(getState().hunt).toMatchObject({ found: 15, status: 'finished' });
  },
);
