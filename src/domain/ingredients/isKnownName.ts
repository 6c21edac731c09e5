import { removeBracketedText } from './brackets';
import { getDictionary } from './dictionary';
import { findEntry } from './findEntry';
import { removeQuantities } from './removeQuantities';

const MAX_NAME_LENGTH = 120;

/** True when text is one ingredient name, of food or of skincare. */
export function isKnownName(text: string): boolean {
  if (text.length > MAX_NAME_LENGTH) {
    return false;
  }
  const name = removeQuantities(removeBracketedText(text));
  const { food, skincare } = getDictionary();
  return Boolean(findEntry(name, skincare) ?? findEntry(name, food));
}
