"""The entry point of search by name. docs/search.md describes the design."""

from dataclasses import dataclass

from django.db.models import F

from catalogue.barcodes import normalize_barcode
from catalogue.lookups import AnyOf
from catalogue.models import Product
from catalogue.search.correction import search_with_correction
from catalogue.search.duplicates import demote_repeated_names, remove_copies
from catalogue.search.fallbacks import FALLBACK_SEARCHES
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
    result = search_with_correction(split_query(query), category)
    portion_word_count, remaining_query = remove_portion(query)
    if portion_word_count:
        remaining_result = search_with_correction(split_query(remaining_query), category)
        if not is_portion_in_name(portion_word_count, result, remaining_result):
            result = remaining_result
    for search in FALLBACK_SEARCHES:
        if not result.matches:
            result = search(remaining_query, category)
    return result
