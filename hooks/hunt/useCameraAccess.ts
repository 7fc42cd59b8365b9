import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useServices';
import type { CameraPermission } from '@/services/camera/camera-service';

/** `unavailable` means that the permission call was rejected. */
type CameraAccessStatus = CameraPermission | 'checking' | 'unavailable';

export interface CameraAccess {
  status: CameraAccessStatus;
  checkPermission: () => Promise<CameraAccessStatus>;
  /** May show the system prompt, so it must follow a user action. */
  requestPermission: () => Promise<CameraAccessStatus>;
}

/** Tracks the camera permission, and reads it again on focus and on return from Settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<CameraAccessStatus>('checking');

  const updateStatus = useCallback(async (permission: Promise<CameraPermission>) => {
    const nextStatus = await permission.catch(() => 'unavailable' as const);
    setStatus(nextStatus);
    return nextStatus;
  }, []);

  const checkPermission = useCallback(
    () => updateStatus(camera.getPermission()),
    [camera, updateStatus],
  );

  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        void checkPermission();
      }
    }, [isAppActive, checkPermission]),
  );

  return {
    status,
    checkPermission,
    requestPermission: () => updateStatus(camera.requestPermission()),
  };
}
