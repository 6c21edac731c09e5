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

test.describe('with large text', () => {
  test.use({ fontScale: 2 });

  test('the restore message is in view below the purchase button', async ({
    app,
    page,
  }) => {
    await app.launch('fresh-install');
    const button = app.getButton('Start 3-day free trial');
    const message = page.getByText('No purchase to restore');
    await expect(button).toBeVisible();

    await app.pressButton('Restore purchases');

    await expect(message).toBeInViewport({ ratio: 1 });
    const buttonBox = await button.boundingBox();
    const messageBox = await message.boundingBox();
    expect(messageBox.y).toBeGreaterThan(buttonBox.y + buttonBox.height);
  });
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
