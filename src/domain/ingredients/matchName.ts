import type { Vocabulary } from './dictionary';
import {
  findEntryByWords,
  findJoinedEntry,
  findLongestName,
  lookUpPattern,
  MAX_NAME_WORD_COUNT,
  type ListedName,
} from './findEntry';
import { findVariety } from './findVariety';
import {
  createResult,
  type MatchResult,
  mergeResults,
  NO_MATCH,
} from './matchResult';
import { splitNameWords } from './nameWords';
import { findPhraseLength, removePhrases } from './phraseSet';
import { resolveMissingComma } from './resolveMissingComma';

const CONJUNCTION =
  /\s(?:and ?\/ ?or|and|or|with|in|plus|containing|contains|including|et ?\/ ?ou|et|ou|und|y)\s|&\/or|[&+]/i;
const SYNONYM_SEPARATOR = /[/\\]|\s-\s/;
/** A purpose, origin or footnote digit after a name: "pectin as a thickener". */
const TRAILING_NOTE =
  /\s(?:added )?(?:to|as|for|(?:derived |made |not )?from)\s.*|(?<=[a-z]{4})\d$/i;
/** "Oils of coconut and olive" names coconut and olive oil. */
const INVERTED_NAME = /^(?:essential )?(oil|extract)s? of (.+)/i;
/** A name followed by its origin or variety: "milk from oats", "flours: rice". */
const MODIFIED_NAME = /^([^:]+?)(?: (?:derived |made )?from |: ?)([^:]+)$/i;
const MAX_NAME_LENGTH = 300;

/**
 * Reads words that consist entirely of listed names: a compound ("cherry
 * tomato") or names whose comma is missing. Returns [] if a word is left over.
 */
function findSequenceEntries(words: readonly string[], vocabulary: Vocabulary) {
  const names: ListedName[] = [];
  let index = 0;
  while (index < words.length) {
    const name = findLongestName(words, index, vocabulary);
    const formLength = findPhraseLength(vocabulary.forms, words, index);
    if (name && name.length > formLength) {
      names.push(name);
    } else if (formLength === 0) {
      return [];
    }
    index += Math.max(name?.length ?? 0, formLength);
  }
  const isVariety = (name: ListedName, nameIndex: number) =>
    name.length === 1 && names[nameIndex + 1]?.entry.hasVarieties;
  return names
    .filter((name, nameIndex) => !isVariety(name, nameIndex))
    .map(name => name.entry);
}

/** In "coconut and jojoba oil" the last word belongs to both names. */
function matchCoordinatedNames(texts: string[], vocabulary: Vocabulary) {
  const names = texts.map(text => text.trim()).filter(name => name !== '');
  const sharedWord = names[names.length - 1]?.split(' ').pop() ?? '';
  return mergeResults(
    names.map((name, index) => {
      const ownResult = matchName(name, vocabulary);
      const isIncomplete =
        index < names.length - 1 &&
        ownResult.matches.every(({ entry }) => entry.isGeneric && !entry.flag);
      const sharedEntry = isIncomplete
        ? findJoinedEntry(name, sharedWord, vocabulary)
        : undefined;
      return sharedEntry ? createResult([sharedEntry], name) : ownResult;
    }),
  );
}

/** Matches several names of one ingredient, of which one known is enough. */
function matchSynonyms(texts: string[], vocabulary: Vocabulary): MatchResult {
  const { matches } = matchCoordinatedNames(texts, vocabulary);
  return { matches, isRecognized: matches.length > 0 };
}

function matchModifiedName(name: string, vocabulary: Vocabulary) {
  const [, baseName, modifier] = MODIFIED_NAME.exec(name) ?? [];
  const entry =
    baseName && modifier && findVariety(baseName, modifier, vocabulary);
  return entry ? createResult([entry], name) : undefined;
}

/** Matches a name without brackets. Every step accounts for the whole name. */
export function matchName(name: string, vocabulary: Vocabulary): MatchResult {
  if (name.length > MAX_NAME_LENGTH) {
    return NO_MATCH;
  }
  // A colon follows a role or a component: "emulsifier: lecithin".
  if (name.includes(':')) {
    return (
      matchModifiedName(name, vocabulary) ??
      matchSynonyms(name.split(':'), vocabulary)
    );
  }
  const allWords = splitNameWords(name);
  const entry = findEntryByWords(allWords, vocabulary);
  if (entry) {
    return resolveMissingComma(name, createResult([entry], name), vocabulary);
  }
  if (INVERTED_NAME.test(name)) {
    return matchName(name.replace(INVERTED_NAME, '$2 $1'), vocabulary);
  }
  if (TRAILING_NOTE.test(name)) {
    return (
      matchModifiedName(name, vocabulary) ??
      matchName(name.replace(TRAILING_NOTE, ''), vocabulary)
    );
  }
  if (CONJUNCTION.test(name)) {
    return matchCoordinatedNames(name.split(CONJUNCTION), vocabulary);
  }
  const synonyms = SYNONYM_SEPARATOR.test(name)
    ? matchSynonyms(name.split(SYNONYM_SEPARATOR), vocabulary)
    : NO_MATCH;
  if (synonyms.isRecognized || allWords.length > MAX_NAME_WORD_COUNT) {
    return synonyms;
  }
  const words = removePhrases(vocabulary.qualifiers, allWords);
  const sequence = findSequenceEntries(words, vocabulary);
  if (sequence.length > 0) {
    return resolveMissingComma(name, createResult(sequence, name), vocabulary);
  }
  const { fallbackPatterns } = vocabulary;
  const fallbackEntry = lookUpPattern(words, fallbackPatterns, vocabulary);
  return fallbackEntry ? createResult([fallbackEntry], name) : NO_MATCH;
}
