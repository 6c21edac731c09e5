import type { DeviceConditions } from '../standIns/deviceConditions';

/** Scenarios that set the simulated phone's state instead of stored data. */
export const conditionScenarios: Record<string, Partial<DeviceConditions>> = {
  offline: { isOnline: false },
  'camera-undetermined': { cameraPermission: 'undetermined' },
  'camera-denied': { cameraPermission: 'denied' },
  'no-camera': { cameraPermission: 'unavailable' },
  'notifications-denied': { areNotificationsAllowed: false },
};
