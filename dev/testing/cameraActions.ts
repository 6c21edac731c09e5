import { act } from '@testing-library/react-native';
import type { Photo } from '../../src/platform/photo';
import type { FakeCamera } from '../standIns/fakeCamera';
import { pressButton } from './renderApp';

/** Reports `value` to the running camera in `frameCount` consecutive frames. */
export async function showBarcode(
  camera: FakeCamera,
  value: string,
  frameCount = 1,
): Promise<void> {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await act(async () => camera.session?.onBarcodeDetected(value));
  }
}

/** Sets the photo that the camera and the photo library return next. */
export async function preparePhoto(camera: FakeCamera): Promise<Photo> {
  const photo = {
    previewUri: 'file:///label.jpg',
    uploadPart: new Blob(['jpeg']),
    discard: jest.fn(async () => {}),
  };
  await act(async () =>
    camera.scene.setState({ takePhoto: async () => photo }, true),
  );
  return photo;
}

export async function takePhoto(camera: FakeCamera): Promise<Photo> {
  const photo = await preparePhoto(camera);
  await pressButton('Take photo');
  return photo;
}
