import { flagCategoryAppearances } from '../../components/scoreAppearance';
import type {
  AnalyzedIngredient,
  Flag,
  ScoreResult,
} from '../../domain/scoring/types';
import type { Tone } from '../../theme/palette';
import { formatDeduction, getPointsTone } from './flagPresentation';

export interface IngredientStatus {
  text: string;
  tone: Tone;
}

function formatFlagKind({ category, comedogenicRating }: Flag): string {
  const { tagLabel } = flagCategoryAppearances[category];
  return comedogenicRating === null
    ? tagLabel
    : `${tagLabel} ${comedogenicRating}/5`;
}

/** Summarizes in one line how `row` of `result` was matched and scored. */
export function getIngredientStatus(
  row: AnalyzedIngredient,
  result: ScoreResult,
): IngredientStatus {
  // A dictionary name is shown only when it differs from the row's own text.
  const formatLine = (name: string | undefined, ...details: string[]) =>
    (name && name.toLowerCase() !== row.text.toLowerCase()
      ? [name, ...details]
      : details
    ).join(' · ');

  const [firstFlag] = row.flags;
  if (firstFlag) {
    const points = row.flags.reduce((total, flag) => total + flag.points, 0);
    const names = row.flags.map(flag => flag.ingredient).join(', ');
    const kinds = row.flags.length === 1 ? [formatFlagKind(firstFlag)] : [];
    return {
      text: formatLine(names, ...kinds, formatDeduction(points)),
      tone: getPointsTone(points),
    };
  }
  if (row.repeatedFlag) {
    const text = formatLine(row.repeatedFlag.ingredient, 'Already counted');
    return { text, tone: 'neutral' };
  }
  if (!row.isRecognized) {
    return { text: 'unknown – not scored', tone: 'neutral' };
  }
  const helpful = result.helpful.find(({ key }) =>
    row.matches.some(match => match.key === key),
  );
  if (helpful) {
    return { text: formatLine(helpful.name, 'May help'), tone: 'friendly' };
  }
  const name = row.matches.length === 1 ? row.matches[0]?.name : undefined;
  return { text: formatLine(name, 'No concern'), tone: 'neutral' };
}
