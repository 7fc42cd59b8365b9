import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { LONG_DURATION_MS } from '@/constants/motion';
import { createFakeHeadingSource, type FakeHeadingOptions } from '@/dev/hunt/fake-heading-source';
import type { SimulatedCameraState } from '@/dev/hunt/simulated-camera';
import type { Direction } from '@/lib/hunt/camera-pose';
import { selectHuntWordIds } from '@/lib/hunt/hunt-request';
import { placeCards } from '@/lib/hunt/placement';
import { createSeededRandom } from '@/lib/random';
import { deviceAccessibility } from '@/services/accessibility';
import { createFakeCamera } from '@/test/fakes/fake-camera';
import { advanceTime, pressButton, waitUntilSettled } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { createProgress } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

const SEED = 1;

interface HuntOptions {
  camera?: Partial<SimulatedCameraState>;
  heading?: FakeHeadingOptions;
  hasScreenReader?: boolean;
}

/** Replaces the inert `AppState` of the Jest preset, and returns a function that changes it. */
function stubAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    act(() => listeners.forEach((listener) => listener(state)));
    await waitUntilSettled();
  };
}

export async function openHuntTab({ camera, heading, hasScreenReader = false }: HuntOptions = {}) {
  const services = {
    ...(await createTestServices({ seed: SEED })),
    camera: createFakeCamera(camera),
    headingSource: createFakeHeadingSource(heading),
    accessibility: { ...deviceAccessibility, isScreenReaderEnabled: async () => hasScreenReader },
  };
  const setAppState = stubAppState();
  const app = await renderApp(services, { url: '/hunt' });
  return { ...services, app, setAppState };
}

/** Starts a hunt of 5 words. `cards` repeats the app's selection and placement from the same seed. */
export async function startHunt(options?: HuntOptions) {
  const context = await openHuntTab(options);
  await pressButton('Start the hunt');
  const random = createSeededRandom(SEED);
  const wordIds = selectHuntWordIds(corpus.words, { wordCount: 5 }, createProgress(), random);

  const turnCamera = (direction: Direction) =>
    act(() => context.headingSource.setDirection(direction));
  async function collectCard(direction: Direction) {
    turnCamera(direction);
    await collectLockedCard();
  }
  return { ...context, cards: placeCards(wordIds, random), turnCamera, collectCard };
}

export function queryCollectButton() {
  return screen.queryByRole('button', { name: /^Collect “/ });
}

/** Presses the locked card and waits for its meaning sheet. */
async function collectLockedCard() {
  await pressButton(/^Collect “/);
  await advanceTime(LONG_DURATION_MS);
}

export async function closeMeaningSheet() {
  await pressButton(/Keep hunting|See results/);
}
