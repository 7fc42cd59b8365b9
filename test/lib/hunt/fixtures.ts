import fc from 'fast-check';

import { createPose } from '@/lib/hunt/camera-pose';

export const createAngleArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

const headingArbitrary = createAngleArbitrary(0, 359);

export const directionArbitrary = fc.record({
  headingDeg: headingArbitrary,
  elevationDeg: createAngleArbitrary(-20, 30),
});

export const createCard = (wordId: string, headingDeg: number, elevationDeg = 0) => ({
  wordId,
  direction: { headingDeg, elevationDeg },
});

export const createLevelPose = (headingDeg: number) => createPose({ headingDeg, elevationDeg: 0 });
