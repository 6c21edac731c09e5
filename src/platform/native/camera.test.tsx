import { act, render } from '@testing-library/react-native';
import { check, request } from 'react-native-permissions';
import {
  Camera,
  type CameraViewProps,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../camera';
import { createCamera } from './camera';

const BARCODE = '5012345678900';
const mockSetTorchMode = jest.fn();
const mockConvertCoordinates = jest.fn();

jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  check: jest.fn(),
  request: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(({ ref }) => {
    ref.current = {
      controller: { setTorchMode: mockSetTorchMode },
      convertScannedObjectCoordinatesToViewCoordinates: mockConvertCoordinates,
    };
    return null;
  }),
  CommonResolutions: {},
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

async function renderPreview(overrides: Partial<CameraPreviewProps> = {}) {
  const { Preview } = createCamera();
  const props = {
    ref: null,
    isActive: true,
    isTorchOn: false,
    onBarcodeDetected: jest.fn(),
    onUnavailable: jest.fn(),
    onTorchUnavailable: jest.fn(),
    ...overrides,
  };
  await render(<Preview {...props} />);
  return props;
}

async function startSession() {
  const cameraProps: CameraViewProps = (Camera as unknown as jest.Mock).mock
    .lastCall[0];
  await act(async () => cameraProps.onStarted?.());
}

function scanObjects(objects: object[]) {
  jest
    .mocked(useObjectOutput)
    .mock.lastCall?.[0].onObjectsScanned?.(objects as never);
}

beforeEach(() => {
  mockSetTorchMode.mockReset().mockResolvedValue(undefined);
  mockConvertCoordinates.mockReset();
});

describe('camera permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'maps the status %s to %s before a request',
    async (status, expected) => {
      jest.mocked(check).mockResolvedValue(status);
      await expect(createCamera().getPermission()).resolves.toBe(expected);
    },
  );

  it('stays denied after a refusal on Android', async () => {
    jest.mocked(check).mockResolvedValue('denied');
    jest.mocked(request).mockResolvedValue('denied');
    const camera = createCamera();

    await camera.requestPermission();

    await expect(camera.getPermission()).resolves.toBe('denied');
  });
});

describe('camera preview', () => {
  it('reports a code with its centre in the preview', async () => {
    mockConvertCoordinates.mockReturnValue({
      boundingBox: { x: 100, y: 300, width: 200, height: 80 },
    });
    const { onBarcodeDetected } = await renderPreview();

    scanObjects([{ value: BARCODE }]);

    expect(onBarcodeDetected).toHaveBeenCalledWith(BARCODE, { x: 200, y: 340 });
  });

  it('reports a code without a centre when the conversion fails', async () => {
    mockConvertCoordinates.mockImplementation(() => {
      throw new Error("PreviewView isn't ready yet!");
    });
    const { onBarcodeDetected } = await renderPreview();

    scanObjects([{ value: BARCODE }]);

    expect(onBarcodeDetected).toHaveBeenCalledWith(BARCODE, undefined);
  });

  it('skips an object without a value', async () => {
    const { onBarcodeDetected } = await renderPreview();

    scanObjects([{ value: undefined }, { faceID: 1 }]);

    expect(onBarcodeDetected).not.toHaveBeenCalled();
  });

  it('sets the torch only after the session starts', async () => {
    await renderPreview({ isTorchOn: true });
    expect(mockSetTorchMode).not.toHaveBeenCalled();

    await startSession();

    expect(mockSetTorchMode).toHaveBeenCalledWith('on');
  });

  it('reports a torch failure separately from a session failure', async () => {
    mockSetTorchMode.mockRejectedValue(new Error('No flash unit'));
    const { onTorchUnavailable, onUnavailable } = await renderPreview({
      isTorchOn: true,
    });

    await startSession();

    expect(onTorchUnavailable).toHaveBeenCalledTimes(1);
    expect(onUnavailable).not.toHaveBeenCalled();
  });
});
