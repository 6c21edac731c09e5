import type { LayoutRectangle } from 'react-native';
import type { Point } from '../../platform/camera';

/** How long a barcode must stay in the target area. */
export const DWELL_MS = 300;
/** Decoders miss frames; a longer gap than this restarts the dwell. */
export const MAX_FRAME_GAP_MS = 500;
/** The target area's share of the viewfinder's width and height. */
const TARGET_SIZE_RATIO = 0.4;

interface Dwell {
  startTimeMs: number;
  lastFrameTimeMs: number;
}

interface AimTracker {
  /** Returns true once `barcode` has been in the target area for DWELL_MS. */
  recordFrame(
    barcode: string,
    center: Point,
    viewfinderBounds: LayoutRectangle,
  ): boolean;
}

function isInTargetArea(
  point: Point,
  { x, y, width, height }: LayoutRectangle,
): boolean {
  return (
    Math.abs(point.x - (x + width / 2)) < (width * TARGET_SIZE_RATIO) / 2 &&
    Math.abs(point.y - (y + height / 2)) < (height * TARGET_SIZE_RATIO) / 2
  );
}

/** Tells a barcode that the user aims at from one that is only in view. */
export function createAimTracker(): AimTracker {
  const dwellsByBarcode = new Map<string, Dwell>();
  return {
    recordFrame(barcode, center, viewfinderBounds) {
      if (!isInTargetArea(center, viewfinderBounds)) {
        dwellsByBarcode.delete(barcode);
        return false;
      }
      const timeMs = Date.now();
      const dwell = dwellsByBarcode.get(barcode);
      const startTimeMs =
        dwell && timeMs - dwell.lastFrameTimeMs <= MAX_FRAME_GAP_MS
          ? dwell.startTimeMs
          : timeMs;
      dwellsByBarcode.set(barcode, { startTimeMs, lastFrameTimeMs: timeMs });
      return timeMs - startTimeMs >= DWELL_MS;
    },
  };
}
