import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13. A new array would restart the session.
const BARCODE_TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'itf-14',
  'qr',
];

/** The iOS implementation. Android uses useBarcodeOutput.android.ts. */
export function useBarcodeOutput(
  onDetected: (value: string) => void,
): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onDetected(value);
        }
      }
    },
  });
}
