import type { Point } from '../../../src/platform/camera';
import type { FakeCamera } from '../../standIns/fakeCamera';
import { SAMPLE_SIZE } from './drawSample';

const FRAME_INTERVAL_MS = 50;

/** The camera shows a sample centred, and scaled to cover the window. */
function convertToWindowPoint({ x, y }: Point): Point {
  const { width, height } = SAMPLE_SIZE;
  const scale = Math.max(innerWidth / width, innerHeight / height);
  return {
    x: innerWidth / 2 + (x - width / 2) * scale,
    y: innerHeight / 2 + (y - height / 2) * scale,
  };
}

/**
 * Reports `barcode` whenever the camera runs, until the returned function is
 * called. `center` is in pixels of the sample.
 */
export function emitBarcodeFrames(
  camera: FakeCamera,
  barcode: string,
  center: Point,
): () => void {
  const timer = setInterval(
    () =>
      camera.session?.onBarcodeDetected(barcode, convertToWindowPoint(center)),
    FRAME_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
