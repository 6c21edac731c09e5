/** JSON Lines filter: one product per input line, one result per output line. */
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { parseIngredientList } from '../src/domain/ingredients/parseIngredientList';
import { calculateScore } from '../src/domain/scoring/calculateScore';

const productSchema = z.object({
  category: z.enum(['food', 'drink', 'skincare']),
  ingredientsText: z.string(),
  glycemicLoad: z.number().nullish(),
  sugars_g: z.number().nullish(),
});

function scoreLine(line: string): string {
  const { ingredientsText, ...product } = productSchema.parse(JSON.parse(line));
  const ingredients = parseIngredientList(ingredientsText);
  const { score, band, flags, recognizedCount } = calculateScore({
    ...product,
    ingredients,
  });
  return JSON.stringify({ score, band, ingredients, flags, recognizedCount });
}

function describeError(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
}

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', line => {
  lineNumber++;
  if (line.trim() === '') {
    return;
  }
  try {
    console.log(scoreLine(line));
  } catch (error) {
    console.error(`Line ${lineNumber}: ${describeError(error)}`);
    process.exitCode = 1;
  }
});
