import { Accelerometer, DeviceMotion, Gyroscope, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import {
  applySensorSample,
  createOrientationFilter,
  pauseOrientationFilter,
  type AvailableSensors,
  type SensorSample,
} from '@/lib/hunt/orientation-filter';
import {
  convertAcceleration,
  convertAndroidRotationRate,
  convertAttitudeToPose,
  convertIosRotationRate,
  convertMagneticField,
  type SensorPlatform,
} from '@/lib/hunt/sensor-conversion';

import type { HeadingSource, HeadingTracker, Subscription } from './heading-source';
import { subscribeToDisplayRotation, subscribeToInterfaceRotation } from './screen-rotation';

/** Android emits when strictly more than this has elapsed, so 15 ms gives about 60 Hz. */
const SAMPLE_INTERVAL_MS = 15;
const PLATFORM: SensorPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

interface DeviceSensors extends AvailableSensors {
  hasDeviceMotion: boolean;
}

type SampleListener = (sample: SensorSample) => void;

/** Creates the heading source that feeds expo-sensors events to the orientation filter. */
export function createExpoHeadingSource(): HeadingSource {
  return {
    async createTracker() {
      const [hasAccelerometer, hasGyroscope, hasMagnetometer, hasDeviceMotion] = await Promise.all([
        Accelerometer.isAvailableAsync(),
        Gyroscope.isAvailableAsync(),
        Magnetometer.isAvailableAsync(),
        DeviceMotion.isAvailableAsync(),
      ]);
      if (!hasAccelerometer || !(hasGyroscope || hasMagnetometer)) {
        return null;
      }
      return createSensorTracker({ hasGyroscope, hasMagnetometer, hasDeviceMotion });
    },
  };
}

function createSensorTracker(sensors: DeviceSensors): HeadingTracker {
  const subscribeToScreenRotation =
    PLATFORM === 'android' && sensors.hasDeviceMotion
      ? subscribeToDisplayRotation
      : subscribeToInterfaceRotation;
  let filter = createOrientationFilter(sensors);

  return {
    subscribe(listener) {
      let screenRotationDeg: number | null = null;

      const handleSample: SampleListener = (sample) => {
        const previousAttitude = filter.attitude;
        filter = applySensorSample(filter, sample);
        if (filter.attitude && filter.attitude !== previousAttitude && screenRotationDeg !== null) {
          listener(convertAttitudeToPose(filter.attitude, screenRotationDeg));
        }
      };

      const subscriptions = [
        subscribeToScreenRotation((rotationDeg) => {
          screenRotationDeg = rotationDeg;
        }),
        subscribeToAcceleration(handleSample),
      ];
      if (sensors.hasGyroscope) {
        subscriptions.push(subscribeToRotationRate(handleSample));
      }
      if (sensors.hasMagnetometer) {
        subscriptions.push(subscribeToMagneticField(handleSample));
      }

      return {
        remove() {
          subscriptions.forEach((subscription) => subscription.remove());
          filter = pauseOrientationFilter(filter);
        },
      };
    },
  };
}

function subscribeToAcceleration(listener: SampleListener): Subscription {
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((event) => listener(convertAcceleration(event, PLATFORM)));
}

function subscribeToMagneticField(listener: SampleListener): Subscription {
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Magnetometer.addListener((event) => listener(convertMagneticField(event)));
}

/** On iOS `Gyroscope` is biased; on Android `DeviceMotion` also requires a magnetometer. */
function subscribeToRotationRate(listener: SampleListener): Subscription {
  if (PLATFORM === 'android') {
    Gyroscope.setUpdateInterval(SAMPLE_INTERVAL_MS);
    return Gyroscope.addListener((event) => listener(convertAndroidRotationRate(event)));
  }
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return DeviceMotion.addListener(({ rotationRate }) => {
    if (rotationRate) {
      listener(convertIosRotationRate(rotationRate));
    }
  });
}
