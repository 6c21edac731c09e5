"""Splits the text of an ingredient list into its top-level ingredients."""

import re

from labels.text.brackets import balance_brackets, mask_brackets
from labels.text.evidence import Evidence
from labels.text.normalization import create_key, fold_text
from labels.text.phrases import COLORANT_CLAUSE_PATTERN, MINOR_INGREDIENT_CLAUSE_PATTERN
from labels.text.segmentation import (
    FOOD_WEIGHTS,
    SKINCARE_WEIGHTS,
    segment_item,
    split_final_conjunction,
)
from labels.text.separators import BULLETS, find_full_stops, find_separators, remove_stray_bullets
from labels.text.spelling import correct_spelling, join_wrapped_words
from labels.text.vocabulary import Vocabulary

MAX_ITEM_LENGTH = 1000
EDGE_CHARACTERS = " \n\f.,:;-–—_'\"`´“”‘’/\\+=<>!?"
FOOTNOTE_MARK_PATTERN = re.compile(r"[*†‡°^]+")
LEADING_CONJUNCTION_PATTERN = re.compile(r"^(?:and|&|et)\s+", re.IGNORECASE)
WORD_GAP_PATTERN = re.compile(r"([^\W_]+)(\s)(?=([^\W_]+))")
# A formula or batch code after the last ingredient, such as "[PR-0000919]".
TRAILING_CODE_PATTERN = re.compile(
    r"\s*[(\[<](?!C\.?[Il]|E ?\d|INS)[^()\[\]]{0,14}\d[\dO]{4}[^()\[\]]{0,8}[)\]>]$"
)


def split_ingredients(text: str, vocabulary: Vocabulary, evidence: Evidence) -> list[str]:
    text = remove_clauses(join_wrapped_words(remove_stray_bullets(text), vocabulary))
    text = correct_spelling(restore_faint_commas(text, vocabulary, evidence), vocabulary, evidence)
    items = [item for item in split_at_separators(text) if is_ingredient(item, vocabulary)]
    if not items:
        return []
    items[-1] = TRAILING_CODE_PATTERN.sub("", items[-1])
    if vocabulary.is_skincare_text(text):
        names, weights = vocabulary.skincare, SKINCARE_WEIGHTS
    else:
        names, weights = vocabulary.food, FOOD_WEIGHTS
    items = [part for item in items for part in segment_item(item, names, weights)]
    if len(items) > 1:
        items[-1:] = split_final_conjunction(items[-1], vocabulary)
    return [format_item(item) for item in items if is_ingredient(item, vocabulary)]


def remove_clauses(text: str) -> str:
    """Replaces top-level clauses such as "contains 2% or less of" with a comma."""
    for clause in reversed(list(COLORANT_CLAUSE_PATTERN.finditer(fold_text(text)))):
        text = f"{text[: clause.start()]},{text[clause.end() :]}"
    masked_text = mask_brackets(fold_text(text))
    for clause in reversed(list(MINOR_INGREDIENT_CLAUSE_PATTERN.finditer(masked_text))):
        text = f"{text[: clause.start()]},{text[clause.end() :]}"
    return text


def restore_faint_commas(text: str, vocabulary: Vocabulary, evidence: Evidence) -> str:
    """Inserts each comma that was nearly read between known words that share no name."""

    def insert_comma(gap: re.Match[str]) -> str:
        left, space, right = gap.groups()
        keys = (create_key(left), create_key(right))
        has_comma = (
            (keys if space == " " else (keys[0], "")) in evidence.faint_commas
            and all(key in vocabulary.words for key in keys)
            and keys not in vocabulary.word_pairs
        )
        return f"{left},{space}" if has_comma else gap.group()

    return WORD_GAP_PATTERN.sub(insert_comma, text)


def split_at_separators(text: str) -> list[str]:
    masked_text = mask_brackets(text)
    spans = [match.span() for match in find_separators(masked_text) + find_full_stops(masked_text)]
    items: list[str] = []
    item_start = 0
    for start, end in [*sorted(spans), (len(text), len(text))]:
        item = FOOTNOTE_MARK_PATTERN.sub("", text[item_start:start]).strip(EDGE_CHARACTERS)
        item_start = end
        if items and re.fullmatch(r"\(_*\)", mask_brackets(item)):
            items[-1] += f" {item}"
        elif item:
            items.append(balance_brackets(item))
    return items


def is_ingredient(item: str, vocabulary: Vocabulary) -> bool:
    has_word = re.search(r"[^\W\d_]{3}|\b(?:E|INS|CI|B) ?\d", item) is not None
    return len(item) <= MAX_ITEM_LENGTH and (has_word or vocabulary.is_known_name(item))


def format_item(item: str) -> str:
    """Returns `item` on one line, with commas between its bracketed parts."""
    item = re.sub(rf"\s*[{BULLETS}]\s*", ", ", item)
    item = re.sub(r"(?<=\S/)[\n\f]|[\n\f](?=/\S)", "", item)
    item = re.sub(r"(?<=[^\W\d_]{2}|\w\))\.(?=\s)", lambda stop: restore_comma(item, stop), item)
    return LEADING_CONJUNCTION_PATTERN.sub("", " ".join(item.split()))


def restore_comma(item: str, stop: re.Match[str]) -> str:
    """A full stop inside an item is a misread comma, unless it ends an abbreviation."""
    return "," if any(other.start() == stop.start() for other in find_full_stops(item)) else "."
