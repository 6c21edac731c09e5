import { ALLERGEN_LIST, STATEMENT_START } from './statementPhrases';

const STATEMENT_BOUNDARY = /[()]|\.(?=\s|$)|\n\n/g;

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
      ? findStatementEnd(text, STATEMENT_START.lastIndex, Boolean(marker[1]))
      : text.length;
  }
  return remainingText.replace(ALLERGEN_LIST, '');
}
