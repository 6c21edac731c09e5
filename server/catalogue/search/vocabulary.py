"""Splits joined words and finds corrections, using the catalogue's word frequencies."""

import math
from collections import Counter
from collections.abc import Iterable
from itertools import combinations
from typing import NamedTuple

from django.db import connection
from django.db.models import F

from catalogue.lookups import AnyOf
from catalogue.models import SearchWord
from catalogue.search.spelling import create_typo_variants

MIN_PART_LENGTH = 2
MAX_ANALYZED_LENGTH = 24
MIN_TYPO_LENGTH = 4
MIN_UNFINISHED_TYPO_LENGTH = 6
MAX_CORRECTIONS_PER_WORD = 6
# A form is improbable when another form of the same word is this many times more frequent.
DOMINANCE_RATIO = 20

COUNT_PREFIXES_SQL = """
    SELECT prefix, product_count FROM unnest(%s::text[]) AS prefix, LATERAL (
        SELECT sum(product_count) AS product_count FROM catalogue_searchword
        WHERE word >= prefix AND word < prefix || '~'
    ) AS total WHERE product_count > 0
"""


class Corrections(NamedTuple):
    # Catalogue words one edit away, most frequent first.
    words: list[str]
    # True when the typed word may be unfinished, so that `words` also match the start of a word.
    are_prefixes: bool


def count_words(words: Iterable[str]) -> Counter[str]:
    rows = SearchWord.objects.filter(AnyOf(F("word"), sorted(words)), product_count__gt=0)
    return Counter(dict(rows.values_list("word", "product_count")))


def count_prefixes(prefixes: Iterable[str]) -> Counter[str]:
    """Returns the total frequency of the words that start with each prefix."""
    with connection.cursor() as cursor:
        cursor.execute(COUNT_PREFIXES_SQL, [sorted(prefixes)])
        return Counter(dict(cursor.fetchall()))


def split_joined_words(words: list[str]) -> dict[str, list[str]]:
    """Maps "kitkat" to ["kit", "kat"]. Words without a probable split are left out."""
    words = [word for word in words if len(word) <= MAX_ANALYZED_LENGTH and not word.isdigit()]
    counts = count_words(
        {word[start:end] for word in words for start, end in combinations(range(len(word) + 1), 2)}
    )
    return {word: parts for word in words if (parts := find_best_split(word, counts))}


def find_best_split(word: str, counts: Counter[str]) -> list[str]:
    # A single letter is a part only beside a digit: "a1" for "A.1.".
    min_part_length = MIN_PART_LENGTH if word.isalpha() else 1

    def is_probable(part: str) -> bool:
        is_frequent = counts[part] * DOMINANCE_RATIO > counts[word]
        return part.isdigit() or (len(part) >= min_part_length and is_frequent and part != word)

    def get_cost(parts: list[str]) -> tuple[int, int]:
        return len(parts), -math.prod(counts[part] or 1 for part in parts)

    best_split_by_end: dict[int, list[str]] = {0: []}
    for end in range(1, len(word) + 1):
        splits = [
            [*parts, word[start:end]]
            for start, parts in best_split_by_end.items()
            if is_probable(word[start:end])
        ]
        if splits:
            best_split_by_end[end] = min(splits, key=get_cost)
    return best_split_by_end.get(len(word), [])


def find_corrections(words: list[str], has_matches: bool) -> dict[str, Corrections]:
    """Maps each word that may be a typo to its corrections.

    With `has_matches`, a correction must dominate its word.
    """
    suspects = [word for word in words if is_correctable(word)]
    frequencies = count_prefixes(suspects)
    # Without matches and without an unknown word, the typo has produced a real word: try them all.
    if has_matches or not all(frequencies[word] for word in suspects):
        suspects = [word for word in suspects if frequencies[word] < DOMINANCE_RATIO]
    if not suspects:
        return {}

    variants_by_word = {word: create_typo_variants(word) for word in suspects}
    counts = count_words(set().union(*variants_by_word.values()))
    last_word = words[-1]
    last_variants = variants_by_word.get(last_word, set())
    may_be_unfinished = len(last_word) >= MIN_UNFINISHED_TYPO_LENGTH and not frequencies[last_word]
    if may_be_unfinished and not has_matches and last_variants and last_variants.isdisjoint(counts):
        counts |= count_prefixes(last_variants)

    corrections = {}
    for word, variants in variants_by_word.items():
        min_count = max(frequencies[word], 1) * DOMINANCE_RATIO if has_matches else 1
        frequent_variants = [
            variant
            for variant, count in counts.most_common()
            if variant in variants and count >= min_count
        ]
        if frequent_variants:
            are_prefixes = word == last_word and may_be_unfinished
            corrections[word] = Corrections(
                frequent_variants[:MAX_CORRECTIONS_PER_WORD], are_prefixes
            )
    return corrections


def is_correctable(word: str) -> bool:
    return MIN_TYPO_LENGTH <= len(word) <= MAX_ANALYZED_LENGTH and not word.isdigit()
