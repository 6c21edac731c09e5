/** The fixed phrases of labels, in English, French, Spanish and German. */

/** Builds a case-insensitive expression in which a space is any white space. */
function createExpression(sources: readonly string[]): RegExp {
  const source = sources.join('|').replaceAll(' ', '\\s');
  return new RegExp(`\\b(?:${source})`, 'gi');
}

const INGREDIENTS = '(?:ingr[eé]dient(?:e?s|i)?|zutaten|inhaltsstoffe|inci)';
const SECTION = '(?:(?:in|non-? ?)?(?:active|medicinal)|other)';

export const HEADING = createExpression([
  `${SECTION} ingredients?(?: ?\\([^()]{1,30}\\))?(?: purposes?)? ?:?`,
  '(?:in)?actives? ?:',
  `(?:full |list of )?${INGREDIENTS}(?: list)?(?: ?/ ?${INGREDIENTS}){0,3}(?: ?\\([a-z]{1,4}\\))? ?:`,
  'composition ?:',
]);

/** A heading that needs no colon, because it opens the text or fills a line. */
export const BARE_HEADING = new RegExp(
  `(?:^${INGREDIENTS}(?: ?/ ?${INGREDIENTS})?(?=[\\s,.-]+[^\\s:/(])|\\n${INGREDIENTS}(?=\\n)|^(?:contains|made (?:from|with|of)):?(?= [a-z]))`,
  'gi',
);

const AMOUNT = '(?:[\\d.,/]{1,5}|one|two) ?(?:%|percent)';
const OF_THE_FOLLOWING =
  '(?: ?of\\b)?(?: each(?: of)?\\b)?(?: (?:the )?following(?: ingredients)?)? ?:?';

/** Phrases that introduce real ingredients: "contains 2% or less of". */
export const LEAD_IN = createExpression([
  `(?:(?:may )?contain(?:s|ing)?:? )?(?:(?:less|not? more) than ${AMOUNT}(?: or less)?|${AMOUNT} (?:or|of) less(?: than)?)${OF_THE_FOLLOWING}`,
  `(?:(?:may )?contain(?:s|ing)?:? )?(?:one|1) or more of${OF_THE_FOLLOWING}`,
  `contain(?:s|ing)? (?:up to |<)?${AMOUNT} of${OF_THE_FOLLOWING}`,
  `(?:contient )?moins de ${AMOUNT} de ?:?`,
]);

const ALLERGEN =
  '(?:milk|dairy|lactose|eggs?|soya?|soybeans?|wheat|gluten|barley|rye|oats?|(?:tree |pea|hazel|wal|coco)?nuts?|almonds?|cashews?|pecans?|sesame|mustard|celery|(?:shell)?fish|anchov(?:y|ies)|crustaceans?|molluscs?|shrimp|lupin|sul(?:f|ph)ites?|phenylalanine|lait|bl[eé]|(?:oe|œ)ufs?|soja|arachides?|noix|noisettes?|amandes?|poissons?|moutarde|orge|avoine|s[eé]same|leche|milch)';
const ALLERGEN_FILLER =
  '(?:and|or|et|du|des?|la|ingr[eé]dients?|derivatives?|products?|seeds?)';
const CONTAINS = '(?:contains?|contient|contiene|enthält)';

/** "Contains milk and soy", as opposed to "contains milk, sugar and cocoa". */
export const ALLERGEN_LIST = createExpression([
  `(?:this product )?${CONTAINS}(?:[\\s:,&/()]{1,3}(?:${ALLERGEN}|${ALLERGEN_FILLER})(?![a-z])){1,20}(?= ?(?:[.)]|,?$))`,
]);

/** Trace warnings and claims, which last to the end of their sentence. */
const SENTENCE_MARKERS = [
  '(?:may|might|can|could) (?:also )?contain',
  "(?:contains? )?traces? (?:of|de|d['’]|[eé]ventuelles?|possibles?)",
  '(?:peut|peuvent) contenir|pueden? contener|trazas de|kann (?:spuren|[^.]{1,60}enthalten)|spuren von',
  '(?:made|produced|processed|packed|packaged|manufactured|prepared|baked) (?:in|on|with|using) (?:an? |the )?(?:[a-z-]{1,12} ){0,2}(?:facility|factory|plant that|plant which|line|equipment|environment|premises|site|bakery|kitchen)',
  '(?:fabriqu[eé]|produit|pr[eé]par[eé]) dans',
  '(?:this product )?(?:is )?(?:formulated|made) without|free (?:from|of)\\b|(?:does not|do not|doesn.t) contain|contains no\\b|without ?:|no ?:|ne contient pas',
  '(?:not )?suitable for|contains a source of|phenylketonurics',
  '(?:(?:milk|dark|white|plain) chocolate )?contains(?: vegetable fats? in addition|:? (?:min[a-z.]{0,5} )?(?:[\\d.]{1,5} ?% )?(?:cocoa|milk) solids)',
];

/** Other parts of a label, which last until the next ingredient heading. */
const SECTION_MARKERS = [
  '(?<!(?:all|multi)[ -]?)purposes?\\b|uses\\b|directions?\\b|how to use|serving suggestions?|to (?:serve|prepare|use) ?:|instructions?\\b|(?:use|usage|storage|benefits) ?:|mode d.emploi|conseils? d.utilisation|modo de (?:uso|empleo)|anwendung',
  'warnings?\\b|caution\\b|pr[eé]cautions?\\b|for external use|if irritation|discontinue use|do not (?:use|swallow|spray|apply)|tenir hors|avoid contact|keep (?:out of|away|refrigerated|frozen|in a)|store (?:in|at|below)\\b|shake well|best before|[aà] conserver',
  'allerg(?:y|ens?) (?:advice|information|warning|statement)|allerg[eè]ne?s? ?:|for allergens',
  'nutrition(?:al)? (?:facts|information|values?)|typical values|calories:? \\d|valeurs? nutri',
  '(?:distributed|distr?|manufactured|imported|prepared) (?:by|for)\\b|distr?[.,]|made in\\b|product of\\b|questions ?(?:\\?|or|&)|www[.,]|https?:|[a-z]{2,30}[.,]com\\b|1-8\\d\\d-',
];

/** Capture group 1 is set for a section marker. */
export const STATEMENT_START = createExpression([
  `(${SECTION_MARKERS.join('|')})`,
  ...SENTENCE_MARKERS,
]);

/** A whole sentence that is an allergen statement or a denial. */
export const STATEMENT_SENTENCE = new RegExp(
  `^(?:${CONTAINS} ?:? ?${ALLERGEN}(?![a-z])|(?:no|without|sans|ohne|sin) (?![^,]*,[^,]*,[^,]*,[^,]*,))`,
  'i',
);

/** Words that may precede a name: "and salt", "made from pasteurised milk". */
export const LEADING_CONNECTIVE =
  /^(?:(?:and\/or|and|or|with|plus|et|contains?|containing|including|includes|consists? of|(?:made|prepared|crafted|cured|sweetened) (?:from|with))(?:[: ]+|$))+/i;
