import { expect, test } from '../support/fixtures';

const SEARCH_URL = '**/api/products/search?*';

test('search start, results and recent products', async ({
  app,
  page,
  takeScreenshot,
}) => {
  await app.launch();
  await app.openTab('Search');
  await takeScreenshot('search-first-use');

  await app.search('protien sh');
  await expect(page.getByText('Showing results for')).toBeVisible();
  await takeScreenshot('search-results');

  await app.search('cream');
  await page.getByRole('radio', { name: 'Skincare' }).click();
  await expect(
    page.getByRole('button', { name: /^Rich Night Cream,/ }),
  ).toBeVisible();
  await takeScreenshot('search-skincare');

  await app.search('zyxwv balm');
  await expect(app.getButton('Add product manually')).toBeVisible();
  await takeScreenshot('search-no-match');

  await page.getByRole('radio', { name: 'All' }).click();
  for (const name of ['Apple', 'Whole milk', 'Rich Night Cream']) {
    await app.openProduct(name);
    await app.pressButton('Back');
  }
  await app.pressButton('Clear search');
  await takeScreenshot('search-recent');

  await app.setConditions({ isOnline: false });
  await app.search('milk');
  await takeScreenshot('search-offline');
});

test('search start, scrolled', async ({ app, page, takeScreenshot }) => {
  await app.launch('diary');
  await app.openTab('Search');
  await app.getText('Recently viewed').hover();
  await page.mouse.wheel(0, 200);
  await takeScreenshot('search-recent-scrolled');
});

test('search loading', async ({ app, page, takeScreenshot }) => {
  await page.route(SEARCH_URL, () => {});
  await app.launch();
  await app.search('milk');
  await expect(
    page.getByRole('progressbar', { name: 'Searching' }),
  ).toBeVisible();
  await takeScreenshot('search-loading');
});

test('search server error', async ({ app, page, takeScreenshot }) => {
  await page.route(SEARCH_URL, route => route.fulfill({ status: 500 }));
  await app.launch();
  await app.search('milk');
  await expect(page.getByText('a problem on our side')).toBeVisible();
  await takeScreenshot('search-server-error');
});
