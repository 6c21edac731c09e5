"""Orders matching products: exact names first, then by relevance and popularity."""

import math
from collections import Counter
from itertools import pairwise

from catalogue.models import DataSource
from catalogue.search.candidates import Candidate
from catalogue.search.matching import EQUIVALENT_QUALITY, ProductMatch, match_product
from catalogue.search.query import Term
from catalogue.search.text import create_name_key, find_filler_indexes

QUALITY_WEIGHT = 10.0
COVERAGE_WEIGHT = 4.0
WORD_ORDER_WEIGHT = 1.0
PRODUCT_TYPE_WEIGHT = 1.5
BRAND_WEIGHT = 2.0
# Per tenfold increase in popularity.
POPULARITY_WEIGHT = 1.0
STARTER_WEIGHT = 3.0
MAX_PRODUCTS_PER_NAME = 3


def rank_candidates(candidates: list[Candidate], terms: list[Term]) -> list[ProductMatch]:
    matches = [match for candidate in candidates if (match := match_product(candidate, terms))]
    name_key = create_name_key([term.word for term in terms])
    return sorted(
        matches,
        key=lambda match: (
            not is_exact_name(match, name_key),
            -calculate_relevance(match),
            match.candidate.id,
        ),
    )


def is_exact_name(match: ProductMatch, name_key: str) -> bool:
    """Accepts plurals and regional spellings: "Eggs" is an exact name for "egg"."""
    if create_name_key(match.name_words) == name_key:
        return True
    return match.name_words == [
        word if term_match.quality >= EQUIVALENT_QUALITY else None
        for term_match in match.term_matches
        for word in term_match.words or [""]
    ]


def calculate_relevance(match: ProductMatch) -> float:
    qualities = [term_match.quality for term_match in match.term_matches]
    matched_words = [word for term_match in match.term_matches for word in term_match.words]
    is_brand_matched = bool(match.brand_words) and set(match.brand_words) <= set(matched_words)
    is_type_matched = bool(match.type_words) and match.type_words[-1] in matched_words
    return (
        QUALITY_WEIGHT * sum(qualities) / len(qualities)
        + COVERAGE_WEIGHT * calculate_coverage(match, matched_words)
        + WORD_ORDER_WEIGHT * calculate_word_order(match, matched_words)
        + PRODUCT_TYPE_WEIGHT * is_type_matched
        + BRAND_WEIGHT * is_brand_matched
        + POPULARITY_WEIGHT * math.log10(1 + match.candidate.popularity)
        + STARTER_WEIGHT * (match.candidate.data_source == DataSource.STARTER)
    )


def calculate_coverage(match: ProductMatch, matched_words: list[str]) -> float:
    """Returns the share of the name that the query matched, apart from a repeated brand."""
    name_words = set(get_identifying_words(match.name_words))
    name_words = name_words.difference(match.brand_words) or name_words
    return len(name_words.intersection(matched_words)) / len(name_words) if name_words else 0


def calculate_word_order(match: ProductMatch, matched_words: list[str]) -> float:
    """Returns the share of adjacent query words that are adjacent in the product too."""
    query_pairs = set(pairwise(matched_words))
    product_pairs = pairwise(match.brand_words + match.name_words)
    return len(query_pairs.intersection(product_pairs)) / len(query_pairs) if query_pairs else 0


def get_identifying_words(words: list[str]) -> list[str]:
    filler_indexes = find_filler_indexes(words)
    return [word for index, word in enumerate(words) if index not in filler_indexes]


def diversify(matches: list[ProductMatch]) -> list[ProductMatch]:
    """Drops other sizes of a listed product, and moves much-repeated names to the end."""
    listed_products: set[tuple[str, str, str]] = set()
    name_counts: Counter[str] = Counter()
    distinct_matches: list[ProductMatch] = []
    repeated_matches: list[ProductMatch] = []
    for match in matches:
        name = "".join(get_identifying_words(match.name_words))
        brand = "".join(match.brand_words)
        product_key = (name, brand, match.candidate.category)
        if product_key in listed_products:
            continue
        listed_products.add(product_key)
        name_without_brand = name.removeprefix(brand).removesuffix("s") or name
        name_counts[name_without_brand] += 1
        is_repeated = name_counts[name_without_brand] > MAX_PRODUCTS_PER_NAME
        (repeated_matches if is_repeated else distinct_matches).append(match)
    return distinct_matches + repeated_matches
