import { useStore } from 'zustand';
import {
  type Entitlement,
  grantsAccess,
} from '../domain/subscription/entitlement';
import { useCurrentTime } from './useCurrentTime';
import { useServices } from './useServices';

interface Subscription {
  entitlement: Entitlement;
  hasAccess: boolean;
  hasSubscribed: boolean;
}

/** Re-renders when the entitlement changes or expires. */
export function useSubscription(): Subscription {
  const { entitlement, hasSubscribed } = useStore(
    useServices().stores.subscription,
  );
  const now = useCurrentTime(
    entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : null,
  );
  return {
    entitlement,
    hasSubscribed,
    hasAccess: grantsAccess(entitlement, now),
  };
}
