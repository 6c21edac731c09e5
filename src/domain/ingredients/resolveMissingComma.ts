import { getFinding, type Vocabulary } from './dictionary';
import type { DictionaryEntry } from './dictionaryTypes';
import { findListedEntryByWords } from './findEntry';
import { createResult, type MatchResult, NO_MATCH } from './matchResult';
import { splitNameWords } from './nameWords';
import { findPhraseLength } from './phraseSet';

/** Entries named after a food that they need not contain: "cheese flavor". */
const NAMED_AFTER_FOOD_KEYS = ['cultures', 'enzymes', 'flavouring', 'rennet'];

interface NamePair {
  first: DictionaryEntry;
  second: DictionaryEntry;
  secondWordCount: number;
}

/** Splits an unlisted name into a flagged name and a second listed name. */
function findNamePair(
  name: string,
  vocabulary: Vocabulary,
): NamePair | undefined {
  const words = splitNameWords(name);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const first = findListedEntryByWords(words.slice(0, wordCount), vocabulary);
    // The qualifier in "honey natural flavor" belongs to the second name.
    const endsWithQualifier =
      wordCount < words.length &&
      findPhraseLength(vocabulary.qualifiers, words, wordCount - 1) > 0;
    if (first && !endsWithQualifier) {
      const secondWords = words.slice(wordCount);
      const second =
        first.flag && findListedEntryByWords(secondWords, vocabulary);
      return second && { first, second, secondWordCount: secondWords.length };
    }
  }
  return undefined;
}

function getFlagCategory({ flag }: DictionaryEntry) {
  return flag && getFinding(flag.finding).category;
}

/**
 * False when `result` stands for the flagged `entry`: with a flag of the same
 * category ("milk whey powder") or as a compound ("whole milk chocolate").
 */
function isFlagHidden(entry: DictionaryEntry, result: MatchResult): boolean {
  const category = getFlagCategory(entry);
  return !result.matches.some(
    match => match.entry.contains || getFlagCategory(match.entry) === category,
  );
}

/**
 * Corrects a `result` that took a flagged name for a modifier of the next name,
 * as "* vinegar" does in "sugar distilled vinegar". Returns both names when the
 * second has a modifier of its own, and NO_MATCH when either reading is likely.
 */
export function resolveMissingComma(
  name: string,
  result: MatchResult,
  vocabulary: Vocabulary,
): MatchResult {
  const pair = findNamePair(name, vocabulary);
  if (!pair || !isFlagHidden(pair.first, result)) {
    return result;
  }
  const { first, second, secondWordCount } = pair;
  if (NAMED_AFTER_FOOD_KEYS.includes(second.key)) {
    return secondWordCount > 1 ? NO_MATCH : result;
  }
  if (secondWordCount > 1) {
    return createResult([first, second], name);
  }
  return second.flag || second.drinkFlag ? result : NO_MATCH;
}
