import type { ComponentType, Ref } from 'react';
import type { Photo } from './photo';

export type CameraPermission =
  'undetermined' | 'granted' | 'denied' | 'unavailable';

/** In points, relative to the preview's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
  focusAt(point: Point): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /**
   * Called for each code in every frame. `center` is undefined when the code's
   * position cannot be converted to the preview's coordinates.
   */
  onBarcodeDetected(value: string, center?: Point): void;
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
