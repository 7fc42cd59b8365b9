import fc from 'fast-check';

import { getHeadingDifference, toRadians } from '@/lib/hunt/angles';
import { createPose, getCameraDirection, rollPose, type Direction } from '@/lib/hunt/camera-pose';
import {
  applySensorSample,
  createOrientationFilter,
  pauseOrientationFilter,
  type OrientationFilter,
  type SensorSample,
} from '@/lib/hunt/orientation-filter';
import { toScreenAxes } from '@/lib/hunt/projection';
import { Z_AXIS } from '@/lib/hunt/quaternion';

import { createAngleArbitrary, directionArbitrary } from './fixtures';

const SAMPLE_RATE_HZ = 60;
const EARTH_FIELD = { x: 0, y: 20, z: -40 };
const ZERO_FIELD = { x: 0, y: 0, z: 0 };
const FULL_FILTER = createOrientationFilter({ hasGyroscope: true, hasMagnetometer: true });
const COMPASS_FILTER = createOrientationFilter({ hasGyroscope: false, hasMagnetometer: true });

/** Feeds `filter` the samples of an ideal device that turns clockwise at `turnRateDegPerS`. */
function simulateMotion(
  filter: OrientationFilter,
  {
    headingDeg = 0,
    elevationDeg = 0,
    rollDeg = 0,
    turnRateDegPerS = 0,
    field = EARTH_FIELD,
    startS = 0,
    durationS = 0,
  },
) {
  const samples = Array.from(
    { length: durationS * SAMPLE_RATE_HZ + 1 },
    (_, index): SensorSample[] => {
      const elapsedS = index / SAMPLE_RATE_HZ;
      const direction = { headingDeg: headingDeg + turnRateDegPerS * elapsedS, elevationDeg };
      const attitude = rollPose(createPose(direction), rollDeg);
      const rate = { x: 0, y: 0, z: -toRadians(turnRateDegPerS) };
      const timestampS = startS + elapsedS;
      return [
        { kind: 'acceleration', vector: toScreenAxes(Z_AXIS, attitude), timestampS },
        { kind: 'magneticField', vector: toScreenAxes(field, attitude), timestampS },
        { kind: 'rotationRate', vector: toScreenAxes(rate, attitude), timestampS },
      ];
    },
  );
  return samples
    .flat()
    .filter(({ kind }) => kind !== 'rotationRate' || filter.sensors.hasGyroscope)
    .filter(({ kind }) => kind !== 'magneticField' || filter.sensors.hasMagnetometer)
    .reduce(applySensorSample, filter);
}

function expectDirection({ attitude }: OrientationFilter, expected: Direction) {
  if (!attitude) {
    throw new Error('Expected an attitude, but filter.attitude is null');
  }
  const actual = getCameraDirection(attitude);
  expect(getHeadingDifference(actual.headingDeg, expected.headingDeg)).toBeCloseTo(0, 1);
  expect(actual.elevationDeg).toBeCloseTo(expected.elevationDeg, 1);
}

describe('with a gyroscope', () => {
  it('starts at the compass heading under any pitch and roll', () => {
    fc.assert(
      fc.property(directionArbitrary, createAngleArbitrary(-180, 180), (direction, rollDeg) => {
        expectDirection(simulateMotion(FULL_FILTER, { ...direction, rollDeg }), direction);
      }),
    );
  });

  it('starts with the camera pointing up when the device lies exactly face down', () => {
    const samples: SensorSample[] = [
      { kind: 'acceleration', vector: { x: 0, y: 0, z: -1 }, timestampS: 0 },
      { kind: 'magneticField', vector: EARTH_FIELD, timestampS: 0 },
      { kind: 'rotationRate', vector: { x: 0, y: 0, z: 0 }, timestampS: 0 },
    ];
    const { attitude } = samples.reduce(applySensorSample, FULL_FILTER);
    expect(attitude && getCameraDirection(attitude).elevationDeg).toBeCloseTo(90);
  });

  it('follows a turn through north', () => {
    const filter = simulateMotion(FULL_FILTER, {
      headingDeg: 330,
      turnRateDegPerS: 45,
      durationS: 2,
    });
    expectDirection(filter, { headingDeg: 60, elevationDeg: 0 });
  });

  it('ignores a magnetic disturbance after the start', () => {
    const started = simulateMotion(FULL_FILTER, { headingDeg: 70 });
    const filter = simulateMotion(started, {
      headingDeg: 70,
      field: { x: 90, y: -30, z: 0 },
      durationS: 5,
    });
    expectDirection(filter, { headingDeg: 70, elevationDeg: 0 });
  });

  it('corrects 63% of a tilt error in one second', () => {
    const filter = simulateMotion(simulateMotion(FULL_FILTER, {}), {
      elevationDeg: 10,
      durationS: 1,
    });
    expectDirection(filter, { headingDeg: 0, elevationDeg: 6.32 });
  });

  it('resumes from a pause at the last heading and the current tilt', () => {
    const paused = pauseOrientationFilter(simulateMotion(FULL_FILTER, { headingDeg: 70 }));
    const filter = simulateMotion(paused, { headingDeg: 200, elevationDeg: 25, startS: 0.1 });
    expectDirection(filter, { headingDeg: 70, elevationDeg: 25 });
  });

  it('does not integrate over a gap between samples', () => {
    const started = simulateMotion(FULL_FILTER, { headingDeg: 70 });
    const filter = simulateMotion(started, { turnRateDegPerS: 10, startS: 5 });
    expectDirection(filter, { headingDeg: 70, elevationDeg: 0 });
  });

  it('starts at heading 0 without a magnetometer', () => {
    const initial = createOrientationFilter({ hasGyroscope: true, hasMagnetometer: false });
    const filter = simulateMotion(initial, { headingDeg: 140, elevationDeg: 15, rollDeg: 90 });
    expectDirection(filter, { headingDeg: 0, elevationDeg: 15 });
  });

  it('waits for an uncalibrated magnetometer', () => {
    expect(simulateMotion(FULL_FILTER, { field: ZERO_FIELD, durationS: 0.5 }).attitude).toBeNull();
  });

  it('starts at heading 0 when the magnetometer stays uncalibrated for one second', () => {
    const filter = simulateMotion(FULL_FILTER, {
      headingDeg: 140,
      field: ZERO_FIELD,
      durationS: 1,
    });
    expectDirection(filter, { headingDeg: 0, elevationDeg: 0 });
  });
});

describe('without a gyroscope', () => {
  const started = simulateMotion(COMPASS_FILTER, { headingDeg: 359 });

  it('follows the compass throughout', () => {
    const filter = simulateMotion(started, { headingDeg: 80, elevationDeg: 20, durationS: 1 });
    expectDirection(filter, { headingDeg: 80, elevationDeg: 20 });
  });

  it('smooths a step across north with a time constant of 0.1 s', () => {
    const filter = simulateMotion(started, { headingDeg: 1, durationS: 0.1 });
    expectDirection(filter, { headingDeg: 0.26, elevationDeg: 0 });
  });
});
