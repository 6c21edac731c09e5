import { formatCount } from '../../domain/formatCount';
import type { Flag, ScoreResult } from '../../domain/scoring/types';

const MIN_MAJOR_POINTS = 12;

export function getPointsTone(points: number): 'caution' | 'trigger' {
  return points >= MIN_MAJOR_POINTS ? 'trigger' : 'caution';
}

export function formatDeduction(points: number): string {
  return `−${points}`;
}

export function formatOrdinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['st', 'nd', 'rd'][(position % 10) - 1];
  return `${position}${suffix ?? 'th'}`;
}

export function describePointsCalculation(flag: Flag): string {
  const { comedogenicRating, fullPoints, position } = flag;
  const fullPointsText = formatCount(fullPoints, 'point');
  if (position === null) {
    return `${fullPointsText} for the product as a whole, from its nutrition figures.`;
  }
  const weightText =
    comedogenicRating === null
      ? `It carries ${fullPointsText}.`
      : `A rating of ${comedogenicRating} × ${fullPoints / comedogenicRating} = ${fullPointsText}.`;
  const positionText = `It’s ${formatOrdinal(position)} on the list`;
  return flag.isHalved
    ? `${weightText} ${positionText}, so there’s likely less of it and it counts half: ${formatCount(flag.points, 'point')}.`
    : `${weightText} ${positionText}, so it counts in full.`;
}

export function formatRecognizedCount(result: ScoreResult): string {
  const totalText = formatCount(result.ingredients.length, 'ingredient');
  return `${result.recognizedCount} of ${totalText} recognised`;
}
