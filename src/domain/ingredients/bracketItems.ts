import { splitItems } from './splitItems';

/** A whole bracket that gives an origin or a denial instead of sub-ingredients. */
const BRACKET_NOTE =
  /^(?:derived|sourced|from|no|not|without|sans|issue?s? d[eu]|aus)\b/i;
/** One item of a bracket that gives a purpose or an origin. */
const ITEM_NOTE =
  /^(?:for|to|as|an?(?! (?:blend|mix))|source)\b|\b(?:derived|derivative|based|source|origin)$/i;
const LETTER = /[A-Za-z\u00c0-\uffff]/;
/** UK and EU labels name the allergen after a dairy ingredient: "butter (milk)". */
const ALLERGEN_NOTE = /^(?:cow'?s'? )?(?:milk|lait|leche|milch)$/i;
const ORIGIN_PREFIX = /^(?:derived |made |sourced )?from /i;

export interface BracketItem {
  /** Without a leading "from". */
  text: string;
  /** A note can name a variety of the ingredient, but is no sub-ingredient. */
  isNote: boolean;
}

/** Splits the contents of one row's brackets into sub-ingredients and notes. */
export function splitBracketItems(
  innerTexts: readonly string[],
  isHeadRecognized: boolean,
): BracketItem[] {
  return innerTexts.flatMap(innerText => {
    const isBracketNote =
      BRACKET_NOTE.test(innerText) ||
      (isHeadRecognized && ALLERGEN_NOTE.test(innerText));
    return splitItems(innerText.replace(ORIGIN_PREFIX, '')).map(text => ({
      text,
      isNote: isBracketNote || ITEM_NOTE.test(text) || !LETTER.test(text),
    }));
  });
}
