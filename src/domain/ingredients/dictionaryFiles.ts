import findings from '../../../dictionary/findings.json';
import foodAdditives from '../../../dictionary/food/additives.json';
import foodDairy from '../../../dictionary/food/dairy.json';
import foodDairyAlternatives from '../../../dictionary/food/dairy-alternatives.json';
import foodFats from '../../../dictionary/food/fats.json';
import foodGrains from '../../../dictionary/food/grains.json';
import foodNutrients from '../../../dictionary/food/nutrients.json';
import foodOtherTriggers from '../../../dictionary/food/other-triggers.json';
import foodProduce from '../../../dictionary/food/produce.json';
import foodProteins from '../../../dictionary/food/proteins.json';
import foodSeasonings from '../../../dictionary/food/seasonings.json';
import foodSugars from '../../../dictionary/food/sugars.json';
import foodRules from '../../../dictionary/rules/food.json';
import skincareRules from '../../../dictionary/rules/skincare.json';
import skincareBases from '../../../dictionary/skincare/bases.json';
import skincareBotanicals from '../../../dictionary/skincare/botanicals.json';
import skincareComedogenic from '../../../dictionary/skincare/comedogenic.json';
import skincareEmollients from '../../../dictionary/skincare/emollients.json';
import skincareFunctional from '../../../dictionary/skincare/functional.json';
import skincareHelpful from '../../../dictionary/skincare/helpful.json';
import skincareHormones from '../../../dictionary/skincare/hormones.json';
import skincareIrritants from '../../../dictionary/skincare/irritants.json';
import skincarePreservatives from '../../../dictionary/skincare/preservatives.json';
import skincareSurfactants from '../../../dictionary/skincare/surfactants.json';
import skincareTexture from '../../../dictionary/skincare/texture.json';
import sources from '../../../dictionary/sources.json';
import type { FlagSource } from '../scoring/types';
import type { DictionaryEntry, Finding, NameRules } from './dictionaryTypes';

type StoredFinding = Omit<Finding, 'source'> & { source: string };

export const FOOD_ENTRIES: readonly DictionaryEntry[] = [
  ...foodAdditives,
  ...foodDairy,
  ...foodDairyAlternatives,
  ...foodFats,
  ...foodGrains,
  ...foodNutrients,
  ...foodOtherTriggers,
  ...foodProduce,
  ...foodProteins,
  ...foodSeasonings,
  ...foodSugars,
];

export const SKINCARE_ENTRIES: readonly DictionaryEntry[] = [
  ...skincareBases,
  ...skincareBotanicals,
  ...skincareComedogenic,
  ...skincareEmollients,
  ...skincareFunctional,
  ...skincareHelpful,
  ...skincareHormones,
  ...skincareIrritants,
  ...skincarePreservatives,
  ...skincareSurfactants,
  ...skincareTexture,
];

export const FOOD_RULES: NameRules = foodRules;
export const SKINCARE_RULES: NameRules = skincareRules;

// JSON imports widen enumerations to string; dictionary.test.ts validates them.
export const FINDINGS = findings as Record<string, StoredFinding>;
export const SOURCES: Record<string, FlagSource> = sources;
