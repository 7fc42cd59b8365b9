import { createPose, rollPose, type CameraPose, type Direction } from '@/lib/hunt/camera-pose';
import type {
  HeadingSource,
  HeadingTracker,
  PoseListener,
} from '@/services/heading/heading-source';

import { simulateLatency } from '../simulate-latency';

export interface FakeHeadingOptions {
  /** `none` has no tracker, `refusing` rejects, and `silent` has a tracker that emits nothing. */
  sensors?: 'available' | 'none' | 'refusing' | 'silent';
  /** Delay of `createTracker`. */
  latencyMs?: number;
}

export interface FakeHeadingSource extends HeadingSource, HeadingTracker {
  /** Points the simulated camera along `direction` and notifies the subscribers. */
  setDirection(direction: Direction, rollDeg?: number): void;
  getPose(): CameraPose;
  getSubscriberCount(): number;
}

/** Creates a heading source whose pose is set by the caller. It starts level at heading 0. */
export function createFakeHeadingSource({
  sensors = 'available',
  latencyMs = 0,
}: FakeHeadingOptions = {}): FakeHeadingSource {
  const listeners = new Set<PoseListener>();
  let pose = createPose({ headingDeg: 0, elevationDeg: 0 });

  const subscribe: HeadingTracker['subscribe'] = (listener) => {
    listeners.add(listener);
    if (sensors === 'available') {
      listener(pose);
    }
    return { remove: () => listeners.delete(listener) };
  };

  return {
    subscribe,
    async createTracker() {
      await simulateLatency(latencyMs);
      if (sensors === 'refusing') {
        throw new Error('Sensor access refused (sensors="refusing")');
      }
      return sensors === 'none' ? null : { subscribe };
    },
    setDirection(direction, rollDeg = 0) {
      pose = rollPose(createPose(direction), rollDeg);
      if (sensors === 'available') {
        listeners.forEach((listener) => listener(pose));
      }
    },
    getPose: () => pose,
    getSubscriberCount: () => listeners.size,
  };
}
