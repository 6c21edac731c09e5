import { getFinding, getVocabulary } from '../ingredients/dictionary';
import { calculateScore } from '../scoring/calculateScore';
import { getFlagRule } from '../scoring/createIngredientFlag';
import type {
  FlagCategory,
  ProductCategory,
  ScoreInput,
  ScoreResult,
} from '../scoring/types';

/** A flag category or a recognised ingredient that a product exposes users to. */
export interface Factor {
  /**
   * The FlagCategory of a category. An ingredient's key has the prefix `ate:` or
   * `applied:`, because eating coconut oil and applying it are separate factors.
   */
  key: string;
  /** In everyday words. */
  name: string;
  kind: 'category' | 'ate' | 'applied';
  /** Null for an ingredient that has no flag in the dictionary. */
  flagCategory: FlagCategory | null;
}

const CATEGORY_NAMES: Record<FlagCategory, string> = {
  igf1: 'Dairy',
  glycemic: 'Sugary or starchy food',
  comedogenic: 'Pore-clogging skincare',
  hormonal: 'A hormonal ingredient',
  inflammatory: 'Inflammatory food',
  irritant: 'Irritating skincare',
};

// Recipes are immutable, so object identity is a valid cache key.
const factorsByRecipe = new WeakMap<ScoreInput, Factor[]>();

/** Reads the dictionary, as a result omits the flags of shared deductions. */
function findFlagCategory(
  entryKey: string,
  productCategory: ProductCategory,
): FlagCategory | null {
  const entry = getVocabulary(productCategory).entriesByKey.get(entryKey);
  const rule = entry && getFlagRule(entry, productCategory);
  return rule ? getFinding(rule.finding).category : null;
}

/** Lists the categories, then the ingredients in label order, each once. */
export function extractFactors(
  result: ScoreResult,
  productCategory: ProductCategory,
): Factor[] {
  const kind = productCategory === 'skincare' ? 'applied' : 'ate';
  const factors = new Map<string, Factor>();
  for (const { category } of result.flags) {
    factors.set(category, {
      key: category,
      name: CATEGORY_NAMES[category],
      kind: 'category',
      flagCategory: category,
    });
  }
  for (const { matches } of result.ingredients) {
    for (const match of matches) {
      const key = `${kind}:${match.key}`;
      const flagCategory = findFlagCategory(match.key, productCategory);
      factors.set(key, { key, name: match.name, kind, flagCategory });
    }
  }
  return [...factors.values()];
}

export function getRecipeFactors(recipe: ScoreInput): Factor[] {
  const factors =
    factorsByRecipe.get(recipe) ??
    extractFactors(calculateScore(recipe), recipe.category);
  factorsByRecipe.set(recipe, factors);
  return factors;
}
