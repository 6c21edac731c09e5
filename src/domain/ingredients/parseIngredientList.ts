import { balanceBrackets } from './brackets';
import { cleanLabelText } from './cleanLabelText';
import { joinBrokenNames } from './joinBrokenNames';
import { LEAD_IN, LEAD_IN_HINT } from './labelPhrases';
import { memoize } from './memoize';
import { removeStatements } from './removeStatements';
import { resolveSeparators } from './resolveSeparators';
import { splitItems, splitSentences } from './splitItems';
import { splitRunOnRow } from './splitRunOnRow';
import { splitSections } from './splitSections';
import { STATEMENT_SENTENCE } from './statementPhrases';
import { tidyRow } from './tidyRow';

/** Array.flatMap is several times slower than this loop without a JIT. */
function flatten(lists: readonly (readonly string[])[]): string[] {
  const items: string[] = [];
  lists.forEach(list => list.forEach(item => items.push(item)));
  return items;
}

const createRows = memoize((item: string): readonly string[] =>
  splitRunOnRow(item)
    .map(tidyRow)
    .filter(row => row !== null),
);

function splitSection(section: string): string[] {
  const list = removeStatements(
    LEAD_IN_HINT.test(section) ? section.replace(LEAD_IN, ',') : section,
  );
  const sentences = splitSentences(resolveSeparators(list)).filter(
    (sentence, index) => index === 0 || !STATEMENT_SENTENCE.test(sentence),
  );
  return flatten(sentences.map(splitItems));
}

/**
 * Returns the top-level ingredients of catalogue or pasted text, in label
 * order. Sub-ingredients stay in round brackets. Runs in linear time.
 */
export function parseIngredientList(text: string): string[] {
  const sections = splitSections(balanceBrackets(cleanLabelText(text)));
  const items = flatten(sections.map(splitSection));
  return joinBrokenNames(flatten(items.map(createRows)));
}
