import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export const TRIAL_DAY_COUNT = 3;

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** Price per billing period, in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  isTrialEligible: boolean;
}

export interface Entitlement {
  active: boolean;
  plan: PlanId | null;
  inTrial: boolean;
  expiresAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
};

/** A stored entitlement grants access until `expiresAt`, also offline. */
export function grantsAccess(entitlement: Entitlement, now: Date): boolean {
  const { active, expiresAt } = entitlement;
  return active && (expiresAt === null || new Date(expiresAt) > now);
}

/** Formats the subscription status shown in Settings. */
export function formatEntitlementStatus(
  entitlement: Entitlement,
  now: Date,
): string {
  if (!grantsAccess(entitlement, now)) {
    return 'Your data is safe on this phone';
  }
  if (entitlement.expiresAt === null) {
    return 'Active';
  }
  const expiry = new Date(entitlement.expiresAt);
  if (!entitlement.inTrial) {
    const expiryText = expiry.toLocaleDateString(undefined, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    return `Active until ${expiryText}`;
  }
  const dayCount = differenceInCalendarDays(expiry, now);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Trial, ends tomorrow' : 'Trial, ends today';
  }
  return `Trial, ends in ${dayCount} days`;
}
