import { openStores } from '../../../dev/testing/createTestDependencies';
import { getIngredients } from '../../domain/products/product';
import { appendLabelPhoto, createLabelProduct } from './saveLabel';

describe('createLabelProduct', () => {
  test('infers the category and uses a default name', () => {
    const product = createLabelProduct(
      openStores(),
      ['Aqua', 'Dimethicone', 'Parfum'],
      { name: ' ' },
    );
    expect(product).toMatchObject({
      source: 'label',
      name: 'Scanned label',
      category: 'skincare',
    });
  });

  test('keeps the details that the user has entered', () => {
    const details = {
      barcode: '5012345678900',
      name: 'Oat Latte',
      brand: 'Greenrow',
      category: 'drink',
    } as const;
    expect(createLabelProduct(openStores(), ['Oats'], details)).toMatchObject(
      details,
    );
  });
});

describe('appendLabelPhoto', () => {
  function createCream() {
    const stores = openStores();
    return {
      stores,
      product: createLabelProduct(stores, ['Aqua', 'Glycerin'], {
        category: 'skincare',
      }),
    };
  }

  test.each([
    [['Glycerin', 'Parfum'], 'Added 1 ingredient.'],
    [['Aqua', 'Glycerin'], 'No new ingredients in that photo.'],
    [
      ['Squalane', 'Parfum'],
      'Added 2 ingredients. The photos didn’t overlap, so check the order.',
    ],
  ])('summarises the addition of %j', (addedIngredients, expectedMessage) => {
    const { stores, product } = createCream();
    expect(appendLabelPhoto(stores, product, addedIngredients)).toBe(
      expectedMessage,
    );
  });

  test('merges into the edited list when the product has an override', () => {
    const { stores, product } = createCream();
    const override = {
      ingredients: ['Aqua', 'Squalane', 'Glycerin'],
      editedAt: product.createdAt,
    };
    const editedProduct = stores.products.updateProduct(product.id, {
      override,
    });

    appendLabelPhoto(stores, editedProduct, ['Glycerin', 'Parfum']);

    expect(getIngredients(stores.products.records.get(product.id)!)).toEqual([
      'Aqua',
      'Squalane',
      'Glycerin',
      'Parfum',
    ]);
  });

  test('updates the recipe of past log entries', () => {
    const { stores, product } = createCream();
    stores.diary.addEntry(product, new Date());

    appendLabelPhoto(stores, product, ['Glycerin', 'Parfum']);

    expect(
      stores.diary.recipes.getAll().map(recipe => recipe.ingredients),
    ).toEqual([['Aqua', 'Glycerin', 'Parfum']]);
  });
});
