import fc from 'fast-check';

import {
  createPose,
  getCameraDirection,
  getCameraVector,
  offsetPose,
  rollPose,
  toUnitVector,
} from '@/lib/hunt/camera-pose';
import { getAngleBetween } from '@/lib/hunt/vector';
import { applyViewOffset, createViewOffset } from '@/lib/hunt/view-offset';

import { directionArbitrary } from './fixtures';

const TILTED_POSE = rollPose(createPose({ headingDeg: 200, elevationDeg: -70 }), 20);

describe('view offset', () => {
  it('points a tilted phone along the requested direction', () => {
    fc.assert(
      fc.property(directionArbitrary, (direction) => {
        const pose = applyViewOffset(TILTED_POSE, createViewOffset(TILTED_POSE, direction));
        expect(getAngleBetween(getCameraVector(pose), toUnitVector(direction))).toBeCloseTo(0);
      }),
    );
  });

  it('still follows a physical turn', () => {
    const offset = createViewOffset(TILTED_POSE, { headingDeg: 40, elevationDeg: 10 });
    const turnedPose = offsetPose(TILTED_POSE, { headingDeg: 30, elevationDeg: 0 });
    expect(getCameraDirection(applyViewOffset(turnedPose, offset))).toEqual({
      headingDeg: expect.closeTo(70),
      elevationDeg: expect.closeTo(10),
    });
  });
});
