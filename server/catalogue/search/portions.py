"""Recognizes the portion at the start of a query such as "2 slices of pizza"."""

import re

from catalogue.search.matching import EQUIVALENT_QUALITY, ProductMatch
from catalogue.search.retrieval import SearchResult
from catalogue.search.text import UNITS, fold_text, split_words

AMOUNT_WORDS = (
    *("a", "an", "my", "some", "few", "couple", "half", "quarter"),
    *("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
)
SIZE_WORDS = ("small", "medium", "regular", "large", "big")
MEASURE_WORDS = (
    *("bag", "bar", "bottle", "bowl", "box", "can", "carton", "cup", "glass", "jar", "mug"),
    *("pack", "packet", "pint", "plate", "pot", "tin", "tub"),
    *("bit", "bunch", "handful", "piece", "portion", "scoop", "serving", "shot", "side", "slice"),
    *("spoon", "spoonful", "square", "tablespoon", "tbsp", "teaspoon", "tsp"),
)
UNIT_WORDS = (*UNITS, "gram", "liter", "litre", "ounce", "pound")

# A fraction may be "1.5", "1/2" or a decomposed "½".
FRACTION = r"(?:[.,/⁄][0-9]{1,2})?"
# A longer number with no unit is a name, such as the brand "365".
COUNT = rf"[0-9]{{1,2}}{FRACTION}(?:\s?x)?"
QUANTITY = rf"[0-9]+{FRACTION}\s?(?:{'|'.join(UNIT_WORDS)})s?"
MEASURE = rf"(?:{COUNT})?(?:{'|'.join(MEASURE_WORDS)})(?:e?s)?"
# Each part ends with a space, so "2% milk" and "7-up" have no portion.
PORTION_PATTERN = re.compile(
    rf"""
    \s*
    (?: (?: {QUANTITY} | {COUNT} | {"|".join(AMOUNT_WORDS)} ) \s+ (?:of\s+)? )*
    (?: (?: {"|".join(SIZE_WORDS)} ) \s+ )?
    (?: {MEASURE} \s+ (?:of\s+)? )?
    """,
    re.VERBOSE,
)


def remove_portion(query: str) -> tuple[int, str]:
    """Returns the portion's word count and the rest of `query`, which is never without words."""
    text = fold_text(query)
    match = PORTION_PATTERN.match(text)
    portion, remainder = (match[0], text[match.end() :]) if match else ("", text)
    if split_words(remainder) in ([], ["of"]):
        return 0, query
    return len(split_words(portion)), remainder


def is_portion_in_name(
    portion_word_count: int, typed_result: SearchResult, remaining_result: SearchResult
) -> bool:
    """True when the query's first words belong to a product's name, as in "7 up" or "cup noodles".

    `remaining_result` is the result of the query without those words.
    """
    if not typed_result.matches:
        return False
    if typed_result.matches[0].is_exact_name or not remaining_result.matches:
        return True
    best_match = remaining_result.matches[0]
    if best_match.is_starter and best_match.is_exact_name:
        return False
    return any(has_leading_phrase(match, portion_word_count) for match in typed_result.matches)


def has_leading_phrase(match: ProductMatch, word_count: int) -> bool:
    """True when the first `word_count` query words are the brand, or precede the next word."""
    leading_matches = match.term_matches[:word_count]
    if any(term_match.quality < EQUIVALENT_QUALITY for term_match in leading_matches):
        return False
    if [word for term_match in leading_matches for word in term_match.words] == match.brand_words:
        return True
    phrase_matches = match.term_matches[: word_count + 1]
    # Both terms of "7 up" match the one word "7up".
    phrase = dict.fromkeys(word for term_match in phrase_matches for word in term_match.words)
    return f" {' '.join(phrase)} " in f" {' '.join(match.brand_words + match.name_words)} "
