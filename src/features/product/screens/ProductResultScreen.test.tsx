import { fireEvent, screen } from '@testing-library/react-native';
import { failWrites } from '../../../../dev/testing/diaryFactories';
import { createCatalogueProduct } from '../../../../dev/testing/factories';
import {
  createErrorResponse,
  createJsonResponse,
} from '../../../../dev/testing/fakeServer';
import {
  renderProductResult,
  selectOption,
  typeText,
} from '../../../../dev/testing/productActions';
import { pressButton } from '../../../../dev/testing/renderApp';

const ALTERNATIVES_ROUTE = 'GET /products/:id/alternatives';

const createCream = (ingredientsText, name = 'Night Cream') => ({
  name,
  category: 'skincare',
  productType: 'moisturiser',
  ingredientsText,
});

describe('result', () => {
  test('shows 5 flags when the product has 6', async () => {
    await renderProductResult({
      catalogue: createCream(
        'Isopropyl Myristate, Myristyl Myristate, Laureth-4, Coconut Oil, Cocoa Butter, Parfum',
      ),
    });

    expect(screen.getByText('5 of 6 flags')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /minus \d+/ })).toHaveLength(
      5,
    );
    expect(screen.queryByText('Fragrance')).not.toBeOnTheScreen();
  });

  test('shows no number for an unrated product', async () => {
    await renderProductResult({
      catalogue: createCream('Aqua, Zorblex, Quuxium'),
    });

    expect(screen.getByText('Not enough to go on')).toBeOnTheScreen();
    expect(screen.getByText('Zorblex, Quuxium')).toBeOnTheScreen();
    expect(screen.queryByText('100')).not.toBeOnTheScreen();
    expect(screen.queryByText('Nothing to flag')).not.toBeOnTheScreen();
  });

  test('shows a helpful active', async () => {
    await renderProductResult({ catalogue: createCream('Aqua, Azelaic Acid') });

    expect(screen.getByText('May help')).toBeOnTheScreen();
    expect(screen.getByText('Azelaic acid')).toBeOnTheScreen();
  });

  test('marks an estimated glycemic load', async () => {
    await renderProductResult({
      catalogue: { glycemicLoad: 22, isGlycemicLoadEstimated: true },
    });

    expect(
      screen.getByRole('button', { name: /^Glycemic load 22, .*estimated/i }),
    ).toBeOnTheScreen();
  });

  test('links to the licence of open data', async () => {
    const { dependencies } = await renderProductResult({
      catalogue: { dataSource: 'open_food_facts' },
    });

    await fireEvent.press(screen.getByText('Open Database License'));

    expect(dependencies.systemLinks.openUrl).toHaveBeenCalledWith(
      'https://opendatacommons.org/licenses/odbl/1-0/',
    );
  });

  test('opens Insights from the personal trigger banner', async () => {
    await renderProductResult({
      scenarios: ['diary'],
      catalogue: { name: 'Kids Milk', ingredientsText: 'Whole milk' },
    });

    await pressButton(/is one of your suspected triggers/);

    expect(screen.getByRole('tab', { name: 'Insights' })).toBeSelected();
  });
});

describe('clear categories', () => {
  test('omits a category that has a flag', async () => {
    await renderProductResult({ catalogue: createCream('Aqua, Coconut Oil') });

    expect(screen.getByText('Irritants')).toBeOnTheScreen();
    expect(screen.queryByText('Comedogenic oils')).not.toBeOnTheScreen();
  });

  test('omits glycemic load without nutrition figures', async () => {
    await renderProductResult({
      catalogue: {
        ingredientsText: 'Lentils',
        glycemicLoad: null,
        sugars_g: null,
      },
    });

    expect(screen.getByText('IGF-1 / dairy')).toBeOnTheScreen();
    expect(screen.queryByText('Glycemic load')).not.toBeOnTheScreen();
  });

  test('are hidden for an unrated product', async () => {
    await renderProductResult({
      catalogue: createCream('Aqua, Zorblex, Quuxium'),
    });

    expect(screen.queryByText('Checked, no concern')).not.toBeOnTheScreen();
  });
});

describe('after logging', () => {
  beforeEach(async () => {
    await renderProductResult({ draft: {} });
    await pressButton('Log it');
    await screen.findByText('Logged for today');
  });

  test('opens the Log from the history row', async () => {
    await pressButton('Last logged today');

    expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
  });

  test.each(['Back', 'Full breakdown', /Change name or category$/])(
    'hides the toast when %s is pressed',
    async buttonName => {
      await pressButton(buttonName);

      expect(screen.queryByText('Logged for today')).not.toBeOnTheScreen();
    },
  );
});

describe('flag sheet', () => {
  test('shows the label name and the points calculation', async () => {
    await renderProductResult({
      catalogue: createCream('Aqua, Cocos Nucifera Oil'),
    });

    await pressButton(/^Coconut oil,/);

    expect(screen.getByText('Cocos Nucifera Oil')).toBeOnTheScreen();
    expect(screen.getByText(/4 × 3 = 12 points. It’s 2nd/)).toBeOnTheScreen();
  });

  test('shows the address of a source that fails to open', async () => {
    const { dependencies } = await renderProductResult({
      catalogue: { ingredientsText: 'Skim milk' },
    });
    dependencies.systemLinks.openUrl.mockRejectedValue(new Error('No browser'));
    await pressButton(/^Skim.*minus/);

    await fireEvent.press(screen.getByRole('link', { name: /^Source:/ }));

    expect(await screen.findByText(/find it at https:/)).toBeOnTheScreen();
  });
});

describe('alternatives', () => {
  const catalogue = createCream('Aqua, Coconut Oil');
  const respondWithGel = () =>
    createJsonResponse({
      results: [createCatalogueProduct(createCream('Aqua', 'Plain Gel'))],
    });

  test('opens a higher-scoring product', async () => {
    await renderProductResult({
      catalogue,
      handlers: { [ALTERNATIVES_ROUTE]: respondWithGel },
    });

    await pressButton(/^Plain Gel,/);

    expect(
      screen.getByRole('heading', { name: 'Plain Gel' }),
    ).toBeOnTheScreen();
  });

  test('retries after a server error', async () => {
    const { server } = await renderProductResult({
      catalogue,
      handlers: {
        [ALTERNATIVES_ROUTE]: () => createErrorResponse(500, 'server_error'),
      },
    });
    await screen.findByText('Try again');
    server.handlers[ALTERNATIVES_ROUTE] = respondWithGel;

    await pressButton(/Try again$/);

    expect(await screen.findByText('Plain Gel')).toBeOnTheScreen();
  });
});

describe('user product', () => {
  const openDetails = () => pressButton(/Change name or category$/);

  test('is renamed without a question when it is logged', async () => {
    const { readProduct } = await renderProductResult({
      draft: {},
      isLogged: true,
    });
    await openDetails();

    await typeText('Name', 'Breakfast Shake');
    await pressButton('Save');

    expect(await screen.findByText('Breakfast Shake')).toBeOnTheScreen();
    expect(readProduct().name).toBe('Breakfast Shake');
  });

  test('corrects the score and past exposures when recategorised', async () => {
    const { readRecipes } = await renderProductResult({
      draft: { category: 'food', ingredients: ['Coconut oil'] },
      isLogged: true,
    });
    await openDetails();

    await selectOption('Skincare');
    await pressButton('Save');

    expect(await screen.findByText('88')).toBeOnTheScreen();
    expect(readRecipes()).toMatchObject([{ category: 'skincare' }]);
  });

  test('keeps the details sheet open when the save fails', async () => {
    const { dependencies } = await renderProductResult({ draft: {} });
    await openDetails();
    await typeText('Name', 'Breakfast Shake');
    failWrites(dependencies.storage);

    await pressButton('Save');

    expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Breakfast Shake');
  });

  test('is kept when deleting its log entries is declined', async () => {
    const { readProduct } = await renderProductResult({
      draft: {},
      isLogged: true,
    });

    await pressButton('Delete product');
    expect(screen.getByText('Delete its log entries first?')).toBeOnTheScreen();
    await pressButton('Keep it');

    expect(readProduct()).toBeDefined();
  });

  test('is deleted together with its log entries', async () => {
    const { readProduct, readStores } = await renderProductResult({
      draft: {},
      isLogged: true,
    });

    await pressButton('Delete product');
    await pressButton('Delete entries and product');

    expect(readProduct()).toBeUndefined();
    expect(readStores().diary.days.getAll()).toMatchObject([{ entries: [] }]);
  });

  test('opens the editor from the prompt on a read label', async () => {
    await renderProductResult({ draft: { source: 'label' } });

    await pressButton(/Check the list$/);

    expect(screen.getByText('Current score')).toBeOnTheScreen();
  });
});
