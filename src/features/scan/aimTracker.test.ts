import { createAimTracker, DWELL_MS, MAX_FRAME_GAP_MS } from './aimTracker';

const BARCODE = '5012345678900';
const VIEWFINDER_BOUNDS = { x: 40, y: 200, width: 300, height: 200 };
const CENTER = { x: 190, y: 300 };
const BOTTOM_EDGE = { x: 190, y: 400 };

/** Returns a function that records a frame `delayMs` after the previous one. */
function createFrameRecorder() {
  const tracker = createAimTracker();
  return (delayMs, center, barcode = BARCODE) => {
    jest.advanceTimersByTime(delayMs);
    return tracker.recordFrame(barcode, center, VIEWFINDER_BOUNDS);
  };
}

test.each([
  [DWELL_MS - 1, false],
  [DWELL_MS, true],
])('after %i ms at the centre returns %s', (durationMs, expected) => {
  const recordFrame = createFrameRecorder();
  recordFrame(0, CENTER);

  expect(recordFrame(durationMs, CENTER)).toBe(expected);
});

test.each([
  [{ x: 131, y: 261 }, true],
  [{ x: 249, y: 339 }, true],
  [{ x: 129, y: 300 }, false],
  [{ x: 251, y: 300 }, false],
  [{ x: 190, y: 259 }, false],
  [{ x: 190, y: 341 }, false],
])('after the dwell at %j returns %s', (center, expected) => {
  const recordFrame = createFrameRecorder();
  recordFrame(0, center);

  expect(recordFrame(DWELL_MS, center)).toBe(expected);
});

test('restarts the dwell when the barcode leaves the target area', () => {
  const recordFrame = createFrameRecorder();
  recordFrame(0, CENTER);
  recordFrame(DWELL_MS / 2, BOTTOM_EDGE);

  expect(recordFrame(DWELL_MS / 2, CENTER)).toBe(false);
});

test('restarts the dwell after a long gap between frames', () => {
  const recordFrame = createFrameRecorder();
  recordFrame(0, CENTER);

  expect(recordFrame(MAX_FRAME_GAP_MS + 1, CENTER)).toBe(false);
});

test('continues the dwell while another barcode is off-centre', () => {
  const recordFrame = createFrameRecorder();
  recordFrame(0, CENTER);
  recordFrame(0, BOTTOM_EDGE, '2000000000015');

  expect(recordFrame(DWELL_MS, CENTER)).toBe(true);
});
