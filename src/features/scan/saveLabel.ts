import { formatCount } from '../../domain/formatCount';
import { inferProductCategory } from '../../domain/ingredients/inferCategory';
import { mergeReadings } from '../../domain/labels/mergeReadings';
import { getIngredients, type Product } from '../../domain/products/product';
import { DEFAULT_LABEL_NAME } from '../../domain/products/unnamedLabel';
import type { NewProductParams } from '../../navigation/routes';
import type { Stores } from '../../store/createStores';

export function createLabelProduct(
  stores: Stores,
  ingredients: string[],
  details: NewProductParams,
): Product {
  return stores.products.createProduct({
    source: 'label',
    barcode: details.barcode ?? null,
    name: details.name?.trim() || DEFAULT_LABEL_NAME,
    brand: details.brand?.trim() || null,
    category: details.category ?? inferProductCategory(ingredients),
    ingredients,
    sugars_g: details.sugars_g ?? null,
  });
}

/** Merges a further photo's ingredients into `product`. Returns a message for the user. */
export function appendLabelPhoto(
  stores: Stores,
  product: Product,
  addedIngredients: string[],
): string {
  const previousIngredients = getIngredients(product);
  const { ingredients, hasOverlap } = mergeReadings(
    previousIngredients,
    addedIngredients,
    product.category,
  );
  const mergedProduct = stores.products.updateProduct(
    product.id,
    product.override
      ? { override: { ingredients, editedAt: new Date().toISOString() } }
      : { ingredients },
  );
  // The photo completes the same recipe, so past exposures follow it.
  stores.diary.correctRecipe(product, mergedProduct);

  const addedCount = ingredients.length - previousIngredients.length;
  if (addedCount <= 0) {
    return 'No new ingredients in that photo.';
  }
  const summary = `Added ${formatCount(addedCount, 'ingredient')}.`;
  return hasOverlap
    ? summary
    : `${summary} The photos didn’t overlap, so check the order.`;
}
