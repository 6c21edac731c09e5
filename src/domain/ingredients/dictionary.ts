import type { FlagSource, ProductCategory } from '../scoring/types';
import {
  FINDINGS,
  FOOD_ENTRIES,
  FOOD_RULES,
  SKINCARE_ENTRIES,
  SKINCARE_RULES,
  SOURCES,
} from './dictionaryFiles';
import type { DictionaryEntry, Finding, NameRules } from './dictionaryTypes';
import { memoize } from './memoize';
import { createPatternIndex, type PatternIndex } from './namePatterns';
import { createLookupKey, splitNameWords } from './nameWords';
import { createPhraseSet, type PhraseSet } from './phraseSet';

/** The indexed entries and name rules of one side of the dictionary. */
export interface Vocabulary {
  kind: 'food' | 'skincare';
  entriesByKey: ReadonlyMap<string, DictionaryEntry>;
  entriesByLookupKey: ReadonlyMap<string, DictionaryEntry>;
  qualifiers: PhraseSet;
  forms: PhraseSet;
  patterns: PatternIndex;
  fallbackPatterns: PatternIndex;
}

export interface Dictionary {
  food: Vocabulary;
  skincare: Vocabulary;
}

let dictionary: Dictionary | undefined;

export function getEntryNames(entry: DictionaryEntry): string[] {
  return [entry.name, ...(entry.aliases ?? [])];
}

function createVocabulary(
  kind: Vocabulary['kind'],
  entries: readonly DictionaryEntry[],
  rules: NameRules,
): Vocabulary {
  const entriesByKey = new Map<string, DictionaryEntry>();
  const entriesByLookupKey = new Map<string, DictionaryEntry>();
  for (const entry of entries) {
    entriesByKey.set(entry.key, entry);
    for (const name of getEntryNames(entry)) {
      entriesByLookupKey.set(createLookupKey(splitNameWords(name)), entry);
    }
  }
  return {
    kind,
    entriesByKey,
    entriesByLookupKey,
    qualifiers: createPhraseSet(rules.qualifiers),
    forms: createPhraseSet(rules.forms),
    patterns: createPatternIndex(rules.patterns, rules.wordSets),
    fallbackPatterns: createPatternIndex(
      rules.fallbackPatterns,
      rules.wordSets,
    ),
  };
}

/**
 * Builds the indexes on the first call. No module-level code reads
 * dictionaryFiles, so Metro's inline requires defer the data files too.
 */
export function getDictionary(): Dictionary {
  dictionary ??= {
    food: createVocabulary('food', FOOD_ENTRIES, FOOD_RULES),
    skincare: createVocabulary('skincare', SKINCARE_ENTRIES, SKINCARE_RULES),
  };
  return dictionary;
}

export function getVocabulary(category: ProductCategory): Vocabulary {
  return getDictionary()[category === 'skincare' ? 'skincare' : 'food'];
}

export const getFinding = memoize((findingKey: string): Finding => {
  const finding = FINDINGS[findingKey];
  const source: FlagSource | undefined = finding && SOURCES[finding.source];
  if (!finding || !source) {
    throw new Error(
      `findingKey must name a finding that has a source; received ${findingKey}`,
    );
  }
  return { ...finding, source };
});
