import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/ToastHost';
import { saveEntitlement } from '../services/entitlementSync';
import { useServices } from './useServices';

interface PurchaseRestoration {
  restorePurchases(): void;
  isRestoring: boolean;
}

export function useRestorePurchases(): PurchaseRestoration {
  const { platform, stores } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => platform.billing.restore(),
    onSuccess(entitlement) {
      if (entitlement.active) {
        saveEntitlement(stores.subscription, entitlement);
      }
      showToast(
        entitlement.active
          ? 'Your subscription is restored.'
          : 'No purchase to restore for this store account.',
      );
    },
    onError: () =>
      showToast('The store isn’t available right now. Please try again.'),
  });
  return { restorePurchases: () => mutate(), isRestoring: isPending };
}
