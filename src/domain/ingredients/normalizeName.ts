const NON_ASCII = /[\u0080-\uffff]/;
const PLAIN_WORDS = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LIGATURE = /[ßæœø]/g;
const LIGATURE_EXPANSIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
};
const SILENT_CHARACTERS = /[’‘´®™\u00ad\u200b-\u200d\u2060\ufeff]/g;
// The two ranges keep the letters of non-Latin scripts.
const NON_ALPHANUMERIC = /[^a-z0-9\u00f8-\u1fff\u3040-\ud7ff]+/g;

function foldAccents(text: string): string {
  return text
    .replace(SILENT_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(LIGATURE, ligature => LIGATURE_EXPANSIONS[ligature] ?? ligature);
}

/** Returns lower-case words without accents, separated by single spaces. */
export function normalizeName(text: string): string {
  const folded = NON_ASCII.test(text) ? foldAccents(text) : text.toLowerCase();
  if (PLAIN_WORDS.test(folded)) {
    return folded;
  }
  return folded
    .replaceAll("'", '')
    .replaceAll('&', ' and ')
    .replace(NON_ALPHANUMERIC, ' ')
    .trim();
}
