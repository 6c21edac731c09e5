import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CameraPermission } from '../../src/platform/camera';

/** The state of the simulated phone. The stand-ins follow it. */
export interface DeviceConditions {
  isOnline: boolean;
  cameraPermission: CameraPermission;
  areNotificationsAllowed: boolean;
}

export type DeviceConditionsStore = StoreApi<DeviceConditions>;

export function createDeviceConditions(
  overrides: Partial<DeviceConditions> = {},
): DeviceConditionsStore {
  return createStore<DeviceConditions>(() => ({
    isOnline: true,
    cameraPermission: 'granted',
    areNotificationsAllowed: true,
    ...overrides,
  }));
}
