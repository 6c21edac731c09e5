"""The entry point of search by name. docs/search.md describes the design."""

from dataclasses import dataclass

from django.db.models import F

from catalogue.barcodes import normalize_barcode
from catalogue.lookups import AnyOf
from catalogue.models import Product
from catalogue.search.candidates import find_candidates
from catalogue.search.duplicates import demote_repeated_names, remove_copies
from catalogue.search.matching import ProductMatch
from catalogue.search.query import Term, add_corrections, create_terms
from catalogue.search.ranking import calculate_coverage, is_brand_matched, rank_candidates
from catalogue.search.text import split_words
from catalogue.search.transaction import open_search_transaction
from catalogue.search.vocabulary import find_corrections

PAGE_SIZE = 20
MAX_TERM_COUNT = 16
MIN_NAME_WORD_COUNT = 2


@dataclass(frozen=True)
class SearchPage:
    products: list[Product]
    corrected_query: str | None = None
    next_offset: int | None = None


def search_products(query: str, category: str | None = None, offset: int = 0) -> SearchPage:
    """Returns one page of results. `category` is "food" (with drinks), "skincare" or None."""
    barcode = normalize_barcode(query)
    if barcode and (products := list(Product.objects.filter(barcode=barcode))):
        return SearchPage(products[offset:])

    words = split_words(query)[:MAX_TERM_COUNT]
    if not words:
        return SearchPage([])
    with open_search_transaction():
        matches, corrected_query = find_matches_with_correction(words, category)
        if not matches:
            matches, corrected_query = find_matches_without_brand(words, category)
    product_ids = [match.candidate.id for match in demote_repeated_names(remove_copies(matches))]

    page_end = offset + PAGE_SIZE
    page_ids = product_ids[offset:page_end]
    page_products = Product.objects.filter(AnyOf(F("id"), page_ids)).defer("search_vector")
    return SearchPage(
        products=sorted(page_products, key=lambda product: page_ids.index(product.id)),
        corrected_query=corrected_query,
        next_offset=page_end if page_end < len(product_ids) else None,
    )


def find_matches_with_correction(
    words: list[str], category: str | None
) -> tuple[list[ProductMatch], str | None]:
    terms = create_terms(words)
    matches = find_matches(terms, category)
    if len(matches) >= PAGE_SIZE:
        return matches, None

    corrected_words = correct_words(terms, category, has_matches=bool(matches))
    if corrected_words == words:
        return matches, None
    corrected_matches = find_matches(create_terms(corrected_words), category)
    is_typo = not (matches and is_intended_spelling(matches[0]))
    ordered_matches = corrected_matches + matches if is_typo else matches + corrected_matches
    unique_matches = {match.candidate.id: match for match in ordered_matches}
    return list(unique_matches.values()), " ".join(corrected_words) if is_typo else None


def find_matches_without_brand(
    words: list[str], category: str | None
) -> tuple[list[ProductMatch], str | None]:
    """Drops a leading or trailing brand if the rest is an exact name: many rows record no brand."""
    if len(words) > MIN_NAME_WORD_COUNT:
        for brand_word, name_words in ((words[0], words[1:]), (words[-1], words[:-1])):
            matches = [
                match
                for match in find_matches(create_terms(name_words), category)
                if match.name_words == name_words and not (match.brand_words or match.is_starter)
            ]
            if matches and is_brand(brand_word, category):
                return matches, " ".join(name_words)
    return [], None


def is_brand(word: str, category: str | None) -> bool:
    """False for a word such as "vegan", which most products that match it have in their name."""
    matches = find_matches(create_terms([word]), category)
    return sum(map(is_brand_matched, matches)) * 2 >= len(matches)


def find_matches(terms: list[Term], category: str | None) -> list[ProductMatch]:
    return rank_candidates(find_candidates(terms, category), terms)


def correct_words(terms: list[Term], category: str | None, has_matches: bool) -> list[str]:
    """Replaces typos with the words of the best product that matches through a correction."""
    words = [term.word for term in terms]
    corrections = find_corrections(words, has_matches)
    if corrections:
        corrected_terms = add_corrections(terms, corrections)
        for match in find_matches(corrected_terms, category):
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
