import { toDegrees } from './angles';

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Returns the dot product `a · b`. */
export function getDotProduct(a: Vector3, b: Vector3): number {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Returns the right-handed cross product `a × b`. */
export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  'worklet';
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the Euclidean length of `vector`. */
export function getMagnitude(vector: Vector3): number {
  'worklet';
  return Math.sqrt(getDotProduct(vector, vector));
}

/** Multiplies each component of `vector` by `factor`. */
export function scaleVector(vector: Vector3, factor: number): Vector3 {
  'worklet';
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns the sum `a + b`. */
export function addVectors(a: Vector3, b: Vector3): Vector3 {
  'worklet';
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

/** Interpolates linearly: `fraction` 0 gives `from`, 1 gives `to`. */
export function interpolateVectors(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addVectors(scaleVector(from, 1 - fraction), scaleVector(to, fraction));
}

/** Returns the angle between `a` and `b` in [0, 180] degrees: their great-circle distance. */
export function getAngleBetween(a: Vector3, b: Vector3): number {
  'worklet';
  return toDegrees(Math.atan2(getMagnitude(getCrossProduct(a, b)), getDotProduct(a, b)));
}
