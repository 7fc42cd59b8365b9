import { toRadians } from './angles';
import { getCameraDirection, offsetPose } from './camera-pose';
import {
  createRotation,
  IDENTITY_ROTATION,
  multiplyQuaternions,
  normalizeQuaternion,
  rotateVector,
  X_AXIS,
  Z_AXIS,
  type Quaternion,
} from './quaternion';
import { getAngleBetween, getCrossProduct, getMagnitude, type Vector3 } from './vector';

/** Advances `attitude` by `rotationRate` (rad/s, device axes) over `elapsedS`. */
export function integrateRotationRate(
  attitude: Quaternion,
  rotationRate: Vector3,
  elapsedS: number,
): Quaternion {
  const increment = createRotation(rotationRate, getMagnitude(rotationRate) * elapsedS);
  return normalizeQuaternion(multiplyQuaternions(attitude, increment));
}

/**
 * Removes `fraction` of the angle between `acceleration` (device axes) and the world vertical. The
 * correction is about a horizontal axis, so it adds no rotation about the vertical.
 */
export function correctTilt(
  attitude: Quaternion,
  acceleration: Vector3,
  fraction: number,
): Quaternion {
  const measuredUp = rotateVector(attitude, acceleration);
  const errorAxis = getCrossProduct(measuredUp, Z_AXIS);
  const errorRad = toRadians(getAngleBetween(measuredUp, Z_AXIS));
  // Antiparallel vectors have a zero cross product; any horizontal axis then applies.
  const axis = getMagnitude(errorAxis) === 0 ? X_AXIS : errorAxis;
  return multiplyQuaternions(createRotation(axis, errorRad * fraction), attitude);
}

/** Returns the attitude with the tilt given by `acceleration` and the camera at `headingDeg`. */
export function getAttitudeAtHeading(acceleration: Vector3, headingDeg: number): Quaternion {
  const tilt = correctTilt(IDENTITY_ROTATION, acceleration, 1);
  const headingErrorDeg = headingDeg - getCameraDirection(tilt).headingDeg;
  return offsetPose(tilt, { headingDeg: headingErrorDeg, elevationDeg: 0 });
}

/** Tilt-compensated compass: the attitude in which the horizontal `magneticField` points north. */
export function getCompassAttitude(acceleration: Vector3, magneticField: Vector3): Quaternion {
  const tilt = correctTilt(IDENTITY_ROTATION, acceleration, 1);
  const field = rotateVector(tilt, magneticField);
  return multiplyQuaternions(createRotation(Z_AXIS, Math.atan2(field.x, field.y)), tilt);
}
