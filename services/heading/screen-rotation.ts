import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';

import type { Subscription } from './heading-source';

const POLL_INTERVAL_MS = 150;

/** `LANDSCAPE_RIGHT` has the device's top edge on the left on both platforms. */
const ROTATION_DEG_BY_ORIENTATION: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

type RotationListener = (screenRotationDeg: number) => void;

/**
 * Reports Android's display rotation, which is also correct on landscape-natural tablets. On iOS
 * the same field is the physical orientation, which ignores the rotation lock.
 */
export function subscribeToDisplayRotation(listener: RotationListener): Subscription {
  DeviceMotion.setUpdateInterval(POLL_INTERVAL_MS);
  return DeviceMotion.addListener(({ orientation }) => listener(orientation));
}

/**
 * Reports the interface orientation as a rotation. It polls because on Android the change event
 * derives from the window size, which a 180° rotation does not change.
 */
export function subscribeToInterfaceRotation(listener: RotationListener): Subscription {
  const reportRotation = async (): Promise<void> => {
    listener(ROTATION_DEG_BY_ORIENTATION[await getOrientationAsync()]);
  };
  void reportRotation();
  const intervalId = setInterval(() => void reportRotation(), POLL_INTERVAL_MS);
  return { remove: () => clearInterval(intervalId) };
}
