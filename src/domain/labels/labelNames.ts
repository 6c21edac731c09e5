import { distance } from 'fastest-levenshtein';
import type { Vocabulary } from '../ingredients/dictionary';
import { matchIngredient } from '../ingredients/matchIngredient';
import { normalizeName } from '../ingredients/normalizeName';

const MIN_FRAGMENT_LENGTH = 4;
const CHARACTERS_PER_MISREAD = 8;

/** An ingredient as read from one photo. */
export interface LabelName {
  text: string;
  /** `text` without case, accents, punctuation or spaces. */
  letters: string;
  isRecognized: boolean;
}

export function createLabelName(
  text: string,
  vocabulary: Vocabulary,
): LabelName {
  return {
    text,
    letters: normalizeName(text).replaceAll(' ', ''),
    isRecognized: matchIngredient(text, vocabulary).isRecognized,
  };
}

/**
 * True when the names are equal, or one is a truncated or misread copy of the
 * other. A recognised name is never a copy: "milk" is not "milk chocolate".
 */
export function isSameName(first: LabelName, second: LabelName): boolean {
  return (
    first.letters === second.letters ||
    isInexactCopy(first, second) ||
    isInexactCopy(second, first)
  );
}

function isInexactCopy(
  { letters, isRecognized }: LabelName,
  original: LabelName,
): boolean {
  if (isRecognized || letters.length < MIN_FRAGMENT_LENGTH) {
    return false;
  }
  const isTruncated =
    original.letters.startsWith(letters) || original.letters.endsWith(letters);
  // Two unrecognised names that differ by a digit or a letter can both be real.
  const isMisread =
    original.isRecognized &&
    distance(letters, original.letters) <=
      letters.length / CHARACTERS_PER_MISREAD;
  return isTruncated || isMisread;
}

/** Of two readings of one ingredient, prefers the recognised, then the longer. */
export function selectBetterName(
  first: LabelName,
  second: LabelName,
): LabelName {
  if (first.isRecognized !== second.isRecognized) {
    return first.isRecognized ? first : second;
  }
  return second.letters.length > first.letters.length ? second : first;
}
