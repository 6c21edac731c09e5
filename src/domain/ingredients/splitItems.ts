import { splitOutsideBrackets } from './brackets';

// A comma between digits belongs to a name ("1,2-hexanediol") or a number.
const COMMA_IN_NUMBER =
  /(^|[^\da-z])(\d{1,2}),(?: (?=\d ?-? ?[a-z]+diol)|(?=\d))/gi;
const COMMA_PLACEHOLDER = '\uE000';
const ITEM_TOKEN = /[(),;•·●▪∙|]/g;

/** Splits balanced text at the commas, semicolons and bullets outside brackets. */
export function splitItems(text: string): string[] {
  const masked = text.replace(COMMA_IN_NUMBER, `$1$2${COMMA_PLACEHOLDER}`);
  return splitOutsideBrackets(masked, ITEM_TOKEN)
    .map(item => item.replaceAll(COMMA_PLACEHOLDER, ',').trim())
    .filter(item => item !== '');
}
