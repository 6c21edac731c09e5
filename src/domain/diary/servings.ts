import { z } from 'zod/v3';
import { parseDecimal } from '../parseDecimal';
import { MAX_SERVINGS, MIN_SERVINGS, servingsSchema } from './diary';

const RANGE_MESSAGE = `Enter a number from ${MIN_SERVINGS} to ${MAX_SERVINGS}`;

export const servingsTextSchema = z
  .string()
  .refine(
    text => servingsSchema.safeParse(parseDecimal(text)).success,
    RANGE_MESSAGE,
  )
  .transform(parseDecimal)
  .pipe(servingsSchema);

/** Moves to the next quarter below one serving, and the next half above it. */
export function stepServings(servings: number, direction: 1 | -1): number {
  const isBelowOne = direction > 0 ? servings < 1 : servings <= 1;
  const step = isBelowOne ? 0.25 : 0.5;
  const round = direction > 0 ? Math.floor : Math.ceil;
  const nextServings = (round(servings / step) + direction) * step;
  return Math.min(Math.max(nextServings, MIN_SERVINGS), MAX_SERVINGS);
}

/** A no-break space keeps the number and its unit on one line. */
export function formatServings(servings: number): string {
  return `${servings}\u00A0${servings === 1 ? 'serving' : 'servings'}`;
}
