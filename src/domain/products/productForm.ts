import { z } from 'zod/v3';
import { countCodePoints } from '../countCodePoints';
import { findIngredientLimitError } from '../ingredients/ingredientLimits';
import { parseIngredientList } from '../ingredients/parseIngredientList';
import { parseDecimal } from '../parseDecimal';
import { findListLimitError } from './ingredientEdits';
import { type Product, productCategorySchema } from './product';

/** The server's limit for a name and for a brand. */
export const MAX_NAME_LENGTH = 200;
const MAX_SUGAR_GRAMS = 100;

/** The server refuses control characters and unpaired surrogates. */
function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

const lineSchema = z
  .string()
  .transform(normalizeLine)
  .refine(
    line => countCodePoints(line) <= MAX_NAME_LENGTH,
    `Keep this to ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** Parses typed or pasted text into one or more ingredients. */
export const ingredientsTextSchema = z.string().transform((text, context) => {
  const textError = findIngredientLimitError(text);
  const ingredients = textError
    ? []
    : parseIngredientList(text).map(normalizeLine).filter(Boolean);
  const error =
    textError ??
    (ingredients.length === 0
      ? 'Enter at least one ingredient.'
      : findListLimitError(ingredients));
  if (error) {
    context.addIssue({ code: 'custom', message: error });
  }
  return ingredients;
});

/** Returns null for an empty or invalid amount. */
export function parseSugars(text: string): number | null {
  const grams = parseDecimal(text);
  return grams !== null && grams <= MAX_SUGAR_GRAMS ? grams : null;
}

const detailsFieldsSchema = z.object({
  name: lineSchema.refine(name => name !== '', 'Give the product a name.'),
  brand: lineSchema,
  category: productCategorySchema,
  sugarsText: z.string(),
});

export type ProductDetailsInput = z.input<typeof detailsFieldsSchema>;
export type ProductDetails = Pick<
  Product,
  'name' | 'brand' | 'category' | 'sugars_g'
>;

function validateSugars(
  { category, sugarsText }: ProductDetailsInput,
  context: z.RefinementCtx,
): void {
  if (
    category !== 'skincare' &&
    sugarsText.trim() !== '' &&
    parseSugars(sugarsText) === null
  ) {
    context.addIssue({
      code: 'custom',
      path: ['sugarsText'],
      message: `Enter a number from 0 to ${MAX_SUGAR_GRAMS}, such as 4.5.`,
    });
  }
}

function convertDetails(fields: ProductDetailsInput): ProductDetails {
  const { name, brand, category, sugarsText } = fields;
  return {
    name,
    brand: brand || null,
    category,
    sugars_g: category === 'skincare' ? null : parseSugars(sugarsText),
  };
}

export const productDetailsSchema = detailsFieldsSchema
  .superRefine(validateSugars)
  .transform(convertDetails);

export const newProductSchema = detailsFieldsSchema
  .extend({ ingredientsText: ingredientsTextSchema })
  .superRefine(validateSugars)
  .transform(fields => ({
    ...convertDetails(fields),
    ingredients: fields.ingredientsText,
  }));

export type NewProductInput = z.input<typeof newProductSchema>;
