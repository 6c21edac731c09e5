import { splitOutsideBrackets } from './brackets';
import { getDictionary, type Vocabulary } from './dictionary';
import { findLongestName } from './findEntry';
import { isKnownName } from './isKnownName';
import { createLookupKey, splitNameWords } from './nameWords';

const SPACE_TOKEN = /[()]| (?!\()/g;
const MIN_WORD_COUNT = 7;
const LONG_ROW = new RegExp(`^(?:[^ ]* ){${MIN_WORD_COUNT - 1}}`);
const PHRASE_WORD = /^(?:with|in|of|from|or|and\/or)$/i;
const MIN_NAME_COUNT = 4;
const MIN_LISTED_SHARE = 0.7;

interface Segmentation {
  rows: string[];
  nameCount: number;
  listedWordCount: number;
}

/** Cuts at each listed name; unlisted words between two names form one row. */
function segmentWords(
  words: readonly string[],
  keys: readonly string[],
  vocabulary: Vocabulary,
): Segmentation {
  const result: Segmentation = { rows: [], nameCount: 0, listedWordCount: 0 };
  let rowStartIndex = 0;
  let index = 0;
  while (index < words.length) {
    const length = findLongestName(keys, index, vocabulary)?.length ?? 0;
    if (length === 0) {
      index++;
      continue;
    }
    result.rows.push(
      words.slice(rowStartIndex, index).join(' '),
      words.slice(index, index + length).join(' '),
    );
    result.nameCount++;
    result.listedWordCount += length;
    index += length;
    rowStartIndex = index;
  }
  result.rows.push(words.slice(rowStartIndex).join(' '));
  return result;
}

/** Splits a row that is a list printed without separators; keeps any other. */
export function splitRunOnRow(row: string): string[] {
  if (!LONG_ROW.test(row)) {
    return [row];
  }
  const words = splitOutsideBrackets(row, SPACE_TOKEN);
  if (
    words.length < MIN_WORD_COUNT ||
    words.some(word => PHRASE_WORD.test(word)) ||
    isKnownName(row)
  ) {
    return [row];
  }
  const { food, skincare } = getDictionary();
  const keys = words.map(word =>
    createLookupKey(splitNameWords(word.split('(', 1)[0] ?? '')),
  );
  const asFood = segmentWords(words, keys, food);
  const asSkincare = segmentWords(words, keys, skincare);
  const { rows, nameCount, listedWordCount } =
    asFood.listedWordCount > asSkincare.listedWordCount ? asFood : asSkincare;
  const isList =
    nameCount >= MIN_NAME_COUNT &&
    listedWordCount >= words.length * MIN_LISTED_SHARE;
  return isList ? rows : [row];
}
