import { parseIngredientList } from '../../src/domain/ingredients/parseIngredientList';
import type { Stores } from '../../src/store/createStores';
import type { ProductDraft } from '../../src/store/productStore';
import type { Scenario } from './scenario';

function addViewedProduct(
  { products }: Stores,
  fields: Partial<ProductDraft> & Pick<ProductDraft, 'name' | 'category'>,
  ingredientsText: string,
): void {
  products.recordView(
    products.createProduct({
      source: 'manual',
      barcode: null,
      brand: null,
      sugars_g: null,
      ingredients: parseIngredientList(ingredientsText),
      ...fields,
    }),
  );
}

/** Each adds one product to "Recently viewed" on the Search tab. */
export const productScenarios: Record<string, Scenario> = {
  'label-product': ({ stores }) =>
    addViewedProduct(
      stores,
      { source: 'label', name: 'Scanned label', category: 'skincare' },
      'Aqua, Glycerin, Cocos Nucifera Oil, Squalane, Niacinamlde, Marine Glow Complex, Parfum',
    ),
  'unrated-product': ({ stores }) =>
    addViewedProduct(
      stores,
      { name: 'Market Stall Balm', category: 'skincare' },
      'Aqua, Glow Complex, Secret Garden Blend, Hydra-Lock 9',
    ),
  'zero-score-product': ({ stores }) =>
    addViewedProduct(
      stores,
      {
        name: 'Ultra Nourishing Overnight Recovery Butter for Very Dry Skin, Limited Edition',
        brand: 'Ottilie & Fern Botanical Laboratories',
        category: 'skincare',
      },
      'Isopropyl Myristate, Myristyl Myristate, Laureth-4, Cocos Nucifera (Coconut) Oil, Theobroma Cacao (Cocoa) Seed Butter, Isopropyl Palmitate, Isopropyl Isostearate, Ethylhexyl Palmitate, Wheat Germ Oil, Sodium Lauryl Sulfate, Alcohol Denat., Parfum',
    ),
  'open-data-product': ({ stores: { products } }) =>
    products.recordView(
      products.convertCatalogueProduct({
        id: '7b0e5c1e-52f4-4d0b-9d55-0c2f6a1d8e31',
        barcode: null,
        name: 'Soft White Rolls',
        brand: 'Aldermoor',
        category: 'food',
        productType: null,
        ingredientsText: 'Wheat flour, water, yeast, salt, rapeseed oil',
        glycemicLoad: 21.4,
        isGlycemicLoadEstimated: true,
        sugars_g: 3.1,
        dataSource: 'open_food_facts',
      }),
    ),
};
