import { isKnownName } from './isKnownName';

const DASH_SEPARATOR = / ?- (?!(?:and|or|et|und|&) )/g;
const SLASH_SEPARATOR = / \/ /g;
/** A line that is a name on its own, but far more often ends the one above. */
const CONTINUATION = /\n(?:oil|extract|powder|wax|juice)$|seed\nbutter$/i;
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

function isWrappedName(
  before: string,
  after: string,
  isWrappedByDefault: boolean,
) {
  if (before.trim() === '' || after.trim() === '') {
    return false;
  }
  if (after.startsWith('(') || before.endsWith(':')) {
    return true;
  }
  const areBothKnown = isKnownName(before) && isKnownName(after);
  const isJoinedKnown = isKnownName(`${before} ${after}`);
  if (isJoinedKnown && CONTINUATION.test(`${before}\n${after}`)) {
    return true;
  }
  return areBothKnown === isJoinedKnown ? isWrappedByDefault : isJoinedKnown;
}

/**
 * A line break either wraps a name or separates two. The dictionary decides;
 * where it cannot, lines wrap if most of them hold a comma.
 */
function resolveLineBreaks(text: string): string {
  const lines = text.trim().split('\n');
  const commaLineCount = lines
    .filter(line => line.length > 0)
    .filter(line => /\D,|,\D/.test(line.replace(/\([^()]*\)/g, ''))).length;
  const isWrappedByDefault = commaLineCount * 2 >= lines.length;
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      if (nextLine === undefined) {
        return line;
      }
      const before = line.slice(line.lastIndexOf(',') + 1);
      const after = nextLine.split(/,|\.\s/, 1)[0] ?? '';
      const isWrapped =
        isWrappedName(before, after, isWrappedByDefault) || line.endsWith('.');
      return isWrapped ? `${line} ` : `${line}, `;
    })
    .join('');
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
