"""Decides how well the words of one product satisfy the terms of a query."""

from dataclasses import dataclass
from functools import cached_property
from itertools import combinations
from typing import NamedTuple

from catalogue.models import DataSource
from catalogue.search.candidates import Candidate
from catalogue.search.query import Term
from catalogue.search.text import find_elided_words, split_words

EXACT_QUALITY = 1.0
EQUIVALENT_QUALITY = 0.97
SYNONYM_QUALITY = 0.8
PREFIX_QUALITY = 0.6
CORRECTION_QUALITY = 0.5
CORRECTED_PREFIX_QUALITY = 0.3
# Applies to a word that occurs only in the product type.
PRODUCT_TYPE_FACTOR = 0.8
MAX_JOINED_WORD_COUNT = 4


class TermMatch(NamedTuple):
    quality: float
    # The product word or words that satisfied the term.
    words: tuple[str, ...]
    is_correction: bool = False


NO_MATCH = TermMatch(0, ())


@dataclass(frozen=True)
class ProductMatch:
    candidate: Candidate
    name_words: list[str]
    brand_words: list[str]
    type_words: list[str]
    # One per term, in query order.
    term_matches: list[TermMatch]

    @property
    def is_starter(self) -> bool:
        return self.candidate.data_source == DataSource.STARTER

    @cached_property
    def matched_words(self) -> list[str]:
        return [word for term_match in self.term_matches for word in term_match.words]


def match_product(candidate: Candidate, terms: list[Term]) -> ProductMatch | None:
    """Returns None when a required term is unmatched: the index admits some false positives."""
    name_words = split_words(candidate.name)
    brand_words = split_words(candidate.brand or "")
    type_words = split_words(candidate.product_type or "")
    term_matches = []
    for term in terms:
        match = match_words(term, brand_words + name_words)
        if match.quality < PRODUCT_TYPE_FACTOR and type_words:
            quality, words, is_correction = match_words(term, type_words)
            match = max(match, TermMatch(quality * PRODUCT_TYPE_FACTOR, words, is_correction))
        if match.quality < PREFIX_QUALITY:
            elided_words = find_elided_words(f"{candidate.brand or ''} {candidate.name}")
            match = max(match, match_words(term, elided_words), match_brand(term, brand_words))
        if term.is_required and not match.quality:
            return None
        term_matches.append(match)
    return ProductMatch(candidate, name_words, brand_words, type_words, term_matches)


def match_words(term: Term, words: list[str]) -> TermMatch:
    if term.word in words:
        return TermMatch(EXACT_QUALITY, (term.word,))
    best_match = NO_MATCH
    for word in words:
        if (quality := get_word_quality(term, word)) > best_match.quality:
            best_match = TermMatch(quality, (word,), is_correction=quality <= CORRECTION_QUALITY)
    if best_match.quality < EQUIVALENT_QUALITY and term.word.startswith(tuple(words)):
        for start, end in combinations(range(len(words) + 1), 2):
            if end - start <= MAX_JOINED_WORD_COUNT and "".join(words[start:end]) == term.word:
                return TermMatch(EQUIVALENT_QUALITY, tuple(words[start:end]))
    return best_match


def match_brand(term: Term, brand_words: list[str]) -> TermMatch:
    """Matches "larochepo" to "La Roche-Posay"."""
    is_match = "".join(brand_words).startswith(term.prefixes)
    return TermMatch(PREFIX_QUALITY, tuple(brand_words)) if is_match else NO_MATCH


def get_word_quality(term: Term, word: str) -> float:
    if word in term.equivalents or word in term.joined_forms:
        return EQUIVALENT_QUALITY
    if word in term.synonyms:
        return SYNONYM_QUALITY
    if word.startswith(term.prefixes + term.joined_forms):
        return PREFIX_QUALITY
    if word in term.corrections:
        return CORRECTION_QUALITY
    return CORRECTED_PREFIX_QUALITY if word.startswith(term.corrections) else 0
