import type { FakeBilling } from '../fakeBilling';
import type { DeviceConditionsStore } from '../standIns/deviceConditions';
import type { FakeReminders } from '../standIns/fakeReminders';
import type { CameraSampleName } from './camera/samples';

/** The stand-ins that the control panel and the browser tests operate. */
export interface PreviewDevice {
  billing: FakeBilling;
  conditions: DeviceConditionsStore;
  reminders: FakeReminders;
  pointCameraAt(sampleName: CameraSampleName): Promise<void>;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}
