import { fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { Camera, CameraView } from 'expo-camera';

import { createExpoCameraService } from '@/services/camera/expo-camera-service';

describe('createExpoCameraService', () => {
  const camera = createExpoCameraService();

  it.each([
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
  ])('maps status=%s with canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
    const granted = status === PermissionStatus.GRANTED;
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValueOnce({ status, canAskAgain, granted, expires: 'never' });
    expect(await camera.getPermission()).toBe(expected);
  });

  it.each([
    ['cameraReady', 'onReady'],
    ['mountError', 'onError'],
  ] as const)('forwards the %s event to %s', (eventName, callbackName) => {
    const callbacks = { onReady: jest.fn(), onError: jest.fn() };
    render(<camera.Preview {...callbacks} />);
    fireEvent(screen.UNSAFE_getByType(CameraView), eventName);
    expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
  });
});
