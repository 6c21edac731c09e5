import { randomUUID } from 'node:crypto';

export function createCatalogueProduct(overrides = {}) {
  return {
    id: randomUUID(),
    barcode: null,
    name: 'Rolled Oats',
    brand: 'Greenrow',
    category: 'food',
    productType: null,
    ingredientsText: 'Oats',
    glycemicLoad: null,
    isGlycemicLoadEstimated: false,
    sugars_g: null,
    dataSource: 'sample',
    ...overrides,
  };
}

export function createProductDraft(overrides = {}) {
  return {
    source: 'manual',
    barcode: null,
    name: 'Homemade Smoothie',
    brand: null,
    category: 'drink',
    ingredients: ['Banana', 'Whole milk'],
    sugars_g: null,
    ...overrides,
  };
}
