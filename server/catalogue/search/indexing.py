"""Derives the search columns of a product. docs/search.md describes the design."""

from functools import lru_cache
from typing import NamedTuple

from catalogue.models import SEARCH_TIER_THRESHOLDS, Category, DataSource
from catalogue.records import ProductRecord
from catalogue.search.text import create_name_key, find_elided_words, split_words

# Longer query words are looked up by their first characters and verified after the lookup.
MAX_PREFIX_LENGTH = 8


class SearchColumns(NamedTuple):
    name_key: str
    word_count: int
    search_tier: int
    search_vector: str


def create_search_columns(record: ProductRecord) -> SearchColumns:
    name_words, brand_words = split_words(record.name), split_words(record.brand or "")
    indexed_words = {
        *name_words,
        *brand_words,
        "".join(brand_words),
        *find_elided_words(f"{record.brand or ''} {record.name}"),
        *split_words(record.product_type or ""),
    }
    lexemes = [get_category_lexeme(record.category), *map(format_lexemes, indexed_words - {""})]
    return SearchColumns(
        name_key=create_name_key(name_words),
        word_count=len({*name_words, *brand_words}),
        search_tier=get_search_tier(record),
        search_vector=" ".join(lexemes),
    )


def get_vocabulary(record: ProductRecord) -> set[str]:
    """Returns the words that `record` contributes to the SearchWord table."""
    words = split_words(f"{record.name} {record.brand or ''} {record.product_type or ''}")
    return {word for word in words if not word.isdigit()}


def get_category_lexeme(category: str) -> str:
    """Returns the lexeme for the search filter. No word contains an underscore."""
    return "_skincare" if category == Category.SKINCARE else "_food"


def get_search_tier(record: ProductRecord) -> int:
    if record.data_source == DataSource.STARTER:
        return 0
    return sum(record.popularity < threshold for threshold in SEARCH_TIER_THRESHOLDS)


def get_prefix_lexeme(prefix: str) -> str:
    return prefix[:MAX_PREFIX_LENGTH]


def get_whole_word_lexeme(word: str) -> str:
    return f"{word}_"


@lru_cache(maxsize=20_000)
def format_lexemes(word: str) -> str:
    prefixes = {get_prefix_lexeme(word[:length]) for length in range(1, len(word) + 1)}
    return " ".join([*prefixes, get_whole_word_lexeme(word)])
