import { splitOutsideBrackets } from './brackets';

/** A comma in a decimal ("0,25%") or in a chemical name ("1,2-hexanediol"). */
const INNER_COMMA =
  /\d,(?:\d{1,3} ?(?:%|m?g\b)|\d-[a-z]| ?\d ?-? ?[a-z]{0,8}diol)|\bn,n-/gi;
const INNER_PERIOD =
  /vitamine? [a-z]\.|\b(?:[a-z]|no|nr|st|sp|spp|ssp|var|vit|ext|min|max|incl|approx|conc|mod|veg|art|nat)\./gi;
const COMMA_TOKEN = /[(),;]/g;
const PERIOD_TOKEN = /[()]|\.(?= [^(]|[a-z]{3})/gi;

function trimItems(items: readonly string[]): string[] {
  return items.map(item => item.trim()).filter(Boolean);
}

/** Splits balanced text at the commas outside brackets. */
export function splitItems(text: string): string[] {
  const mask = text.replace(INNER_COMMA, name => name.replace(',', '_'));
  return trimItems(splitOutsideBrackets(text, COMMA_TOKEN, mask));
}

/** Splits balanced text at the periods outside brackets and abbreviations. */
export function splitSentences(text: string): string[] {
  if (!text.slice(0, -1).includes('.')) {
    return [text.trim()];
  }
  const mask = text.replace(INNER_PERIOD, word =>
    word.includes(' ') ? word : word.replace('.', '_'),
  );
  return trimItems(splitOutsideBrackets(text, PERIOD_TOKEN, mask));
}
