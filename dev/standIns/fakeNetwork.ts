import type { AppDependencies } from '../../src/platform/dependencies';
import type { DeviceConditionsStore } from './deviceConditions';

type NetworkDependencies = Pick<AppDependencies, 'network' | 'fetch'>;

/** Passes requests to `fetchOnline` while the simulated phone is online. */
export function createFakeNetwork(
  conditions: DeviceConditionsStore,
  fetchOnline: AppDependencies['fetch'],
): NetworkDependencies {
  return {
    network: {
      subscribe(listener) {
        listener(conditions.getState().isOnline);
        return conditions.subscribe(({ isOnline }) => listener(isOnline));
      },
    },
    fetch: request =>
      conditions.getState().isOnline
        ? fetchOnline(request)
        : Promise.reject(new TypeError('Network request failed')),
  };
}
