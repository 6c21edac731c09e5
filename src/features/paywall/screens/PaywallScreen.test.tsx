import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const TRIAL_BUTTON = 'Start 3-day free trial';

test('purchases the selected plan', async () => {
  const { readStores } = await renderApp({ scenarios: ['fresh-install'] });

  await fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
  await pressButton(TRIAL_BUTTON);
  await screen.findByRole('tab', { name: 'Scan' });

  expect(readStores().subscription.getState().entitlement).toMatchObject({
    plan: 'monthly',
    inTrial: true,
  });
});

test('states the price after the trial', async () => {
  await renderApp({ scenarios: ['fresh-install'] });

  expect(await screen.findByText(/^Then .*29.99.* a year/)).toBeVisible();
});

test('shows progress while the store handles the purchase', async () => {
  const { dependencies } = await renderApp({ scenarios: ['fresh-install'] });
  dependencies.billing.purchase = () => new Promise(() => {});

  await pressButton(TRIAL_BUTTON);

  expect(
    await screen.findByRole('button', { name: 'Waiting for the store…' }),
  ).toBeBusy();
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['unavailable', /The store isn’t available right now/],
])(
  'stays on the Paywall when the purchase fails as %s',
  async (failure, expectedMessage) => {
    const { dependencies } = await renderApp({ scenarios: ['fresh-install'] });
    await screen.findByRole('button', { name: TRIAL_BUTTON });
    dependencies.billing.setFailure(failure);

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  },
);

test('loads the plans on retry after the store was unavailable', async () => {
  const { dependencies } = await renderApp({
    scenarios: ['fresh-install', 'billing-unavailable'],
  });
  await screen.findByText('The store isn’t available');
  dependencies.billing.setFailure(null);

  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: TRIAL_BUTTON }),
  ).toBeVisible();
});

test('reports that there is nothing to restore', async () => {
  await renderApp({ scenarios: ['fresh-install'] });

  await pressButton('Restore purchases');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /No purchase to restore/,
  );
});

test('reports a store that is unavailable during a restore', async () => {
  const { dependencies } = await renderApp({ scenarios: ['fresh-install'] });
  await screen.findByRole('button', { name: TRIAL_BUTTON });
  dependencies.billing.setFailure('unavailable');

  await pressButton('Restore purchases');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /The store isn’t available right now/,
  );
});

test('replaces the purchase notice with the restore notice', async () => {
  await renderApp({ scenarios: ['fresh-install', 'billing-cancelled'] });
  await pressButton(TRIAL_BUTTON);
  await screen.findByText(/Purchase cancelled/);

  await pressButton('Restore purchases');

  await screen.findByText(/No purchase to restore/);
  expect(screen.queryByText(/Purchase cancelled/)).toBeNull();
});

test('offers no second trial', async () => {
  await renderApp({ scenarios: ['trial-expired'] });

  expect(
    await screen.findByText(/Your free trial has been used/),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();
});

test('opens Scan after a purchase on a locked tab', async () => {
  await renderApp({ scenarios: ['trial-expired'] });
  await openTab('Insights');

  await pressButton('Subscribe');

  expect(
    await screen.findByRole('tab', { name: 'Scan', selected: true }),
  ).toBeVisible();
});

test('leaves Privacy for Scan when a pending purchase completes', async () => {
  const { dependencies } = await renderApp({ scenarios: ['fresh-install'] });
  const { billing } = dependencies;
  billing.purchase = () =>
    new Promise(resolve =>
      setTimeout(() => resolve(billing.startTrial()), 5000),
    );
  await pressButton(TRIAL_BUTTON);
  await pressButton('Privacy');

  await advanceTime(5000);

  expect(await screen.findByRole('tab', { name: 'Scan' })).toBeSelected();
});
