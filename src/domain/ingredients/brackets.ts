const BRACKET = /[()[\]{}]/g;
const OPENING_BRACKETS = '([{';
const MAX_DEPTH = 6;
/** An unclosed bracket followed by more items than this lost its end earlier. */
const MAX_UNCLOSED_ITEM_COUNT = 6;

export function hasBrackets(text: string): boolean {
  return /[()[\]{}]/.test(text);
}

function findUnpairedIndexes(text: string): number[] {
  const openIndexes: number[] = [];
  const unpairedIndexes: number[] = [];
  for (const { 0: bracket, index = 0 } of text.matchAll(BRACKET)) {
    if (OPENING_BRACKETS.includes(bracket)) {
      openIndexes.push(index);
    } else if (openIndexes.pop() === undefined) {
      unpairedIndexes.push(index);
    }
  }
  return [...unpairedIndexes, ...openIndexes];
}

/** Returns the index at which the last itemCount items of text start. */
function findTailIndex(text: string, itemCount: number): number {
  return text.length - text.split(/[,\n]/).slice(-itemCount).join(',').length;
}

/**
 * Returns text with round brackets only, all paired and nested at most
 * MAX_DEPTH deep. An unclosed bracket near the end closes there; an earlier
 * one becomes a comma, so that it does not enclose the rest of the list.
 */
export function balanceBrackets(text: string): string {
  if (!hasBrackets(text)) {
    return text;
  }
  const unpairedIndexes = new Set(findUnpairedIndexes(text));
  const tailIndex =
    unpairedIndexes.size > 0 ? findTailIndex(text, MAX_UNCLOSED_ITEM_COUNT) : 0;
  let depth = 0;
  const balanced = text.replace(BRACKET, (bracket, index: number) => {
    const isUnpaired = unpairedIndexes.has(index);
    if (!OPENING_BRACKETS.includes(bracket)) {
      if (isUnpaired) {
        return ' ';
      }
      return depth-- > MAX_DEPTH ? ',' : ')';
    }
    if (isUnpaired && index < tailIndex) {
      return ',';
    }
    return ++depth > MAX_DEPTH ? ',' : '(';
  });
  return balanced + ')'.repeat(Math.min(depth, MAX_DEPTH));
}

/** Replaces each innermost pair of brackets, and its contents, with a space. */
export function removeBracketedText(text: string): string {
  return text.replace(/\([^()]*\)/g, ' ');
}

/** Returns balanced text without a pair of brackets that encloses all of it. */
export function removeEnclosingBrackets(text: string): string {
  if (!/^\s*\(/.test(text)) {
    return text;
  }
  const { outerTexts, innerTexts } = separateBrackets(text);
  const isEnclosed =
    innerTexts.length === 1 && /^\.?$/.test(outerTexts.join(''));
  return isEnclosed ? (innerTexts[0] ?? '') : text;
}

/**
 * Splits balanced text at each separator outside brackets. `tokenPattern` is
 * a global expression that matches "(", ")" and the separators. It is run
 * on `mask`, a copy of text in which false separators may be overwritten.
 */
export function splitOutsideBrackets(
  text: string,
  tokenPattern: RegExp,
  mask = text,
): string[] {
  const items: string[] = [];
  let depth = 0;
  let startIndex = 0;
  // exec is several times faster than matchAll without a JIT.
  tokenPattern.lastIndex = 0;
  for (let match; (match = tokenPattern.exec(mask));) {
    const { 0: token, index } = match;
    if (token === '(') {
      depth++;
    } else if (token === ')') {
      depth--;
    } else if (depth === 0) {
      items.push(text.slice(startIndex, index));
      startIndex = index + token.length;
    }
  }
  items.push(text.slice(startIndex));
  return items;
}

/**
 * Separates balanced text into the contents of its outermost brackets and the
 * texts around them: "a (b) c" gives outerTexts [a, c] and innerTexts [b].
 */
export function separateBrackets(text: string): {
  outerTexts: string[];
  innerTexts: string[];
} {
  const outerTexts: string[] = [];
  const innerTexts: string[] = [];
  let depth = 0;
  let startIndex = 0;
  for (const { 0: bracket, index = 0 } of text.matchAll(BRACKET)) {
    const isOutermost = bracket === '(' ? depth++ === 0 : --depth === 0;
    if (isOutermost) {
      const texts = bracket === '(' ? outerTexts : innerTexts;
      texts.push(text.slice(startIndex, index).trim());
      startIndex = index + 1;
    }
  }
  outerTexts.push(text.slice(startIndex).trim());
  return { outerTexts, innerTexts };
}
