const ENTITY = /&(?:amp;)?(#x?[\da-f]{1,5}|[a-z]{2,6});/gi;
const NAMED_ENTITIES: Record<string, string> = {
  amp: '&',
  apos: "'",
  bull: '•',
  eacute: 'é',
  egrave: 'è',
  gt: '>',
  lt: '<',
  rsquo: "'",
};

/** Applied in order. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/<(?:br|\/p|\/li)\s?\/?>|\r\n?|[\u2028\u2029]/gi, '\n'],
  [/<\/?(?:b|em|i|li|p|span|strong|u|ul)(?: [^<>]{0,80})?>/gi, ''],
  // A footnote that follows the last name without a separator.
  [
    / [*†]{1,3} ?(?=ingr[eé]dient|denotes|indicates|from |issu|(?:natural )?component)/gi,
    '. ',
  ],
  // Invisible characters, allergen markup, quotation marks and footnote marks.
  [/\u00ad\n|[\u00ad\u200b-\u200f\u2060\ufeff_"“”«»*†‡^°¹²³®™]/g, ''],
  [/[，、،]/g, ','],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[\t;•·●⚫■▪◦∙|]|\(and\)/gi, ','],
  [/[^\S\n]{2,}|[^\S\n ]/g, ' '],
  [/ \n ?|\n /g, '\n'],
  // Catalogue text often has a comma in place of the ampersand of "FD&C".
  [/\b(f?d), c\b/gi, '$1&C'],
  // "+/-" introduces colourants that only some shades hold.
  [/\((?:\+ ?\/ ?-|±)\)|(?:\+ ?\/ ?-|±)(?! ?\d)/g, ' may contain '],
  // Retailers' highlights above the list: "-Squalane: Hydrates skin."
  [/^-[a-z][^:,\n]{0,80}: [^\n]{1,300}\.$/gim, ''],
  // List markers: "- water", "☐ glycerin".
  [/^(?:-(?=[ a-z])|[\u2190-\u27bf]\ufe0f?) ?/gim, ''],
  // Line-break hyphens: "myris-\ntate" loses its hyphen, "PEG-\n100" keeps it.
  [/([a-z])-\n(?=[a-z])/gi, '$1'],
  [/([a-z\d])-\n/gi, '$1-'],
];

/** "2. milk", "2) milk" or, from a spreadsheet, "2,milk"; not "1,2-hexanediol". */
const LINE_NUMBER = /^\d{1,3}(?:[.)] |[.),] ?(?=[a-z]))/gim;
const FIRST_LINE_NUMBER = /^1[.),]/m;

/** Without a line 1, a leading number ends a wrapped name: "(Red\n40) water". */
function removeLineNumbers(text: string): string {
  return FIRST_LINE_NUMBER.test(text) ? text.replace(LINE_NUMBER, '') : text;
}

function decodeEntity(_entity: string, name: string): string {
  if (!name.startsWith('#')) {
    return NAMED_ENTITIES[name.toLowerCase()] ?? ' ';
  }
  const codePoint = Number(name.slice(1).replace(/^x/i, '0x'));
  return Number.isNaN(codePoint) ? ' ' : String.fromCodePoint(codePoint);
}

/** Removes markup, turns every list separator into a comma and keeps line breaks. */
export function cleanLabelText(text: string): string {
  const decoded = text
    .replace(ENTITY, decodeEntity)
    .replace(/[\uff01-\uff5e]/g, fullWidth => fullWidth.normalize('NFKC'));
  const cleaned = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    decoded,
  );
  return removeLineNumbers(cleaned.trim());
}
