import { useCallback, useEffect, useRef, useState } from 'react';
import { normalizeBarcode } from '../../../domain/barcodes/normalizeBarcode';

/** A barcode is new again after the running camera has seen none for this long. */
export const BARCODE_RESET_MS = 3000;

interface BarcodeDetectionOptions {
  /** True while the camera runs and no scan is in progress. */
  isReady: boolean;
  /** When false, every barcode is offered and none is accepted. */
  isAutomatic: boolean;
  onAccept(barcode: string): void;
}

interface BarcodeDetection {
  /** A visible barcode that was not accepted automatically. */
  offeredBarcode: string | null;
  handleFrame(value: string): void;
}

/** Reduces the camera's stream of codes to one acceptance per physical scan. */
export function useBarcodeDetection({
  isReady,
  isAutomatic,
  onAccept,
}: BarcodeDetectionOptions): BarcodeDetection {
  const [seenBarcodes] = useState(() => new Set<string>());
  const [offeredBarcode, setOfferedBarcode] = useState<string | null>(null);
  const resetTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartResetTimer = useCallback(() => {
    clearTimeout(resetTimer.current);
    resetTimer.current = setTimeout(() => {
      seenBarcodes.clear();
      setOfferedBarcode(null);
    }, BARCODE_RESET_MS);
  }, [seenBarcodes]);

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

  function handleFrame(value: string): void {
    const barcode = normalizeBarcode(value);
    if (!barcode) {
      return;
    }
    const isNew = !seenBarcodes.has(barcode);
    seenBarcodes.add(barcode);
    if (!isReady) {
      return;
    }
    restartResetTimer();
    if (isNew && isAutomatic) {
      onAccept(barcode);
    } else {
      setOfferedBarcode(barcode);
    }
  }

  return { offeredBarcode, handleFrame };
}
