import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import {
  type Entitlement,
  grantsAccess,
  NO_ENTITLEMENT,
  type PlanId,
  TRIAL_DAY_COUNT,
} from '../src/domain/subscription/entitlement';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
} from '../src/platform/billing';
import type { KeyValueStorage } from '../src/platform/storage';

const ACCOUNT_KEY = 'fakeBillingAccount';
const PRICES: Record<PlanId, number> = { monthly: 5.99, yearly: 29.99 };

interface Account {
  entitlement: Entitlement;
  restorablePlan: PlanId | null;
  hasUsedTrial: boolean;
  failure: BillingErrorCode | null;
}

const NEW_ACCOUNT: Account = {
  entitlement: NO_ENTITLEMENT,
  restorablePlan: null,
  hasUsedTrial: false,
  failure: null,
};

export interface FakeBilling extends Billing {
  startTrial(plan?: PlanId, expiresAt?: Date): Entitlement;
  expire(): void;
  /** Adds a purchase made on another phone, which only restore() finds. */
  addRestorablePurchase(): void;
  setFailure(failure: BillingErrorCode | null): void;
  reset(): void;
}

/** `storage` stands for the app store account, so keep it apart from the app's. */
export function createFakeBilling(
  storage: KeyValueStorage,
  latencyMs = 0,
): FakeBilling {
  function getAccount(): Account {
    const text = storage.getString(ACCOUNT_KEY);
    return text ? JSON.parse(text) : NEW_ACCOUNT;
  }

  function updateAccount(changes: Partial<Account>): void {
    storage.set(ACCOUNT_KEY, JSON.stringify({ ...getAccount(), ...changes }));
  }

  function activate(
    plan: PlanId,
    inTrial: boolean,
    expiresAt: Date,
  ): Entitlement {
    const entitlement = {
      active: true,
      plan,
      inTrial,
      expiresAt: expiresAt.toISOString(),
    };
    updateAccount({ entitlement, hasUsedTrial: true });
    return entitlement;
  }

  function startTrial(
    plan: PlanId = 'yearly',
    expiresAt = addDays(new Date(), TRIAL_DAY_COUNT),
  ): Entitlement {
    return activate(plan, true, expiresAt);
  }

  function startPaidPeriod(plan: PlanId): Entitlement {
    return activate(
      plan,
      false,
      addMonths(new Date(), plan === 'yearly' ? 12 : 1),
    );
  }

  async function fetchAccount(): Promise<Account> {
    await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
    const account = getAccount();
    if (account.failure === 'unavailable') {
      throw new BillingError('unavailable');
    }
    return grantsAccess(account.entitlement, new Date())
      ? account
      : { ...account, entitlement: NO_ENTITLEMENT };
  }

  return {
    async getPlans() {
      const { hasUsedTrial } = await fetchAccount();
      return (['monthly', 'yearly'] as const).map(id => ({
        id,
        price: PRICES[id],
        currencyCode: 'USD',
        isTrialEligible: !hasUsedTrial,
      }));
    },
    async purchase(plan) {
      const { failure, hasUsedTrial } = await fetchAccount();
      if (failure) {
        throw new BillingError(failure);
      }
      return hasUsedTrial ? startPaidPeriod(plan) : startTrial(plan);
    },
    async restore() {
      const { entitlement, restorablePlan } = await fetchAccount();
      return restorablePlan ? startPaidPeriod(restorablePlan) : entitlement;
    },
    getEntitlement: async () => (await fetchAccount()).entitlement,
    startTrial,
    expire: () =>
      updateAccount({
        entitlement: NO_ENTITLEMENT,
        restorablePlan: null,
        hasUsedTrial: true,
      }),
    addRestorablePurchase: () =>
      updateAccount({ restorablePlan: 'yearly', hasUsedTrial: true }),
    setFailure: failure => updateAccount({ failure }),
    reset: () => storage.remove(ACCOUNT_KEY),
  };
}
