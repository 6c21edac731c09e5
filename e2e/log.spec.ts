import { pointCameraAt } from './support/camera';
import { expect, test } from './support/fixtures';
import {
  getEntryRow,
  getEntryRows,
  getRecentProduct,
  getSeverityButton,
  logProduct,
  openLog,
  selectCalendarDay,
  selectYesterday,
  swipeHorizontally,
} from './support/log';

test('"Log it" puts one entry with its time and score in today’s Log', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 2, 3, 13, 25));
  await app.launch();

  await logProduct(app, 'Apple');
  await app.openTab('Log');

  await expect(getEntryRows(page)).toHaveAccessibleName(
    /^Apple, 1:2\d\sPM · 1\sserving, Score 100 out of 100/,
  );
});

test('a swiped entry is gone, and still gone after a restart', async ({
  app,
  page,
}) => {
  await openLog(app, 'log-today');

  await swipeHorizontally(page, getEntryRow(page, 'Steel-cut oats'), -160);
  await expect(app.getText('Deleted Steel-cut oats')).toBeVisible();
  await expect(app.getText('Steel-cut oats')).toHaveCount(0);
  await app.restart();
  await app.openTab('Log');

  await expect(getEntryRow(page, 'Mocha Whey Shake')).toBeVisible();
  await expect(getEntryRow(page, 'Steel-cut oats')).toHaveCount(0);
});

test('offline, Search shows the banner and the Log stays editable', async ({
  app,
  page,
}) => {
  await app.launch('log-past-week', 'offline');
  await app.openTab('Search');
  await expect(app.getText(/^You’re offline/)).toBeVisible();

  await app.openTab('Log');
  await expect(
    app.getText('You’re offline. Your log still works.'),
  ).toBeVisible();
  await app.pressButton('Repeat yesterday');
  await page.getByRole('textbox', { name: 'Note' }).fill('On the plane');
  await app.restart();
  await app.openTab('Log');

  await expect(getEntryRow(page, 'Gentle Foaming Cleanser')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'On the plane',
  );
});

test('a usual day takes ten taps', async ({ app, page }) => {
  await app.launch('log-past-week');
  const foodNames = [
    'Steel-cut oats',
    'Lentil soup',
    'Mocha Whey Shake',
    'Salmon and greens',
  ];
  const stressTag = page.getByRole('checkbox', { name: 'Stress' });
  const controls = [
    page.getByRole('tab', { name: 'Log' }),
    getSeverityButton(page, 2),
    stressTag,
    app.getButton('Repeat yesterday'),
    app.getButton('Add to log'),
    ...foodNames.map(name => getRecentProduct(page, name)),
    app.getButton('Done · 4 added'),
  ];

  for (const control of controls) {
    await control.click();
  }

  await expect(getEntryRows(page)).toHaveCount(6);
  await expect(getSeverityButton(page, 2)).toBeChecked();
  await expect(stressTag).toBeChecked();
});

test('Undo restores a swiped entry', async ({ app, page }) => {
  await openLog(app, 'log-today');
  await swipeHorizontally(page, getEntryRow(page, 'Steel-cut oats'), -160);

  await app.pressButton('Undo');

  await expect(getEntryRow(page, 'Steel-cut oats')).toHaveAccessibleName(
    /8:10\sAM/,
  );
});

test('swiping the week strip moves back a week', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date(2027, 2, 10, 12));
  await openLog(app);

  await swipeHorizontally(
    page,
    page.getByRole('radiogroup', { name: 'Week' }),
    120,
  );

  await expect(page.getByRole('heading', { name: 'Wed 3 Mar' })).toBeVisible();
});

test('dragging the slider saves the severity', async ({ app, page }) => {
  await openLog(app);

  await swipeHorizontally(page, page.getByTestId('severity-slider'), 150);
  await app.restart();
  await app.openTab('Log');

  await expect(getSeverityButton(page, 5)).toBeChecked();
});

test('the reminder scrolls to today’s Skin Check every time', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLog(app, 'log-past-week', 'log-today');

  for (let pressCount = 0; pressCount < 2; pressCount++) {
    await selectYesterday(page);
    await page.evaluate(() => window.previewDevice.reminders.pressReminder());

    await expect(getSeverityButton(page, 2)).toBeChecked();
    await expect(getSeverityButton(page, 2)).toBeInViewport();
  }
});

test('deleting a logged product asks to delete its entries first', async ({
  app,
  page,
}) => {
  await openLog(app, 'log-today');
  await getEntryRow(page, 'Steel-cut oats').click();
  await getEntryRow(page.getByRole('dialog'), 'Steel-cut oats').click();

  await app.pressButton('Delete product');
  await app.pressButton('Delete entries and product');

  await expect(getEntryRows(page)).toHaveCount(2);
  await expect(getEntryRow(page, 'Steel-cut oats')).toHaveCount(0);
});

test('an entry logged at 23:30 in New York stays on 3 March in Paris', async ({
  app,
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  const setTimeZone = timezoneId =>
    session.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone('America/New_York');
  await page.clock.setSystemTime(new Date('2027-03-03T23:30:00-05:00'));
  await app.launch();
  await logProduct(app, 'Apple');

  await setTimeZone('Europe/Paris');
  await app.restart();
  await app.openTab('Log');

  await expect(
    page.getByRole('radio', { name: /^Thursday 4 March, 0 entries/ }),
  ).toBeChecked();
  await selectYesterday(page);
  await expect(getEntryRow(page, 'Apple')).toHaveAccessibleName(/11:3\d\sPM/);
});

const addProductBySource = {
  'recent items': async (app, page) => {
    await getRecentProduct(page, 'Steel-cut oats').click();
    await app.pressButton('Done · 1 added');
  },
  Search: async (app, page) => {
    await app.pressButton('Search');
    await page.getByRole('searchbox').fill('Apple');
    await getEntryRow(page, 'Apple').first().click();
    await app.pressButton('Log it');
  },
  Scan: async (app, page) => {
    await app.pressButton('Scan');
    await pointCameraAt(page, 'Protein shake barcode');
    await app.pressButton('Log it');
  },
};
for (const [source, addProduct] of Object.entries(addProductBySource)) {
  test(`"+" while viewing yesterday saves to yesterday, from ${source}`, async ({
    app,
    page,
  }) => {
    await openLog(app, 'log-today');
    await selectYesterday(page);

    await app.pressButton('Add to log');
    await addProduct(app, page);

    await expect(
      page.getByRole('heading', { name: 'Yesterday' }),
    ).toBeVisible();
    await expect(getEntryRows(page)).toHaveCount(1);
  });
}

test('a new recipe does not rewrite a logged entry', async ({ app, page }) => {
  await openLog(app, 'log-today');
  const row = getEntryRow(page, 'Mocha Whey Shake');
  const originalLabel = await row.getAttribute('aria-label');
  await row.click();
  await getEntryRow(page.getByRole('dialog'), 'Mocha Whey Shake').click();

  await app.pressButton('Edit ingredients');
  await app.pressButton('Delete Skim milk');
  await app.pressButton('Save');
  await app.pressButton('New recipe');
  await expect(app.getButton('Log it')).toBeVisible();
  await app.pressButton('Back');

  await expect(row).toHaveAccessibleName(originalLabel);
  await row.click();
  await expect(
    page.getByText(/^This product’s score has changed/),
  ).toBeVisible();
});

test('1,5 servings is accepted', async ({ app, page }) => {
  await app.launch();
  await app.openProduct('Apple');
  await app.pressButton('Log it');
  await app.pressButton('Edit');

  await page.getByRole('textbox', { name: 'Servings' }).fill('1,5');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openTab('Log');

  await expect(getEntryRow(page, 'Apple')).toHaveAccessibleName(
    /1\.5\sservings/,
  );
});

test('entries on the same date of two years stay apart', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 2, 3, 20));
  await openLog(app, 'log-today');
  await app.pressButton('Choose a day');
  await app.pressButton('Previous year');
  await selectCalendarDay(page, /^Tuesday 3 March/);

  await app.pressButton('Add to log');
  await getRecentProduct(page, 'Steel-cut oats').click();
  await app.pressButton('Done · 1 added');

  const entryRows = getEntryRows(page);
  await expect(page.getByRole('heading', { name: '3 Mar 2026' })).toBeVisible();
  await expect(entryRows).toHaveCount(1);
  await app.openTab('Log');
  await expect(entryRows).toHaveCount(3);
});
