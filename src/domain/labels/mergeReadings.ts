import { getVocabulary } from '../ingredients/dictionary';
import { MAX_INGREDIENT_COUNT } from '../ingredients/ingredientLimits';
import type { ProductCategory } from '../scoring/types';
import { alignReadings, type IndexPair } from './alignReadings';
import {
  createLabelName,
  isSameName,
  type LabelName,
  selectBetterName,
} from './labelNames';

export interface MergedReading {
  ingredients: string[];
  /** False when the photos share no ingredient, so their order is a guess. */
  hasOverlap: boolean;
}

/** Merges the ingredients of two overlapping photos of one label, in printed order. */
export function mergeReadings(
  existing: string[],
  added: string[],
  category: ProductCategory,
): MergedReading {
  const vocabulary = getVocabulary(category);
  const existingNames = existing.map(text => createLabelName(text, vocabulary));
  const addedNames = added.map(text => createLabelName(text, vocabulary));
  const pairs = alignReadings(existingNames, addedNames, isSameName);

  // The photo with more names before the overlap shows the start of the list.
  const [firstPair] = pairs;
  const isAddedFirst =
    firstPair !== undefined && firstPair.secondIndex > firstPair.firstIndex;
  const names = isAddedFirst
    ? interleaveNames(addedNames, existingNames, pairs.map(swapIndices))
    : interleaveNames(existingNames, addedNames, pairs);

  const uniqueNames = names.filter(
    (name, index) =>
      names.findIndex(({ letters }) => letters === name.letters) === index,
  );
  return {
    ingredients: uniqueNames
      .slice(0, MAX_INGREDIENT_COUNT)
      .map(({ text }) => text),
    hasOverlap: firstPair !== undefined,
  };
}

function swapIndices({ firstIndex, secondIndex }: IndexPair): IndexPair {
  return { firstIndex: secondIndex, secondIndex: firstIndex };
}

/**
 * On a round bottle, `left` holds the start of every line and `right` its end.
 * After a shared name, the rest of its line therefore precedes the next line.
 */
function interleaveNames(
  left: LabelName[],
  right: LabelName[],
  pairs: IndexPair[],
): LabelName[] {
  const leadingNames = [
    ...left.slice(0, pairs[0]?.firstIndex),
    ...right.slice(0, pairs[0]?.secondIndex),
  ];
  const remainingNames = pairs.flatMap(
    ({ firstIndex, secondIndex }, pairIndex) => {
      const nextPair = pairs[pairIndex + 1];
      return [
        selectBetterName(left[firstIndex]!, right[secondIndex]!),
        ...right.slice(secondIndex + 1, nextPair?.secondIndex),
        ...left.slice(firstIndex + 1, nextPair?.firstIndex),
      ];
    },
  );
  return [...leadingNames, ...remainingNames];
}
