import type { KeyValueStorage } from '../src/platform/storage';
import { createStores } from '../src/store/createStores';
import { createVersionedStorage } from '../src/store/versionedStorage';
import type { FakeBilling } from './fakeBilling';
import { scenarios } from './scenarios/scenarios';

const SHORT_TRIAL_MS = 10_000;

/** The app reads the entitlement at launch, so restart it after an action. */
export const billingActions: Record<string, (billing: FakeBilling) => void> = {
  'Start trial': billing => billing.startTrial(),
  'End trial in 10 seconds': billing =>
    billing.startTrial('yearly', new Date(Date.now() + SHORT_TRIAL_MS)),
  'Expire now': billing => billing.expire(),
  'Add a purchase to restore': billing => billing.addRestorablePurchase(),
  'Fail as unavailable': billing => billing.setFailure('unavailable'),
  'Fail as cancelled': billing => billing.setFailure('cancelled'),
  'Stop failing': billing => billing.setFailure(null),
};

/** Replaces all stored data with the named scenarios, applied in order. */
export function applyScenarios(
  names: string[],
  storage: KeyValueStorage,
  billing: FakeBilling,
): void {
  storage.getAllKeys().forEach(key => storage.remove(key));
  billing.reset();
  const stores = createStores(createVersionedStorage(storage, () => {}));
  // A scenario that does not set the subscription starts inside a trial.
  for (const name of ['trial', ...names]) {
    const scenario = scenarios[name];
    if (!scenario) {
      throw new Error(
        `Unknown scenario "${name}"; expected one of ${Object.keys(scenarios).join(', ')}`,
      );
    }
    scenario({ stores, billing });
  }
}
