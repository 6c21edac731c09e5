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

interface RowFlag {
  row: AnalyzedIngredient;
  /** Flags with the same key share one deduction. */
  deductionKey: string;
  flag: Flag;
}

/**
 * Returns one flag per deduction key: the one with the most points, and the
 * earliest of equals. Appending a row can thus never raise a score.
 */
function selectFlags(rowFlags: readonly RowFlag[]): Map<string, Flag> {
  const flagsByDeductionKey = new Map<string, Flag>();
  for (const { deductionKey, flag } of rowFlags) {
    if (flag.points > (flagsByDeductionKey.get(deductionKey)?.points ?? 0)) {
      flagsByDeductionKey.set(deductionKey, flag);
    }
  }
  return flagsByDeductionKey;
}

/** Adds each deducted flag to its row, and its entry to the rows that share it. */
function assignFlags(rowFlags: readonly RowFlag[]): Flag[] {
  const flagsByDeductionKey = selectFlags(rowFlags);
  const deductedFlags: Flag[] = [];
  for (const { row, deductionKey, flag } of rowFlags) {
    const deductedFlag = flagsByDeductionKey.get(deductionKey) ?? flag;
    const { key, ingredient } = deductedFlag;
    if (deductedFlag === flag) {
      row.flags.push(flag);
      deductedFlags.push(flag);
    } else if (row.matches.every(match => match.key !== key)) {
      row.matches.push({ key, name: ingredient });
    }
  }
  return deductedFlags;
}

export function analyzeIngredients({
  category,
  ingredients,
}: ScoreInput): IngredientAnalysis {
  const vocabulary = getVocabulary(category);
  const rowFlags: RowFlag[] = [];
  const helpful: HelpfulIngredient[] = [];

  const rows = ingredients.map((text, index) => {
    const { matches, isRecognized } = matchIngredient(text, vocabulary);
    const row: AnalyzedIngredient = {
      text,
      position: index + 1,
      isRecognized,
      matches: [],
      flags: [],
    };
    matches.forEach(match => {
      const { key, name, benefit, countsAs = key } = match.entry;
      row.matches.push({ key, name });
      const flag = createIngredientFlag(match, row.position, category);
      if (flag) {
        rowFlags.push({ row, deductionKey: countsAs, flag });
      }
      if (benefit && helpful.every(item => item.key !== key)) {
        helpful.push({ key, name, labelName: match.labelName, benefit });
      }
    });
    return row;
  });
  return { rows, flags: assignFlags(rowFlags), helpful };
}
