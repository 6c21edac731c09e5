import type { Entitlement } from '../domain/subscription/entitlement';
import type { Stores } from '../store/createStores';
import type { Services } from './createServices';
import { subscribeToForeground } from './subscribeToForeground';

type SubscriptionStore = Stores['subscription'];

const CHECK_TIMEOUT_MS = 3000;
const MAX_REFRESH_INTERVAL_MS = 60 * 60_000;
const MIN_REFRESH_INTERVAL_MS = 60_000;

export function saveEntitlement(
  store: SubscriptionStore,
  entitlement: Entitlement,
): void {
  store.save({
    entitlement,
    hasSubscribed: store.getState().hasSubscribed || entitlement.active,
  });
}

/** An expiry is refreshed at once, because it usually becomes a renewal. */
function calculateRefreshDelayMs({ active, expiresAt }: Entitlement): number {
  if (!active || expiresAt === null) {
    return MAX_REFRESH_INTERVAL_MS;
  }
  const remainingMs = Date.parse(expiresAt) - Date.now();
  return remainingMs > 0
    ? Math.min(remainingMs, MAX_REFRESH_INTERVAL_MS)
    : MIN_REFRESH_INTERVAL_MS;
}

/**
 * Refreshes the stored entitlement at launch, on foreground and at its expiry.
 * Returns a function that stops the refreshes.
 */
export function startEntitlementSync({
  platform: { billing },
  stores: { subscription: store },
  entitlementCheckTime,
}: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(): void {
    clearTimeout(timer);
    timer = setTimeout(
      refreshEntitlement,
      calculateRefreshDelayMs(store.getState().entitlement),
    );
  }

  async function refreshEntitlement(): Promise<void> {
    scheduleRefresh();
    const startTime = new Date();
    const recordCheck = () =>
      entitlementCheckTime.setState(
        previousTime => (startTime > previousTime ? startTime : previousTime),
        true,
      );
    const checkTimer = setTimeout(recordCheck, CHECK_TIMEOUT_MS);
    const stateBeforeRequest = store.getState();
    try {
      const entitlement = await billing.getEntitlement();
      // A purchase that completed during the request is the newer result.
      if (store.getState() === stateBeforeRequest) {
        saveEntitlement(store, entitlement);
      }
    } catch {
      // The stored entitlement holds until its expiresAt.
    }
    clearTimeout(checkTimer);
    recordCheck();
  }

  const cleanupFunctions = [
    store.subscribe(scheduleRefresh),
    subscribeToForeground(refreshEntitlement),
    () => clearTimeout(timer),
  ];
  void refreshEntitlement();
  return () => cleanupFunctions.forEach(cleanUp => cleanUp());
}
