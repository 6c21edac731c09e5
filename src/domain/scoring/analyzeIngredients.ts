import { getVocabulary } from '../ingredients/dictionary';
import type { DictionaryEntry } from '../ingredients/dictionaryTypes';
import { matchIngredient } from '../ingredients/matchIngredient';
import type { MatchResult } from '../ingredients/matchResult';
import { createIngredientFlag } from './createIngredientFlag';
import type {
  AnalyzedIngredient,
  Flag,
  HelpfulIngredient,
  ProductCategory,
  ScoreInput,
} from './types';

function getDeductionKey({ key, countsAs }: DictionaryEntry): string {
  return countsAs ?? key;
}

/**
 * Returns one flag per deduction key: the one with the most points, and the
 * earliest of equals. Adding a row at the end can thus never raise a score.
 */
function selectFlags(
  results: readonly MatchResult[],
  category: ProductCategory,
): Map<string, Flag> {
  const flagsByDeductionKey = new Map<string, Flag>();
  results.forEach(({ matches }, index) => {
    for (const match of matches) {
      const flag = createIngredientFlag(match, index + 1, category);
      if (!flag) {
        continue;
      }
      const deductionKey = getDeductionKey(match.entry);
      if (flag.points > (flagsByDeductionKey.get(deductionKey)?.points ?? 0)) {
        flagsByDeductionKey.set(deductionKey, flag);
      }
    }
  });
  return flagsByDeductionKey;
}

export function analyzeIngredients({ category, ingredients }: ScoreInput) {
  const vocabulary = getVocabulary(category);
  const results = ingredients.map(text => matchIngredient(text, vocabulary));
  const flagsByDeductionKey = selectFlags(results, category);
  const helpful: HelpfulIngredient[] = [];

  const rows = results.map(({ matches, isRecognized }, index) => {
    const row: AnalyzedIngredient = {
      text: ingredients[index] ?? '',
      position: index + 1,
      isRecognized,
      matches: [],
      flags: [],
    };
    for (const { entry, labelName } of matches) {
      const { key, name, benefit } = entry;
      row.matches.push({ key, name });
      if (benefit && helpful.every(item => item.key !== key)) {
        helpful.push({ key, name, labelName, benefit });
      }
      const flag = flagsByDeductionKey.get(getDeductionKey(entry));
      if (flag?.key === key && flag.position === row.position) {
        row.flags.push(flag);
      } else if (flag && matches.every(match => match.entry.key !== flag.key)) {
        row.matches.push({ key: flag.key, name: flag.ingredient });
      }
    }
    return row;
  });
  return { rows, flags: [...flagsByDeductionKey.values()], helpful };
}
