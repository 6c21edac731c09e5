import { fireEvent, screen } from '@testing-library/react-native';
import type { CatalogueProduct } from '../../src/api/types';
import type { Recipe } from '../../src/domain/diary/diary';
import type { Product } from '../../src/domain/products/product';
import type { ProductDraft } from '../../src/store/productStore';
import { createCatalogueProduct, createProductDraft } from './factories';
import { openTab, pressButton, renderApp } from './renderApp';

type ProductResultOptions = Parameters<typeof renderApp>[0] & {
  catalogue?: Partial<CatalogueProduct>;
  draft?: Partial<ProductDraft>;
  isLogged?: boolean;
};

interface RenderedProductResult extends Awaited<ReturnType<typeof renderApp>> {
  readProduct(): Product | undefined;
  readRecipes(): Recipe[];
}

export const typeText = (label: string, text: string): Promise<void> =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const selectOption = (name: string): Promise<void> =>
  fireEvent.press(screen.getByRole('radio', { name }));

/**
 * Renders the app on the Product Result of a stored product. `draft` makes it
 * the user's own product; otherwise `catalogue` holds its fields.
 */
export async function renderProductResult({
  catalogue,
  draft,
  isLogged = false,
  ...options
}: ProductResultOptions): Promise<RenderedProductResult> {
  let product: Product;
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
