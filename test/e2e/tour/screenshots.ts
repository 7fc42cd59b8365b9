import { LONG_DURATION_MS, SHORT_DURATION_MS } from '@/constants/motion';

import { type ReachedState, showOnDevice } from './reached-state';
import { registerTour } from './register-tour';
import { waitForStableDom } from './timing';

/** Exceeds the longest delay before an entrance animation, during which the DOM does not change. */
const STABLE_DURATION_MS = LONG_DURATION_MS + SHORT_DURATION_MS;

async function saveScreenshot(state: ReachedState, colorScheme: 'light' | 'dark') {
  const { page, variant, sceneNumber, stateName, subject } = state;
  const { width, height } = page.viewportSize();
  const variantName = `${width}x${height}-${colorScheme}-${variant.name}`;
  const fileName = `${String(sceneNumber).padStart(2, '0')}-${stateName}.png`;
  await page.emulateMedia({ colorScheme });
  await subject.scrollIntoViewIfNeeded();
  await waitForStableDom(page);
  await page.screenshot({ path: `screenshots/${variantName}/${fileName}` });
}

registerTour(async (state) => {
  await waitForStableDom(state.page, STABLE_DURATION_MS);
  await showOnDevice(state, 'phone');
  await saveScreenshot(state, 'dark');
  for (const deviceName of state.variant.deviceNames) {
    await showOnDevice(state, deviceName);
    await saveScreenshot(state, 'light');
  }
});
