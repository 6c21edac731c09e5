/** Joins expressions into one group that matches any of them. */
export function joinAlternatives(alternatives: readonly RegExp[]): string {
  return `(?:${alternatives.map(({ source }) => source).join('|')})`;
}

/** Builds a global, case-insensitive search in which a space is any white space. */
export function createPhraseSearch(sources: readonly string[]): RegExp {
  const source = sources.join('|').replaceAll(' ', '\\s');
  return new RegExp(`\\b(?:${source})`, 'gi');
}
