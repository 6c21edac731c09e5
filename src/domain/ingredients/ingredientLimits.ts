import { parseIngredientList } from './parseIngredientList';

export const MAX_INGREDIENT_TEXT_LENGTH = 20_000;
export const MAX_INGREDIENT_COUNT = 300;

/** Returns a message for the user when text exceeds a limit, otherwise null. */
export function findIngredientLimitError(text: string): string | null {
  if (text.length > MAX_INGREDIENT_TEXT_LENGTH) {
    const limit = MAX_INGREDIENT_TEXT_LENGTH.toLocaleString('en-GB');
    return `That's over ${limit} characters. Paste just the ingredient list.`;
  }
  const ingredientCount = parseIngredientList(text).length;
  if (ingredientCount > MAX_INGREDIENT_COUNT) {
    return `That's ${ingredientCount} ingredients, and the most is ${MAX_INGREDIENT_COUNT}. Paste one product at a time.`;
  }
  return null;
}
