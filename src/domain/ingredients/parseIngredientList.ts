import { balanceBrackets, removeEnclosingBrackets } from './brackets';
import { cleanLabelText } from './cleanLabelText';
import { cleanRow } from './cleanRow';
import { joinBrokenNames } from './joinBrokenNames';
import { LEAD_IN, LEAD_IN_PREFILTER } from './labelPhrases';
import { memoize } from './memoize';
import { removeStatements } from './removeStatements';
import { resolveSeparators } from './resolveSeparators';
import { splitItems, splitSentences } from './splitItems';
import { splitRunOnRow } from './splitRunOnRow';
import { splitSections } from './splitSections';
import { STATEMENT_SENTENCE } from './statementPhrases';

/** Array.flatMap is several times slower than this loop without a JIT. */
function flattenLists(lists: readonly (readonly string[])[]): string[] {
  const items: string[] = [];
  lists.forEach(list => list.forEach(item => items.push(item)));
  return items;
}

const createRows = memoize((item: string): readonly string[] =>
  splitRunOnRow(item)
    .map(cleanRow)
    .filter(row => row !== null),
);

function splitSection(section: string): string[] {
  const list = removeStatements(
    LEAD_IN_PREFILTER.test(section) ? section.replace(LEAD_IN, ',') : section,
  );
  const sentences = splitSentences(
    resolveSeparators(removeEnclosingBrackets(list)),
  ).filter(
    (sentence, index) => index === 0 || !STATEMENT_SENTENCE.test(sentence),
  );
  return flattenLists(sentences.map(splitItems));
}

/**
 * Returns the top-level ingredients of catalogue or pasted text, in label
 * order. Sub-ingredients stay in round brackets. Runs in linear time.
 */
export function parseIngredientList(text: string): string[] {
  const sections = splitSections(balanceBrackets(cleanLabelText(text)));
  const items = flattenLists(sections.map(splitSection));
  return joinBrokenNames(flattenLists(items.map(createRows)));
}
