import { getCameraVector, toUnitVector, type CameraPose } from './camera-pose';
import type { HuntCard } from './placement';
import { getAngleBetween } from './vector';

/** Angular radius of the reticle. */
export const LOCK_ANGLE_DEG = 10;
/** Larger than the lock angle, so that hand tremor at the edge does not toggle the lock. */
const RELEASE_ANGLE_DEG = 12;

function getAngleToCard(card: HuntCard, pose: CameraPose): number {
  'worklet';
  return getAngleBetween(toUnitVector(card.direction), getCameraVector(pose));
}

/** Returns the card closest to the camera axis, or `null` when `cards` is empty. */
export function findNearestCard(cards: readonly HuntCard[], pose: CameraPose): HuntCard | null {
  'worklet';
  let nearestCard: HuntCard | null = null;
  let nearestAngleDeg = Infinity;
  for (const card of cards) {
    const angleDeg = getAngleToCard(card, pose);
    if (angleDeg < nearestAngleDeg) {
      nearestCard = card;
      nearestAngleDeg = angleDeg;
    }
  }
  return nearestCard;
}

/** Returns the word ID of the card in the reticle, given the one that was locked before. */
export function findLockedWordId(
  cards: readonly HuntCard[],
  pose: CameraPose,
  previousWordId: string | null,
): string | null {
  const card = findNearestCard(cards, pose);
  if (!card) {
    return null;
  }
  const limitDeg = card.wordId === previousWordId ? RELEASE_ANGLE_DEG : LOCK_ANGLE_DEG;
  return getAngleToCard(card, pose) <= limitDeg ? card.wordId : null;
}
