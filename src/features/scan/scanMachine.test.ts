import type { Photo } from '../../platform/photo';
import { INITIAL_SCAN_STATE, reduceScan, type ScanEvent } from './scanMachine';

const photo = { previewUri: 'file:///label.jpg' } as Photo;
const acceptBarcode: ScanEvent = {
  type: 'barcodeAccepted',
  barcode: '5012345678900',
};
const pressShutter: ScanEvent = { type: 'photoRequested', source: 'camera' };
const capturePhoto: ScanEvent = { type: 'photoCaptured', photo };
const failOffline: ScanEvent = { type: 'failed', failure: 'offline' };

function applyEvents(...events: ScanEvent[]) {
  return events.reduce(reduceScan, INITIAL_SCAN_STATE);
}

describe('reduceScan', () => {
  test.each([
    ['a lookup', [acceptBarcode]],
    ['a capture', [pressShutter]],
    ['label reading', [pressShutter, capturePhoto]],
    ['a failure', [acceptBarcode, failOffline]],
  ])('ignores a barcode during %s', (_title, events) => {
    const state = applyEvents(...events);
    expect(reduceScan(state, acceptBarcode)).toBe(state);
  });

  test('ignores a second shutter press during a capture', () => {
    const state = applyEvents(pressShutter);
    expect(reduceScan(state, pressShutter)).toBe(state);
  });

  test('abandons a lookup when the shutter is pressed', () => {
    expect(applyEvents(acceptBarcode, pressShutter).status).toBe('capturing');
  });

  test('retries a failed upload with the same photo', () => {
    expect(
      applyEvents(pressShutter, capturePhoto, failOffline, { type: 'retried' }),
    ).toEqual({
      status: 'pending',
      request: { kind: 'label', photo },
    });
  });

  test('starts a retake when a label photo is dismissed', () => {
    expect(
      applyEvents(pressShutter, capturePhoto, { type: 'dismissed' }),
    ).toEqual({ status: 'ready', isRetake: true });
  });

  test('starts a retake when a failed capture is dismissed', () => {
    expect(
      applyEvents(
        pressShutter,
        { type: 'failed', failure: 'captureFailed' },
        { type: 'dismissed' },
      ),
    ).toEqual({ status: 'ready', isRetake: true });
  });

  test('ignores a failure that arrives after a reset', () => {
    expect(applyEvents(pressShutter, { type: 'reset' }, failOffline)).toBe(
      INITIAL_SCAN_STATE,
    );
  });
});
