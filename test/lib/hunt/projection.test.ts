import fc from 'fast-check';

import { normalizeHeading } from '@/lib/hunt/angles';
import { createPose, rollPose } from '@/lib/hunt/camera-pose';
import {
  convertDragToTurn,
  getFocalLength,
  getHorizontalFieldOfView,
  projectCard,
  toScreenAxes,
  type CardProjection,
} from '@/lib/hunt/projection';
import { rotateVector } from '@/lib/hunt/quaternion';
import { convertAttitudeToPose } from '@/lib/hunt/sensor-conversion';

import { createAngleArbitrary, createLevelPose, directionArbitrary } from './fixtures';

const FOCAL_LENGTH = 600;
const offsetArbitrary = createAngleArbitrary(-30, 30);

function rotatePoint({ x, y }: { x: number; y: number }, angleRad: number) {
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Applies the transform chain of `projection` to a point of the card, as the renderer does. */
function transformPoint(projection: CardProjection | null, point: { x: number; y: number }) {
  if (!projection) {
    throw new Error('Expected a visible card, but projection is null');
  }
  const spun = rotatePoint(point, projection.spinRad);
  const divisor = 1 - (spun.x * Math.sin(projection.offAxisRad)) / projection.perspective;
  const scaled = {
    x: (spun.x * Math.cos(projection.offAxisRad) * projection.radialScale) / divisor,
    y: (spun.y * projection.tangentialScale) / divisor,
  };
  const { x, y } = rotatePoint(scaled, projection.bearingRad);
  return { x: x + projection.translateX, y: y + projection.translateY };
}

function expectSamePoint(actual: { x: number; y: number }, expected: { x: number; y: number }) {
  expect(actual).toEqual({ x: expect.closeTo(expected.x, 4), y: expect.closeTo(expected.y, 4) });
}

describe('projectCard', () => {
  const corner = { x: 75, y: 60 };

  it('draws a card on the camera axis centred, upright and unscaled', () => {
    fc.assert(
      fc.property(directionArbitrary, (direction) => {
        const projection = projectCard(direction, createPose(direction), FOCAL_LENGTH);
        expectSamePoint(transformPoint(projection, corner), corner);
      }),
    );
  });

  it('draws a card 45 degrees clockwise one focal length to the right', () => {
    const projection = projectCard({ headingDeg: 45, elevationDeg: 0 }, createLevelPose(0), 600);
    expect(projection?.translateX).toBeCloseTo(600);
  });

  it('draws a card 45 degrees above the horizon one focal length up', () => {
    const projection = projectCard({ headingDeg: 0, elevationDeg: 45 }, createLevelPose(0), 600);
    expect(projection?.translateY).toBeCloseTo(-600);
  });

  it('rotates a card counterclockwise when the phone rolls clockwise', () => {
    const pose = rollPose(createLevelPose(0), 90);
    const projection = projectCard({ headingDeg: 0, elevationDeg: 0 }, pose, FOCAL_LENGTH);
    expectSamePoint(transformPoint(projection, { x: 10, y: 0 }), { x: 0, y: -10 });
  });

  it('maps a card corner to its pinhole image under any heading, pitch and roll', () => {
    const rollArbitrary = createAngleArbitrary(-180, 180);
    fc.assert(
      fc.property(
        directionArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        rollArbitrary,
        (card, yawDeg, pitchDeg, rollDeg) => {
          const view = {
            headingDeg: card.headingDeg + yawDeg,
            elevationDeg: card.elevationDeg + pitchDeg,
          };
          const pose = rollPose(createPose(view), rollDeg);
          const worldCorner = rotateVector(createPose(card), {
            x: corner.x,
            y: -corner.y,
            z: -FOCAL_LENGTH,
          });
          const { x, y, z } = toScreenAxes(worldCorner, pose);

          expectSamePoint(transformPoint(projectCard(card, pose, FOCAL_LENGTH), corner), {
            x: (-FOCAL_LENGTH * x) / z,
            y: (FOCAL_LENGTH * y) / z,
          });
        },
      ),
      { numRuns: 500 },
    );
  });

  it('draws a card across the 359 to 0 degree seam as it does away from it', () => {
    const projectCorner = (viewDeg: number, offsetDeg: number) => {
      const card = { headingDeg: normalizeHeading(viewDeg + offsetDeg), elevationDeg: 10 };
      const pose = createLevelPose(normalizeHeading(viewDeg));
      return transformPoint(projectCard(card, pose, FOCAL_LENGTH), corner);
    };
    fc.assert(
      fc.property(createAngleArbitrary(-5, 5), offsetArbitrary, (viewDeg, offsetDeg) => {
        expectSamePoint(projectCorner(viewDeg, offsetDeg), projectCorner(180, offsetDeg));
      }),
    );
  });

  it.each([0, 90, 180, -90])('draws the same image at screen rotation %d', (rotationDeg) => {
    fc.assert(
      fc.property(directionArbitrary, offsetArbitrary, (card, offsetDeg) => {
        const uprightPose = createLevelPose(card.headingDeg + offsetDeg);
        const counterclockwiseAttitude = rollPose(uprightPose, -rotationDeg);
        const pose = convertAttitudeToPose(counterclockwiseAttitude, rotationDeg);
        expectSamePoint(
          transformPoint(projectCard(card, pose, FOCAL_LENGTH), corner),
          transformPoint(projectCard(card, uprightPose, FOCAL_LENGTH), corner),
        );
      }),
    );
  });

  it('does not draw a card behind the user', () => {
    fc.assert(
      fc.property(directionArbitrary, createAngleArbitrary(90, 270), (card, offsetDeg) => {
        const pose = createLevelPose(card.headingDeg + offsetDeg);
        expect(projectCard(card, pose, FOCAL_LENGTH)).toBeNull();
      }),
    );
  });
});

describe('camera model', () => {
  it('has the same focal length in portrait and landscape', () => {
    expect(getFocalLength({ width: 390, height: 844 })).toBe(
      getFocalLength({ width: 844, height: 390 }),
    );
  });

  it('spans 65 degrees horizontally in landscape', () => {
    expect(getHorizontalFieldOfView({ width: 844, height: 390 })).toBeCloseTo(65);
  });

  it('moves a card with the pointer during a drag', () => {
    const pose = createPose(convertDragToTurn(20, -10, FOCAL_LENGTH));
    expect(projectCard({ headingDeg: 0, elevationDeg: 0 }, pose, FOCAL_LENGTH)).toMatchObject({
      translateX: expect.closeTo(20, 1),
      translateY: expect.closeTo(-10, 1),
    });
  });
});
