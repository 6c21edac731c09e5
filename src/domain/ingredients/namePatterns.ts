import type { NameRules, PatternRule } from './dictionaryTypes';
import { splitNameWords } from './nameWords';

interface NamePattern {
  key: string;
  /** Index in the rules file; the lowest matching index wins. */
  priority: number;
  expression: RegExp;
}

/** Patterns indexed by a word that every name they match must contain. */
export type PatternIndex = ReadonlyMap<string, readonly NamePattern[]>;

const MAX_WILDCARD_WORD_COUNT = 6;
// A wildcard never spans these, so a pair, a sentence or a denial is not a name.
const FUNCTION_WORD =
  /\b(?:and|or|with|contain|in|from|et|und|no|not|non|without|free|san|ohne|sin|instead|than|the|is|are|for|to|our|your?|use|after|like|less)\b/g;
const WILDCARD = `(?:[^! ]+ ){0,${MAX_WILDCARD_WORD_COUNT}}`;

/** Joins words and prefixes each function word with "!", which WILDCARD rejects. */
function formatWords(words: readonly string[]): string {
  return words.join(' ').replace(FUNCTION_WORD, '!$&');
}

function isLiteral(token: string): boolean {
  return !/^[*#?{]/.test(token);
}

function foldPhrases(phrases: readonly string[]): string[] {
  return phrases.map(phrase => formatWords(splitNameWords(phrase)));
}

function compileToken(token: string, wordSets: Map<string, string>): string {
  switch (token[0]) {
    case '*':
      return WILDCARD;
    case '?':
      return '[^! ]+ ';
    case '#':
      return '\\d+[a-z]? ';
    case '{':
      return `(?:${wordSets.get(token.slice(1, -1))}) `;
    default:
      return `(?:${foldPhrases(token.split('|')).join('|')}) `;
  }
}

/**
 * Compiles whole-name patterns. Tokens: `*` is any words or none, `?` one
 * word, `#` a number, `a|b` either word, and `{name}` a phrase of a word set.
 */
export function createPatternIndex(
  rules: readonly PatternRule[],
  phrasesBySetName: NameRules['wordSets'],
): PatternIndex {
  const wordSets = new Map(
    Object.entries(phrasesBySetName).map(([name, phrases]) => [
      name,
      foldPhrases(phrases).join('|'),
    ]),
  );
  const patternIndex = new Map<string, NamePattern[]>();
  rules.forEach(({ key, names }, priority) => {
    for (const name of names) {
      const tokens = name.split(' ');
      const source = tokens.map(token => compileToken(token, wordSets));
      const expression = new RegExp(`^${source.join('')}$`);
      const lastLiteral = tokens.filter(isLiteral).pop() ?? '';
      for (const word of lastLiteral.split('|').flatMap(splitNameWords)) {
        const patterns = patternIndex.get(word) ?? [];
        patternIndex.set(word, [...patterns, { key, priority, expression }]);
      }
    }
  });
  return patternIndex;
}

/** Returns the entry key of the first pattern that matches all the words. */
export function findPatternKey(
  patternIndex: PatternIndex,
  words: readonly string[],
): string | undefined {
  let name: string | undefined;
  let bestPattern: NamePattern | undefined;
  for (const word of words) {
    for (const pattern of patternIndex.get(word) ?? []) {
      // The patterns of one word are in priority order.
      if (bestPattern && pattern.priority >= bestPattern.priority) {
        break;
      }
      name ??= `${formatWords(words)} `;
      if (pattern.expression.test(name)) {
        bestPattern = pattern;
      }
    }
  }
  return bestPattern?.key;
}
