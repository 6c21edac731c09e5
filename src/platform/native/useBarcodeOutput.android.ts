import type { CameraOutput, Size } from 'react-native-vision-camera';
import {
  type Rect,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { Point } from '../camera';
import type { BarcodeOutputOptions } from './useBarcodeOutput';

// A new array would restart the session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'qr-code',
];

/**
 * `box` is in pixels of the frame after its rotation to the interface's
 * orientation; `resolution` is the frame's size before that rotation. The
 * preview centres the frame and scales it to cover `previewSize`.
 */
function getPreviewCenter(
  box: Rect,
  resolution: Size,
  previewSize: Size,
): Point {
  const shortEdge = Math.min(resolution.width, resolution.height);
  const longEdge = Math.max(resolution.width, resolution.height);
  const frameSize =
    previewSize.height > previewSize.width
      ? { width: shortEdge, height: longEdge }
      : { width: longEdge, height: shortEdge };
  const scale = Math.max(
    previewSize.width / frameSize.width,
    previewSize.height / frameSize.height,
  );
  const offsetX = (box.left + box.right) / 2 - frameSize.width / 2;
  const offsetY = (box.top + box.bottom) / 2 - frameSize.height / 2;
  return {
    x: previewSize.width / 2 + offsetX * scale,
    y: previewSize.height / 2 + offsetY * scale,
  };
}

export function useBarcodeOutput({
  previewSize,
  onDetected,
}: BarcodeOutputOptions): CameraOutput {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue, boundingBox } of barcodes) {
        if (rawValue) {
          onDetected(rawValue, locateBox(boundingBox));
        }
      }
    },
    // An error affects one frame; scanning continues with the next.
    onError: () => undefined,
  });

  // The preview's own conversion takes sensor coordinates, which this output
  // does not provide.
  function locateBox(box: Rect): Point | undefined {
    const resolution = output.currentResolution;
    return resolution && previewSize
      ? getPreviewCenter(box, resolution, previewSize)
      : undefined;
  }

  return output;
}
