import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { openStores } from '../../dev/testing/createTestDependencies';
import {
  createCatalogueProduct,
  createProductDraft,
} from '../../dev/testing/factories';

const OVERRIDE = {
  ingredients: ['Oats', 'Honey'],
  editedAt: '2027-01-05T10:00:00.000Z',
};

function viewProduct(products, catalogueProduct) {
  const product = products.convertCatalogueProduct(catalogueProduct);
  products.recordView(product);
  return product;
}

test('keeps the override when the catalogue updates the product', () => {
  const { products } = openStores();
  const catalogueProduct = createCatalogueProduct();
  const { id } = viewProduct(products, catalogueProduct);
  products.updateProduct(id, { override: OVERRIDE });

  viewProduct(products, { ...catalogueProduct, ingredientsText: 'Oats, Salt' });

  expect(products.records.get(id)).toMatchObject({
    ingredients: ['Oats', 'Salt'],
    override: OVERRIDE,
  });
});

test('keeps the override when a stale copy of the product is opened', () => {
  const { products } = openStores();
  const staleProduct = viewProduct(products, createCatalogueProduct());
  products.updateProduct(staleProduct.id, { override: OVERRIDE });

  products.recordView(staleProduct);

  expect(products.records.get(staleProduct.id).override).toEqual(OVERRIDE);
});

test('lists each viewed product once, most recent first', () => {
  const { products } = openStores();
  const [first, second] = [createCatalogueProduct(), createCatalogueProduct()];

  [first, second, first].forEach(product => viewProduct(products, product));

  expect(products.recentIds.getState()).toEqual([first.id, second.id]);
});

test('stores no edit without its upload when the app is killed between writes', () => {
  const storage = createMemoryStorage();
  const writeValue = storage.set;
  storage.set = jest
    .fn()
    .mockImplementationOnce(writeValue)
    .mockImplementation(() => {
      throw new Error('Killed');
    });
  expect(() =>
    openStores(storage).products.createProduct(createProductDraft()),
  ).toThrow('Killed');

  const { records, pendingUploadIds } = openStores(storage).products;
  expect(
    records.getIds().filter(id => !pendingUploadIds.getState().includes(id)),
  ).toEqual([]);
});

test('queues no upload for a scanned label', () => {
  const { products } = openStores();

  products.createProduct(createProductDraft({ source: 'label' }));

  expect(products.pendingUploadIds.getState()).toEqual([]);
});
