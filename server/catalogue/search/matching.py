"""Decides how well the words of one product satisfy the terms of a query."""

from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from catalogue.models import DataSource
from catalogue.search.candidates import Candidate
from catalogue.search.query import Term
from catalogue.search.text import create_name_key, find_elided_words, remove_filler, split_words

EXACT_QUALITY = 1.0
EQUIVALENT_QUALITY = 0.97
SYNONYM_QUALITY = 0.8
AMBIGUOUS_RUN_QUALITY = 0.8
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
    # The name and the brand without stop words and pack sizes.
    core_name_words: list[str]
    core_brand_words: list[str]
    # One per term, in query order.
    term_matches: list[TermMatch]
    # The `create_name_key` of the query.
    query_key: str

    @property
    def is_starter(self) -> bool:
        return self.candidate.data_source == DataSource.STARTER

    @cached_property
    def starter_names(self) -> list[list[str]]:
        """The words of each name of a starter product: "Skimmed milk (skim milk)" has two."""
        names = self.candidate.name.split("(") if self.is_starter else []
        return [split_words(name) for name in names]

    @cached_property
    def matched_words(self) -> list[str]:
        return [word for term_match in self.term_matches for word in term_match.words]

    @property
    def is_exact_name(self) -> bool:
        """The query may add the brand, or use a plural or regional spelling: "egg" for "Eggs"."""
        if create_name_key(self.name_words) == self.query_key:
            return True
        if any(create_name_key(words) == self.query_key for words in self.starter_names):
            return True
        name, brand = self.name_words, self.brand_words
        return self.matched_words in (name, brand + name, name + brand) and all(
            term_match.quality >= EQUIVALENT_QUALITY for term_match in self.term_matches
        )


def match_product(candidate: Candidate, terms: list[Term], query_key: str) -> ProductMatch | None:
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
        if is_letter_and_percentage(match.words, candidate.name):
            match = NO_MATCH
        if term.is_required and not match.quality:
            return None
        term_matches.append(match)
    return ProductMatch(
        candidate=candidate,
        name_words=name_words,
        brand_words=brand_words,
        type_words=type_words,
        core_name_words=remove_filler(name_words),
        core_brand_words=remove_filler(brand_words),
        term_matches=term_matches,
        query_key=query_key,
    )


def match_words(term: Term, words: list[str]) -> TermMatch:
    if term.is_initialism:
        return match_initialism(term, words)
    if term.word in words:
        return TermMatch(EXACT_QUALITY, (term.word,))
    best_match = NO_MATCH
    for word in words:
        if (quality := get_word_quality(term, word)) > best_match.quality:
            best_match = TermMatch(quality, (word,), is_correction=quality <= CORRECTION_QUALITY)
    if best_match.quality < EQUIVALENT_QUALITY and (run := find_word_run(term, words)):
        quality = AMBIGUOUS_RUN_QUALITY if is_letter_and_number(run) else EQUIVALENT_QUALITY
        return TermMatch(quality, run)
    return best_match


def is_letter_and_number(words: tuple[str, ...]) -> bool:
    """Such words may spell a name ("A.1."), but often meet by chance ("à 2")."""
    return len(words) > 1 and len(words[0]) == 1 and words[1].isdigit()


def is_letter_and_percentage(words: tuple[str, ...], name: str) -> bool:
    """True for "a" and "2" in "Grade A 2% milk", which do not spell "a2"."""
    return is_letter_and_number(words) and f"{words[1]}%" in name.replace(" %", "%")


def match_initialism(term: Term, words: list[str]) -> TermMatch:
    """Prefers separate initials: "m&s" means "M&S" rather than the "ms" of "M&M's"."""
    if run := find_word_run(term, [word for word in words if word != "and"]):
        return TermMatch(EXACT_QUALITY, run)
    joined_word = next((word for word in words if word in term.equivalents), None)
    return TermMatch(SYNONYM_QUALITY, (joined_word,)) if joined_word else NO_MATCH


def find_word_run(term: Term, words: list[str]) -> tuple[str, ...]:
    """Returns the consecutive `words` that spell `term` when joined: "kit", "kat" for "kitkat"."""
    for start, first_word in enumerate(words):
        if term.word.startswith(first_word):
            for end in range(start + 2, min(start + MAX_JOINED_WORD_COUNT, len(words)) + 1):
                if "".join(words[start:end]) in term.equivalents:
                    return tuple(words[start:end])
    return ()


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
    return CORRECTED_PREFIX_QUALITY if word.startswith(term.corrected_prefixes) else 0
