import BootSplash from 'react-native-bootsplash';
import appConfig from '../../app.json';
import type { AppDependencies } from '../platform/dependencies';
import { createCamera } from '../platform/native/camera';
import { createDeviceId } from '../platform/native/deviceId';
import { dialogs } from '../platform/native/dialogs';
import { fileSharing } from '../platform/native/fileSharing';
import { createNetworkStatus } from '../platform/native/network';
import { deleteAbandonedPhotos } from '../platform/native/photoFiles';
import { photoLibrary } from '../platform/native/photoLibrary';
import { createReminders } from '../platform/native/reminders';
import { createStorage } from '../platform/native/storage';
import { systemLinks } from '../platform/native/systemLinks';
import { TimePicker } from '../platform/native/TimePicker';
import { unavailableBilling } from '../platform/native/unavailableBilling';

// Created on import, so that it exists when Android runs the bundle headless.
const reminders = createReminders();

export function createDeviceDependencies(apiBaseUrl: string): AppDependencies {
  void deleteAbandonedPhotos();
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    appVersion: appConfig.version,
    billing: unavailableBilling,
    camera: createCamera(),
    dialogs,
    fileSharing,
    network: createNetworkStatus(),
    photoLibrary,
    reminders,
    storage: createStorage('porelight'),
    systemLinks,
    TimePicker,
    createDeviceId,
    fetch: request => fetch(request),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
