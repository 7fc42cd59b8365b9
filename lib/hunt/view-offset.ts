import {
  createPose,
  getCameraDirection,
  offsetPose,
  type CameraPose,
  type Direction,
} from './camera-pose';
import {
  IDENTITY_ROTATION,
  invertRotation,
  multiplyQuaternions,
  type Quaternion,
} from './quaternion';

/** The rotation that dragging or the turn buttons add to the sensor pose. */
export interface ViewOffset {
  headingDeg: number;
  /** The remaining pitch and roll, in screen axes. */
  tilt: Quaternion;
}

export const ZERO_VIEW_OFFSET: ViewOffset = { headingDeg: 0, tilt: IDENTITY_ROTATION };

/** Returns the pose that the screen shows for `sensorPose`. */
export function applyViewOffset(sensorPose: CameraPose, offset: ViewOffset): CameraPose {
  const turnedPose = offsetPose(sensorPose, { headingDeg: offset.headingDeg, elevationDeg: 0 });
  return multiplyQuaternions(turnedPose, offset.tilt);
}

/** Creates the offset under which `sensorPose` looks along `direction` without roll. */
export function createViewOffset(sensorPose: CameraPose, direction: Direction): ViewOffset {
  const headingDeg = direction.headingDeg - getCameraDirection(sensorPose).headingDeg;
  const turnedPose = offsetPose(sensorPose, { headingDeg, elevationDeg: 0 });
  return {
    headingDeg,
    tilt: multiplyQuaternions(invertRotation(turnedPose), createPose(direction)),
  };
}
