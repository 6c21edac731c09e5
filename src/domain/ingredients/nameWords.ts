import { memoize } from './memoize';
import { normalizeName } from './normalizeName';

const SPELLING_VARIANTS: Record<string, string> = {
  aluminium: 'aluminum',
  chilli: 'chili',
  colour: 'color',
  fibre: 'fiber',
  flavour: 'flavor',
  ised: 'ized',
  iser: 'izer',
  leaves: 'leaf',
  soya: 'soy',
  sulph: 'sulf',
  ysed: 'yzed',
  yoghourt: 'yogurt',
  yoghurt: 'yogurt',
  yogourt: 'yogurt',
};
const SPELLING_VARIANT = new RegExp(
  Object.keys(SPELLING_VARIANTS).join('|'),
  'g',
);
const MIN_PLURAL_LENGTH = 4;

/** The result need not be a word: "cookie" and "cookies" give "cooky". */
function removePlural(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH) {
    return word;
  }
  if (word.endsWith('ie')) {
    return `${word.slice(0, -2)}y`;
  }
  if (!word.endsWith('s') || word.endsWith('ss')) {
    return word;
  }
  if (word.endsWith('ies')) {
    return `${word.slice(0, -3)}y`;
  }
  return word.slice(0, /(?:ch|sh|x|to|go)es$/.test(word) ? -2 : -1);
}

const getStem = memoize((word: string) =>
  removePlural(
    word.replace(
      SPELLING_VARIANT,
      variant => SPELLING_VARIANTS[variant] ?? variant,
    ),
  ),
);

/** Splits a name into words, with plurals and US/UK spellings folded. */
export const splitNameWords = memoize((name: string): readonly string[] => {
  const normalized = normalizeName(name);
  return normalized === '' ? [] : normalized.split(' ').map(getStem);
});

/** Spaces are not significant: "grape seed" and "grapeseed" share a key. */
export function createLookupKey(words: readonly string[]): string {
  return words.join('');
}
