"""Orders matching products: exact names first, then by relevance and popularity."""

import math
import uuid
from itertools import pairwise

from catalogue.search.candidates import Candidate
from catalogue.search.matching import ProductMatch, match_product
from catalogue.search.query import Term
from catalogue.search.text import create_name_key, remove_filler

QUALITY_WEIGHT = 10.0
COVERAGE_WEIGHT = 4.0
WORD_ORDER_WEIGHT = 1.0
PRODUCT_TYPE_WEIGHT = 1.5
BRAND_WEIGHT = 2.0
# Per tenfold increase in popularity.
POPULARITY_WEIGHT = 1.0
STARTER_WEIGHT = 3.0
BROKEN_CLAIM_PENALTY = 20.0


def rank_candidates(candidates: list[Candidate], terms: list[Term]) -> list[ProductMatch]:
    query_key = create_name_key([term.word for term in terms])
    matches = [
        match for candidate in candidates if (match := match_product(candidate, terms, query_key))
    ]
    is_brand_query = any(create_name_key(match.brand_words) == query_key for match in matches)

    def get_sort_key(match: ProductMatch) -> tuple[bool, float, uuid.UUID]:
        # Contributors often enter a brand as the name and leave the brand empty.
        if is_brand_query and not match.brand_words and not match.is_starter:
            return True, COVERAGE_WEIGHT - calculate_relevance(match), match.candidate.id
        return not match.is_exact_name, -calculate_relevance(match), match.candidate.id

    return sorted(matches, key=get_sort_key)


def calculate_relevance(match: ProductMatch) -> float:
    qualities = [term_match.quality for term_match in match.term_matches]
    is_type_matched = bool(match.type_words) and match.type_words[-1] in match.matched_words
    return (
        QUALITY_WEIGHT * sum(qualities) / len(qualities)
        + COVERAGE_WEIGHT * calculate_coverage(match)
        + WORD_ORDER_WEIGHT * calculate_word_order(match)
        + PRODUCT_TYPE_WEIGHT * is_type_matched
        + BRAND_WEIGHT * is_brand_matched(match)
        + POPULARITY_WEIGHT * math.log10(1 + match.candidate.popularity)
        + STARTER_WEIGHT * match.is_starter
        - BROKEN_CLAIM_PENALTY * is_claim_broken(match)
    )


def is_claim_broken(match: ProductMatch) -> bool:
    """True when "dairy free" matched apart, as in "Dairy Pure fat free milk"."""
    claims = {pair for pair in pairwise(match.matched_words) if pair[1] == "free"}
    if not claims or "free" in match.brand_words:
        return False
    return not claims.issubset(pairwise(match.brand_words + match.name_words))


def is_brand_matched(match: ProductMatch) -> bool:
    brand_words = set(match.core_brand_words)
    return bool(brand_words) and brand_words.issubset(match.matched_words)


def calculate_coverage(match: ProductMatch) -> float:
    """Returns the share of the name that the query matched, apart from a repeated brand."""
    if match.is_starter:
        names = map(remove_filler, match.starter_names)
        return max(calculate_matched_share(set(words), match) for words in names)
    name_words = set(match.core_name_words)
    return calculate_matched_share(name_words.difference(match.brand_words) or name_words, match)


def calculate_matched_share(name_words: set[str], match: ProductMatch) -> float:
    return len(name_words.intersection(match.matched_words)) / len(name_words) if name_words else 0


def calculate_word_order(match: ProductMatch) -> float:
    """Returns the share of adjacent query words that are adjacent in the product too."""
    query_pairs = set(pairwise(match.matched_words))
    product_pairs = pairwise(match.brand_words + match.name_words)
    return len(query_pairs.intersection(product_pairs)) / len(query_pairs) if query_pairs else 0
