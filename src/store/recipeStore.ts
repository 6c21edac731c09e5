import { type Recipe, recipeSchema } from '../domain/diary/diary';
import {
  getIngredients,
  hasUserContent,
  type Product,
} from '../domain/products/product';
import { createRecordStore, type RecordStore } from './recordStore';
import type { VersionedStorage } from './versionedStorage';

/** Keyed by `<productId>:<sequence number>`. */
export interface RecipeStore extends RecordStore<Recipe> {
  getProductRecipeIds(productId: string): string[];
  /** Returns the id of the current recipe of `product`, saving it if new. */
  saveCurrentRecipe(product: Product): string;
  /** Overwrites the recipes that equal `previousProduct`'s; returns their ids. */
  replaceRecipe(previousProduct: Product, nextProduct: Product): string[];
}

function createRecipe(product: Product): Recipe {
  const { category, glycemicLoad, sugars_g } = product;
  return {
    category,
    ingredients: getIngredients(product),
    glycemicLoad,
    sugars_g,
  };
}

export function createRecipeStore(storage: VersionedStorage): RecipeStore {
  const records = createRecordStore(storage, 'recipe', recipeSchema);

  function getProductRecipeIds(productId: string): string[] {
    const recipeIds: string[] = [];
    while (records.get(`${productId}:${recipeIds.length}`)) {
      recipeIds.push(`${productId}:${recipeIds.length}`);
    }
    return recipeIds;
  }

  function findMatchingRecipeIds(product: Product): string[] {
    const recipeText = JSON.stringify(createRecipe(product));
    return getProductRecipeIds(product.id).filter(
      id => JSON.stringify(records.get(id)) === recipeText,
    );
  }

  function appendRecipe(product: Product): string {
    const recipeId = `${product.id}:${getProductRecipeIds(product.id).length}`;
    records.save(recipeId, createRecipe(product));
    return recipeId;
  }

  return {
    ...records,
    getProductRecipeIds,
    saveCurrentRecipe: product =>
      findMatchingRecipeIds(product)[0] ?? appendRecipe(product),
    replaceRecipe(previousProduct, nextProduct) {
      const matchingIds = findMatchingRecipeIds(previousProduct);
      // After a catalogue update, no logged recipe equals the unedited product.
      const recipeIds =
        matchingIds.length === 0 && !hasUserContent(previousProduct)
          ? getProductRecipeIds(previousProduct.id).slice(-1)
          : matchingIds;
      recipeIds.forEach(id => records.save(id, createRecipe(nextProduct)));
      return recipeIds;
    },
  };
}
