import { formatEntitlementStatus, grantsAccess } from './entitlement';

const EXPIRY = new Date(2027, 2, 13, 10);
const TRIAL = {
  active: true,
  plan: 'yearly',
  inTrial: true,
  expiresAt: EXPIRY.toISOString(),
};

test('grants access until expiresAt', () => {
  expect(grantsAccess(TRIAL, new Date(EXPIRY.getTime() - 1))).toBe(true);
});

test('denies access from expiresAt on, although active is stale', () => {
  expect(grantsAccess(TRIAL, EXPIRY)).toBe(false);
});

test.each([
  [new Date(2027, 2, 10, 10), 'Trial, ends in 3 days'],
  [new Date(2027, 2, 12, 23), 'Trial, ends tomorrow'],
  [new Date(2027, 2, 13, 9), 'Trial, ends today'],
])('formats the trial status at %s as "%s"', (now, expectedStatus) => {
  expect(formatEntitlementStatus(TRIAL, now)).toBe(expectedStatus);
});
