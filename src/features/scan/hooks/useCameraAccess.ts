import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { CameraPermission } from '../../../platform/camera';

interface CameraAccess {
  /** Null until the first check completes. */
  status: CameraPermission | null;
  requestAccess(): void;
  reportUnavailable(): void;
}

/** Checks again whenever the screen becomes visible, such as after Settings. */
export function useCameraAccess(isVisible: boolean): CameraAccess {
  const { camera } = useServices().platform;
  const [status, setStatus] = useState<CameraPermission | null>(null);
  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    if (isVisible) {
      camera.getPermission().then(setStatus, reportUnavailable);
    }
  }, [camera, isVisible, reportUnavailable]);

  return {
    status,
    requestAccess: () =>
      camera.requestPermission().then(setStatus, reportUnavailable),
    reportUnavailable,
  };
}
