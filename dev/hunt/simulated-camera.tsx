import { useEffect, type ReactElement } from 'react';

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from '@/services/camera/camera-service';

import { simulateLatency } from '../simulate-latency';

export interface SimulatedCameraState {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission;
  /** `busy` calls neither preview callback, as on Android; `failed` calls `onError`. */
  preview: 'available' | 'busy' | 'failed';
  /** Makes the permission calls reject. */
  isRefusing: boolean;
  /** Delay of the permission calls and of the preview callbacks. */
  latencyMs: number;
  promptCount: number;
  openSettingsCount: number;
}

export interface SimulatedCamera extends CameraService {
  /** Mutable: a change applies to the next call and the next mount of `Preview`. */
  state: SimulatedCameraState;
}

const DEFAULT_STATE: SimulatedCameraState = {
  permission: 'granted',
  promptResult: 'granted',
  preview: 'available',
  isRefusing: false,
  latencyMs: 0,
  promptCount: 0,
  openSettingsCount: 0,
};

/** Creates a camera service without hardware, whose preview shows `scene`. */
export function createSimulatedCamera(
  scene: ReactElement,
  initialState: Partial<SimulatedCameraState> = {},
): SimulatedCamera {
  const state = { ...DEFAULT_STATE, ...initialState };

  async function getPermission(): Promise<CameraPermission> {
    await simulateLatency(state.latencyMs);
    if (state.isRefusing) {
      throw new Error('Camera permission call refused (isRefusing=true)');
    }
    return state.permission;
  }

  async function requestPermission(): Promise<CameraPermission> {
    const permission = await getPermission();
    if (permission === 'undetermined' || permission === 'denied') {
      state.promptCount += 1;
      state.permission = state.promptResult;
    }
    return state.permission;
  }

  function openSettings(): Promise<void> {
    state.openSettingsCount += 1;
    return Promise.resolve();
  }

  function Preview({ onReady, onError }: CameraPreviewProps): ReactElement | null {
    useEffect(() => {
      if (state.preview === 'busy') {
        return;
      }
      let isMounted = true;
      const reportResult = state.preview === 'failed' ? onError : onReady;
      void simulateLatency(state.latencyMs).then(() => isMounted && reportResult());
      return () => {
        isMounted = false;
      };
    }, [onReady, onError]);
    return state.preview === 'available' ? scene : null;
  }

  return { state, getPermission, requestPermission, openSettings, Preview };
}
