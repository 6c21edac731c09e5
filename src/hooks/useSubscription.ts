import { useStore } from 'zustand';
import {
  type Entitlement,
  grantsAccess,
} from '../domain/subscription/entitlement';
import { useServices } from './useServices';

interface Subscription {
  entitlement: Entitlement;
  hasAccess: boolean;
  hasSubscribed: boolean;
}

/**
 * Expiry is judged at the time of the last store check, so that a renewal never
 * locks the app for a moment and discards an open draft.
 */
export function useSubscription(): Subscription {
  const { stores, entitlementCheckTime } = useServices();
  const { entitlement, hasSubscribed } = useStore(stores.subscription);
  const hasAccess = useStore(entitlementCheckTime, checkTime =>
    grantsAccess(entitlement, checkTime),
  );
  return { entitlement, hasSubscribed, hasAccess };
}
