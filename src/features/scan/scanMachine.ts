import type { Photo } from '../../platform/photo';

export type PhotoSource = 'camera' | 'library';

export type ScanRequest =
  { kind: 'barcode'; barcode: string } | { kind: 'label'; photo: Photo };

export type ScanFailure =
  | 'unreadable'
  | 'blurred'
  | 'tooDark'
  | 'offline'
  | 'slow'
  | 'busy'
  | 'refused'
  | 'captureFailed'
  | 'importFailed';

export type ScanState =
  /** During a retake, a barcode is offered instead of looked up. */
  | { status: 'ready'; isRetake: boolean }
  | { status: 'capturing'; source: PhotoSource }
  | { status: 'pending'; request: ScanRequest }
  /** `request` is null when no photo was obtained. */
  | { status: 'failed'; failure: ScanFailure; request: ScanRequest | null };

export type ScanEvent =
  | { type: 'barcodeAccepted'; barcode: string }
  | { type: 'photoRequested'; source: PhotoSource }
  | { type: 'photoCaptured'; photo: Photo }
  | { type: 'failed'; failure: ScanFailure }
  | { type: 'retried' }
  | { type: 'dismissed' }
  | { type: 'reset' };

export const INITIAL_SCAN_STATE: ScanState = {
  status: 'ready',
  isRetake: false,
};

function getRequest(state: ScanState): ScanRequest | null {
  return 'request' in state ? state.request : null;
}

export function getPhoto(state: ScanState): Photo | null {
  const request = getRequest(state);
  return request?.kind === 'label' ? request.photo : null;
}

function isLabelAttempt(state: ScanState): boolean {
  return (
    getPhoto(state) !== null ||
    (state.status === 'failed' && state.failure === 'captureFailed')
  );
}

/** Returns `state` unchanged for an event that is not valid in it. */
export function reduceScan(state: ScanState, event: ScanEvent): ScanState {
  const request = getRequest(state);
  switch (event.type) {
    case 'barcodeAccepted':
      return state.status === 'ready'
        ? {
            status: 'pending',
            request: { kind: 'barcode', barcode: event.barcode },
          }
        : state;
    case 'photoRequested':
      // The shutter takes priority over a barcode lookup.
      return state.status === 'capturing'
        ? state
        : { status: 'capturing', source: event.source };
    case 'photoCaptured':
      return state.status === 'capturing'
        ? { status: 'pending', request: { kind: 'label', photo: event.photo } }
        : state;
    case 'failed':
      return state.status === 'ready'
        ? state
        : { status: 'failed', failure: event.failure, request };
    case 'retried':
      return state.status === 'failed' && request
        ? { status: 'pending', request }
        : state;
    case 'dismissed':
      return { status: 'ready', isRetake: isLabelAttempt(state) };
    case 'reset':
      return INITIAL_SCAN_STATE;
  }
}
