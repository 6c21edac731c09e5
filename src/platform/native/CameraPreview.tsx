import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  type Size,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../camera';
import { savePhoto } from './photoFiles';
import { useBarcodeOutput } from './useBarcodeOutput';

export function CameraPreview({
  ref,
  isActive,
  isTorchOn,
  onBarcodeDetected,
  onUnavailable,
  onTorchUnavailable,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [previewSize, setPreviewSize] = useState<Size | null>(null);
  const barcodeOutput = useBarcodeOutput({
    cameraRef,
    previewSize,
    onDetected: onBarcodeDetected,
  });
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const capture = await photoOutput.capturePhoto(
        { flashMode: 'off', enableShutterSound: false },
        {},
      );
      try {
        return await savePhoto(await capture.toImageAsync());
      } finally {
        capture.dispose();
      }
    },
    focusAt(point) {
      // Rejects when a later tap cancels it, or when the lens has a fixed focus.
      cameraRef.current?.focusTo(point).catch(() => undefined);
    },
  }));

  // The torchMode prop reports its failures through onError, which would make a
  // missing torch indistinguishable from a failed session.
  const handleTorchError = useEffectEvent(() => {
    if (isTorchOn) {
      onTorchUnavailable();
    }
  });
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => handleTorchError());
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput, barcodeOutput]}
      isActive={isActive}
      // Barcode positions on Android depend on both of these values.
      resizeMode="cover"
      orientationSource="interface"
      enableNativeZoomGesture
      onLayout={event => setPreviewSize(event.nativeEvent.layout)}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
    />
  );
}
