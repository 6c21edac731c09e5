import { removeBracketedText } from './brackets';
import { getDictionary } from './dictionary';
import { findListedEntry } from './findEntry';
import { findSubstitute } from './findVariety';
import { isKnownName } from './isKnownName';

/** A line that is a name on its own, but far more often ends the one above. */
const CONTINUATION = /\n(?:oil|extract|powder|wax|juice)$|seed\nbutter$/i;

/** What the text on its two sides says about a line break. */
export type BreakKind =
  | 'afterComma'
  /** After a period or a colon. */
  | 'afterPunctuation'
  /** Beside a blank line, or before a comma. */
  | 'besideBlank'
  | 'insideName'
  /** Between two names that also form a third: "cocoa" and "butter". */
  | 'insideCompound'
  | 'betweenNames'
  /** Between a known name and unknown words. */
  | 'besideName'
  | 'ambiguous';

/** False for "sugar" and "vinegar", which only a wildcard pattern joins. */
function isCompound(before: string, after: string): boolean {
  const { food, skincare } = getDictionary();
  return [food, skincare].some(
    vocabulary =>
      findListedEntry(`${before} ${after}`, vocabulary) ??
      findSubstitute(after, before, vocabulary),
  );
}

function classifyByNames(before: string, after: string): BreakKind {
  const knownCount = [before, after].filter(isKnownName).length;
  if (isKnownName(`${before} ${after}`)) {
    if (knownCount < 2 || CONTINUATION.test(`${before}\n${after}`)) {
      return 'insideName';
    }
    return isCompound(before, after) ? 'insideCompound' : 'ambiguous';
  }
  if (knownCount === 2) {
    return 'betweenNames';
  }
  return knownCount === 1 ? 'besideName' : 'ambiguous';
}

export function classifyLineBreak(line: string, nextLine: string): BreakKind {
  if (line.endsWith(',')) {
    return 'afterComma';
  }
  if (line.endsWith('.')) {
    return 'afterPunctuation';
  }
  if (line.trim() === '' || /^\s*(?:,|$)/.test(nextLine)) {
    return 'besideBlank';
  }
  if (line.endsWith(':')) {
    return 'afterPunctuation';
  }
  if (nextLine.startsWith('(')) {
    return 'insideName';
  }
  const before = removeBracketedText(line).split(/[,(]/).pop() ?? '';
  const [after = ''] = removeBracketedText(nextLine).split(/[,()]|\.\s/, 1);
  return classifyByNames(before.trim(), after.trim());
}
