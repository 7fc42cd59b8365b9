import type { Locator, Page } from '@playwright/test';

import { type DeviceName, emulateDevice } from '../support/fixtures';
import { waitForStableDom } from './timing';
import type { TourVariant } from './variants';

/** A state that a scene has passed to `capture`. */
export interface ReachedState {
  page: Page;
  variant: TourVariant;
  sceneNumber: number;
  stateName: string;
  subject: Locator;
}

/** Resizes the window, and waits until the state is laid out at the new size. */
export async function showOnDevice({ page, subject }: ReachedState, deviceName: DeviceName) {
  await emulateDevice(page, deviceName);
  await waitForStableDom(page);
  await subject.waitFor();
}
