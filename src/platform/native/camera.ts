import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { Camera, CameraPermission } from '../camera';
import { CameraPreview } from './CameraPreview';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export function createCamera(): Camera {
  let hasRequested = false;

  function convertStatus(status: PermissionStatus): CameraPermission {
    switch (status) {
      case 'granted':
      case 'limited':
        return 'granted';
      case 'unavailable':
        return 'unavailable';
      case 'blocked':
        return 'denied';
      case 'denied':
        // Android reports "denied" both before the prompt and after a refusal.
        return hasRequested ? 'denied' : 'undetermined';
    }
  }

  return {
    getPermission: () => check(CAMERA_PERMISSION).then(convertStatus),
    requestPermission() {
      hasRequested = true;
      return request(CAMERA_PERMISSION).then(convertStatus);
    },
    Preview: CameraPreview,
  };
}
