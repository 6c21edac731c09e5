from collections import Counter, defaultdict

from catalogue.search.matching import ProductMatch
from catalogue.search.text import remove_filler

MAX_PRODUCTS_PER_NAME = 3


def remove_duplicates(matches: list[ProductMatch]) -> list[ProductMatch]:
    """Drops other sizes and copies of a listed product, and moves repeated names to the end."""
    brands = ["".join(remove_filler(match.brand_words)) for match in matches]
    brand_set = set(brands)
    sugars_by_key: defaultdict[tuple[str, str, str], set[int | None]] = defaultdict(set)
    name_counts: Counter[str] = Counter()
    distinct_matches: list[ProductMatch] = []
    repeated_matches: list[ProductMatch] = []
    for match, brand in zip(matches, brands, strict=True):
        name = " ".join(remove_filler(match.name_words) or match.name_words)
        category = match.candidate.category
        sugars_g = match.candidate.sugars_g
        rounded_sugars_g = None if sugars_g is None else round(sugars_g)
        listed_sugars_g = sugars_by_key[name, brand, category]
        is_copy = bool(listed_sugars_g) and not match.is_starter
        # A copy with other sugars is another recipe, such as the diet version, so it is kept.
        if is_copy and rounded_sugars_g in {None, *listed_sugars_g}:
            continue
        listed_sugars_g.add(rounded_sugars_g)
        # A later row with this name and no brand would add nothing either.
        sugars_by_key[name, "", category].add(rounded_sugars_g)
        if is_copy:
            repeated_matches.append(match)
            continue

        joined_name = name.replace(" ", "")
        base_name = (joined_name.removeprefix(brand) or joined_name).removesuffix("s")
        name_counts[base_name] += 1
        name_limit = 1 if joined_name in brand_set else MAX_PRODUCTS_PER_NAME
        is_distinct = name_counts[base_name] <= name_limit or match.is_starter
        (distinct_matches if is_distinct else repeated_matches).append(match)
    return distinct_matches + repeated_matches
