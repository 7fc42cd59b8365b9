import './register-light-sensor';

import * as ScreenOrientation from 'expo-screen-orientation';
import {
  Accelerometer,
  DeviceMotion,
  Gyroscope,
  Magnetometer,
  type DeviceSensor,
} from 'expo-sensors';
import { Platform } from 'react-native';

import { getCameraDirection } from '@/lib/hunt/camera-pose';
import { rotateVector, Y_AXIS } from '@/lib/hunt/quaternion';
import { createExpoHeadingSource } from '@/services/heading/expo-heading-source';

const IS_IOS = Platform.OS === 'ios';

function stubSensor<Measurement>(sensor: DeviceSensor<Measurement>, isAvailable: boolean) {
  const listeners = new Set<(event: Measurement) => void>();
  jest.spyOn(sensor, 'isAvailableAsync').mockResolvedValue(isAvailable);
  jest.spyOn(sensor, 'setUpdateInterval').mockReturnValue();
  jest.spyOn(sensor, 'addListener').mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const emitEvent = (event: Partial<Measurement>) =>
    listeners.forEach((listener) => listener(event as Measurement));
  return { listeners, emitEvent };
}

/** Stubs a device held upright in landscape, top edge on the left, with the camera facing east. */
function stubDevice({ hasGyroscope = true, hasMagnetometer = true } = {}) {
  const accelerometer = stubSensor(Accelerometer, true);
  const gyroscope = stubSensor(Gyroscope, hasGyroscope);
  const magnetometer = stubSensor(Magnetometer, hasMagnetometer);
  const deviceMotion = stubSensor(DeviceMotion, hasGyroscope && (IS_IOS || hasMagnetometer));
  jest
    .spyOn(ScreenOrientation, 'getOrientationAsync')
    .mockResolvedValue(ScreenOrientation.Orientation.LANDSCAPE_RIGHT);

  /** Emits one event per sensor, with the platform's signs, during a clockwise turn at 90°/s. */
  async function emitSamples(timestamp: number) {
    await Promise.resolve();
    accelerometer.emitEvent({ x: IS_IOS ? -1 : 1, y: 0, z: 0, timestamp });
    magnetometer.emitEvent({ x: -40, y: 20, z: 0, timestamp });
    deviceMotion.emitEvent(
      IS_IOS
        ? { orientation: -90, rotationRate: { alpha: 0, beta: 0, gamma: -90, timestamp } }
        : { orientation: 90 },
    );
    gyroscope.emitEvent({ x: -Math.PI / 2 + (IS_IOS ? 0.1 : 0), y: 0, z: 0, timestamp });
  }

  const countListeners = () =>
    [accelerometer, gyroscope, magnetometer, deviceMotion].reduce(
      (sum, { listeners }) => sum + listeners.size,
      0,
    );
  return { emitSamples, countListeners };
}

async function startTracking() {
  const tracker = await createExpoHeadingSource().createTracker();
  if (!tracker) {
    throw new Error('Expected a tracker, but createTracker resolved to null');
  }
  const listener = jest.fn();
  const getPose = () => listener.mock.lastCall[0];
  const getHeadingDeg = () => getCameraDirection(getPose()).headingDeg;
  return { tracker, listener, getPose, getHeadingDeg, subscription: tracker.subscribe(listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('createExpoHeadingSource', () => {
  it('starts at the compass heading', async () => {
    const device = stubDevice();
    const { getHeadingDeg } = await startTracking();
    await device.emitSamples(0);
    expect(getHeadingDeg()).toBeCloseTo(90);
  });

  it('integrates the unbiased rotation rate', async () => {
    const device = stubDevice();
    const { getHeadingDeg } = await startTracking();
    await device.emitSamples(0);
    await device.emitSamples(0.1);
    expect(getHeadingDeg()).toBeCloseTo(99);
  });

  it.each([true, false])(
    'applies the screen rotation when hasGyroscope=%s',
    async (hasGyroscope) => {
      const device = stubDevice({ hasGyroscope });
      const { getPose } = await startTracking();
      await device.emitSamples(0);
      expect(rotateVector(getPose(), Y_AXIS).z).toBeCloseTo(1);
    },
  );

  it('tracks from heading 0 without a magnetometer', async () => {
    const device = stubDevice({ hasMagnetometer: false });
    const { getHeadingDeg } = await startTracking();
    await device.emitSamples(0);
    await device.emitSamples(0.1);
    expect(getHeadingDeg()).toBeCloseTo(9);
  });

  it('has no tracker without a gyroscope and a magnetometer', async () => {
    stubDevice({ hasGyroscope: false, hasMagnetometer: false });
    expect(await createExpoHeadingSource().createTracker()).toBeNull();
  });

  it('stops every sensor when the subscription is removed', async () => {
    const device = stubDevice();
    const { subscription } = await startTracking();
    subscription.remove();
    expect(device.countListeners()).toBe(0);
  });

  it('continues from the last heading in a later subscription', async () => {
    const device = stubDevice();
    const { tracker, listener, subscription, getHeadingDeg } = await startTracking();
    await device.emitSamples(0);
    await device.emitSamples(0.1);
    subscription.remove();
    tracker.subscribe(listener);
    await device.emitSamples(0.3);
    expect(getHeadingDeg()).toBeCloseTo(99);
  });
});
