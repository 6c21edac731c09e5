import {
  type Dispatch,
  type RefObject,
  useEffect,
  useEffectEvent,
  useReducer,
} from 'react';
import { useServices } from '../../../hooks/useServices';
import type { CameraHandle } from '../../../platform/camera';
import {
  getPhoto,
  INITIAL_SCAN_STATE,
  type PhotoSource,
  reduceScan,
  type ScanEvent,
  type ScanState,
} from '../scanMachine';
import { type ScanResult, sendScanRequest } from '../sendScanRequest';

/** Runs the work of each scan state, and cancels it when the state is left. */
export function useScanMachine(
  cameraRef: RefObject<CameraHandle | null>,
  onResult: (result: ScanResult) => void,
): [ScanState, Dispatch<ScanEvent>] {
  const services = useServices();
  const [state, dispatch] = useReducer(reduceScan, INITIAL_SCAN_STATE);

  const capturePhoto = useEffectEvent(
    async (source: PhotoSource, signal: AbortSignal) => {
      try {
        const photo = await (source === 'camera'
          ? cameraRef.current?.takePhoto()
          : services.platform.photoLibrary.pickPhoto());
        if (signal.aborted) {
          await photo?.discard();
        } else {
          dispatch(
            photo ? { type: 'photoCaptured', photo } : { type: 'dismissed' },
          );
        }
      } catch {
        if (!signal.aborted) {
          dispatch({
            type: 'failed',
            failure: source === 'camera' ? 'captureFailed' : 'importFailed',
          });
        }
      }
    },
  );
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    if (state.status === 'capturing') {
      void capturePhoto(state.source, signal);
    } else if (state.status === 'pending') {
      void sendScanRequest(state.request, services, signal).then(response => {
        if (signal.aborted) {
          return;
        }
        if (response.kind === 'failure') {
          dispatch({ type: 'failed', failure: response.failure });
        } else {
          dispatch({ type: 'reset' });
          handleResult(response);
        }
      });
    }
    return () => controller.abort();
  }, [state, services]);

  // A photo's file exists exactly as long as the state refers to it.
  const photo = getPhoto(state);
  useEffect(
    () => () => {
      void photo?.discard();
    },
    [photo],
  );

  return [state, dispatch];
}
