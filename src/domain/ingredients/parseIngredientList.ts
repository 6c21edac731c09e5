import { balanceBrackets } from './brackets';
import { cleanLabelText } from './cleanLabelText';
import { joinBrokenNames } from './joinBrokenNames';
import { LEAD_IN } from './labelPhrases';
import { removeStatements } from './removeStatements';
import { resolveSeparators } from './resolveSeparators';
import { splitItems, splitSentences } from './splitItems';
import { splitRunOnRow } from './splitRunOnRow';
import { splitSections } from './splitSections';
import { STATEMENT_SENTENCE } from './statementPhrases';
import { tidyRow } from './tidyRow';

function splitSection(section: string): string[] {
  const list = removeStatements(section.replace(LEAD_IN, ','));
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
    .flatMap(splitRunOnRow)
    .flatMap(item => tidyRow(item) ?? []);
  return joinBrokenNames(rows);
}
