import { normalizeHeading, toDegrees, toRadians } from './angles';
import {
  createRotation,
  multiplyQuaternions,
  rotateVector,
  X_AXIS,
  Z_AXIS,
  type Quaternion,
} from './quaternion';
import type { Vector3 } from './vector';

/**
 * The rotation from screen axes (x right, y up, z toward the user) to world axes (x east, y north,
 * z up). The back camera points along screen -z.
 */
export type CameraPose = Quaternion;

export interface Direction {
  /** Clockwise from north. */
  headingDeg: number;
  /** Positive above the horizon. */
  elevationDeg: number;
}

/** An upright screen whose camera points at the northern horizon. */
export const NORTH_POSE: CameraPose = createRotation(X_AXIS, Math.PI / 2);

/** Rotates `pose` clockwise about the world vertical, and upward about the screen's x axis. */
export function offsetPose(pose: CameraPose, offset: Direction): CameraPose {
  'worklet';
  const yaw = createRotation(Z_AXIS, -toRadians(offset.headingDeg));
  const pitch = createRotation(X_AXIS, toRadians(offset.elevationDeg));
  return multiplyQuaternions(multiplyQuaternions(yaw, pose), pitch);
}

/** Rotates `pose` about the camera axis, clockwise as the user sees it. */
export function rollPose(pose: CameraPose, rollDeg: number): CameraPose {
  return multiplyQuaternions(pose, createRotation(Z_AXIS, -toRadians(rollDeg)));
}

/** Creates the pose, without roll, whose camera points along `direction`. */
export function createPose(direction: Direction): CameraPose {
  'worklet';
  return offsetPose(NORTH_POSE, direction);
}

/** Returns the camera axis of `pose` as a unit vector in world axes. */
export function getCameraVector(pose: CameraPose): Vector3 {
  'worklet';
  return rotateVector(pose, { x: 0, y: 0, z: -1 });
}

/** Returns the heading and elevation of the camera axis of `pose`. */
export function getCameraDirection(pose: CameraPose): Direction {
  'worklet';
  const { x, y, z } = getCameraVector(pose);
  return {
    headingDeg: normalizeHeading(toDegrees(Math.atan2(x, y))),
    elevationDeg: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  };
}

/** Converts `direction` to a unit vector in world axes. */
export function toUnitVector(direction: Direction): Vector3 {
  'worklet';
  const headingRad = toRadians(direction.headingDeg);
  const elevationRad = toRadians(direction.elevationDeg);
  return {
    x: Math.sin(headingRad) * Math.cos(elevationRad),
    y: Math.cos(headingRad) * Math.cos(elevationRad),
    z: Math.sin(elevationRad),
  };
}

const MAX_MANUAL_ELEVATION_DEG = 80;

/** Adds `delta` to `direction`, limiting the elevation so that the view cannot turn upside down. */
export function addDirections(direction: Direction, delta: Direction): Direction {
  const elevationDeg = direction.elevationDeg + delta.elevationDeg;
  return {
    headingDeg: normalizeHeading(direction.headingDeg + delta.headingDeg),
    elevationDeg: Math.max(
      -MAX_MANUAL_ELEVATION_DEG,
      Math.min(MAX_MANUAL_ELEVATION_DEG, elevationDeg),
    ),
  };
}
