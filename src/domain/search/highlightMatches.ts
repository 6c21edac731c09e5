import { normalizeName } from '../ingredients/normalizeName';
import { splitTerms } from './queryTerms';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_PATTERN = /([\p{L}\p{M}\p{N}'’]+)/u;

/** Returns how many characters at the start of `word` the query matches. */
function calculateMatchLength(
  word: string,
  terms: string[],
  joinedWords: string,
): number {
  const normalizedWord = normalizeName(word);
  if (!normalizedWord) {
    return 0;
  }
  const matchLengths = terms.map(term => {
    if (normalizedWord.startsWith(term)) {
      return term.length;
    }
    // "kitkat" matches both words of "Kit Kat".
    const isPartOfJoinedTerm =
      joinedWords.includes(term) && term.includes(normalizedWord);
    return isPartOfJoinedTerm ? normalizedWord.length : 0;
  });
  const normalizedLength = Math.max(0, ...matchLengths);
  if (normalizedLength === normalizedWord.length) {
    return word.length;
  }
  // Normalization drops apostrophes and accents, so the lengths can differ.
  let length = normalizedLength;
  while (normalizeName(word.slice(0, length)).length < normalizedLength) {
    length += 1;
  }
  return length;
}

/** Splits `name` into the parts that `query` matches and the parts between. */
export function highlightMatches(name: string, query: string): TextSegment[] {
  const terms = splitTerms(query);
  const termsWithJoinedQuery = [...terms, terms.join('')];
  const joinedWords = splitTerms(name).join('');
  return name
    .split(WORD_PATTERN)
    .flatMap(word => {
      const matchLength = calculateMatchLength(
        word,
        termsWithJoinedQuery,
        joinedWords,
      );
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter(segment => segment.text);
}
