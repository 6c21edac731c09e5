import { separateBrackets } from '../ingredients/brackets';
import type { AnalyzedIngredient } from '../scoring/types';
import type { Product } from './product';
import { scoreProduct } from './scoreProduct';

export const DEFAULT_LABEL_NAME = 'Scanned label';

const WATER_KEYS = ['water', 'topical-water'];
const PREVIEW_INGREDIENT_COUNT = 3;
const MAX_PREVIEW_LENGTH = 70;

function isWater({ matches }: AnalyzedIngredient): boolean {
  return (
    matches.length > 0 && matches.every(({ key }) => WATER_KEYS.includes(key))
  );
}

/** Skips water, which starts most lists, and the contents of brackets. */
function formatIngredientPreview(product: Product): string {
  const preview = scoreProduct(product)
    .ingredients.filter(ingredient => !isWater(ingredient))
    .slice(0, PREVIEW_INGREDIENT_COUNT)
    .map(({ text }) => separateBrackets(text).outerTexts.join(' ').trim())
    .join(', ');
  return preview.length > MAX_PREVIEW_LENGTH
    ? `${preview.slice(0, MAX_PREVIEW_LENGTH).trimEnd()}…`
    : preview;
}

/**
 * Adds a line with the first ingredients to the `subtitle` of a label that still
 * has the default name, so that a list of such labels can be told apart.
 */
export function appendIngredientPreview(
  subtitle: string,
  product: Product,
): string {
  const preview =
    product.name === DEFAULT_LABEL_NAME && formatIngredientPreview(product);
  return preview ? `${subtitle}\n${preview}` : subtitle;
}
