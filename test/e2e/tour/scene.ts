import type { Locator } from '@playwright/test';

import type { AppDriver } from './app-driver';

export interface SceneContext extends AppDriver {
  /**
   * Waits for `subject`, an element that identifies the state, and inspects the state at every
   * window size. A screenshot scrolls `subject` into view.
   */
  capture: (stateName: string, subject: Locator) => Promise<void>;
}

/** A user flow that starts with an empty database and captures each state that it reaches. */
export interface Scene {
  name: string;
  /** Part of the message of a console error that the scene causes on purpose. */
  expectedError?: string;
  visitStates: (context: SceneContext) => Promise<void>;
}
