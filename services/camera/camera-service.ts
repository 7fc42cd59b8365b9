import type { ComponentType } from 'react';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  /** Called when the preview starts. A busy camera may call neither callback. */
  onReady: () => void;
  onError: () => void;
}

/** The back camera: its permission and its live preview. */
export interface CameraService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Fills its parent and holds the camera for as long as it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
