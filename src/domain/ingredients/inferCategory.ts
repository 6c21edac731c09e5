import type { ProductCategory } from '../scoring/types';
import { removeBracketedText } from './brackets';
import { getDictionary, type Vocabulary } from './dictionary';
import { findListedEntry } from './findEntry';
import { matchIngredient } from './matchIngredient';

/** Dictionary keys of first ingredients that only a drink has. */
const CERTAIN_DRINK_KEYS = ['carbonated-water', 'kombucha', 'soft-drink'];

/** Dictionary keys of first ingredients that a drink may have. */
const DRINK_BASE_KEYS = [
  'alcoholic-drink',
  'almond-milk',
  'cider',
  'coconut-water',
  'coffee',
  'fruit-juice',
  'fruit-juice-concentrate',
  'herbal-tea',
  'milk',
  'oat-milk',
  'plant-based-dairy',
  'rice-milk',
  'skim-milk',
  'soya-milk',
  'tea',
  'water',
];

/** Dictionary keys that mark a watery list as a soup, sauce, cheese or dessert. */
const SOLID_FOOD_KEYS = [
  'beans',
  'beef',
  'black-pepper',
  'butter',
  'cheese',
  'chicken',
  'chickpeas',
  'chilli',
  'cultures',
  'durum-wheat',
  'egg',
  'garlic',
  'gelatine',
  'gluten',
  'lentils',
  'glucono-delta-lactone',
  'modified-starch',
  'mustard',
  'olive',
  'onion',
  'dietary-palm-oil',
  'pasta',
  'pork',
  'potato',
  'rennet',
  'soy-sauce',
  'starch',
  'stock',
  'tomato',
  'vinegar',
  'white-flour',
  'wholemeal-flour',
  'yeast-extract',
];

const JUICE = /^[^(]*\b(?:juice|jus|zumo|jugo|saft)\b/i;

/** A listed name counts twice, since broad patterns match on both sides. */
function calculateMatchScore(
  ingredients: readonly string[],
  vocabulary: Vocabulary,
): number {
  const recognizedRows = ingredients.filter(
    text => matchIngredient(text, vocabulary).isRecognized,
  );
  const listedRows = recognizedRows.filter(text =>
    findListedEntry(removeBracketedText(text), vocabulary),
  );
  return recognizedRows.length + listedRows.length;
}

function isDrink(ingredients: readonly string[], food: Vocabulary): boolean {
  const keys = ingredients.flatMap(text =>
    matchIngredient(text, food).matches.map(match => match.entry.key),
  );
  const [firstKey = ''] = keys;
  if (CERTAIN_DRINK_KEYS.includes(firstKey)) {
    return true;
  }
  const isIceCream = keys.slice(1, 3).includes('cream');
  return (
    (DRINK_BASE_KEYS.includes(firstKey) || JUICE.test(ingredients[0] ?? '')) &&
    !isIceCream &&
    !keys.some(key => SOLID_FOOD_KEYS.includes(key))
  );
}

/** Chooses the side of the dictionary that fits the list better; a tie is food. */
export function inferProductCategory(
  ingredients: readonly string[],
): ProductCategory {
  const { food, skincare } = getDictionary();
  if (
    calculateMatchScore(ingredients, skincare) >
    calculateMatchScore(ingredients, food)
  ) {
    return 'skincare';
  }
  return isDrink(ingredients, food) ? 'drink' : 'food';
}
