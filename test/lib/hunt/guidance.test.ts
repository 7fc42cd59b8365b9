import { toDegrees } from '@/lib/hunt/angles';
import { rollPose } from '@/lib/hunt/camera-pose';
import { getArrowBearingRad, getSteppedDirection, getTurnInstruction } from '@/lib/hunt/guidance';

import { createCard, createLevelPose } from './fixtures';

describe('getArrowBearingRad', () => {
  const getBearingDeg = (headingDeg: number, elevationDeg: number, pose = createLevelPose(350)) =>
    toDegrees(getArrowBearingRad({ headingDeg, elevationDeg }, pose));

  it('points right to a card clockwise across north', () => {
    expect(getBearingDeg(40, 0)).toBeCloseTo(0);
  });

  it('points up to a card above the camera axis', () => {
    expect(getBearingDeg(350, 30)).toBeCloseTo(-90);
  });

  it('points sideways, not up, to a high card behind the user', () => {
    expect(Math.abs(getBearingDeg(165, 30))).toBeLessThan(15);
  });

  it('compensates for roll', () => {
    expect(getBearingDeg(40, 0, rollPose(createLevelPose(350), 30))).toBeCloseTo(-30);
  });
});

describe('getTurnInstruction', () => {
  it.each([
    [
      { headingDeg: 92, elevationDeg: 20 },
      { side: 'right', angleDeg: 90 },
    ],
    [
      { headingDeg: 322, elevationDeg: 0 },
      { side: 'left', angleDeg: 40 },
    ],
    [
      { headingDeg: 5, elevationDeg: 28 },
      { side: 'up', angleDeg: 30 },
    ],
    [
      { headingDeg: 5, elevationDeg: -18 },
      { side: 'down', angleDeg: 20 },
    ],
  ])('describes %j as %j', (target, expected) => {
    expect(getTurnInstruction(target, createLevelPose(0))).toEqual(expected);
  });
});

describe('getSteppedDirection', () => {
  const view = { headingDeg: 10, elevationDeg: 0 };

  it('turns 45 degrees when no card is within the step', () => {
    const direction = getSteppedDirection(view, 'left', [createCard('right', 30)]);
    expect(direction).toEqual({ headingDeg: 325, elevationDeg: 0 });
  });

  it('stops on the first card within the step', () => {
    const cards = [createCard('near', 30, 25), createCard('far', 50, -15)];
    expect(getSteppedDirection(view, 'right', cards)).toEqual({ headingDeg: 30, elevationDeg: 25 });
  });
});
