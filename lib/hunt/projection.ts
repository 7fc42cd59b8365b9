import type { Point, Size } from '@/lib/geometry';

import { toDegrees, toRadians } from './angles';
import { createPose, toUnitVector, type CameraPose, type Direction } from './camera-pose';
import { invertRotation, rotateVector, X_AXIS } from './quaternion';
import { getCrossProduct, getDotProduct, type Vector3 } from './vector';

/** Field of view of a typical main camera along its longer side; expo-camera does not report it. */
const LONG_SIDE_FIELD_OF_VIEW_DEG = 65;
/** Beyond this angle from the camera axis a card is outside even a square viewport. */
const MAX_OFF_AXIS_DEG = 55;

/**
 * The perspective image of a card that faces the user, as a chain of single-axis transforms. From
 * the outermost: translate, rotate by `bearingRad`, scale, perspective, rotate about y by
 * `-offAxisRad`, rotate by `spinRad`. Lengths are in dp, and screen y points down.
 */
export interface CardProjection {
  /** Offset of the card's centre from the viewport's centre. */
  translateX: number;
  translateY: number;
  bearingRad: number;
  radialScale: number;
  tangentialScale: number;
  perspective: number;
  offAxisRad: number;
  spinRad: number;
}

/** Returns the pinhole focal length in dp for a preview that fills `viewport`. */
export function getFocalLength({ width, height }: Size): number {
  return Math.max(width, height) / 2 / Math.tan(toRadians(LONG_SIDE_FIELD_OF_VIEW_DEG / 2));
}

/** Returns the angle in degrees that the width of `viewport` spans. */
export function getHorizontalFieldOfView(viewport: Size): number {
  return toDegrees(2 * Math.atan2(viewport.width / 2, getFocalLength(viewport)));
}

/** Returns the change of view direction that keeps the scene under a pointer moved by the deltas. */
export function convertDragToTurn(deltaX: number, deltaY: number, focalLength: number): Direction {
  return {
    headingDeg: toDegrees(-deltaX / focalLength),
    elevationDeg: toDegrees(deltaY / focalLength),
  };
}

/** Expresses `worldVector` in the screen axes of `pose`. */
export function toScreenAxes(worldVector: Vector3, pose: CameraPose): Vector3 {
  'worklet';
  return rotateVector(invertRotation(pose), worldVector);
}

/** Projects a card at `direction`. Returns `null` when it is out of view or behind the user. */
export function projectCard(
  direction: Direction,
  pose: CameraPose,
  focalLength: number,
): CardProjection | null {
  'worklet';
  const center = toScreenAxes(toUnitVector(direction), pose);
  const depth = -center.z;
  const offAxisRad = Math.atan2(Math.hypot(center.x, center.y), depth);
  if (offAxisRad > toRadians(MAX_OFF_AXIS_DEG)) {
    return null;
  }

  // The card's plane is spanned by `radial`, away from the camera axis, and `tangential`.
  const bearingRad = Math.atan2(-center.y, center.x);
  const tangential = { x: -Math.sin(bearingRad), y: -Math.cos(bearingRad), z: 0 };
  const radial = getCrossProduct(tangential, center);
  const cardRight = toScreenAxes(rotateVector(createPose(direction), X_AXIS), pose);

  return {
    translateX: (focalLength * center.x) / depth,
    translateY: (-focalLength * center.y) / depth,
    bearingRad,
    radialScale: 1 / (depth * depth * depth),
    tangentialScale: 1 / depth,
    perspective: focalLength * depth,
    offAxisRad,
    spinRad: Math.atan2(getDotProduct(cardRight, tangential), getDotProduct(cardRight, radial)),
  };
}

/** Returns the offset of a card's centre from the viewport's centre, or zero if it is out of view. */
export function getCardOffset(direction: Direction, pose: CameraPose, focalLength: number): Point {
  'worklet';
  const projection = projectCard(direction, pose, focalLength);
  return { x: projection?.translateX ?? 0, y: projection?.translateY ?? 0 };
}
