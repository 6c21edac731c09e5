import { BillingError } from '../platform/billing';

export const STORE_UNAVAILABLE_MESSAGE =
  'The store isn’t available right now. Please try again.';

export function formatPurchaseError(error: unknown): string {
  return error instanceof BillingError && error.code === 'cancelled'
    ? 'Purchase cancelled. You haven’t been charged.'
    : STORE_UNAVAILABLE_MESSAGE;
}
