import { NO_ENTITLEMENT } from '../../src/domain/subscription/entitlement';
import { saveEntitlement } from '../../src/services/entitlementSync';
import type { Scenario } from './scenario';

export const subscriptionScenarios: Record<string, Scenario> = {
  'fresh-install': ({ stores, billing }) => {
    billing.reset();
    stores.subscription.save({
      entitlement: NO_ENTITLEMENT,
      hasSubscribed: false,
    });
  },
  trial: ({ stores, billing }) =>
    saveEntitlement(stores.subscription, billing.startTrial()),
  'trial-expired': ({ stores, billing }) => {
    billing.expire();
    saveEntitlement(stores.subscription, NO_ENTITLEMENT);
  },
  'restorable-purchase': ({ billing }) => billing.addRestorablePurchase(),
  'billing-unavailable': ({ billing }) => billing.setFailure('unavailable'),
  'billing-cancelled': ({ billing }) => billing.setFailure('cancelled'),
};
