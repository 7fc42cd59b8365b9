import { PermissionStatus, type PermissionResponse } from 'expo';
import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, CameraPreviewProps, CameraService } from './camera-service';

/** Creates the camera service on expo-camera. */
export function createExpoCameraService(): CameraService {
  return {
    getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
    openSettings,
    Preview: ExpoCameraPreview,
  };
}

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  if (status === PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

function ExpoCameraPreview({ onReady, onError }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
