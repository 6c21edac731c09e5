import { z } from 'zod/v3';
import { countCodePoints } from '../countCodePoints';
import { productCategorySchema } from '../products/product';

export const MIN_SERVINGS = 0.25;
export const MAX_SERVINGS = 10;
export const MAX_SEVERITY = 5;
export const MAX_NOTE_LENGTH = 500;

export const servingsSchema = z.number().min(MIN_SERVINGS).max(MAX_SERVINGS);

const logEntrySchema = z.object({
  id: z.string(),
  productId: z.string(),
  recipeId: z.string(),
  kind: z.enum(['ate', 'applied']),
  /** ISO 8601 local date and time with the UTC offset at the time of logging. */
  at: z.string(),
  servings: servingsSchema,
  /** Null when the product was unrated. */
  scoreAtLog: z.number().finite().nullable(),
});

const skinCheckSchema = z.object({
  /** Null until the user sets it; such a day does not count as a Skin Check. */
  severity: z.number().int().min(0).max(MAX_SEVERITY).nullable(),
  note: z.string().refine(note => countCodePoints(note) <= MAX_NOTE_LENGTH),
  tags: z.array(z.string()),
  /** Day 1 is the first day of a period. */
  cycleDay: z.number().int().safe().min(1).nullable(),
});

export const diaryDaySchema = z.object({
  entries: z.array(logEntrySchema),
  skinCheck: skinCheckSchema,
});

/** What a product contained when it was logged. Exposures derive from it. */
export const recipeSchema = z.object({
  category: productCategorySchema,
  ingredients: z.array(z.string()),
  glycemicLoad: z.number().finite().nullable(),
  sugars_g: z.number().finite().nullable(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;
export type SkinCheck = z.infer<typeof skinCheckSchema>;
export type DiaryDay = z.infer<typeof diaryDaySchema>;
export type Recipe = z.infer<typeof recipeSchema>;

export const EMPTY_DAY: DiaryDay = {
  entries: [],
  skinCheck: { severity: null, note: '', tags: [], cycleDay: null },
};
