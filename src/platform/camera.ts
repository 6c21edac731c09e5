import type { ComponentType, Ref } from 'react';
import type { Photo } from './photo';

export type CameraPermission =
  'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
  /** `point` is relative to the preview's top left corner. */
  focusAt(point: { x: number; y: number }): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame in which a code is visible. */
  onBarcodeDetected(value: string): void;
  /** Called when no camera exists or the camera session fails. */
  onUnavailable(): void;
  /** Called when the torch fails to turn on, or the camera has none. */
  onTorchUnavailable(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
