import { splitNameWords } from './nameWords';

/** Phrases indexed by their first word, longest first. */
export type PhraseSet = ReadonlyMap<string, readonly (readonly string[])[]>;

export function createPhraseSet(phrases: readonly string[]): PhraseSet {
  const phraseSet = new Map<string, (readonly string[])[]>();
  const longestFirst = phrases
    .map(splitNameWords)
    .sort((first, second) => second.length - first.length);
  for (const words of longestFirst) {
    const firstWord = words[0] ?? '';
    phraseSet.set(firstWord, [...(phraseSet.get(firstWord) ?? []), words]);
  }
  return phraseSet;
}

/** Returns the word count of the longest phrase at startIndex, or 0. */
export function findPhraseLength(
  phraseSet: PhraseSet,
  words: readonly string[],
  startIndex: number,
): number {
  const phrase = phraseSet
    .get(words[startIndex] ?? '')
    ?.find(candidate =>
      candidate.every((word, offset) => word === words[startIndex + offset]),
    );
  return phrase?.length ?? 0;
}

export function removePhrases(
  phraseSet: PhraseSet,
  words: readonly string[],
): readonly string[] {
  if (!words.some(word => phraseSet.has(word))) {
    return words;
  }
  const remainingWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const phraseLength = findPhraseLength(phraseSet, words, index);
    if (phraseLength === 0) {
      remainingWords.push(words[index] ?? '');
    }
    index += Math.max(phraseLength, 1);
  }
  return remainingWords;
}
