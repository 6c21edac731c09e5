import { isKnownName } from './isKnownName';
import { ALLERGEN_LIST, SHORT_NOTE, STATEMENT_START } from './statementPhrases';

const STATEMENT_BOUNDARY = /[()]|\.(?=\s|$)|\n\n/g;

/** Returns the end of a note at startIndex after which the list continues. */
function findNoteEnd(text: string, startIndex: number): number | undefined {
  SHORT_NOTE.lastIndex = startIndex;
  const nextItems = SHORT_NOTE.exec(text)?.slice(1);
  return nextItems?.every(isKnownName) ? SHORT_NOTE.lastIndex : undefined;
}

/** A statement ends with its enclosing bracket, if not with its sentence. */
function findStatementEnd(
  text: string,
  startIndex: number,
  isSection: boolean,
): number {
  let depth = 0;
  STATEMENT_BOUNDARY.lastIndex = startIndex;
  for (;;) {
    const boundary = STATEMENT_BOUNDARY.exec(text);
    if (!boundary) {
      return text.length;
    }
    if (boundary[0] === '(') {
      depth++;
    } else if (boundary[0] === ')') {
      if (--depth < 0) {
        return boundary.index;
      }
    } else if (depth === 0 && !isSection) {
      return boundary.index;
    }
  }
}

/**
 * Removes trace warnings, allergen statements, "free from" claims and
 * directions from the balanced text of one ingredient section.
 */
export function removeStatements(text: string): string {
  let remainingText = '';
  let index = 0;
  while (index < text.length) {
    STATEMENT_START.lastIndex = index;
    const marker = STATEMENT_START.exec(text);
    remainingText += text.slice(index, marker?.index);
    index = marker
      ? (findNoteEnd(text, marker.index) ??
        findStatementEnd(text, STATEMENT_START.lastIndex, Boolean(marker[1])))
      : text.length;
  }
  return remainingText.replace(ALLERGEN_LIST, '');
}
