import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { normalizeBarcode } from '../../../domain/barcodes/normalizeBarcode';
import type { Point } from '../../../platform/camera';
import { createAimTracker } from '../aimTracker';

/** A barcode is new again after the running camera has seen none for this long. */
export const BARCODE_RESET_MS = 3000;

interface BarcodeDetectionOptions {
  /** True while the camera runs and no scan is in progress. */
  isReady: boolean;
  /** When false, every barcode is offered and none is accepted. */
  isAutomatic: boolean;
  /** In the preview's coordinates. */
  viewfinderBounds: LayoutRectangle;
  onAccept(barcode: string): void;
}

interface BarcodeDetection {
  /** A visible barcode that was not accepted automatically. */
  offeredBarcode: string | null;
  acceptBarcode(barcode: string): void;
  handleFrame(value: string, center?: Point): void;
}

/** Reduces the camera's stream of codes to one acceptance per physical scan. */
export function useBarcodeDetection({
  isReady,
  isAutomatic,
  viewfinderBounds,
  onAccept,
}: BarcodeDetectionOptions): BarcodeDetection {
  const [aimTracker] = useState(createAimTracker);
  // Barcodes that were accepted, or that were in view during another scan.
  const [suppressedBarcodes] = useState(() => new Set<string>());
  const [offeredBarcode, setOfferedBarcode] = useState<string | null>(null);
  const resetTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartResetTimer = useCallback(() => {
    clearTimeout(resetTimer.current);
    resetTimer.current = setTimeout(() => {
      suppressedBarcodes.clear();
      setOfferedBarcode(null);
    }, BARCODE_RESET_MS);
  }, [suppressedBarcodes]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    restartResetTimer();
    return () => {
      clearTimeout(resetTimer.current);
      setOfferedBarcode(null);
    };
  }, [isReady, restartResetTimer]);

  function acceptBarcode(barcode: string): void {
    suppressedBarcodes.add(barcode);
    onAccept(barcode);
  }

  function handleFrame(value: string, center?: Point): void {
    const barcode = normalizeBarcode(value);
    if (!barcode) {
      return;
    }
    if (!isReady) {
      suppressedBarcodes.add(barcode);
      return;
    }
    restartResetTimer();
    // A camera that cannot locate barcodes still scans them automatically.
    const isAimedAt =
      !center || aimTracker.recordFrame(barcode, center, viewfinderBounds);
    if (isAutomatic && isAimedAt && !suppressedBarcodes.has(barcode)) {
      acceptBarcode(barcode);
    } else {
      setOfferedBarcode(barcode);
    }
  }

  return { offeredBarcode, acceptBarcode, handleFrame };
}
