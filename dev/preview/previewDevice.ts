import type { FakeBilling } from '../fakeBilling';
import type { DeviceConditionsStore } from '../standIns/deviceConditions';
import type { FakeReminders } from '../standIns/fakeReminders';

/** The stand-ins that the control panel and the browser tests operate. */
export interface PreviewDevice {
  billing: FakeBilling;
  conditions: DeviceConditionsStore;
  reminders: FakeReminders;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}
