/** Converts degrees to radians. */
export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

/** Converts radians to degrees. */
export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeHeading(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg` in [-180, 180), positive clockwise. */
export function getHeadingDifference(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeHeading(toDeg - fromDeg + 180) - 180;
}
