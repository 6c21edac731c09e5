import type { EvidenceGrade, FlagCategory, FlagSource } from '../scoring/types';

export type FlagRule =
  { finding: string; weight: number } | { finding: string; rating: number };

/** One item of a file in dictionary/food or dictionary/skincare. */
export interface DictionaryEntry {
  key: string;
  name: string;
  aliases?: string[];
  description?: string;
  flag?: FlagRule;
  /** Replaces `flag` in a drink. */
  drinkFlag?: FlagRule;
  benefit?: string;
  /** Key of the entry with which this one shares a single deduction. */
  countsAs?: string;
  /** Keys of the entries assumed when the label lists no sub-ingredients. */
  contains?: string[];
  /** Keys of the sub-ingredients that this entry's own points account for. */
  madeFrom?: string[];
  /** True for a class name ("vegetable oil") that its brackets specify. */
  isGeneric?: boolean;
  /** True when a word before the name is a variety ("honey mushroom"). */
  hasVarieties?: boolean;
}

/** What research shows about a group of entries. */
export interface Finding {
  category: FlagCategory;
  reason: string;
  explanation: string;
  evidence: EvidenceGrade;
  source: FlagSource;
}

export interface PatternRule {
  key: string;
  names: string[];
}

/** One file of dictionary/rules. */
export interface NameRules {
  /** Phrases that never change what a name refers to ("organic"). */
  qualifiers: string[];
  /** Phrases that name a form of an ingredient ("powder"). */
  forms: string[];
  wordSets: Record<string, string[]>;
  /** The first rule that matches an unlisted name wins. */
  patterns: PatternRule[];
  /** Broad classes of neutral names, tried when nothing else matches. */
  fallbackPatterns: PatternRule[];
}
