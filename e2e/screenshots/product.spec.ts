import { photographSample, pointCameraAt } from '../support/camera';
import { expect, test } from '../support/fixtures';
import {
  dragIngredient,
  getField,
  openAddProduct,
  openRecentProduct,
  pressRow,
} from '../support/product';

const scrollToCredit = page =>
  page.getByText('Scores are a guide').last().scrollIntoViewIfNeeded();

test('food result', async ({ app, page, takeScreenshot }) => {
  await app.launch('diary');
  await app.openProduct('Chocolate Protein Shake');
  await expect(page.getByText('one of your suspected triggers')).toBeVisible();
  await takeScreenshot('product-result-food');

  await expect(app.getText('Higher-scoring options')).toBeVisible();
  await scrollToCredit(page);
  await takeScreenshot('product-result-alternatives');

  await pressRow(page, 'Skim');
  await takeScreenshot('product-flag-food');

  await app.pressButton('Close');
  await app.pressButton('Full breakdown');
  await takeScreenshot('product-breakdown-food');
});

test('skincare result', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');
  await takeScreenshot('product-result-skincare');

  await pressRow(page, 'Coconut oil');
  await takeScreenshot('product-flag-skincare');

  await app.pressButton('Close');
  await app.pressButton('Full breakdown');
  await takeScreenshot('product-breakdown-skincare');

  await pressRow(page, 'All ingredients');
  await app.getText('Niacinamide').scrollIntoViewIfNeeded();
  await takeScreenshot('product-breakdown-ingredients');
});

test('results without flags', async ({ app, page, takeScreenshot }) => {
  await app.launch('unrated-product');
  await openRecentProduct(app, page, 'Market Stall Balm');
  await takeScreenshot('product-result-unrated');

  await app.pressButton('Full breakdown');
  await takeScreenshot('product-breakdown-unrated');

  await app.launch();
  await app.openProduct('Apple');
  await takeScreenshot('product-result-no-flags');

  await app.pressButton('Log it');
  await takeScreenshot('product-result-logged');
});

test('score of zero', async ({ app, page, takeScreenshot }) => {
  await app.launch('zero-score-product');
  await openRecentProduct(app, page, 'Ultra Nourishing');
  await takeScreenshot('product-result-long-name');

  await app.pressButton('Full breakdown');
  await takeScreenshot('product-breakdown-zero');
});

test('open data offline', async ({ app, page, takeScreenshot }) => {
  await app.launch('open-data-product', 'offline');
  await openRecentProduct(app, page, 'Soft White Rolls');
  await scrollToCredit(page);
  await takeScreenshot('product-result-credit');
});

test('alternatives failure', async ({ app, page, takeScreenshot }) => {
  await page.route('**/alternatives', route => route.fulfill({ status: 500 }));
  await app.launch();
  await app.openProduct('Whole milk');
  await app.getText('Try again').scrollIntoViewIfNeeded();
  await takeScreenshot('product-result-alternatives-failed');
});

test('label result', async ({ app, page, takeScreenshot }) => {
  await app.launch('label-product');
  await openRecentProduct(app, page, 'Scanned label');
  await takeScreenshot('product-result-label');

  await pressRow(page, 'Scanned label');
  await takeScreenshot('product-details');

  await app.pressButton('Close');
  await app.pressButton('Log it');
  await app.pressButton('Delete product');
  await takeScreenshot('product-delete-logged');
});

test('two forms of milk', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await photographSample(page, 'Food label');
  await app.pressButton('Edit ingredients');
  await app.pressButton('Add ingredient');
  await getField(page, 'Ingredient').fill('Skimmed milk');
  await app.pressButton('Add');
  await page.getByText('Already counted').scrollIntoViewIfNeeded();
  await takeScreenshot('product-edit-already-counted');
});

test('editing', async ({ app, page, takeScreenshot }) => {
  await app.launch('label-product');
  await openRecentProduct(app, page, 'Scanned label');
  await app.pressButton('Log it');
  await app.restart();
  await openRecentProduct(app, page, 'Scanned label');
  await app.pressButton('Edit ingredients');
  await takeScreenshot('product-edit');

  await dragIngredient(page, 1, 2);
  await takeScreenshot('product-edit-dragging');
  await page.mouse.up();

  await app.pressButton('Delete Cocos Nucifera Oil');
  await takeScreenshot('product-edit-changed');

  await app.pressButton('Add ingredient');
  await getField(page, 'Ingredient').fill('isop');
  await takeScreenshot('product-edit-suggestions');

  await getField(page, 'Ingredient').fill('Aqua, '.repeat(300));
  await app.pressButton('Add');
  await takeScreenshot('product-edit-limit');

  await app.pressButton('Close');
  await takeScreenshot('product-edit-discard');

  await app.pressButton('Discard');
  await app.pressButton('Save');
  await takeScreenshot('product-edit-logged');
});

test('adding', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await openAddProduct(app);
  await takeScreenshot('product-add');

  await getField(page, 'Sugars per 100 g').fill('140');
  await app.pressButton('Save');
  await takeScreenshot('product-add-errors');

  await getField(page, 'Name').fill('Day Cream');
  await getField(page, 'Ingredients').fill('Aqua, Glycerin, Squalane, Parfum');
  await takeScreenshot('product-add-filled');

  await app.launch();
  await pointCameraAt(page, 'Unknown barcode');
  await expect(app.getButton('Photograph the ingredients')).toBeVisible();
  await takeScreenshot('product-add-barcode');
});
