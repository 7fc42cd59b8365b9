import type { RandomSource } from '@/lib/random';

import { toUnitVector, type Direction } from './camera-pose';
import { getAngleBetween } from './vector';

const MIN_ELEVATION_DEG = -20;
const MAX_ELEVATION_DEG = 30;
const MIN_SEPARATION_DEG = 25;
const MAX_ATTEMPTS_PER_CARD = 200;
const MAX_LAYOUT_ATTEMPTS = 10;

/** A word's card, fixed in the room. */
export interface HuntCard {
  wordId: string;
  direction: Direction;
}

/** Places one card per word at a random direction, at least 25° apart by great-circle distance. */
export function placeCards(wordIds: readonly string[], random: RandomSource): HuntCard[] {
  for (let attempt = 0; attempt < MAX_LAYOUT_ATTEMPTS; attempt += 1) {
    const cards = sampleLayout(wordIds, random);
    if (cards) {
      return cards;
    }
  }
  throw new RangeError(`Cannot place ${wordIds.length} cards ${MIN_SEPARATION_DEG}° apart`);
}

/** Returns `null` when the earlier cards leave no free direction for a later one. */
function sampleLayout(wordIds: readonly string[], random: RandomSource): HuntCard[] | null {
  const cards: HuntCard[] = [];
  for (const wordId of wordIds) {
    const direction = sampleFreeDirection(cards, random);
    if (!direction) {
      return null;
    }
    cards.push({ wordId, direction });
  }
  return cards;
}

function sampleFreeDirection(cards: readonly HuntCard[], random: RandomSource): Direction | null {
  const occupiedVectors = cards.map((card) => toUnitVector(card.direction));
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CARD; attempt += 1) {
    const direction = {
      headingDeg: random() * 360,
      elevationDeg: MIN_ELEVATION_DEG + random() * (MAX_ELEVATION_DEG - MIN_ELEVATION_DEG),
    };
    const vector = toUnitVector(direction);
    if (occupiedVectors.every((other) => getAngleBetween(vector, other) >= MIN_SEPARATION_DEG)) {
      return direction;
    }
  }
  return null;
}
