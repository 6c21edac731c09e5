import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useBarcodeOutput } from './useBarcodeOutput.android';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const BARCODE = '5012345678900';
const PORTRAIT_SIZE = { width: 320, height: 640 };
const RESOLUTION = { width: 1280, height: 960 };

/** Scans one frame, and returns the arguments of each `onDetected` call. */
async function scanFrame(barcodes, previewSize, currentResolution) {
  const useOutputMock = jest.mocked(useBarcodeScannerOutput);
  const onDetected = jest.fn();
  useOutputMock.mockReturnValue({ currentResolution });
  await renderHook(() => useBarcodeOutput({ previewSize, onDetected }));
  useOutputMock.mock.lastCall[0].onBarcodeScanned(barcodes);
  return onDetected.mock.calls;
}

function createBarcode(x, y) {
  return {
    rawValue: BARCODE,
    boundingBox: { left: x - 100, right: x + 100, top: y - 40, bottom: y + 40 },
  };
}

test.each([
  [[480, 640], PORTRAIT_SIZE, { x: 160, y: 320 }],
  [[160, 40], PORTRAIT_SIZE, { x: 0, y: 20 }],
  [[1180, 800], { width: 640, height: 320 }, { x: 590, y: 320 }],
])(
  'converts the frame point %j in a preview of %j to %j',
  async ([x, y], previewSize, expectedCenter) => {
    expect(
      await scanFrame([createBarcode(x, y)], previewSize, RESOLUTION),
    ).toEqual([[BARCODE, expectedCenter]]);
  },
);

test('reports no centre while the resolution is unknown', async () => {
  expect(
    await scanFrame([createBarcode(480, 640)], PORTRAIT_SIZE, undefined),
  ).toEqual([[BARCODE, undefined]]);
});

test('skips a code without a value', async () => {
  const barcode = { ...createBarcode(480, 640), rawValue: undefined };
  expect(await scanFrame([barcode], PORTRAIT_SIZE, RESOLUTION)).toEqual([]);
});
