import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDeferredHandler } from '../../../../dev/testing/createTestServices';
import {
  createCatalogueProduct,
  createProductDraft,
} from '../../../../dev/testing/factories';
import {
  createErrorResponse,
  createJsonResponse,
} from '../../../../dev/testing/fakeServer';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const SEARCH_ROUTE = 'GET /products/search';

function createPage(names, fields = {}) {
  const results = names.map(name => createCatalogueProduct({ name }));
  return createJsonResponse({
    results,
    correctedQuery: null,
    nextOffset: null,
    ...fields,
  });
}

async function renderSearch(handleSearch, options = {}) {
  const app = await renderApp({
    handlers: { [SEARCH_ROUTE]: handleSearch },
    ...options,
  });
  await openTab('Search');
  const getParameters = name =>
    app.server
      .getRequests(SEARCH_ROUTE)
      .map(request => new URL(request.url).searchParams.get(name));
  return { ...app, getParameters };
}

async function typeQuery(text, elapsedMs = 400) {
  await fireEvent.changeText(screen.getByLabelText('Search products'), text);
  await advanceTime(elapsedMs);
}

const findRow = name =>
  screen.findByRole('button', { name: new RegExp(`^${name},`) });
const queryRow = name =>
  screen.queryByRole('button', { name: new RegExp(`^${name},`) });

test('sends no request for one character', async () => {
  const { getParameters } = await renderSearch(() => createPage([]));

  await typeQuery(' o ');

  expect(getParameters('q')).toEqual([]);
});

test('sends one request after typing pauses for 300 ms', async () => {
  const { getParameters } = await renderSearch(() => createPage([]));

  await typeQuery('oa', 299);
  await typeQuery('oat', 299);
  await typeQuery('oats');

  expect(getParameters('q')).toEqual(['oats']);
});

test('searches all categories from an empty filtered result', async () => {
  const { getParameters } = await renderSearch(() => createPage([]));
  await fireEvent.press(screen.getByRole('radio', { name: 'Skincare' }));
  await typeQuery('oats');

  await pressButton('Search all categories');
  await advanceTime(400);

  expect(getParameters('category')).toEqual(['skincare', null]);
});

test('refuses a query over the length limit without a request', async () => {
  const { getParameters } = await renderSearch(() => createPage([]));

  await typeQuery('a'.repeat(201));

  expect(screen.getByText('Search with up to 200 characters.')).toBeVisible();
  expect(getParameters('q')).toEqual([]);
});

test('keeps the previous rows while the next query loads', async () => {
  await renderSearch(
    jest
      .fn(createDeferredHandler().handle)
      .mockReturnValueOnce(createPage(['Oat Milk'])),
  );
  await typeQuery('oat');
  await findRow('Oat Milk');

  await typeQuery('oat m');

  expect(queryRow('Oat Milk')).toBeVisible();
});

test('ignores a late response to an earlier query', async () => {
  const earlierSearch = createDeferredHandler();
  await renderSearch(
    jest
      .fn(() => createPage(['Rice']))
      .mockImplementationOnce(earlierSearch.handle),
  );
  await typeQuery('oat');
  await typeQuery('rice');
  await findRow('Rice');

  earlierSearch.respond(createPage(['Oat Milk']));
  await advanceTime(100);

  expect(queryRow('Oat Milk')).toBeNull();
});

test('sends the selected category', async () => {
  const { getParameters } = await renderSearch(() => createPage([]));

  await fireEvent.press(screen.getByRole('radio', { name: 'Skincare' }));
  await typeQuery('oat');

  expect(getParameters('category')).toEqual(['skincare']);
});

test('shows the corrected query', async () => {
  await renderSearch(() =>
    createPage(['Protein Bar'], { correctedQuery: 'protein' }),
  );

  await typeQuery('protien');

  expect(await screen.findByText('Showing results for protein')).toBeVisible();
});

test('requests nextOffset at the end of the list', async () => {
  await renderSearch(request =>
    request.url.includes('offset=20')
      ? createPage(['Oat Bar'])
      : createPage(['Oat Milk'], { nextOffset: 20 }),
  );
  await typeQuery('oat');

  await fireEvent(await findRow('Oat Milk'), 'endReached');

  expect(await findRow('Oat Bar')).toBeVisible();
});

test("includes the user's own products", async () => {
  await renderSearch(() => createPage(['Oat Milk']), {
    seed: ({ products }) =>
      products.createProduct(createProductDraft({ name: 'Oat Smoothie' })),
  });

  await typeQuery('oat');

  expect(await findRow('Oat Smoothie')).toBeVisible();
});

test('shows the first ingredients of a recently viewed unnamed label', async () => {
  await renderSearch(() => createPage([]), { scenarios: ['label-product'] });

  expect(await findRow('Scanned label')).toHaveAccessibleName(
    /Glycerin, Cocos Nucifera Oil, Squalane/,
  );
});

test("scores a catalogue row with the user's override", async () => {
  const shake = createCatalogueProduct({
    name: 'Shake',
    ingredientsText: 'Skim milk, whey',
  });
  await renderSearch(() => createPage([], { results: [shake] }), {
    seed({ products }) {
      products.recordView(products.convertCatalogueProduct(shake));
      products.updateProduct(shake.id, {
        override: {
          ingredients: ['Water'],
          editedAt: new Date().toISOString(),
        },
      });
    },
  });

  await typeQuery('shake');

  expect(await findRow('Shake')).toHaveAccessibleName(/Score 100 out of 100/);
});

test('opens a result without a second product request', async () => {
  const { server } = await renderSearch(() => createPage(['Oat Milk']));
  await typeQuery('oat');

  await fireEvent.press(await findRow('Oat Milk'));

  expect(
    await screen.findByRole('button', { name: 'Full breakdown' }),
  ).toBeVisible();
  expect([
    ...server.getRequests(SEARCH_ROUTE),
    ...server.getRequests('GET /products'),
  ]).toHaveLength(1);
});

test('fills the name into Add Product when nothing matches', async () => {
  await renderSearch(() => createPage([]));
  await typeQuery('Nan’s flapjack');

  await pressButton('Add product manually');

  expect(await screen.findByDisplayValue('Nan’s flapjack')).toBeVisible();
});

test('finds viewed products while offline', async () => {
  await renderSearch(() => createPage([]), {
    conditions: { isOnline: false },
    seed: ({ products }) =>
      products.recordView(
        products.convertCatalogueProduct(
          createCatalogueProduct({ name: 'Oat Milk' }),
        ),
      ),
  });

  await typeQuery('milk');

  expect(await findRow('Oat Milk')).toBeVisible();
});

test('searches the catalogue on reconnect', async () => {
  const { conditions } = await renderSearch(() => createPage(['Oat Milk']), {
    conditions: { isOnline: false },
  });
  await typeQuery('milk');

  await act(() => conditions.setState({ isOnline: true }));

  expect(await findRow('Oat Milk')).toBeVisible();
});

test('recovers by itself after a server error', async () => {
  await renderSearch(
    jest
      .fn(() => createPage(['Oat Milk']))
      .mockReturnValueOnce(createErrorResponse(500, 'server_error')),
  );
  await typeQuery('oat');
  await screen.findByText(/a problem on our side/);

  await advanceTime(5000);

  expect(await findRow('Oat Milk')).toBeVisible();
});
