import {
  calculateUploadSize,
  type Photo,
  type PhotoLibrary,
} from '../../../src/platform/photo';
import type { CameraScene, FakeCamera } from '../../standIns/fakeCamera';
import { drawSample, getBarcodeCenter } from './drawSample';
import { emitBarcodeFrames } from './emitBarcodeFrames';
import {
  type CameraSample,
  type CameraSampleName,
  cameraSamples,
} from './samples';

/** Downscales and re-encodes `image` as the phone does, which drops its EXIF metadata. */
function encodeJpeg(image: ImageBitmap | OffscreenCanvas): Promise<Blob> {
  const { width, height } = calculateUploadSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

function createPhoto(jpeg: Blob): Photo {
  const previewUri = URL.createObjectURL(jpeg);
  return {
    previewUri,
    uploadPart: jpeg,
    discard: async () => URL.revokeObjectURL(previewUri),
  };
}

async function createSampleScene(sample: CameraSample): Promise<CameraScene> {
  const jpeg = await encodeJpeg(await drawSample(sample));
  return {
    imageUri: URL.createObjectURL(jpeg),
    takePhoto: async () => createPhoto(jpeg),
  };
}

/** Returns a function that draws a sample and shows it. Calls apply in order. */
export function createSampleSelector(
  camera: FakeCamera,
): (name: CameraSampleName) => Promise<void> {
  let lastSelection = Promise.resolve();
  let stopBarcodeFrames: (() => void) | undefined;

  async function showSample(sample: CameraSample): Promise<void> {
    camera.scene.setState(await createSampleScene(sample), true);
    stopBarcodeFrames?.();
    stopBarcodeFrames = sample.barcode
      ? emitBarcodeFrames(camera, sample.barcode, getBarcodeCenter(sample))
      : undefined;
  }

  return name => {
    lastSelection = lastSelection.then(() => showSample(cameraSamples[name]));
    return lastSelection;
  };
}

function selectFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Picks any image file from disk. */
export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await selectFile();
    return file
      ? createPhoto(await encodeJpeg(await createImageBitmap(file)))
      : null;
  },
};
