import type { ProductCategory } from '../scoring/types';
import { getDictionary } from './dictionary';
import { matchIngredient } from './matchIngredient';

export function inferProductCategory(
  ingredients: readonly string[],
): ProductCategory {
  const { food, skincare } = getDictionary();
  const foodRows = ingredients.map(text => matchIngredient(text, food));
  const skincareRows = ingredients.map(text => matchIngredient(text, skincare));
  if (
    skincareRows.filter(row => row.isRecognized).length >
    foodRows.filter(row => row.isRecognized).length
  ) {
    return 'skincare';
  }
  const firstKey = foodRows[0]?.matches[0]?.entry.key;
  return firstKey === 'carbonated-water' ? 'drink' : 'food';
}
