import type { Vocabulary } from './dictionary';
import type { DictionaryEntry } from './dictionaryTypes';
import { findPatternKey, type PatternIndex } from './namePatterns';
import { createLookupKey, splitNameWords } from './nameWords';
import { removePhrases } from './phraseSet';

const MAX_LISTED_WORD_COUNT = 7;
export const MAX_NAME_WORD_COUNT = 16;

export interface ListedName {
  entry: DictionaryEntry;
  /** Number of words. */
  length: number;
}

function lookUpWords(
  words: readonly string[],
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  return vocabulary.entriesByLookupKey.get(createLookupKey(words));
}

export function lookUpPattern(
  words: readonly string[],
  patterns: PatternIndex,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  const key = findPatternKey(patterns, words);
  return key === undefined ? undefined : vocabulary.entriesByKey.get(key);
}

/** Finds the longest listed name that starts at words[startIndex]. */
export function findLongestName(
  words: readonly string[],
  startIndex: number,
  vocabulary: Vocabulary,
): ListedName | undefined {
  const endIndex = Math.min(words.length, startIndex + MAX_LISTED_WORD_COUNT);
  let longest: ListedName | undefined;
  let lookupKey = '';
  for (let index = startIndex; index < endIndex; index++) {
    lookupKey += words[index];
    const entry = vocabulary.entriesByLookupKey.get(lookupKey);
    if (entry) {
      longest = { entry, length: index - startIndex + 1 };
    }
  }
  return longest;
}

export function findListedEntryByWords(
  words: readonly string[],
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  return (
    lookUpWords(words, vocabulary) ??
    lookUpWords(removePhrases(vocabulary.qualifiers, words), vocabulary)
  );
}

/** Finds the entry that lists this name, with or without its qualifiers. */
export function findListedEntry(
  name: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  return findListedEntryByWords(splitNameWords(name), vocabulary);
}

/** Like findListedEntry for two joined texts, whose words are usually cached. */
export function findJoinedEntry(
  firstText: string,
  secondText: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  const words = splitNameWords(firstText).concat(splitNameWords(secondText));
  return findListedEntryByWords(words, vocabulary);
}

/**
 * Finds the entry of a name that has extra form words. A form word that is
 * part of a listed name stays: "ground cocoa nibs" is tried as "cocoa nibs".
 */
function findBaseEntry(words: readonly string[], vocabulary: Vocabulary) {
  const baseWords = removePhrases(vocabulary.forms, words);
  if (baseWords.length === words.length) {
    return undefined;
  }
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const name = findLongestName(words, startIndex, vocabulary);
    const nameWords = words.slice(startIndex, startIndex + (name?.length ?? 0));
    if (
      name &&
      baseWords.length > 0 &&
      createLookupKey(removePhrases(vocabulary.forms, nameWords)) ===
        createLookupKey(baseWords)
    ) {
      return name.entry;
    }
  }
  return (
    lookUpWords(baseWords, vocabulary) ??
    lookUpPattern(baseWords, vocabulary.patterns, vocabulary)
  );
}

/**
 * Finds the one entry that all the words name. In order: as listed, without
 * qualifiers, by pattern, and without form words.
 */
export function findEntryByWords(
  allWords: readonly string[],
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  const exactEntry = lookUpWords(allWords, vocabulary);
  if (exactEntry || allWords.length > MAX_NAME_WORD_COUNT) {
    return exactEntry;
  }
  const words = removePhrases(vocabulary.qualifiers, allWords);
  return (
    lookUpWords(words, vocabulary) ??
    lookUpPattern(words, vocabulary.patterns, vocabulary) ??
    findBaseEntry(words, vocabulary)
  );
}

export function findEntry(
  name: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  return findEntryByWords(splitNameWords(name), vocabulary);
}
