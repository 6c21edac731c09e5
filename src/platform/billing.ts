import type {
  Entitlement,
  Plan,
  PlanId,
} from '../domain/subscription/entitlement';

/** App store billing. Every method rejects with a BillingError on failure. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<Entitlement>;
  /** Resolves with an inactive entitlement when there is no valid purchase. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export type BillingErrorCode = 'unavailable' | 'cancelled';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}
