import { expect, test } from './support/fixtures';

test('starting the trial on a fresh install opens Scan and shows the trial in Settings', async ({
  app,
  page,
}) => {
  await app.launch('fresh-install');
  await expect(
    page.getByRole('radio', { name: /^Yearly, Best value/ }),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeVisible();

  await app.pressButton('Start 3-day free trial');

  await expect(
    page.getByRole('tab', { name: 'Scan', selected: true }),
  ).toBeVisible();
  await app.openTab('Settings');
  await expect(app.getText('Trial, ends in 3 days')).toBeVisible();
});

test('an expired trial locks the Log until a purchase is restored', async ({
  app,
}) => {
  await app.launch('trial-expired', 'restorable-purchase');
  await app.openTab('Log');
  await expect(app.getButton('Subscribe')).toBeVisible();

  await app.pressButton('Restore purchases');

  await expect(app.getText('Skin Check')).toBeVisible();
});
