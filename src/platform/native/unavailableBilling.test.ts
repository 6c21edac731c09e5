import { unavailableBilling } from './unavailableBilling';

describe('unavailableBilling', () => {
  it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'] as const)(
    'rejects %s as unavailable',
    async method => {
      await expect(unavailableBilling[method]('yearly')).rejects.toMatchObject({
        name: 'BillingError',
        code: 'unavailable',
      });
    },
  );
});
