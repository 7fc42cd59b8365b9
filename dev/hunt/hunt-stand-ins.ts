import { createElement } from 'react';

import type { Services } from '@/services/services';

import { createFakeHeadingSource, type FakeHeadingOptions } from './fake-heading-source';
import { createSimulatedCamera, type SimulatedCameraState } from './simulated-camera';
import { SimulatedRoom } from './SimulatedRoom';

const SLOW_LATENCY_MS = 2000;

const CAMERA_STATES: Record<string, Partial<SimulatedCameraState>> = {
  prompt: { permission: 'undetermined' },
  'prompt-denied': { permission: 'undetermined', promptResult: 'denied' },
  granted: { permission: 'granted' },
  denied: { permission: 'blocked' },
  busy: { preview: 'busy' },
  failed: { preview: 'failed' },
  refusing: { isRefusing: true },
  slow: { latencyMs: SLOW_LATENCY_MS },
};

const SENSOR_STATES: Record<string, FakeHeadingOptions> = {
  available: { sensors: 'available' },
  none: { sensors: 'none' },
  refusing: { sensors: 'refusing' },
  silent: { sensors: 'silent' },
  slow: { latencyMs: SLOW_LATENCY_MS },
};

/**
 * Creates the browser preview's camera and heading source. The `camera` and `sensors` query
 * parameters of the page URL select their states.
 */
export function createHuntStandIns(): Pick<Services, 'camera' | 'headingSource'> {
  const query = new URLSearchParams(window.location.search);
  const headingSource = createFakeHeadingSource(SENSOR_STATES[query.get('sensors') ?? 'available']);
  const camera = createSimulatedCamera(
    createElement(SimulatedRoom, { headingSource }),
    CAMERA_STATES[query.get('camera') ?? 'prompt'],
  );
  return { camera, headingSource };
}
