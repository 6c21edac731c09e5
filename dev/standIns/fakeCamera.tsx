import type { AppDependencies } from '../../src/platform/dependencies';
import type { DeviceConditionsStore } from './deviceConditions';

export function createFakeCamera(
  conditions: DeviceConditionsStore,
): Pick<AppDependencies, 'camera' | 'photoLibrary'> {
  const getPermission = async () => conditions.getState().cameraPermission;
  return {
    camera: {
      getPermission,
      requestPermission: getPermission,
      Preview: () => null,
    },
    photoLibrary: { pickPhoto: async () => null },
  };
}
