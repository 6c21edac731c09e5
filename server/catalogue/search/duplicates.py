from collections import Counter

from catalogue.search.matching import ProductMatch
from catalogue.search.text import remove_filler

MAX_PRODUCTS_PER_NAME = 3


def remove_duplicates(matches: list[ProductMatch]) -> list[ProductMatch]:
    """Drops other sizes and copies of a listed product, and moves repeated names to the end."""
    brands = ["".join(remove_filler(match.brand_words)) for match in matches]
    brand_set = set(brands)
    product_keys: set[tuple[str, str, str]] = set()
    name_counts: Counter[str] = Counter()
    distinct_matches: list[ProductMatch] = []
    repeated_matches: list[ProductMatch] = []
    for match, brand in zip(matches, brands, strict=True):
        name = " ".join(remove_filler(match.name_words) or match.name_words)
        category = match.candidate.category
        if (name, brand, category) in product_keys and not match.is_starter:
            continue
        # A later row with this name and no brand would add nothing either.
        product_keys.update([(name, brand, category), (name, "", category)])

        joined_name = name.replace(" ", "")
        base_name = (joined_name.removeprefix(brand) or joined_name).removesuffix("s")
        name_counts[base_name] += 1
        name_limit = 1 if joined_name in brand_set else MAX_PRODUCTS_PER_NAME
        is_distinct = name_counts[base_name] <= name_limit or match.is_starter
        (distinct_matches if is_distinct else repeated_matches).append(match)
    return distinct_matches + repeated_matches
