"""Splits an item that holds several ingredients because a separator was lost."""

import re

from labels.text.brackets import mask_brackets
from labels.text.normalization import create_key, split_words
from labels.text.vocabulary import QUALIFIER_PATTERN, Vocabulary

GAP_PATTERN = re.compile(r"(?<=[\w)\]*%])(?:\s+|-\s*|(?<=\)))(?=[^\W_])")
CONJUNCTION_PATTERN = re.compile(r"\s(?:and|&|et|y|und)\s", re.IGNORECASE)
CONNECTING_WORDS = frozenset(split_words("and or with of from as in et de"))
MIN_BOUNDARY_PROBABILITY = 0.5
MIN_UNSUPPORTED_BOUNDARY_PROBABILITY = 0.95


def split_skincare_item(item: str, vocabulary: Vocabulary) -> list[str]:
    """Splits at the gaps where INCI word order and the known names indicate a new name."""
    if is_exact_name(item, vocabulary):
        return [item]
    best_score, best_gap = 0.0, None
    for gap in GAP_PATTERN.finditer(mask_brackets(item)):
        score = score_skincare_gap(item[: gap.start()], gap.group(), item[gap.end() :], vocabulary)
        if score > best_score:
            best_score, best_gap = score, gap
    if best_gap is None:
        return [item]
    parts = (item[: best_gap.start()], item[best_gap.end() :])
    return [name for part in parts for name in split_skincare_item(part, vocabulary)]


def score_skincare_gap(left: str, gap: str, right: str, vocabulary: Vocabulary) -> float:
    """Returns a positive score when a name ends at `gap`, and 0 when it does not."""
    left_words, right_words = split_words(QUALIFIER_PATTERN.sub(" ", left)), split_words(right)
    if (
        not left_words
        or CONNECTING_WORDS & {left_words[-1], right_words[0]}
        or left.endswith("(and)")
    ):
        return 0.0
    left_entry = vocabulary.skincare_entries.get(create_key(left))
    if left_entry and left_entry is vocabulary.skincare_entries.get(create_key(right)):
        return 0.0  # Two names of one ingredient, such as "Aqua Water".
    probability = vocabulary.estimate_boundary_probability(left_words[-1], right_words[0])
    known_count = is_exact_name(left, vocabulary) + is_exact_name(right, vocabulary)
    if known_count == 2:
        return 2 + probability
    if "-" in gap or (right_words[0].isdigit() and len(right_words) == 1):
        return 0.0
    if known_count == 1 and probability > MIN_BOUNDARY_PROBABILITY + 0.3:
        return 1 + probability
    return probability if probability > MIN_UNSUPPORTED_BOUNDARY_PROBABILITY else 0.0


def split_food_item(item: str, vocabulary: Vocabulary) -> list[str]:
    """Splits only after a bracket or at a line break, and only between known names.

    Food names combine freely, so a split at a plain space would find milk in "hemp milk".
    """
    if is_exact_name(item, vocabulary):
        return [item]
    for gap in GAP_PATTERN.finditer(mask_brackets(item)):
        left, right = item[: gap.start()], item[gap.end() :]
        is_break = left.endswith((")", "]")) or "\n" in gap.group() or "\f" in gap.group()
        pair = (create_key(split_words(left)[-1]), create_key(split_words(right)[0]))
        if (
            is_break
            and pair not in vocabulary.word_pairs
            and (left.endswith((")", "]")) or is_exact_name(left, vocabulary))
            and is_exact_name(right, vocabulary)
        ):
            return [left, right]
    return [item]


def split_final_conjunction(item: str, vocabulary: Vocabulary) -> list[str]:
    """Splits the "and" before the last ingredient, unless it is part of one name."""
    if not vocabulary.is_known_name(item):
        for conjunction in CONJUNCTION_PATTERN.finditer(mask_brackets(item)):
            left, right = item[: conjunction.start()], item[conjunction.end() :]
            if left.endswith(")") or all(map(vocabulary.is_known_name, (left, right))):
                return [left, right]
    return [item]


def is_exact_name(text: str, vocabulary: Vocabulary) -> bool:
    """Returns whether all of `text`, apart from qualifiers, is one name or a run of synonyms."""
    bare_text = QUALIFIER_PATTERN.sub(" ", text)
    if create_key(text) in vocabulary.names or create_key(bare_text) in vocabulary.names:
        return True
    return all(create_key(synonym) in vocabulary.names for synonym in bare_text.split("/"))
