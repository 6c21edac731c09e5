import findings from '../../../dictionary/findings.json';
import foodAdditives from '../../../dictionary/food/additives.json';
import foodDairy from '../../../dictionary/food/dairy.json';
import foodOtherTriggers from '../../../dictionary/food/other-triggers.json';
import foodProduce from '../../../dictionary/food/produce.json';
import foodSugars from '../../../dictionary/food/sugars.json';
import foodRules from '../../../dictionary/rules/food.json';
import skincareRules from '../../../dictionary/rules/skincare.json';
import skincareComedogenic from '../../../dictionary/skincare/comedogenic.json';
import skincareFunctional from '../../../dictionary/skincare/functional.json';
import skincareHelpful from '../../../dictionary/skincare/helpful.json';
import skincareHormones from '../../../dictionary/skincare/hormones.json';
import skincareIrritants from '../../../dictionary/skincare/irritants.json';
import sources from '../../../dictionary/sources.json';
import type { FlagSource } from '../scoring/types';
import type { DictionaryEntry, Finding, NameRules } from './dictionaryTypes';

type StoredFinding = Omit<Finding, 'source'> & { source: string };

export const FOOD_ENTRIES: readonly DictionaryEntry[] = [
  ...foodAdditives,
  ...foodDairy,
  ...foodOtherTriggers,
  ...foodProduce,
  ...foodSugars,
];

export const SKINCARE_ENTRIES: readonly DictionaryEntry[] = [
  ...skincareComedogenic,
  ...skincareFunctional,
  ...skincareHelpful,
  ...skincareHormones,
  ...skincareIrritants,
];

export const FOOD_RULES: NameRules = foodRules;
export const SKINCARE_RULES: NameRules = skincareRules;

// JSON imports widen enumerations to string; dictionary.test.ts validates them.
export const FINDINGS = findings as Record<string, StoredFinding>;
export const SOURCES: Record<string, FlagSource> = sources;
