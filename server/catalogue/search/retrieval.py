"""Finds the ranked matches of one interpretation of a query."""

from typing import NamedTuple

from catalogue.search.candidates import find_candidates
from catalogue.search.initialisms import merge_initials
from catalogue.search.matching import ProductMatch
from catalogue.search.query import Term
from catalogue.search.ranking import rank_candidates
from catalogue.search.text import split_words

MAX_QUERY_WORD_COUNT = 16


class SearchResult(NamedTuple):
    # The words that were searched for, after any correction.
    words: list[str]
    matches: list[ProductMatch]


NO_RESULT = SearchResult([], [])


def split_query(query: str) -> list[str]:
    return split_words(query)[:MAX_QUERY_WORD_COUNT]


def find_matches(terms: list[Term], category: str | None) -> list[ProductMatch]:
    """Treats consecutive letters as an initialism unless none matches, as in "vitamin c s"."""
    merged_terms = merge_initials(terms)
    if merged_terms != terms and (matches := match_terms(merged_terms, category)):
        return matches
    return match_terms(terms, category)


def match_terms(terms: list[Term], category: str | None) -> list[ProductMatch]:
    return rank_candidates(find_candidates(terms, category), terms)
