import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/ToastHost';
import { STORE_UNAVAILABLE_MESSAGE } from '../services/billingMessages';
import { saveEntitlement } from '../services/entitlementSync';
import { useServices } from './useServices';

interface PurchaseRestoration {
  restorePurchases(): void;
  isRestoring: boolean;
}

/** `onFailure` receives a message for the user when nothing was restored. */
export function useRestorePurchases(
  onFailure: (message: string) => void,
): PurchaseRestoration {
  const { platform, stores } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => platform.billing.restore(),
    onSuccess(entitlement) {
      if (entitlement.active) {
        saveEntitlement(stores.subscription, entitlement);
        showToast('Your subscription is restored.');
      } else {
        onFailure('No purchase to restore for this store account.');
      }
    },
    onError: () => onFailure(STORE_UNAVAILABLE_MESSAGE),
  });
  return { restorePurchases: () => mutate(), isRestoring: isPending };
}
