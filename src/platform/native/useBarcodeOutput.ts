import type { RefObject } from 'react';
import {
  type CameraOutput,
  type CameraRef,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  type Size,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps, Point } from '../camera';

// AVFoundation reports UPC-A as EAN-13. A new array would restart the session.
const BARCODE_TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'itf-14',
  'qr',
];

export interface BarcodeOutputOptions {
  cameraRef: RefObject<CameraRef | null>;
  /** Null until the preview is laid out. */
  previewSize: Size | null;
  onDetected: CameraPreviewProps['onBarcodeDetected'];
}

function getPreviewCenter(
  camera: CameraRef,
  code: ScannedObject,
): Point | undefined {
  try {
    const { x, y, width, height } =
      camera.convertScannedObjectCoordinatesToViewCoordinates(code).boundingBox;
    return { x: x + width / 2, y: y + height / 2 };
  } catch {
    // The conversion throws while the preview layer is not connected.
    return undefined;
  }
}

/** The iOS implementation. Android uses useBarcodeOutput.android.ts. */
export function useBarcodeOutput({
  cameraRef,
  onDetected,
}: BarcodeOutputOptions): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      const camera = cameraRef.current;
      for (const code of objects.filter(isScannedCode)) {
        if (camera && code.value) {
          onDetected(code.value, getPreviewCenter(camera, code));
        }
      }
    },
  });
}
