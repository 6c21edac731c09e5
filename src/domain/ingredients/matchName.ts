import type { Vocabulary } from './dictionary';
import type { DictionaryEntry, MatchResult } from './dictionaryTypes';
import { findPatternKey } from './namePatterns';
import { createLookupKey, splitNameWords } from './nameWords';
import { measurePhrase, removePhrases } from './phraseSet';

const CONJUNCTION =
  /\s(?:and\s?\/\s?or|and|or|with|in|plus|et|ou|und|y)\s|&\/or|[&+]/i;
const SYNONYM_SEPARATOR = /[/\\]|\s[-–]\s/;
const MAX_NAME_WORD_COUNT = 14;
const MAX_SEGMENT_WORD_COUNT = 6;

export const NO_MATCH: MatchResult = { matches: [], isRecognized: false };

function lookUp(words: readonly string[], vocabulary: Vocabulary) {
  return vocabulary.entriesByLookupKey.get(createLookupKey(words));
}

function lookUpPattern(words: readonly string[], vocabulary: Vocabulary) {
  const key = findPatternKey(vocabulary.patterns, words);
  return key === undefined ? undefined : vocabulary.entriesByKey.get(key);
}

/** Finds the entry that lists this name, with or without its qualifiers. */
export function findListedEntry(
  name: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  const words = splitNameWords(name);
  return (
    lookUp(words, vocabulary) ??
    lookUp(removePhrases(vocabulary.qualifiers, words), vocabulary)
  );
}

/** Finds the entry of an unlisted name by pattern, or without its form words. */
function findDerivedEntry(words: readonly string[], vocabulary: Vocabulary) {
  const entry = lookUpPattern(words, vocabulary);
  if (entry) {
    return entry;
  }
  const baseWords = removePhrases(vocabulary.forms, words);
  return baseWords.length === words.length
    ? undefined
    : (lookUp(baseWords, vocabulary) ?? lookUpPattern(baseWords, vocabulary));
}

function findLongestName(
  words: readonly string[],
  startIndex: number,
  vocabulary: Vocabulary,
) {
  const maxLength = Math.min(MAX_SEGMENT_WORD_COUNT, words.length - startIndex);
  for (let length = maxLength; length > 0; length--) {
    const entry = lookUp(
      words.slice(startIndex, startIndex + length),
      vocabulary,
    );
    if (entry) {
      return { entry, length };
    }
  }
  return undefined;
}

/**
 * Reads words that consist entirely of listed names: a compound ("cherry
 * tomato") or names whose comma is missing. Returns [] if a word is left over.
 */
function findSequenceEntries(words: readonly string[], vocabulary: Vocabulary) {
  const segments: { entry: DictionaryEntry; length: number }[] = [];
  let index = 0;
  while (index < words.length) {
    const segment = findLongestName(words, index, vocabulary);
    const length =
      segment?.length ?? measurePhrase(vocabulary.forms, words, index);
    if (length === 0) {
      return [];
    }
    if (segment) {
      segments.push(segment);
    }
    index += length;
  }
  // In a food name, one word before another name describes it: a "honey
  // mushroom" holds no honey.
  return segments
    .filter(
      (segment, segmentIndex) =>
        vocabulary.kind === 'skincare' ||
        segment.length > 1 ||
        segmentIndex === segments.length - 1,
    )
    .map(segment => segment.entry);
}

function createResult(
  entries: readonly DictionaryEntry[],
  labelName: string,
): MatchResult {
  return {
    matches: entries.map(entry => ({ entry, labelName })),
    isRecognized: entries.length > 0,
  };
}

/** Merges results; recognized when at least half of them are. */
export function mergeResults(results: readonly MatchResult[]): MatchResult {
  const recognizedCount = results.filter(result => result.isRecognized).length;
  return {
    matches: results.flatMap(result => result.matches),
    isRecognized: recognizedCount > 0 && recognizedCount * 2 >= results.length,
  };
}

/** In "coconut and jojoba oil" the last word belongs to both names. */
function matchCoordinatedNames(names: string[], vocabulary: Vocabulary) {
  const sharedWord = names[names.length - 1]?.trim().split(' ').pop() ?? '';
  return mergeResults(
    names.map((name, index) => {
      const ownResult = matchName(name.trim(), vocabulary);
      const sharedEntry =
        index < names.length - 1 && !ownResult.isRecognized
          ? findListedEntry(`${name} ${sharedWord}`, vocabulary)
          : undefined;
      return sharedEntry ? createResult([sharedEntry], name.trim()) : ownResult;
    }),
  );
}

/** Matches a name without brackets. Every step accounts for the whole name. */
export function matchName(name: string, vocabulary: Vocabulary): MatchResult {
  const allWords = splitNameWords(name);
  const exactEntry = lookUp(allWords, vocabulary);
  if (exactEntry) {
    return createResult([exactEntry], name);
  }
  const words = removePhrases(vocabulary.qualifiers, allWords);
  if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) {
    return NO_MATCH;
  }
  const listedEntry = lookUp(words, vocabulary);
  if (listedEntry) {
    return createResult([listedEntry], name);
  }
  if (CONJUNCTION.test(name)) {
    return matchCoordinatedNames(name.split(CONJUNCTION), vocabulary);
  }
  const derivedEntry = findDerivedEntry(words, vocabulary);
  if (derivedEntry) {
    return createResult([derivedEntry], name);
  }
  if (SYNONYM_SEPARATOR.test(name)) {
    return matchCoordinatedNames(name.split(SYNONYM_SEPARATOR), vocabulary);
  }
  return createResult(findSequenceEntries(words, vocabulary), name);
}
