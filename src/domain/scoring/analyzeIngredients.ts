import { getVocabulary } from '../ingredients/dictionary';
import { matchIngredient } from '../ingredients/matchIngredient';
import { createIngredientFlag } from './createIngredientFlag';
import type {
  AnalyzedIngredient,
  Flag,
  HelpfulIngredient,
  ScoreInput,
} from './types';

interface IngredientAnalysis {
  rows: AnalyzedIngredient[];
  /** In label order. */
  flags: Flag[];
  helpful: HelpfulIngredient[];
}

/** Each dictionary key is reported once, at its earliest position. */
export function analyzeIngredients({
  category,
  ingredients,
}: ScoreInput): IngredientAnalysis {
  const vocabulary = getVocabulary(category);
  const flagsByDeductionKey = new Map<string, Flag>();
  const helpful: HelpfulIngredient[] = [];

  const rows = ingredients.map((text, index) => {
    const { matches, isRecognized } = matchIngredient(text, vocabulary);
    const row: AnalyzedIngredient = {
      text,
      position: index + 1,
      isRecognized,
      matches: [],
      flags: [],
      repeatedFlag: null,
    };
    matches.forEach(match => {
      const { key, name, benefit, countsAs = key } = match.entry;
      row.matches.push({ key, name });
      const earlierFlag = flagsByDeductionKey.get(countsAs);
      if (earlierFlag) {
        row.repeatedFlag ??= earlierFlag;
        return;
      }
      const flag = createIngredientFlag(match, row.position, category);
      if (flag) {
        flagsByDeductionKey.set(countsAs, flag);
        row.flags.push(flag);
      }
      if (benefit && helpful.every(item => item.key !== key)) {
        helpful.push({ key, name, labelName: match.labelName, benefit });
      }
    });
    return row;
  });
  return { rows, flags: [...flagsByDeductionKey.values()], helpful };
}
