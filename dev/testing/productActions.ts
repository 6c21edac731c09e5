import { fireEvent, screen } from '@testing-library/react-native';
import { createCatalogueProduct, createProductDraft } from './factories';
import { openTab, pressButton, renderApp } from './renderApp';

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const selectOption = name =>
  fireEvent.press(screen.getByRole('radio', { name }));

export function failStorageWrites({ storage }) {
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('Storage is full');
  });
}

/**
 * Renders the app on the Product Result of a stored product. `draft` makes it
 * the user's own product; otherwise `catalogue` holds its fields.
 */
export async function renderProductResult({
  catalogue,
  draft,
  isLogged = false,
  ...options
}) {
  let product;
  const app = await renderApp({
    ...options,
    seed({ products, diary }) {
      product = draft
        ? products.createProduct(createProductDraft(draft))
        : products.convertCatalogueProduct(createCatalogueProduct(catalogue));
      products.recordView(product);
      if (isLogged) {
        diary.addEntry(product, new Date());
      }
    },
  });
  await openTab('Search');
  await pressButton(new RegExp(`^${product.name},`));
  return {
    ...app,
    readProduct: () => app.readStores().products.records.get(product.id),
    readRecipes: () => app.readStores().diary.recipes.getAll(),
  };
}
