"""Looser interpretations of a query that matches nothing."""

import re
from itertools import chain, zip_longest

from catalogue.search.correction import search_with_correction
from catalogue.search.portions import remove_portion
from catalogue.search.query import create_terms
from catalogue.search.ranking import is_brand_matched
from catalogue.search.retrieval import NO_RESULT, SearchResult, find_matches, split_query
from catalogue.search.spelling import replace_phrases
from catalogue.search.text import fold_text

# These words leave the ingredients as they are, unlike "vegan", "diet" or "fried".
INCIDENTAL_WORDS = {
    *("homemade", "leftover", "takeaway", "takeout", "morning", "organic", "fresh", "frozen"),
    *("canned", "tinned", "raw", "ripe", "cooked", "boiled", "grilled", "poached", "steamed"),
    *("chopped", "sliced", "toasted", "slice", "slices", "portion", "serving"),
}
# A strength ("5%") or a count ("x 2") after the name. A leading strength stays: "2% milk".
TRAILING_AMOUNT_PATTERN = re.compile(r"\s(?:[0-9.,]+\s?%|[xX]\s[0-9]+)\s*$")
MIN_NAME_WORD_COUNT = 2
MEAL_SEPARATOR_PATTERN = re.compile(r"[,&+]|\b(?:and|n|on|with)\b")
MAX_MEAL_ITEM_COUNT = 4


def search_with_fallbacks(query: str, category: str | None) -> SearchResult:
    for search in (search_simplified_query, search_without_brand, search_meal_items):
        result = search(query, category)
        if result.matches:
            return result
    return NO_RESULT


def search_simplified_query(query: str, category: str | None) -> SearchResult:
    """Turns "homemade lasagne" into "lasagne", and "cerave face wash" into "cerave cleanser"."""
    words = simplify_query(query)
    if not words or words == split_query(query):
        return NO_RESULT
    return search_with_correction(words, category)


def simplify_query(query: str) -> list[str]:
    words = replace_phrases(split_query(TRAILING_AMOUNT_PATTERN.sub("", query)))
    return [word for word in words if word not in INCIDENTAL_WORDS]


def search_without_brand(query: str, category: str | None) -> SearchResult:
    """Drops a leading or trailing brand if the rest is an exact name: many rows record no brand."""
    words = split_query(query)
    if len(words) > MIN_NAME_WORD_COUNT:
        for brand_word, name_words in ((words[0], words[1:]), (words[-1], words[:-1])):
            matches = [
                match
                for match in find_matches(create_terms(name_words), category)
                if match.name_words == name_words and not (match.brand_words or match.is_starter)
            ]
            if matches and is_brand(brand_word, category):
                return SearchResult(name_words, matches)
    return NO_RESULT


def is_brand(word: str, category: str | None) -> bool:
    """False for a word such as "vegan", which most products that match it have in their name."""
    matches = find_matches(create_terms([word]), category)
    return sum(map(is_brand_matched, matches)) * 2 >= len(matches)


def search_meal_items(query: str, category: str | None) -> SearchResult:
    """Lists starter products for each item of "salmon with rice and broccoli", in turn."""
    phrases = MEAL_SEPARATOR_PATTERN.split(fold_text(query))
    items = [words for phrase in phrases if (words := simplify_query(remove_portion(phrase)[1]))]
    if not 1 < len(items) <= MAX_MEAL_ITEM_COUNT:
        return NO_RESULT
    match_lists = []
    for words in items:
        matches = find_matches(create_terms(words), category)
        match_lists.append([match for match in matches if match.is_starter])
        if not match_lists[-1]:
            return NO_RESULT
    alternating_matches = filter(None, chain.from_iterable(zip_longest(*match_lists)))
    unique_matches = {match.candidate.id: match for match in alternating_matches}
    return SearchResult(list(chain.from_iterable(items)), list(unique_matches.values()))
