import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { logProduct } from './support/log';

function readToken(page) {
  return page.evaluate(
    () =>
      JSON.parse(localStorage.getItem('app/session')).data.credentials.token,
  );
}

test('the exported CSV holds a logged product', async ({ app, page }) => {
  await app.launch();
  await logProduct(app, 'Whole milk');
  await app.openTab('Settings');

  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Export log as CSV');

  const download = await downloadPromise;
  expect(readFileSync(await download.path(), 'utf8')).toContain('Whole milk');
});

test('deleting all data offline removes the server user after a restart', async ({
  app,
  page,
  request,
}) => {
  await app.launch();
  await app.openProduct('Apple');
  await app.pressButton('Back');
  const headers = { Authorization: `Bearer ${await readToken(page)}` };
  const getStatus = async () =>
    (await request.get('/api/products/search?q=apple', { headers })).status();
  await app.setConditions({ isOnline: false });
  await app.openTab('Settings');
  await app.pressButton('Delete all my data');
  await app.pressButton('Delete everything');
  expect(await getStatus()).toBe(200);

  await app.restart();

  await expect.poll(getStatus).toBe(401);
});

test('deleting all data clears the search text and recent products', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Apple');
  await app.pressButton('Back');
  await app.openTab('Settings');

  await app.pressButton('Delete all my data');
  await app.pressButton('Delete everything');

  await app.openTab('Search');
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(app.getText('Try a search')).toBeVisible();
});
