import { getHeadingDifference, normalizeHeading } from './angles';
import { createPose, getCameraDirection, type CameraPose, type Direction } from './camera-pose';
import type { HuntCard } from './placement';
import { toScreenAxes } from './projection';
import { rotateVector } from './quaternion';

const TURN_STEP_DEG = 45;
const SPOKEN_ANGLE_STEP_DEG = 10;

export type TurnSide = 'left' | 'right';

export interface TurnInstruction {
  side: TurnSide | 'up' | 'down';
  /** Rounded to 10°. */
  angleDeg: number;
}

function getRemainingTurn(view: Direction, target: Direction): Direction {
  'worklet';
  return {
    headingDeg: getHeadingDifference(view.headingDeg, target.headingDeg),
    elevationDeg: target.elevationDeg - view.elevationDeg,
  };
}

/**
 * Returns the on-screen angle of the arrow to `target`, clockwise from the right. It follows heading
 * and elevation: the great circle to a card behind the user would pass through the ceiling.
 */
export function getArrowBearingRad(target: Direction, pose: CameraPose): number {
  'worklet';
  const view = getCameraDirection(pose);
  const turn = getRemainingTurn(view, target);
  const worldArrow = rotateVector(createPose(view), {
    x: turn.headingDeg,
    y: turn.elevationDeg,
    z: 0,
  });
  const arrow = toScreenAxes(worldArrow, pose);
  return Math.atan2(-arrow.y, arrow.x);
}

/** Returns the larger component of the rotation from `pose` to `target`, for spoken directions. */
export function getTurnInstruction(target: Direction, pose: CameraPose): TurnInstruction {
  const { headingDeg, elevationDeg } = getRemainingTurn(getCameraDirection(pose), target);
  return Math.abs(headingDeg) >= Math.abs(elevationDeg)
    ? { side: headingDeg > 0 ? 'right' : 'left', angleDeg: roundSpokenAngle(headingDeg) }
    : { side: elevationDeg > 0 ? 'up' : 'down', angleDeg: roundSpokenAngle(elevationDeg) };
}

/** Returns the view after one press of a turn button: 45° to `side`, or the first card passed. */
export function getSteppedDirection(
  view: Direction,
  side: TurnSide,
  cards: readonly HuntCard[],
): Direction {
  const sign = side === 'right' ? 1 : -1;
  let stepDeg = TURN_STEP_DEG;
  let direction = {
    headingDeg: normalizeHeading(view.headingDeg + sign * stepDeg),
    elevationDeg: 0,
  };
  for (const card of cards) {
    const distanceDeg = sign * getHeadingDifference(view.headingDeg, card.direction.headingDeg);
    if (distanceDeg >= 0 && distanceDeg <= stepDeg) {
      stepDeg = distanceDeg;
      direction = card.direction;
    }
  }
  return direction;
}

function roundSpokenAngle(angleDeg: number): number {
  return Math.round(Math.abs(angleDeg) / SPOKEN_ANGLE_STEP_DEG) * SPOKEN_ANGLE_STEP_DEG;
}
