import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Dialogs } from './dialogs';
import type { FileSharing } from './fileSharing';
import type { NetworkStatus } from './network';
import type { PhotoLibrary } from './photo';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { SystemLinks } from './systemLinks';
import type { TimePickerProps } from './timePicker';

/** Everything that the app needs from its host. An entry point supplies it. */
export interface AppDependencies {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  billing: Billing;
  camera: Camera;
  dialogs: Dialogs;
  fileSharing: FileSharing;
  network: NetworkStatus;
  photoLibrary: PhotoLibrary;
  reminders: Reminders;
  storage: KeyValueStorage;
  systemLinks: SystemLinks;
  /** A compact inline control that shows a time and edits it when tapped. */
  TimePicker: ComponentType<TimePickerProps>;
  /** Returns a UUID from a cryptographically secure random source. */
  createDeviceId(): string;
  fetch(request: Request): Promise<Response>;
  hideSplashScreen(): void;
}
