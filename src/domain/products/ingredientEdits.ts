import {
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_TEXT_LENGTH,
} from '../ingredients/ingredientLimits';
import type { Product } from './product';

export function areListsEqual(
  first: readonly string[],
  second: readonly string[],
): boolean {
  return (
    first.length === second.length &&
    first.every((text, index) => text === second[index])
  );
}

/** Returns null when `ingredients` equals the product's original list. */
export function createOverride(
  product: Product,
  ingredients: string[],
  editedAt: Date,
): Product['override'] {
  return areListsEqual(ingredients, product.ingredients)
    ? null
    : { ingredients, editedAt: editedAt.toISOString() };
}

/** Returns a message for the user when the server would refuse the list. */
export function findListLimitError(
  ingredients: readonly string[],
): string | null {
  if (ingredients.length > MAX_INGREDIENT_COUNT) {
    return `That makes ${ingredients.length} ingredients, and the most is ${MAX_INGREDIENT_COUNT}. Remove some first.`;
  }
  if (ingredients.join('').length > MAX_INGREDIENT_TEXT_LENGTH) {
    const limit = MAX_INGREDIENT_TEXT_LENGTH.toLocaleString('en-GB');
    return `That makes the list longer than ${limit} characters. Shorten it first.`;
  }
  return null;
}

/** Like findListLimitError, for the list after `texts` replace row `index`. */
export function findReplacementError(
  ingredients: readonly string[],
  index: number,
  texts: readonly string[],
): string | null {
  const otherRows = ingredients.filter((_, rowIndex) => rowIndex !== index);
  return findListLimitError([...otherRows, ...texts]);
}
