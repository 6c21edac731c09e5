import { splitOutsideBrackets } from './brackets';

/** A comma in a decimal ("0,25%") or in a chemical name ("1,2-hexanediol"). */
const INNER_COMMA =
  /\d,(?:\d{1,3} ?(?:%|m?g\b)|\d-[a-z]| ?\d ?-? ?[a-z]{0,8}diol)|\bn,n-/gi;
const INNER_PERIOD =
  /vitamine? [a-z]\.|\b(?:[a-z]|no|nr|st|sp|spp|ssp|var|vit|ext|min|max|incl|approx|conc|mod|veg|art|nat)\./gi;
const COMMA_PLACEHOLDER = '\uE000';
const PERIOD_PLACEHOLDER = '\uE001';
const COMMA_TOKEN = /[(),;]/g;
const PERIOD_TOKEN = /[()]|\.(?= [^(]|[a-z]{3})/gi;

function splitMasked(maskedText: string, tokenPattern: RegExp): string[] {
  return splitOutsideBrackets(maskedText, tokenPattern)
    .map(item =>
      item
        .replaceAll(COMMA_PLACEHOLDER, ',')
        .replaceAll(PERIOD_PLACEHOLDER, '.')
        .trim(),
    )
    .filter(item => item !== '');
}

/** Splits balanced text at the commas outside brackets. */
export function splitItems(text: string): string[] {
  return splitMasked(
    text.replace(INNER_COMMA, name => name.replace(',', COMMA_PLACEHOLDER)),
    COMMA_TOKEN,
  );
}

/** Splits balanced text at the periods outside brackets and abbreviations. */
export function splitSentences(text: string): string[] {
  return splitMasked(
    text.replace(INNER_PERIOD, word =>
      word.includes(' ') ? word : word.replace('.', PERIOD_PLACEHOLDER),
    ),
    PERIOD_TOKEN,
  );
}
