import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Camera,
  CameraPreviewProps,
  Point,
} from '../../src/platform/camera';
import type { Photo, PhotoLibrary } from '../../src/platform/photo';
import type { DeviceConditionsStore } from './deviceConditions';

/** What is in front of the lens. */
export interface CameraScene {
  imageUri?: string;
  takePhoto(): Promise<Photo>;
}

export interface FakeCamera extends Camera {
  /** Null stands for a camera that cannot take a photo. */
  scene: StoreApi<CameraScene | null>;
  /** The props of the running preview, or null while the camera is stopped. */
  session: CameraPreviewProps | null;
  focusPoint: Point | null;
}

/** The photo library returns a photo of the camera's scene. */
export function createFakeCamera(conditions: DeviceConditionsStore): {
  camera: FakeCamera;
  photoLibrary: PhotoLibrary;
} {
  const getPermission = async () => conditions.getState().cameraPermission;
  const camera: FakeCamera = {
    scene: createStore<CameraScene | null>(() => null),
    session: null,
    focusPoint: null,
    getPermission,
    async requestPermission() {
      if (conditions.getState().cameraPermission === 'undetermined') {
        conditions.setState({ cameraPermission: 'granted' });
      }
      return getPermission();
    },
    Preview: FakePreview,
  };

  async function takePhoto(): Promise<Photo> {
    const scene = camera.scene.getState();
    if (!scene) {
      throw new Error('camera.scene must be set before a photo is taken');
    }
    return scene.takePhoto();
  }

  function FakePreview(props: CameraPreviewProps): ReactElement | null {
    const { ref, isActive } = props;
    const imageUri = useStore(camera.scene)?.imageUri;
    useImperativeHandle(ref, () => ({
      takePhoto,
      focusAt(point) {
        camera.focusPoint = point;
      },
    }));

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      camera.session = props;
      return () => {
        camera.session = null;
      };
    });

    return imageUri ? (
      <Image
        aria-hidden
        source={{ uri: imageUri }}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    ) : null;
  }

  return { camera, photoLibrary: { pickPhoto: takePhoto } };
}
