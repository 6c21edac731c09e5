import { LEADING_CONNECTIVE } from './labelPhrases';
import { memoize } from './memoize';

const EDGE_CHARACTERS = ' .,:-+/\\=<>!?&#~';
const FORMULA_CODE =
  /^\d{5,}[\d ]{0,12}(?= [a-z])|\b(?:code )?f\.? ?i\.? ?l\b[^a-z]{0,5}[a-z]{0,2} ?\d{4,}[\d/ ]{0,6}/gi;
const EMPTY_BRACKETS = / ?\([ ,.:+/-]{0,12}\)/g;
const LETTERS = /[a-z\u00c0-\uffff]{2}|\b[be] ?-?\d/i;

/** Claims, footnotes and placeholders that stand between commas like a name. */
const NON_INGREDIENT = new RegExp(
  `^(?:${[
    '[^()]{0,40}[ -]free(?: formula)?|unscented|(?:low|reduced|less|zero)(?: in)? (?:sugar|fat|salt)s?',
    '(?:no|not|sans|ohne|sin) (?!(?:salt|sugar)[ -]added .)[^()]*',
    '(?:(?:100% |certified |all )?(?:organic(?:ally grown)?|natural|fair ?trade|vegan|vegetarian|non[ -]gmo|rainforest alliance) ?){1,3}(?:certified)? ?(?:ingredients?)?',
    '(?:an? )?ingr[eé]dients?(?: (?:not|from|issus?|de|certifi|d.origine|of)[^()]*)?',
    '(?:(?:derived )?from|issus? de|du total|(?:natural(?:ly occurring)? )?(?:component|constituent)s? of|naturally (?:occurring|found) in)\\b[^()]*',
    '(?:adds an?|of which|total sugars?|this|we|our) [^()]*',
    '(?:milk|cocoa) solids:? ?[\\d.]+ ?% min[^()]*|min[a-z.]* [\\d.% ]*(?:milk|cocoa)[^()]*',
    '[^()]{0,30}\\btested\\b[^()]*',
    'drug facts|sunscreen|skin protectant|acne (?:treatment|medication)|anti-?(?:itch|cavity|perspirant|dandruff|septic)',
    'unknown|none|n/a|undefined|key',
  ].join('|')})$`,
  'i',
);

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

/** Returns the row without stray punctuation, or null if it names nothing. */
export const tidyRow = memoize((item: string): string | null => {
  const row = trimEdges(
    trimEdges(item.replace(FORMULA_CODE, ''))
      .replace(LEADING_CONNECTIVE, '')
      .replace(/ (?:and|or)$/i, '')
      .replace(EMPTY_BRACKETS, '')
      .replace(/[ ,]{2,}/g, gap => (gap.includes(',') ? ', ' : ' '))
      .replace(/\(,? ?/g, '(')
      .replace(/,? ?\)/g, ')'),
  );
  return LETTERS.test(row) && !NON_INGREDIENT.test(row) ? row : null;
});
