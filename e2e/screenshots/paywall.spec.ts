import { expect, test } from '../support/fixtures';

const TRIAL_BUTTON = 'Start 3-day free trial';

test('paywall welcome, nothing to restore and cancelled purchase', async ({
  app,
  page,
  takeScreenshot,
}) => {
  await app.launch('fresh-install', 'billing-cancelled');
  await expect(app.getButton(TRIAL_BUTTON)).toBeVisible();
  await takeScreenshot('paywall-welcome');

  await app.pressButton(TRIAL_BUTTON);
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await takeScreenshot('paywall-cancelled');

  await app.pressButton('Restore purchases');
  await expect(page.getByText('No purchase to restore')).toBeVisible();
  await takeScreenshot('paywall-nothing-to-restore');
});

test('paywall purchasing', async ({ app, page, takeScreenshot }) => {
  await app.launch('fresh-install');
  await page.evaluate(() => {
    window.previewDevice.billing.purchase = () => new Promise(() => {});
  });
  await app.pressButton(TRIAL_BUTTON);
  await expect(app.getButton('Waiting for the store…')).toBeVisible();
  await takeScreenshot('paywall-purchasing');
});

test('paywall store unavailable', async ({ app, takeScreenshot }) => {
  await app.launch('fresh-install', 'billing-unavailable');
  await expect(app.getButton('Try again')).toBeVisible();
  await takeScreenshot('paywall-unavailable');
});

test('paywall after expiry', async ({ app, takeScreenshot }) => {
  await app.launch('trial-expired');
  await expect(app.getButton('Subscribe')).toBeVisible();
  await takeScreenshot('paywall-expired');
});

test('paywall loading plans', async ({ app, page, takeScreenshot }) => {
  // A paused clock holds the fake store's response.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(new Date());
  await app.launch('fresh-install');
  await expect(
    page.getByRole('progressbar', { name: 'Loading plans' }),
  ).toBeVisible();
  await takeScreenshot('paywall-loading');
});
