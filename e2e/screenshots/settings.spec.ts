import { expect, test } from '../support/fixtures';

test('settings and its pages', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await app.openTab('Settings');
  await page.getByRole('switch').click();
  await expect(page.getByLabel('Reminder time')).toBeVisible();
  await takeScreenshot('settings');

  await app.pressButton('Delete all my data');
  await takeScreenshot('settings-delete');
  await app.pressButton('Cancel');

  for (const [title, name] of [
    ['Privacy', 'settings-privacy'],
    ['How scores work', 'settings-scores'],
    ['Data credits', 'settings-credits'],
  ]) {
    await app.pressButton(title);
    await takeScreenshot(name);
    await app.pressButton('Back');
  }
});

test('end of How scores work', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton('How scores work');
  await page.getByText('A score is a guide').scrollIntoViewIfNeeded();
  await takeScreenshot('settings-scores-end');
});

test('settings after expiry, with notifications denied', async ({
  app,
  page,
  takeScreenshot,
}) => {
  await app.launch('trial-expired', 'notifications-denied');
  await app.openTab('Settings');
  await page.getByRole('switch').click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await takeScreenshot('settings-expired-denied');
});
