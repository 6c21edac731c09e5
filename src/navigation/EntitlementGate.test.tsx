import { fireEvent, screen } from '@testing-library/react-native';
import { createProductDraft } from '../../dev/testing/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../dev/testing/renderApp';
import { saveEntitlement } from '../services/entitlementSync';

const LOCKED_HEADING = /Pick up where/;

function startShortTrial(stores, { billing }) {
  saveEntitlement(
    stores.subscription,
    billing.startTrial('yearly', new Date(Date.now() + 60_000)),
  );
}

test.each(['Scan', 'Search', 'Log', 'Insights'])(
  'locks the %s tab after expiry',
  async tabName => {
    await renderApp({ scenarios: ['trial-expired'] });

    await openTab(tabName);

    expect(await screen.findByText(LOCKED_HEADING)).toBeVisible();
  },
);

test('keeps Settings open after expiry', async () => {
  await renderApp({ scenarios: ['trial-expired'] });

  await openTab('Settings');

  expect(
    await screen.findByRole('button', { name: 'Export log as CSV' }),
  ).toBeVisible();
});

test('locks an open product when the trial ends while the store is unreachable', async () => {
  await renderApp({
    seed(stores, dependencies) {
      startShortTrial(stores, dependencies);
      dependencies.billing.setFailure('unavailable');
      stores.products.recordView(
        stores.products.createProduct(createProductDraft({ name: 'Smoothie' })),
      );
    },
  });
  await openTab('Search');
  await pressButton(/^Smoothie,/);
  await screen.findByRole('button', { name: 'Full breakdown' });

  await advanceTime(60_000);

  expect(await screen.findByText(LOCKED_HEADING)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Full breakdown' })).toBeNull();
});

test('keeps typed text when the trial renews', async () => {
  const { dependencies } = await renderApp({ seed: startShortTrial });
  await openTab('Search');
  await fireEvent.changeText(screen.getByLabelText('Search products'), 'oats');
  await advanceTime(1000);
  const renewal = {
    active: true,
    plan: 'yearly',
    inTrial: false,
    expiresAt: null,
  };
  dependencies.billing.getEntitlement = () =>
    new Promise(resolve => setTimeout(resolve, 2000, renewal));

  await advanceTime(60_000);
  await advanceTime(5000);

  expect(screen.getByDisplayValue('oats')).toBeVisible();
});

test('locks when the store does not answer at expiry', async () => {
  const { dependencies } = await renderApp({ seed: startShortTrial });
  await advanceTime(1000);
  dependencies.billing.getEntitlement = () => new Promise(() => {});

  await advanceTime(63_000);

  expect(screen.getByText(LOCKED_HEADING)).toBeVisible();
});
