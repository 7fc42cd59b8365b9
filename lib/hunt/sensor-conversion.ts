import { toRadians } from './angles';
import { rollPose, type CameraPose } from './camera-pose';
import type { SensorSample } from './orientation-filter';
import type { Quaternion } from './quaternion';
import { scaleVector, type Vector3 } from './vector';

export type SensorPlatform = 'ios' | 'android';

/** An `Accelerometer`, `Gyroscope` or `Magnetometer` event. `timestamp` is in seconds. */
interface AxisMeasurement extends Vector3 {
  timestamp: number;
}

/** `DeviceMotion.rotationRate`, in degrees per second. */
interface RotationRateMeasurement {
  alpha: number;
  beta: number;
  gamma: number;
  timestamp: number;
}

/** Converts an `Accelerometer` event, which at rest points up on Android and down on iOS. */
export function convertAcceleration(
  { timestamp, ...acceleration }: AxisMeasurement,
  platform: SensorPlatform,
): SensorSample {
  const vector = scaleVector(acceleration, platform === 'ios' ? -1 : 1);
  return { kind: 'acceleration', vector, timestampS: timestamp };
}

/** Converts a `Magnetometer` event, which has the same signs on both platforms. */
export function convertMagneticField({ timestamp, ...vector }: AxisMeasurement): SensorSample {
  return { kind: 'magneticField', vector, timestampS: timestamp };
}

/** Converts an Android `Gyroscope` event, which is calibrated and in radians per second. */
export function convertAndroidRotationRate({
  timestamp,
  ...vector
}: AxisMeasurement): SensorSample {
  return { kind: 'rotationRate', vector, timestampS: timestamp };
}

/** Converts an iOS `DeviceMotion.rotationRate`, in which gamma is the x axis and alpha the z axis. */
export function convertIosRotationRate(rate: RotationRateMeasurement): SensorSample {
  const vector = { x: toRadians(rate.gamma), y: toRadians(rate.beta), z: toRadians(rate.alpha) };
  return { kind: 'rotationRate', vector, timestampS: rate.timestamp };
}

/**
 * Converts a device-to-world `attitude` to screen axes. `screenRotationDeg` is the device's
 * counterclockwise rotation from its natural orientation, as in Android's `Display.getRotation`.
 */
export function convertAttitudeToPose(attitude: Quaternion, screenRotationDeg: number): CameraPose {
  return rollPose(attitude, screenRotationDeg);
}
