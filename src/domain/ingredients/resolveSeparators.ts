import { resolveLineBreaks } from './resolveLineBreaks';

const DASH_SEPARATOR = / ?- (?!(?:and|or|et|und|&) )/g;
const SLASH_SEPARATOR = / \/ /g;
const MIN_DASH_COUNT = 2;
/** "Water / Aqua / Eau" has two slashes and is one ingredient. */
const MIN_SLASH_COUNT = 3;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Replaces `pattern` with commas when it matches more often than a comma does. */
function resolveAmbiguousSeparator(
  text: string,
  pattern: RegExp,
  minCount: number,
) {
  const count = countMatches(text, pattern);
  return count >= minCount && count > countMatches(text, /, /g)
    ? text.replace(pattern, ', ')
    : text;
}

/** Replaces the line breaks, dashes and slashes that separate names with commas. */
export function resolveSeparators(text: string): string {
  const singleLine = text.includes('\n') ? resolveLineBreaks(text) : text;
  return resolveAmbiguousSeparator(
    resolveAmbiguousSeparator(singleLine, DASH_SEPARATOR, MIN_DASH_COUNT),
    SLASH_SEPARATOR,
    MIN_SLASH_COUNT,
  );
}
