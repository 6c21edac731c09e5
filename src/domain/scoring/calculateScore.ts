import { analyzeIngredients } from './analyzeIngredients';
import { createNutritionFlag } from './createNutritionFlag';
import { getScoreBand } from './scoreBands';
import type { Flag, ScoreBand, ScoreInput, ScoreResult } from './types';

export const MAX_SCORE = 100;
const MIN_STRONG_CLOGGER_RATING = 4;

function compareFlags(first: Flag, second: Flag): number {
  const lastPosition = Number.MAX_SAFE_INTEGER;
  return (
    second.points - first.points ||
    (first.position ?? lastPosition) - (second.position ?? lastPosition)
  );
}

/** A high score of a mostly unrecognized list is no evidence of safety. */
function getResultBand(
  score: number,
  recognizedCount: number,
  rowCount: number,
): ScoreBand {
  const band = getScoreBand(score);
  const isMostlyUnknown = rowCount === 0 || recognizedCount * 2 < rowCount;
  return band === 'friendly' && isMostlyUnknown ? 'unrated' : band;
}

export function calculateScore(input: ScoreInput): ScoreResult {
  const { rows, flags, helpful } = analyzeIngredients(input);
  const nutritionFlag = createNutritionFlag(input);
  if (nutritionFlag) {
    flags.push(nutritionFlag);
  }
  flags.sort(compareFlags);

  const deduction = flags.reduce((total, flag) => total + flag.points, 0);
  const score = Math.max(0, MAX_SCORE - deduction);
  const recognizedCount = rows.filter(row => row.isRecognized).length;
  return {
    score,
    band: getResultBand(score, recognizedCount, rows.length),
    flags,
    helpful,
    ingredients: rows,
    recognizedCount,
    strongCloggerCount: flags.filter(
      flag => (flag.comedogenicRating ?? 0) >= MIN_STRONG_CLOGGER_RATING,
    ).length,
  };
}
