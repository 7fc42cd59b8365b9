import { addVectors, getCrossProduct, getMagnitude, scaleVector, type Vector3 } from './vector';

/** A rotation as a unit quaternion. */
export interface Quaternion extends Vector3 {
  w: number;
}

export const IDENTITY_ROTATION: Quaternion = { w: 1, x: 0, y: 0, z: 0 };
export const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector3 = { x: 0, y: 0, z: 1 };

/** Creates a right-handed rotation about `axis`. A zero `axis` gives the identity. */
export function createRotation(axis: Vector3, angleRad: number): Quaternion {
  'worklet';
  const axisLength = getMagnitude(axis);
  if (axisLength === 0) {
    return IDENTITY_ROTATION;
  }
  const { x, y, z } = scaleVector(axis, Math.sin(angleRad / 2) / axisLength);
  return { w: Math.cos(angleRad / 2), x, y, z };
}

/** Returns the Hamilton product: the rotation that applies `b`, then `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  'worklet';
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

/** Returns the inverse of the unit quaternion `rotation`. */
export function invertRotation(rotation: Quaternion): Quaternion {
  'worklet';
  return { w: rotation.w, x: -rotation.x, y: -rotation.y, z: -rotation.z };
}

/** Restores unit length, which repeated multiplication loses to rounding. */
export function normalizeQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  const norm = Math.hypot(w, x, y, z);
  return { w: w / norm, x: x / norm, y: y / norm, z: z / norm };
}

/** Applies `rotation` to `vector`. */
export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  'worklet';
  const doubledCross = scaleVector(getCrossProduct(rotation, vector), 2);
  return addVectors(
    addVectors(vector, scaleVector(doubledCross, rotation.w)),
    getCrossProduct(rotation, doubledCross),
  );
}
