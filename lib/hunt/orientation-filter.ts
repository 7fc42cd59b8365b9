import {
  correctTilt,
  getAttitudeAtHeading,
  getCompassAttitude,
  integrateRotationRate,
} from './attitude';
import { getCameraDirection } from './camera-pose';
import type { Quaternion } from './quaternion';
import { getMagnitude, interpolateVectors, type Vector3 } from './vector';

const TILT_TIME_CONSTANT_S = 1;
const COMPASS_TIME_CONSTANT_S = 0.1;
/** Without a magnetometer sample within this time, tracking starts at heading 0. */
const MAGNETOMETER_TIMEOUT_S = 1;
/** A longer interval between two samples is a pause, over which nothing is integrated. */
const MAX_SAMPLE_GAP_S = 0.5;

/**
 * One measurement in device axes: acceleration in g and pointing up at rest, magnetic field in µT,
 * rotation rate in rad/s.
 */
export interface SensorSample {
  kind: 'acceleration' | 'magneticField' | 'rotationRate';
  vector: Vector3;
  timestampS: number;
}

export interface AvailableSensors {
  hasGyroscope: boolean;
  hasMagnetometer: boolean;
}

export interface OrientationFilter {
  sensors: AvailableSensors;
  /** The rotation from device axes to world axes; `null` until enough samples have arrived. */
  attitude: Quaternion | null;
  latest: Partial<Record<SensorSample['kind'], SensorSample>>;
  firstTimestampS: number | null;
}

/** Creates the initial filter state for a device with `sensors`. */
export function createOrientationFilter(sensors: AvailableSensors): OrientationFilter {
  return { sensors, attitude: null, latest: {}, firstTimestampS: null };
}

/** Returns the filter state after `sample`. `attitude` keeps its identity when it did not change. */
export function applySensorSample(
  filter: OrientationFilter,
  sample: SensorSample,
): OrientationFilter {
  if (sample.kind === 'rotationRate') {
    return applyRotationRate(filter, sample);
  }
  // iOS reports a zero magnetic field until the magnetometer is calibrated.
  if (getMagnitude(sample.vector) === 0) {
    return filter;
  }
  if (!filter.sensors.hasGyroscope) {
    return applyCompassSample(filter, sample);
  }
  return { ...filter, latest: { ...filter.latest, [sample.kind]: sample } };
}

/** Discards the stored samples, so that the next ones set the tilt anew at the last heading. */
export function pauseOrientationFilter(filter: OrientationFilter): OrientationFilter {
  return { ...filter, latest: {}, firstTimestampS: null };
}

function applyRotationRate(filter: OrientationFilter, rate: SensorSample): OrientationFilter {
  const { acceleration } = filter.latest;
  if (!acceleration) {
    return filter;
  }
  const firstTimestampS = filter.firstTimestampS ?? rate.timestampS;
  const attitude = filter.attitude
    ? advanceAttitude(filter.attitude, acceleration.vector, rate, filter.latest.rotationRate)
    : getInitialAttitude(filter, acceleration.vector, rate.timestampS - firstTimestampS);
  return { ...filter, attitude, firstTimestampS, latest: { ...filter.latest, rotationRate: rate } };
}

function getInitialAttitude(
  { sensors, latest }: OrientationFilter,
  acceleration: Vector3,
  elapsedS: number,
): Quaternion | null {
  if (latest.magneticField) {
    return getCompassAttitude(acceleration, latest.magneticField.vector);
  }
  const isMagnetometerPending = sensors.hasMagnetometer && elapsedS < MAGNETOMETER_TIMEOUT_S;
  return isMagnetometerPending ? null : getAttitudeAtHeading(acceleration, 0);
}

function advanceAttitude(
  attitude: Quaternion,
  acceleration: Vector3,
  rate: SensorSample,
  previousRate: SensorSample | undefined,
): Quaternion {
  if (!previousRate || rate.timestampS - previousRate.timestampS > MAX_SAMPLE_GAP_S) {
    return getAttitudeAtHeading(acceleration, getCameraDirection(attitude).headingDeg);
  }
  const elapsedS = rate.timestampS - previousRate.timestampS;
  const meanRate = interpolateVectors(previousRate.vector, rate.vector, 0.5);
  const predicted = integrateRotationRate(attitude, meanRate, elapsedS);
  return correctTilt(predicted, acceleration, getSmoothingFactor(elapsedS, TILT_TIME_CONSTANT_S));
}

function applyCompassSample(filter: OrientationFilter, sample: SensorSample): OrientationFilter {
  const smoothed = smoothSample(filter.latest[sample.kind] ?? sample, sample);
  const latest = { ...filter.latest, [sample.kind]: smoothed };
  const attitude =
    latest.acceleration && latest.magneticField
      ? getCompassAttitude(latest.acceleration.vector, latest.magneticField.vector)
      : filter.attitude;
  return { ...filter, attitude, latest };
}

function smoothSample(previous: SensorSample, sample: SensorSample): SensorSample {
  const elapsedS = sample.timestampS - previous.timestampS;
  const factor = getSmoothingFactor(elapsedS, COMPASS_TIME_CONSTANT_S);
  return { ...sample, vector: interpolateVectors(previous.vector, sample.vector, factor) };
}

function getSmoothingFactor(elapsedS: number, timeConstantS: number): number {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}
