import { isKnownName } from './isKnownName';
import { BARE_HEADING, HEADING, HEADING_PREFILTER } from './labelPhrases';

const SECONDARY_HEADING = /^(?:inactive|non|other)/i;
const PROMOTIONAL_PREFIX = /(?:key|hero|star|featured|highlighted) $/i;
/** "Milk ingredients" is itself an ingredient on Canadian labels. */
const INGREDIENT_PREFIX = /milk $/i;
const PREFIX_LENGTH = 12;
/** This many known names make a list, however much else surrounds them. */
const LIST_NAME_COUNT = 4;

/** Distinguishes a list that lacks a heading from a title or sales copy. */
function isIngredientList(text: string): boolean {
  const items = text.split(/,|\.\s/).filter(item => item.trim() !== '');
  const knownCount = items.filter(isKnownName).length;
  // One known name on the line above a heading is part of a title.
  const minKnownCount = text.endsWith('\n') ? 2 : 1;
  return (
    items.length > 1 &&
    knownCount >= minKnownCount &&
    knownCount >= Math.min(items.length / 2, LIST_NAME_COUNT)
  );
}

function countOpenBrackets(text: string): number {
  return text.split('(').length - text.split(')').length;
}

/** Splits balanced text at its ingredient headings, dropping any preamble. */
export function splitSections(labelText: string): string[] {
  if (!HEADING_PREFILTER.test(labelText)) {
    return [labelText];
  }
  const text = labelText.replace(BARE_HEADING, '\nIngredients:');
  const sections: string[] = [];
  let section = '';
  let startIndex = 0;
  let depth = 0;
  let isPreamble = true;
  let isPromotional = false;

  for (const { 0: heading, index = 0 } of text.matchAll(HEADING)) {
    const precedingText = text.slice(startIndex, index);
    const prefix = precedingText.slice(-PREFIX_LENGTH);
    section += precedingText;
    depth += countOpenBrackets(precedingText);
    startIndex = index + heading.length;
    if (INGREDIENT_PREFIX.test(prefix)) {
      section += heading;
    } else if (depth === 0) {
      const isList = isPreamble
        ? SECONDARY_HEADING.test(heading) || isIngredientList(section)
        : !isPromotional;
      if (isList) {
        sections.push(section);
      }
      section = '';
      isPreamble = false;
      isPromotional = PROMOTIONAL_PREFIX.test(prefix);
    }
  }
  return [...sections, section + text.slice(startIndex)];
}
