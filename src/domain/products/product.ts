import { z } from 'zod/v3';

export const productCategorySchema = z.enum(['food', 'drink', 'skincare']);

export const productSchema = z.object({
  id: z.string(),
  source: z.enum(['catalogue', 'label', 'manual']),
  /** The catalogue's source of the data; null for a user's own product. */
  dataSource: z.string().nullable(),
  barcode: z.string().nullable(),
  name: z.string(),
  brand: z.string().nullable(),
  category: productCategorySchema,
  productType: z.string().nullable(),
  /** The original list. Read the effective one with getIngredients. */
  ingredients: z.array(z.string()),
  override: z
    .object({ ingredients: z.array(z.string()), editedAt: z.string() })
    .nullable(),
  glycemicLoad: z.number().finite().nullable(),
  isGlycemicLoadEstimated: z.boolean(),
  sugars_g: z.number().finite().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

/** The score and flags are derived from a product by scoreProduct. */
export type Product = z.infer<typeof productSchema>;

export function getIngredients(product: Product): string[] {
  return product.override?.ingredients ?? product.ingredients;
}

/** True when the user created or edited the product. */
export function hasUserContent(product: Product): boolean {
  return product.source !== 'catalogue' || product.override !== null;
}
