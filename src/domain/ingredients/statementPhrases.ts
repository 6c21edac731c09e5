/** The wording of label text that is not an ingredient. */
import { createPhraseSearch, joinAlternatives } from './regexBuilders';

const ALLERGEN = joinAlternatives([
  /milk|dairy|lactose|eggs?|soya?|soybeans?|wheat|gluten|barley|rye|oats?/,
  /(?:tree |pea|hazel|wal|coco)?nuts?|almonds?|cashews?|pecans?/,
  /(?:shell)?fish|anchov(?:y|ies)|crustaceans?|molluscs?|shrimp/,
  /s[eé]same|mustard|celery|lupin|sul(?:f|ph)ites?|phenylalanine/,
  /lait|bl[eé]|(?:oe|œ)ufs?|soja|arachides?|noix|noisettes?|amandes?/,
  /poissons?|moutarde|orge|avoine|leche|milch/,
]);
const ALLERGEN_FILLER =
  '(?:and|or|et|du|des?|la|corn|ingr[eé]dients?|derivatives?|products?|seeds?)';
/** On a cosmetic, the names after "Allergens:" are ingredients. */
const FRAGRANCE_ALLERGEN =
  '(?:(?:d-)?limonene|linalool|citr(?:al|onellol)|geraniol|coumarin|eugenol|benzyl|hexyl)';
const CONTAINS = '(?:contains?|contient|contiene|enthält)';

/** "Contains milk and soy", as opposed to "contains milk, sugar and cocoa". */
export const ALLERGEN_LIST = createPhraseSearch([
  `${CONTAINS}(?:[\\s:,&/()]{1,3}(?:${ALLERGEN}|${ALLERGEN_FILLER})(?![a-z])){1,20}(?= ?(?:[.)]|,?$))`,
]);

const PRODUCED =
  '(?:made|produced|processed|packed|packaged|manufactured|prepared|baked)';
const PRODUCTION_SITE =
  '(?:facility|factory|plant (?:that|which)|line|equipment|environment|premises|site|bakery|kitchen)';

/** Statements that last to the end of their sentence. */
const SENTENCE_MARKER = joinAlternatives([
  // Trace warnings
  /(?:may|might|can|could) (?:also )?contain|contains? traces?\b/,
  /traces(?: ?:| (?:of|de|d['’]|[eé]ventuelles|possibles))/,
  new RegExp(
    `${PRODUCED} (?:in|on|with|using) (?:an? |the )?(?:[a-z-]{1,12} ){0,2}${PRODUCTION_SITE}`,
  ),
  /(?:peut|peuvent) contenir|(?:fabriqu[eé]|produit|pr[eé]par[eé]) dans/,
  /pueden? contener|trazas de/,
  /kann (?:spuren|[^.]{1,60}enthalten)|spuren von/,
  // Claims
  /(?:formulated|made) without|free (?:from|of)\b|(?:without|no) ?:/,
  /(?:does not|do not|doesn.t) contain|contains no\b|ne contient pas/,
  /(?:not )?suitable for|contains a source of|phenylketonurics/,
  /contains (?:only )?naturally[ -]occurring/,
  // Declarations on chocolate
  /(?:(?:milk|dark|white|plain) chocolate )?contains:? (?:vegetable fats? in addition|(?:min[a-z.]{0,5} )?(?:[\d.]{1,5} ?% )?(?:cocoa|milk) solids)/,
]);

/** Other parts of a label, which last until the next ingredient heading. */
const SECTION_MARKER = joinAlternatives([
  // Directions
  /(?<!(?:all|multi|general)[ -]?)purposes?\b|uses\b|(?:use|usage|benefits) ?:/,
  /directions?\b|instructions?\b|how to use|to (?:serve|prepare|use) ?:/,
  /serving suggestions?|shake well/,
  /mode d.emploi|conseils? d.utilisation|modo de (?:uso|empleo)|anwendung/,
  // Warnings and storage
  /warnings?\b|caution\b|pr[eé]cautions?\b|for external use|avoid contact/,
  /if irritation|discontinue use|do not (?:use|swallow|spray|apply)/,
  /keep (?:out of|away|refrigerated|frozen|in a)|store (?:in|at|below)\b/,
  /storage ?:|best before|a conserver|tenir hors/,
  // Allergy advice and nutrition
  /allerg(?:y|ens?) (?:advice|information|warning|statement)/,
  new RegExp(`allerg[eè]ne?s? ?:(?! ?${FRAGRANCE_ALLERGEN})|for allergens`),
  /nutrition(?:al)? (?:facts|information|values?)|typical values/,
  /calories:? \d|energy:? [\d.,]{1,6} ?k(?:cal|j)|total fat:? \d/,
  /nutrition(?=:|\n)|valeurs? nutri/,
  // The maker's details
  /(?:distributed|distr?|manufactured|imported|prepared) (?:by|for)\b/,
  /distr[.,]|dist[.,] by|made in\b|product of\b|questions ?(?:\?|or|&)/,
  /www[.,]|https?:|[.,]com\b|1-8\d\d-/,
]);

/** Capture group 1 is set for a section marker. */
export const STATEMENT_START = createPhraseSearch([
  `(${SECTION_MARKER})`,
  SENTENCE_MARKER,
]);

/**
 * A section marker that can also stand in or before a list. The capture groups
 * hold the two items that follow it.
 */
export const SHORT_NOTE =
  /(?:(?:made in|product of)(?: [a-z]+){1,3}|keep (?:refrigerated|frozen)|shake well)(?=[,.]([^,]{1,60}),([^,.]{1,60}))/iy;

/** The start of a sentence that is an allergen statement, a denial or advice. */
export const STATEMENT_SENTENCE = new RegExp(
  `^${joinAlternatives([
    new RegExp(`${CONTAINS} ?:? ?${ALLERGEN}(?![a-z])`),
    // A longer sentence is a list that starts with a claim.
    /(?:no|without|sans|ohne|sin) (?!(?:[^,]*,){4})/,
    /(?:apply|massage|rinse|use|enjoy|serve|try|add|stir|pour) /,
    /(?:keep|store|refrigerate|do not|please|for best|this|our|we) /,
    /(?:great|perfect|ideal|delicious) (?:with|for|in|on|as) /,
  ])}`,
  'i',
);

/** A whole item that stands between commas like a name but is not one. */
export const NON_INGREDIENT_ITEM = new RegExp(
  `^${joinAlternatives([
    // Claims; "oats gluten free" and "no salt added tomatoes" are names.
    /(?![^&]*(?<!and) (?:gluten|lactose|fat|cage)[ -]free$)[^()]{0,40}[ -]free(?: formula)?/,
    /(?:no|not|sans|ohne|sin) (?!(?:salt|sugar)[ -]added .|from concentrate .)[^()]*/,
    /unscented|(?:low|reduced|less|zero)(?: in)? (?:sugar|fat|salt)s?/,
    /[^()]{0,30}\btested\b[^()]*/,
    // Footnotes
    /(?:denotes|indicates) [^()]*/,
    /(?:(?:100% |certified |all )?(?:organic(?:ally grown)?|natural|fair ?trade|vegan|vegetarian|non[ -]gmo|rainforest alliance) ?){1,3}(?:certified)? ?(?:ingredients?)?/,
    /(?:an? )?ingr[eé]dients?(?: (?:not|from|issus?|de(?! lait)|certifi|d.origine|of)[^()]*)?/,
    /(?:(?:derived )?from|issus? de|du total|naturally (?:occurring|found) in)\b[^()]*/,
    /(?:natural(?:ly occurring)? )?(?:component|constituent)s? of[^()]*/,
    // Amounts
    /(?:adds an?|of which|total sugars?) [^()]*/,
    /(?:milk|cocoa) solids:? ?[\d.]+ ?% min[^()]*/,
    /min[a-z.]* [\d.% ]*(?:milk|cocoa)[^()]*/,
    // What a removed statement leaves behind
    /(?:this|we|our) [^():]*|[^()]{0,60} (?:is|are|was)|key/,
    // Drug purposes and placeholders
    /drug facts|sunscreen|skin protectant|acne (?:treatment|medication)/,
    /anti-?(?:itch|cavity|perspirant|dandruff|septic)/,
    /unknown|none|n\/a|undefined/,
  ])}$`,
  'i',
);
