import { getDictionary } from './dictionary';
import { findEntry } from './findEntry';

const MAX_NAME_LENGTH = 120;
const ANNOTATION = /\([^()]*\)|[\d.,]+ ?%/g;

/** True when text is one ingredient name, of food or of skincare. */
export function isKnownName(text: string): boolean {
  if (text.length > MAX_NAME_LENGTH) {
    return false;
  }
  const name = text.replace(ANNOTATION, ' ');
  const { food, skincare } = getDictionary();
  return Boolean(findEntry(name, skincare) ?? findEntry(name, food));
}
