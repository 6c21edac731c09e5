import { photographSample } from '../support/camera';
import { expect, test } from '../support/fixtures';
import {
  dragHorizontally,
  fillStorage,
  getEntryRow,
  getRecentProduct,
  getSeverityButton,
  openLog,
  selectYesterday,
} from '../support/log';

test('first use', async ({ app, takeScreenshot }) => {
  await openLog(app);
  await takeScreenshot('log-empty');

  await app.pressButton('Add to log');
  await takeScreenshot('log-add-empty');
});

test('day view, calendar and recent products', async ({
  app,
  page,
  takeScreenshot,
}) => {
  await openLog(app, 'log-past-week', 'log-today');
  await takeScreenshot('log-today');

  await selectYesterday(page);
  await app.setConditions({ isOnline: false });
  await takeScreenshot('log-yesterday-offline');

  await app.pressButton('Choose a day');
  await takeScreenshot('log-calendar');

  await app.pressButton('Today');
  await app.pressButton('Add to log');
  await getRecentProduct(page, 'Steel-cut oats').click();
  await takeScreenshot('log-add');
});

test('editing and deleting an entry', async ({ app, page, takeScreenshot }) => {
  await openLog(app, 'log-today');
  await getEntryRow(page, 'Mocha Whey Shake').click();
  await takeScreenshot('log-edit');

  await page.getByRole('textbox', { name: 'Servings' }).fill('12');
  await app.pressButton('Save');
  await takeScreenshot('log-edit-invalid');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await dragHorizontally(page, getEntryRow(page, 'Steel-cut oats'), -140);
  await takeScreenshot('log-swipe');

  await page.mouse.up();
  await expect(app.getButton('Undo')).toBeVisible();
  await takeScreenshot('log-undo');
});

test('Skin Check sheets and a failed save', async ({
  app,
  page,
  takeScreenshot,
}) => {
  await openLog(app, 'log-past-week');
  await page.getByRole('checkbox', { name: 'Cycle day' }).click();
  await takeScreenshot('log-cycle-day');

  await app.pressButton('Save');
  await app.pressButton('More tags');
  await page.getByRole('checkbox', { name: 'Workout' }).click();
  await takeScreenshot('log-tags');

  await app.pressButton('Done');
  await fillStorage(page);
  await getSeverityButton(page, 0).click();
  await page.mouse.wheel(0, 2000);
  await takeScreenshot('log-save-failed');
});

test('unnamed labels', async ({ app, page, takeScreenshot }) => {
  await app.launch('label-product');
  for (const sampleName of ['Skincare label', 'Round bottle, left side']) {
    await photographSample(page, sampleName);
    await app.pressButton('Log it');
    await app.pressButton('Back');
  }
  await app.openTab('Log');
  await takeScreenshot('log-unnamed-labels');

  await app.pressButton('Add to log');
  await page.getByRole('radio', { name: 'Skincare' }).click();
  await takeScreenshot('log-add-unnamed-labels');
});

test('long names, tags and notes', async ({ app, page, takeScreenshot }) => {
  await openLog(app, 'log-long-text');
  await takeScreenshot('log-long-text');

  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 2000);
  await takeScreenshot('log-long-text-scrolled');
});
