import { View } from 'react-native';

import {
  createSimulatedCamera,
  type SimulatedCamera,
  type SimulatedCameraState,
} from '@/dev/hunt/simulated-camera';

/** Creates a camera whose preview has the test ID `camera-preview`. Permission is granted by default. */
export function createFakeCamera(initialState?: Partial<SimulatedCameraState>): SimulatedCamera {
  return createSimulatedCamera(<View testID="camera-preview" />, initialState);
}
