import {
  BARCODE_ROUTE,
  choosePhoto,
  LABEL_ROUTE,
  photographSample,
  pointCameraAt,
} from './support/camera';
import { expect, test } from './support/fixtures';

const SCORE_LABEL = /^Score (100|\d\d?) out of 100/;
// Several times the dwell after which a centred barcode is looked up.
const FRAMING_DURATION_MS = 2000;

function recordLookups(page) {
  const urls = [];
  page.on(
    'request',
    request => BARCODE_ROUTE.test(request.url()) && urls.push(request.url()),
  );
  return urls;
}

function readStoredIngredients(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('app/product:'))
      .map(key => JSON.parse(localStorage[key]).data.ingredients),
  );
}

test('a catalogue barcode opens its name, score and at most five flags', async ({
  app,
  page,
}) => {
  await app.launch();
  await pointCameraAt(page, 'Protein shake barcode');

  await expect(app.getText('Chocolate Protein Shake')).toBeVisible();
  await expect(page.getByLabel(SCORE_LABEL).first()).toBeVisible();
  const flagCount = await page.getByText(/^−\d+$/).count();
  expect(flagCount).toBeGreaterThan(0);
  expect(flagCount).toBeLessThanOrEqual(5);
});

test('a photo of a blank surface offers manual entry', async ({
  app,
  page,
}) => {
  await app.launch();
  await photographSample(page, 'Blank surface');

  await expect(app.getText("Couldn't read the label.")).toBeVisible();
  await expect(app.getText('Retake closer or type ingredients')).toBeVisible();
  await app.pressButton('Type ingredients');
  await expect(app.getText('Add product')).toBeVisible();
});

test('a denied camera shows the explanation and Open Settings', async ({
  app,
  page,
}) => {
  await app.launch('camera-denied');

  await expect(page.getByText('Porelight needs the camera')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await expect(app.getButton('Choose a photo')).toBeVisible();
});

test('a barcode that stays in view is looked up once', async ({
  app,
  page,
}) => {
  const lookups = recordLookups(page);
  await app.launch();
  await pointCameraAt(page, 'Night cream barcode');
  await expect(app.getText('Rich Night Cream')).toBeVisible();

  await app.pressButton('Back');

  await expect(app.getText('Barcode in view')).toBeVisible();
  expect(lookups).toHaveLength(1);
});

test('a barcode beside the ingredients does not interrupt a label photo', async ({
  app,
  page,
}) => {
  const lookups = recordLookups(page);
  await app.launch();
  await pointCameraAt(page, 'Label beside a barcode');
  await expect(app.getText('Barcode in view')).toBeVisible();
  await page.waitForTimeout(FRAMING_DURATION_MS);

  await app.pressButton('Take photo');

  await expect(app.getText('Scanned label')).toBeVisible();
  expect(lookups).toEqual([]);
});

test('a barcode beside the ingredients is looked up on request', async ({
  app,
  page,
}) => {
  await app.launch();
  await pointCameraAt(page, 'Label beside a barcode');

  await app.pressButton('Look it up');

  await expect(app.getText('Barcode 2000000009995')).toBeVisible();
});

test('a label photo opens a scored product', async ({ app, page }) => {
  await app.launch();
  await photographSample(page, 'Food label');

  await expect(app.getText('Scanned label')).toBeVisible();
  await expect(page.getByLabel(SCORE_LABEL).first()).toBeVisible();
  const [ingredients] = await readStoredIngredients(page);
  // The reader takes a known name's spacing from the dictionary.
  expect(ingredients.join(', ')).toMatch(
    /^whole ?grain oats, sugar, whole milk powder, cocoa butter, glucose syrup, almonds, sunflower oil, salt$/i,
  );
});

test('a file from the gallery is read', async ({ app, page, context }) => {
  const labelPage = await context.newPage();
  await labelPage.setContent(
    '<p style="font: 28px sans-serif">Ingredients: Aqua, Glycerin, Dimethicone, Parfum.</p>',
  );
  const buffer = await labelPage.screenshot();
  await labelPage.close();
  await app.launch('camera-denied');

  await choosePhoto(page, { name: 'label.png', mimeType: 'image/png', buffer });

  await expect(app.getText('Scanned label')).toBeVisible();
  expect(await readStoredIngredients(page)).toEqual([
    ['Aqua', 'Glycerin', 'Dimethicone', 'Parfum'],
  ]);
});

for (const [sampleName, expectedTitle] of [
  ['Blurred label', 'That photo is blurred'],
  ['Dark label', 'That photo is too dark'],
]) {
  test(`a ${sampleName.toLowerCase()} offers a retake`, async ({
    app,
    page,
  }) => {
    await app.launch();
    await photographSample(page, sampleName);

    await expect(app.getText(expectedTitle)).toBeVisible();
    await app.pressButton('Retake');
    await expect(app.getText('Point at the ingredients')).toBeVisible();
  });
}

test('an unknown barcode is kept with its label and opens that product next time', async ({
  app,
  page,
}) => {
  await app.launch();
  await pointCameraAt(page, 'Unknown barcode');
  await expect(app.getText('Barcode 2000000009995')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Market Day Cream');

  await app.pressButton('Photograph the ingredients');
  await photographSample(page, 'Label beside a barcode');
  await expect(app.getText('Market Day Cream')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Point at a barcode or label')).toBeVisible();

  await app.restart();
  await pointCameraAt(page, 'Unknown barcode');
  await expect(app.getText('Market Day Cream')).toBeVisible();
});

test('a failed upload is retried without a retake', async ({ app, page }) => {
  await page.route(LABEL_ROUTE, route => route.abort(), { times: 1 });
  await app.launch();
  await photographSample(page, 'Skincare label');
  await expect(app.getText('No connection')).toBeVisible();
  await pointCameraAt(page, 'Blank surface');

  await app.pressButton('Try again');

  await expect(app.getText('Scanned label')).toBeVisible();
});

test('a second photo of a round bottle is merged in printed order', async ({
  app,
  page,
}) => {
  await app.launch();
  await photographSample(page, 'Round bottle, left side');
  await app.pressButton('Add another photo');
  await expect(app.getText('Turn the pack a little')).toBeVisible();

  await photographSample(page, 'Round bottle, right side');

  await expect(app.getText('Added 3 ingredients.')).toBeVisible();
  const [ingredients] = await readStoredIngredients(page);
  expect(ingredients.join(', ')).toBe(
    'Aqua, Glycerin, Isopropyl Myristate, Dimethicone, Niacinamide, Panthenol, Allantoin, Xanthan Gum, Parfum, Phenoxyethanol',
  );
});

test('a scan that starts in the Log returns to the Log', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Log');
  await app.pressButton('Add to log');
  await app.pressButton('Scan');
  await pointCameraAt(page, 'Night cream barcode');
  await expect(app.getText('Rich Night Cream')).toBeVisible();

  await app.pressButton('Back');

  await expect(
    page.getByRole('tab', { name: 'Log', selected: true }),
  ).toBeVisible();
});
