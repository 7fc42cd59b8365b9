import { useWindowDimensions } from 'react-native';

import { LOCK_ANGLE_DEG } from '@/lib/hunt/aiming';
import { toRadians } from '@/lib/hunt/angles';
import { getFocalLength } from '@/lib/hunt/projection';

/** The focal length at which a card is drawn unscaled: that of an 844 dp window. */
const REFERENCE_FOCAL_LENGTH_DP = 662;
/** Keeps a headword legible on a small phone. */
const MIN_CARD_SCALE = 0.78;

interface SceneGeometry {
  focalLength: number;
  reticleRadius: number;
  cardScale: number;
}

/** Converts the scene's angular sizes to dp for a preview that fills the window. */
export function useSceneGeometry(): SceneGeometry {
  const focalLength = getFocalLength(useWindowDimensions());
  return {
    focalLength,
    reticleRadius: focalLength * Math.tan(toRadians(LOCK_ANGLE_DEG)),
    cardScale: Math.max(MIN_CARD_SCALE, focalLength / REFERENCE_FOCAL_LENGTH_DP),
  };
}
