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

const createRows = memoize((item: string): readonly string[] =>
  splitRunOnRow(item).flatMap(name => tidyRow(name) ?? []),
);

function splitSection(section: string): string[] {
  const list = removeStatements(
    LEAD_IN_HINT.test(section) ? section.replace(LEAD_IN, ',') : section,
  );
  return splitSentences(resolveSeparators(list))
    .filter(
      (sentence, index) => index === 0 || !STATEMENT_SENTENCE.test(sentence),
    )
    .flatMap(splitItems);
}

/**
 * Returns the top-level ingredients of catalogue or pasted text, in label
 * order. Sub-ingredients stay in round brackets. Runs in linear time.
 */
export function parseIngredientList(text: string): string[] {
  const rows = splitSections(balanceBrackets(cleanLabelText(text)))
    .flatMap(splitSection)
    .flatMap(createRows);
  return joinBrokenNames(rows);
}
