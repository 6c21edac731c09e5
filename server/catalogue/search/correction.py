"""Corrects typos in a query that has few matches."""

from catalogue.search.matching import ProductMatch
from catalogue.search.query import Term, add_corrections, create_terms
from catalogue.search.ranking import calculate_coverage, is_brand_matched
from catalogue.search.retrieval import SearchResult, find_matches, match_terms
from catalogue.search.vocabulary import find_corrections

# A query with this many matches is not checked for typos.
SUFFICIENT_MATCH_COUNT = 20


def search_with_correction(words: list[str], category: str | None) -> SearchResult:
    terms = create_terms(words)
    matches = find_matches(terms, category)
    if len(matches) >= SUFFICIENT_MATCH_COUNT:
        return SearchResult(words, matches)

    corrected_words = correct_words(terms, category, has_matches=bool(matches))
    if corrected_words == words:
        return SearchResult(words, matches)
    corrected_matches = find_matches(create_terms(corrected_words), category)
    if matches and is_intended_spelling(matches[0]):
        return SearchResult(words, merge_matches(matches, corrected_matches))
    return SearchResult(corrected_words, merge_matches(corrected_matches, matches))


def correct_words(terms: list[Term], category: str | None, has_matches: bool) -> list[str]:
    """Replaces typos with the words of the best product that matches through a correction."""
    words = [term.word for term in terms]
    corrections = find_corrections(words, has_matches)
    if corrections:
        for match in match_terms(add_corrections(terms, corrections), category):
            corrected_words = [
                term_match.words[0] if term_match.is_correction else word
                for word, term_match in zip(words, match.term_matches, strict=True)
            ]
            if corrected_words != words:
                return corrected_words
    return words


def is_intended_spelling(match: ProductMatch) -> bool:
    """A rare spelling is no typo when the query is the product's whole name or whole brand."""
    query_is_brand = is_brand_matched(match) and calculate_coverage(match) == 0
    return query_is_brand or calculate_coverage(match) == 1


def merge_matches(first: list[ProductMatch], second: list[ProductMatch]) -> list[ProductMatch]:
    """Appends the matches of `second` whose products are not in `first`."""
    product_ids = {match.candidate.id for match in first}
    return first + [match for match in second if match.candidate.id not in product_ids]
