const NUMERAL = /[\d¼½¾]/;
const QUANTITY =
  /(?:\b\d{1,4}(?:[.,/]\d{1,4})?|[¼½¾]) ?(?:%|(?:[mk]?g|mcg|ml|oz|iu|ppm|cups?|scoops?|tb?sp|(?:tea|table)spoons?)\b(?: of\b)?)/gi;

/** Removes amounts such as "2.5%", "200 ml" and "1/2 cup of". */
export function removeQuantities(text: string): string {
  return NUMERAL.test(text) ? text.replace(QUANTITY, '') : text;
}
