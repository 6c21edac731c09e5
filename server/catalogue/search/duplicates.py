"""Keeps near-identical products from filling a page."""

from collections import Counter, defaultdict
from typing import NamedTuple

from catalogue.search.matching import ProductMatch

MAX_PRODUCTS_PER_NAME = 3


class ProductKey(NamedTuple):
    """Equal for the pack sizes and copies of one product."""

    name: str
    brand: str
    category: str

    def remove_brand(self) -> "ProductKey":
        return ProductKey(self.name, "", self.category)


def remove_copies(matches: list[ProductMatch]) -> list[ProductMatch]:
    """Drops other sizes and brandless copies of an earlier product.

    A copy with other sugars is another recipe, such as the diet version, so it is kept.
    """
    sugars_by_key: defaultdict[ProductKey, set[int | None]] = defaultdict(set)
    kept_matches = []
    for match in matches:
        key, sugars_g = create_product_key(match), get_rounded_sugars(match)
        is_copy = key in sugars_by_key and (sugars_g is None or sugars_g in sugars_by_key[key])
        if match.is_starter or not is_copy:
            kept_matches.append(match)
            sugars_by_key[key].add(sugars_g)
            sugars_by_key[key.remove_brand()].add(sugars_g)
    return kept_matches


def demote_repeated_names(matches: list[ProductMatch]) -> list[ProductMatch]:
    """Moves other recipes of an earlier product, and names over their limit, to the end."""
    keys = [create_product_key(match) for match in matches]
    brands = {key.brand for key in keys}
    seen_keys: set[ProductKey] = set()
    name_counts: Counter[str] = Counter()
    distinct_matches: list[ProductMatch] = []
    repeated_matches: list[ProductMatch] = []
    for match, key in zip(matches, keys, strict=True):
        if key in seen_keys and not match.is_starter:
            repeated_matches.append(match)
            continue
        seen_keys.update((key, key.remove_brand()))
        base_name = get_base_name(key)
        name_counts[base_name] += 1
        name_limit = 1 if key.name.replace(" ", "") in brands else MAX_PRODUCTS_PER_NAME
        is_distinct = name_counts[base_name] <= name_limit or match.is_starter
        (distinct_matches if is_distinct else repeated_matches).append(match)
    return distinct_matches + repeated_matches


def create_product_key(match: ProductMatch) -> ProductKey:
    return ProductKey(
        name=" ".join(match.core_name_words or match.name_words),
        brand="".join(match.core_brand_words),
        category=match.candidate.category,
    )


def get_rounded_sugars(match: ProductMatch) -> int | None:
    sugars_g = match.candidate.sugars_g
    return None if sugars_g is None else round(sugars_g)


def get_base_name(key: ProductKey) -> str:
    """Returns the name without spaces, a leading brand and a plural "s"."""
    joined_name = key.name.replace(" ", "")
    return (joined_name.removeprefix(key.brand) or joined_name).removesuffix("s")
