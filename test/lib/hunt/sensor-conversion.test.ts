import { getAttitudeAtHeading } from '@/lib/hunt/attitude';
import { rotateVector, Y_AXIS } from '@/lib/hunt/quaternion';
import {
  convertAcceleration,
  convertAndroidRotationRate,
  convertAttitudeToPose,
  convertIosRotationRate,
} from '@/lib/hunt/sensor-conversion';

describe('sensor conversion', () => {
  it('keeps the signs of an Android acceleration', () => {
    const sample = convertAcceleration({ x: 0.1, y: 0.2, z: 0.9, timestamp: 3 }, 'android');
    expect(sample).toEqual({
      kind: 'acceleration',
      vector: { x: 0.1, y: 0.2, z: 0.9 },
      timestampS: 3,
    });
  });

  it('negates every axis of an iOS acceleration', () => {
    const sample = convertAcceleration({ x: -0.1, y: -0.2, z: -0.9, timestamp: 3 }, 'ios');
    expect(sample.vector).toEqual({ x: 0.1, y: 0.2, z: 0.9 });
  });

  it('keeps the axes and unit of an Android rotation rate', () => {
    const sample = convertAndroidRotationRate({ x: 1, y: 2, z: 3, timestamp: 3 });
    expect(sample.vector).toEqual({ x: 1, y: 2, z: 3 });
  });

  it('maps iOS gamma, beta and alpha in degrees to x, y and z in radians', () => {
    const sample = convertIosRotationRate({ gamma: 45, beta: 90, alpha: 180, timestamp: 3 });
    expect(sample.vector).toEqual({ x: Math.PI / 4, y: Math.PI / 2, z: Math.PI });
  });

  it.each([
    { rotationDeg: 0, upperEdge: 'top', acceleration: { x: 0, y: 1, z: 0 } },
    { rotationDeg: 90, upperEdge: 'right', acceleration: { x: 1, y: 0, z: 0 } },
    { rotationDeg: 180, upperEdge: 'bottom', acceleration: { x: 0, y: -1, z: 0 } },
    { rotationDeg: -90, upperEdge: 'left', acceleration: { x: -1, y: 0, z: 0 } },
  ])('gives an upright pose at rotation $rotationDeg with the $upperEdge edge up', (testCase) => {
    const attitude = getAttitudeAtHeading(testCase.acceleration, 30);
    const pose = convertAttitudeToPose(attitude, testCase.rotationDeg);
    expect(rotateVector(pose, Y_AXIS).z).toBeCloseTo(1);
  });
});
