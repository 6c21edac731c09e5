import { LEADING_CONNECTIVE } from './labelPhrases';
import { NON_INGREDIENT_ITEM } from './statementPhrases';

const EDGE_CHARACTERS = " .,:-+/\\=<>!?&#~'";
const FORMULA_CODE =
  /^\d{5,}[\d ]{0,12}(?= [a-z])|\b(?:code )?f\.? ?i\.? ?l\b[^a-z]{0,5}[a-z]{0,2} ?\d{4,}[\d/ ]{0,6}/gi;
const EMPTY_BRACKETS = / ?\([ ,.:+/-]{0,12}\)/g;
/** Most rows are words and single spaces, with no "and" or "or" at the end. */
const PLAIN_NAME = /^(?:[a-z]+ )*[a-z]{4,}$/i;
const LETTERS = /[a-z\u00c0-\uffff]{2}|\b[be] ?-?\d/i;

function trimEdges(text: string): string {
  let startIndex = 0;
  let endIndex = text.length;
  while (
    startIndex < endIndex &&
    EDGE_CHARACTERS.includes(text.charAt(startIndex))
  ) {
    startIndex++;
  }
  while (
    endIndex > startIndex &&
    EDGE_CHARACTERS.includes(text.charAt(endIndex - 1))
  ) {
    endIndex--;
  }
  return text.slice(startIndex, endIndex);
}

function removeExtraText(item: string): string {
  return trimEdges(
    trimEdges(item.replace(FORMULA_CODE, ''))
      .replace(LEADING_CONNECTIVE, '')
      .replace(/ (?:and|or)$/i, '')
      .replace(EMPTY_BRACKETS, '')
      .replace(/[ ,]{2,}/g, gap => (gap.includes(',') ? ', ' : ' '))
      .replace(/\(,? ?/g, '(')
      .replace(/,? ?\)/g, ')'),
  );
}

/** Returns the row without stray punctuation, or null if it names nothing. */
export function cleanRow(item: string): string | null {
  const isClean = PLAIN_NAME.test(item) && !LEADING_CONNECTIVE.test(item);
  const row = isClean ? item : removeExtraText(item);
  return LETTERS.test(row) && !NON_INGREDIENT_ITEM.test(row) ? row : null;
}
