import { getFinding } from '../ingredients/dictionary';
import type { Flag, ScoreInput } from './types';

const HIGH_LOAD = { minimum: 20, points: 20 };
const MODERATE_LOAD = { minimum: 11, points: 10 };
const HIGH_SUGARS = { threshold: 15, points: 10 };

type NutritionFlagFields = Pick<
  Flag,
  'key' | 'ingredient' | 'points' | 'reason' | 'description'
>;

function createFlag(findingKey: string, fields: NutritionFlagFields): Flag {
  return {
    ...getFinding(findingKey),
    ...fields,
    labelName: null,
    fullPoints: fields.points,
    position: null,
    isHalved: false,
    comedogenicRating: null,
  };
}

function createLoadFlag(load: number, isEstimated: boolean): Flag | null {
  if (load < MODERATE_LOAD.minimum) {
    return null;
  }
  const isHigh = load >= HIGH_LOAD.minimum;
  const size = isHigh ? 'large' : 'moderate';
  const definition = 'How much one serving raises blood sugar.';
  return createFlag('glycemic-load', {
    key: 'glycemic-load',
    ingredient: `Glycemic load ${load}`,
    points: isHigh ? HIGH_LOAD.points : MODERATE_LOAD.points,
    reason: isEstimated
      ? `A ${size} sugar rise (estimated)`
      : `A ${size} blood sugar rise`,
    description: isEstimated
      ? `${definition} This figure is estimated from the carbohydrate in a serving and the type of food.`
      : definition,
  });
}

function createSugarsFlag(sugarGrams: number, isDrink: boolean): Flag | null {
  if (sugarGrams <= HIGH_SUGARS.threshold) {
    return null;
  }
  const amount = `${Number(sugarGrams.toFixed(1))} g`;
  const basis = isDrink ? '100 ml' : '100 g';
  return createFlag(isDrink ? 'sweet-drinks' : 'sugary-food', {
    key: 'high-sugars',
    ingredient: 'High in sugars',
    points: HIGH_SUGARS.points,
    reason: `${amount} of sugars per ${basis}`,
    description: `More than ${HIGH_SUGARS.threshold} g of sugars per ${basis}. Sugars are counted when the glycemic load isn't known.`,
  });
}

/** Applies the glycemic load rule, or the sugars rule when the load is null. */
export function createNutritionFlag({
  category,
  glycemicLoad,
  isGlycemicLoadEstimated = false,
  sugars_g,
}: ScoreInput): Flag | null {
  if (category === 'skincare') {
    return null;
  }
  if (typeof glycemicLoad === 'number') {
    return createLoadFlag(Math.round(glycemicLoad), isGlycemicLoadEstimated);
  }
  if (typeof sugars_g === 'number') {
    return createSugarsFlag(sugars_g, category === 'drink');
  }
  return null;
}
