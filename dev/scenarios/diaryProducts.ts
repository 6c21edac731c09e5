import { parseIngredientList } from '../../src/domain/ingredients/parseIngredientList';
import type { ProductCategory } from '../../src/domain/scoring/types';
import type { ProductDraft } from '../../src/store/productStore';

function createDraft(
  name: string,
  brand: string | null,
  category: ProductCategory,
  ingredientsText: string,
  sugars_g: number | null = null,
): ProductDraft {
  const ingredients = parseIngredientList(ingredientsText);
  return {
    source: 'manual',
    barcode: null,
    name,
    brand,
    category,
    ingredients,
    sugars_g,
  };
}

/** Fictional products, named differently from those of the dev catalogue. */
export const diaryDrafts = {
  oats: createDraft('Steel-cut oats', 'Greenrow', 'food', 'Oats'),
  eggs: createDraft(
    'Eggs on rye',
    null,
    'food',
    'Eggs, rye flour, olive oil, salt',
  ),
  flakes: createDraft(
    'Frosted Corn Crunch',
    'Northfield',
    'food',
    'Corn, sugar, barley malt extract, salt',
    37,
  ),
  soup: createDraft(
    'Lentil soup',
    null,
    'food',
    'Water, lentils, carrots, onion, olive oil, salt',
  ),
  salad: createDraft(
    'Chickpea salad',
    null,
    'food',
    'Chickpeas, tomatoes, cucumber, lemon juice, olive oil',
  ),
  salmon: createDraft(
    'Salmon and greens',
    null,
    'food',
    'Salmon, broccoli, spinach, olive oil',
  ),
  noodles: createDraft(
    'Tofu noodles',
    null,
    'food',
    'Wheat flour, tofu, cabbage, soy sauce, ginger',
  ),
  pizza: createDraft(
    'Four Cheese Pizza',
    'Aldermoor',
    'food',
    'Wheat flour, mozzarella, tomatoes, cheddar, yeast, salt',
  ),
  shake: createDraft(
    'Mocha Whey Shake',
    'Northfield',
    'drink',
    'Skim milk, whey protein concentrate, sugar, cocoa, glucose syrup, coffee',
  ),
  latte: createDraft(
    'Caramel latte',
    null,
    'drink',
    'Whole milk, coffee, sugar, golden syrup',
  ),
  iceCream: createDraft(
    'Vanilla Bean Ice Cream',
    'Aldermoor',
    'food',
    'Cream, sugar, egg yolk, vanilla extract',
    21,
  ),
  cola: createDraft(
    'Cherry Cola',
    "Fennick's",
    'drink',
    'Carbonated water, sugar, caramel colour, phosphoric acid, caffeine',
  ),
  chocolate: createDraft(
    'Dark Chocolate 70%',
    'Aldermoor',
    'food',
    'Cocoa mass, sugar, cocoa butter, soya lecithin',
    29,
  ),
  cleanser: createDraft(
    'Gentle Foaming Cleanser',
    'Maren',
    'skincare',
    'Aqua, Glycerin, Coco-Glucoside, Panthenol, Phenoxyethanol, Parfum',
  ),
  moisturiser: createDraft(
    'Water Gel Moisturiser',
    'Solvei',
    'skincare',
    'Aqua, Glycerin, Dimethicone, Niacinamide, Carbomer, Phenoxyethanol',
  ),
  balm: createDraft(
    'Coconut Sleep Balm',
    'Ottilie & Fern',
    'skincare',
    'Cocos Nucifera Oil, Glycerin, Tocopherol',
  ),
};

export type DiaryProductName = keyof typeof diaryDrafts;
