/** The headings and connecting phrases of ingredient lists. */
import { createPhraseSearch, joinAlternatives } from './regexBuilders';

// Photographed labels often lose the first letters of "ingredients".
const INGREDIENTS = joinAlternatives([
  /(?:i?n)?g?r[eé]dient(?:[e ]?s\b|i)?/,
  /zutaten|inhaltsstoffe|inci/,
]);
const TITLE = `${INGREDIENTS}(?: ?/ ?${INGREDIENTS}){0,3}`;
const DRUG_SECTION = '(?:(?:in|non-? ?)?(?:active|medicinal)|other)';
const BEFORE_WATER = '(?= (?:aqua|water)\\b)';

export const HEADING = createPhraseSearch([
  `${DRUG_SECTION} ingredients?(?: ?\\((?:s|in each[^()]{1,20})\\))?(?: purposes?)? ?:?`,
  `(?:in)?actives? ?:|inactives?${BEFORE_WATER}`,
  `(?:full |list of )?${TITLE}(?:(?: list)?(?: ?\\([a-z]{1,4}\\))? ?:|${BEFORE_WATER})`,
  // Two languages, unless they belong to a footnote on organic ingredients.
  'ingr[eé]dients ?/ ?ingr[eé]diente?s(?= (?!bio|certifi|issu|d.origine)[a-z])',
  'composition ?:',
]);

/** A heading that needs no colon, because it opens the text or fills a line. */
export const BARE_HEADING = new RegExp(
  [
    // "Ingrédients laitiers" is itself an ingredient on Canadian labels.
    `^${TITLE}(?: list)?(?! (?:laitiers|d[eu] lait|list))(?=[\\s,.-]+[^\\s:/(])`,
    `\\n${TITLE}(?: list)?(?=\\n)`,
    '^(?:contains|made (?:from|with|of)):?(?= [a-z])',
  ].join('|'),
  'gi',
);

/** A cheap test that every text with a HEADING or BARE_HEADING passes. */
export const HEADING_PREFILTER =
  /dient|inactive|actives?\s?:|zutaten|inhalts|\binci|composition|^contains|^made/i;

const CONTAINS = '(?:(?:may )?contain(?:s|ing)?:? )';
const AMOUNT = '(?:[\\d.,/]{1,5}|one|two) ?(?:%|percent)';
const OF_THE_FOLLOWING =
  '(?: ?of\\b)?(?: each(?: of)?\\b)?(?: (?:the )?following(?: ingredients)?)? ?:?';

/** Phrases that introduce real ingredients: "contains 2% or less of". */
export const LEAD_IN = createPhraseSearch([
  `${CONTAINS}?(?:${[
    `(?:less|not? more) than ${AMOUNT}(?: or less)?`,
    `${AMOUNT} (?:or|of) less(?: than)?`,
    '(?:(?:one|1) or more|some or all) of',
  ].join('|')})${OF_THE_FOLLOWING}`,
  `${CONTAINS}(?:up to |<)?${AMOUNT} of${OF_THE_FOLLOWING}`,
  `(?:contient )?moins de ${AMOUNT} de ?:?`,
]);

/** A cheap test that every text with a LEAD_IN passes. */
export const LEAD_IN_PREFILTER = /%|percent|(?:more|all)\sof/i;

const CONNECTIVE = joinAlternatives([
  /and\/or|and|or|with|plus|et/,
  /contains?|containing|including|includes|consists? of/,
  /an? (?:blend|mix|mixture) of/,
  /(?:made|prepared|crafted|cured|sweetened) (?:from|with)/,
]);

/** Words that may precede a name: "and salt", "made from pasteurised milk". */
export const LEADING_CONNECTIVE = new RegExp(
  `^(?:${CONNECTIVE}(?:[: ]+|$))+`,
  'i',
);
