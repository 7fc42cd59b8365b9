import { useCallback, useEffect, useState } from 'react';

import type { CameraPreviewProps } from '@/services/camera/camera-service';

/** Android reports a busy camera through neither preview callback. */
const READY_TIMEOUT_MS = 6000;

interface PreviewStatus extends CameraPreviewProps {
  status: 'starting' | 'ready' | 'failed';
  restartPreview: () => void;
}

/** Tracks the start of a camera preview. The preview must be unmounted while it is `failed`. */
export function usePreviewStatus(): PreviewStatus {
  const [status, setStatus] = useState<PreviewStatus['status']>('starting');
  const onError = useCallback(() => setStatus('failed'), []);
  // iOS also reports readiness after a mount error.
  const onReady = useCallback(
    () => setStatus((current) => (current === 'failed' ? current : 'ready')),
    [],
  );

  useEffect(() => {
    if (status !== 'starting') {
      return;
    }
    const timer = setTimeout(onError, READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, onError]);

  return { status, onReady, onError, restartPreview: () => setStatus('starting') };
}
