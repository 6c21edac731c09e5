import { expect, test } from './support/fixtures';

const getResultRows = page => page.getByRole('button', { name: /out of 100/ });

test.beforeEach(({ app }) => app.launch());

test('an exact name is the first result', async ({ app, page }) => {
  await app.search('apple');

  await expect(getResultRows(page).first()).toHaveAccessibleName(
    /^Apple, Typical recipe · Food, Score 100/,
  );
});

test('a typo is corrected', async ({ app, page }) => {
  await app.search('protien sh');

  await expect(app.getText('Showing results for protein sh')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Chocolate Protein Shake,/ }),
  ).toBeVisible();
});

test('a typed barcode finds its product', async ({ app, page }) => {
  await app.search('5012345678900');

  await expect(getResultRows(page)).toHaveAccessibleName(
    /^Chocolate Protein Shake,/,
  );
});

test('scrolling loads more rows', async ({ app, page }) => {
  await app.search('ch');
  await getResultRows(page).first().hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 600);
      return getResultRows(page).count();
    })
    .toBeGreaterThan(25);
});

test('every first-use suggestion has a result', async ({ app, page }) => {
  await app.openTab('Search');
  const suggestions = [
    'Whole milk',
    'Latte',
    'Pizza',
    'Chocolate',
    'Oats',
    'Moisturiser',
    'Sunscreen',
    'Coconut oil',
    'Cleanser',
  ];

  for (const suggestion of suggestions) {
    await app.pressButton(suggestion);
    await expect(getResultRows(page).first()).toBeVisible();
    await app.pressButton('Clear search');
  }
});
