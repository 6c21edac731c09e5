"""The entry point of search by name. docs/search.md describes the design."""

from dataclasses import dataclass

from django.db.models import F

from catalogue.barcodes import normalize_barcode
from catalogue.lookups import AnyOf
from catalogue.models import Product
from catalogue.search.correction import search_with_correction
from catalogue.search.duplicates import demote_repeated_names, remove_copies
from catalogue.search.fallbacks import search_meal_items, search_with_fallbacks
from catalogue.search.portions import is_portion_in_name, remove_portion
from catalogue.search.retrieval import SearchResult, split_query
from catalogue.search.transaction import open_search_transaction

PAGE_SIZE = 20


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

    words = split_query(query)
    if not words:
        return SearchPage([])
    with open_search_transaction():
        result = search_by_name(query, category)
    matches = demote_repeated_names(remove_copies(result.matches))
    product_ids = [match.candidate.id for match in matches]

    page_end = offset + PAGE_SIZE
    page_ids = product_ids[offset:page_end]
    page_products = Product.objects.filter(AnyOf(F("id"), page_ids)).defer("search_vector")
    return SearchPage(
        products=sorted(page_products, key=lambda product: page_ids.index(product.id)),
        corrected_query=" ".join(result.words) if matches and result.words != words else None,
        next_offset=page_end if page_end < len(product_ids) else None,
    )


def search_by_name(query: str, category: str | None) -> SearchResult:
    """Searches for `query` as typed, then without its portion, then with each fallback."""
    words = split_query(query)
    result = search_with_correction(words, category)
    portion_word_count, remaining_query = remove_portion(query)
    if portion_word_count:
        remaining_words = split_query(remaining_query)
        remaining_result = search_with_correction(remaining_words, category)
        if not is_portion_in_name(portion_word_count, result, remaining_result):
            words, result = remaining_words, remaining_result

    if not result.matches:
        return search_with_fallbacks(remaining_query, category)
    if result.words != words:
        # A meal replaces a correction: "burger and fries" is no typo for "fried burger".
        meal_result = search_meal_items(remaining_query, category)
        return meal_result if meal_result.matches else result
    return result
