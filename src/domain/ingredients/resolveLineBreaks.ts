import { removeBracketedText } from './brackets';
import { type BreakKind, classifyLineBreak } from './classifyLineBreak';

const LIST_COMMA = /\D,|,\D/;

type TextLayout =
  | 'namePerLine'
  /** Names with commas, in which a line break takes the place of a comma. */
  | 'listPerLine'
  | 'wrapped'
  | 'undetermined';

/** The kinds of break that separate two names in each layout. */
const SEPARATING_KINDS: Record<TextLayout, readonly BreakKind[]> = {
  wrapped: ['besideBlank', 'betweenNames'],
  undetermined: ['besideBlank', 'betweenNames', 'besideName'],
  listPerLine: ['besideBlank', 'betweenNames', 'besideName', 'ambiguous'],
  namePerLine: [
    'besideBlank',
    'betweenNames',
    'besideName',
    'ambiguous',
    'insideCompound',
  ],
};

function inferLayout(
  lines: readonly string[],
  kinds: readonly BreakKind[],
): TextLayout {
  const commaLines = lines.filter(line =>
    LIST_COMMA.test(removeBracketedText(line)),
  );
  if (commaLines.length * 2 < lines.length) {
    return 'namePerLine';
  }
  if (kinds.includes('afterComma')) {
    return 'wrapped';
  }
  const separatorCount = kinds.filter(kind => kind === 'betweenNames').length;
  const wrapCount = kinds.filter(kind => kind === 'insideName').length;
  if (separatorCount > wrapCount) {
    return 'listPerLine';
  }
  return wrapCount > 0 ? 'wrapped' : 'undetermined';
}

/**
 * Replaces each line break with a comma or, where it wraps a name, a space. A
 * break that the dictionary cannot decide follows the layout of the whole text.
 */
export function resolveLineBreaks(text: string): string {
  const lines = text.trim().split('\n');
  const kinds = lines
    .slice(1)
    .map((nextLine, index) => classifyLineBreak(lines[index] ?? '', nextLine));
  const separatingKinds = SEPARATING_KINDS[inferLayout(lines, kinds)];
  const separators = kinds.map(kind =>
    separatingKinds.includes(kind) ? ', ' : ' ',
  );
  return lines.map((line, index) => line + (separators[index] ?? '')).join('');
}
