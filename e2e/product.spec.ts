import { expect, test } from './support/fixtures';
import {
  dragIngredient,
  getField,
  openAddProduct,
  openRecentProduct,
  pressRow,
} from './support/product';

const getRing = (page, score) =>
  page.getByRole('img', { name: new RegExp(`^Score ${score} out of 100`) });

const waitForOverrideResponse = (page, method) =>
  page.waitForResponse(
    response =>
      response.url().endsWith('/override') &&
      response.request().method() === method,
  );

async function saveWithoutCoconutOil(app) {
  await app.pressButton('Edit ingredients');
  await app.pressButton('Delete Cocos Nucifera Oil');
  await app.pressButton('Save');
}

test('an oil rated 4 and nothing else shows comedogenic −12 and a score of 88', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Coconut oil');
  await expect(getRing(page, 88)).toBeVisible();
  await expect(app.getText('Contains a strong pore-clogger')).toBeVisible();

  await app.pressButton('Full breakdown');

  await expect(
    page.getByRole('heading', { name: /^Comedogenic oils/ }),
  ).toContainText('−12');
  await expect(app.getText('100 − 12 =')).toBeVisible();
  await expect(app.getText('88')).toBeVisible();
});

test('deleting a flagged ingredient raises a score of 70, and the edit survives a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');
  await expect(getRing(page, 70)).toBeVisible();

  await saveWithoutCoconutOil(app);
  await expect(getRing(page, 82)).toBeVisible();

  await app.restart();
  await app.openProduct('Rich Night Cream');
  await expect(getRing(page, 82)).toBeVisible();
  await app.pressButton('Full breakdown');
  await app.pressButton('All ingredients, 17');
  await expect(app.getText('Myristyl Myristate')).toBeVisible();
  await expect(app.getText('Cocos Nucifera Oil')).toHaveCount(0);
});

test('whole milk is a typical recipe that is flagged as dairy', async ({
  app,
}) => {
  await app.launch();
  await app.openProduct('Whole milk');

  await expect(app.getText('Caution')).toBeVisible();
  await expect(app.getText('IGF-1 / dairy')).toBeVisible();
  await expect(app.getText('Typical recipe · Drink').first()).toBeVisible();
});

test('an apple is skin-friendly with no flags', async ({ app, page }) => {
  await app.launch();
  await app.openProduct('Apple');

  await expect(getRing(page, 100)).toBeVisible();
  await expect(app.getText('Nothing to flag')).toBeVisible();
});

test('the score, five flags and the actions fit without scrolling', async ({
  app,
  page,
}) => {
  await app.launch('diary');
  await app.openProduct('Chocolate Protein Shake');
  await expect(page.getByText('one of your suspected triggers')).toBeVisible();
  const flags = page.getByRole('button', { name: /minus \d+ points$/ });

  await expect(flags).toHaveCount(5);
  for (const element of [
    getRing(page, '\\d+'),
    flags.last(),
    app.getButton('Log it'),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});

test('three higher-scoring products of the same type are offered', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');

  await expect(
    page.getByRole('button', { name: /Skincare, Score \d+ .*Skin-friendly$/ }),
  ).toHaveCount(3);
});

test('dragging an ingredient past position 5 halves its points', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');
  await app.pressButton('Edit ingredients');

  await dragIngredient(page, 4, 7);
  await page.mouse.up();

  await expect(app.getText('+6')).toBeVisible();
});

test('reverting restores the catalogue score and deletes the override', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');
  await saveWithoutCoconutOil(app);

  await app.pressButton('Edit ingredients');
  await app.pressButton('Revert to original');
  const deletion = waitForOverrideResponse(page, 'DELETE');
  await app.pressButton('Save');

  expect((await deletion).status()).toBe(204);
  await expect(getRing(page, 70)).toBeVisible();
});

test('an edit saved offline uploads on reconnect', async ({ app, page }) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');
  await app.setConditions({ isOnline: false });
  await saveWithoutCoconutOil(app);
  await expect(getRing(page, 82)).toBeVisible();

  const upload = waitForOverrideResponse(page, 'PUT');
  await app.setConditions({ isOnline: true });

  const { ingredients } = await (await upload).json();
  expect(ingredients).toHaveLength(17);
  expect(ingredients).not.toContain('Cocos Nucifera Oil');
});

test('an added product opens its result and uploads', async ({ app, page }) => {
  await app.launch();
  await openAddProduct(app);
  await getField(page, 'Name').fill('Date Flapjack');
  await getField(page, 'Ingredients').fill('Oats\nAlmonds');
  await getField(page, 'Sugars per 100 g').fill('21,5');

  const upload = waitForOverrideResponse(page, 'PUT');
  await app.pressButton('Save');

  await expect(app.getText('21.5 g of sugars per 100 g')).toBeVisible();
  expect(await (await upload).json()).toMatchObject({
    name: 'Date Flapjack',
    ingredients: ['Oats', 'Almonds'],
  });
});

test('the server accepts a product at every limit', async ({ app, page }) => {
  await app.launch();
  await openAddProduct(app);
  await getField(page, 'Name').fill('n'.repeat(200));
  await getField(page, 'Brand').fill('b'.repeat(200));
  await getField(page, 'Ingredients').fill('Oats, '.repeat(300));

  const upload = waitForOverrideResponse(page, 'PUT');
  await app.pressButton('Save');

  expect((await upload).ok()).toBe(true);
});

test('a deleted product is removed from the phone and the server', async ({
  app,
  page,
}) => {
  await app.launch('label-product');
  await openRecentProduct(app, page, 'Scanned label');
  await app.pressButton('Delete product');

  const deletion = waitForOverrideResponse(page, 'DELETE');
  await app.pressButton('Delete');

  expect((await deletion).status()).toBe(204);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(app.getText('Scanned label')).toHaveCount(0);
});

test('a product opened from the Log names the day and returns there', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Log');
  await app.pressButton('Add to log');
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('Apple');
  await pressRow(page, 'Apple,');
  await expect(app.getText('Goes in your log for today')).toBeVisible();

  await app.pressButton('Log it');

  await expect(app.getButton('Add to log')).toBeVisible();
  await expect(app.getText('Apple')).toBeVisible();
});
