import { expect, test } from './support/fixtures';
import { logProduct } from './support/log';

const API_URL = '**/api/**';

function respondWithError(status, code) {
  return route => route.fulfill({ status, json: { code, detail: code } });
}

const faults = {
  'is stopped': [
    route => route.abort('connectionrefused'),
    'Can’t reach Porelight',
  ],
  'is slow': [() => {}, 'Search is taking too long'],
  'answers 429': [
    respondWithError(429, 'throttled'),
    'That’s a lot of searches',
  ],
  'answers 500': [
    respondWithError(500, 'server_error'),
    'a problem on our side',
  ],
  'answers HTML': [
    route =>
      route.fulfill({ contentType: 'text/html', body: '<html>Log in</html>' }),
    'Can’t reach Porelight',
  ],
};

for (const [faultName, [handleRoute, expectedMessage]] of Object.entries(
  faults,
)) {
  test(`search explains and recovers when the server ${faultName}`, async ({
    app,
    page,
  }) => {
    await app.launch();
    await app.search('apple');
    await expect(page.getByRole('button', { name: /^Apple,/ })).toBeVisible();

    await page.route(API_URL, handleRoute);
    await app.search('latte');
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await page.unroute(API_URL);

    await expect(page.getByRole('button', { name: /^Latte,/ })).toBeVisible({
      timeout: 30_000,
    });
  });
}

test('search signs in again when the server rejects the token', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Apple');
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('app/session'));
    session.data.credentials.token = 'revoked';
    localStorage.setItem('app/session', JSON.stringify(session));
  });
  await app.restart();

  await app.search('latte');

  await expect(page.getByRole('button', { name: /^Latte,/ })).toBeVisible();
});

test('a corrupt stored product leaves the rest of the data usable', async ({
  app,
  page,
}) => {
  await app.launch();
  await logProduct(app, 'Apple');
  await logProduct(app, 'Latte');
  await page.evaluate(() => {
    const [key, text] = Object.entries(localStorage).find(([, value]) =>
      value.includes('"name":"Apple"'),
    );
    localStorage.setItem(key, text.slice(0, 40));
  });
  await app.restart();

  await app.openTab('Log');

  await expect(
    page.getByText('Some saved data couldn’t be opened'),
  ).toBeVisible();
  await expect(app.getText('Latte')).toBeVisible();
});
