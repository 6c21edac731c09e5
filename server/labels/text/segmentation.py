"""Splits an item that holds several ingredients because separators were lost."""

import math
import re
from dataclasses import dataclass

from labels.text.brackets import mask_brackets
from labels.text.normalization import split_keys
from labels.text.vocabulary import QUALIFIER_PATTERN, NameIndex, Vocabulary

GAP_PATTERN = re.compile(r"(?<=[\w)\]%])(?:\s*[-:]\s*|\s+|(?<=\)))(?=[^\W_])")
CONJUNCTION_PATTERN = re.compile(r"\s(?:and|&|et|y|und)\s", re.IGNORECASE)
CONNECTING_KEYS = frozenset(split_keys("and or with of from as in et de"))
MAX_NAME_GAP_COUNT = 10
MAX_BOUNDARY_LOG_ODDS = 4.0


@dataclass(frozen=True)
class SegmentationWeights:
    """Log odds. A split is made when its names and boundaries score more than the whole item."""

    known_name: float
    boundary: float
    line_break: float
    closing_bracket: float
    colon: float


SKINCARE_WEIGHTS = SegmentationWeights(
    known_name=3, boundary=-5, line_break=1, closing_bracket=1, colon=0
)
# Food names combine freely, and a wrong split would find milk in "hemp milk".
# A colon joins an additive to its class.
FOOD_WEIGHTS = SegmentationWeights(
    known_name=3, boundary=-8, line_break=1, closing_bracket=5, colon=-math.inf
)


def segment_item(item: str, names: NameIndex, weights: SegmentationWeights) -> list[str]:
    """Returns the most likely sequence of names in `item`, by dynamic programming over its gaps."""
    if names.has_name(item):
        return [item]
    # Each state is the best segmentation up to a gap: its score, its names, and the next offset.
    states: list[tuple[float, list[str], int]] = [(0.0, [], 0)]
    gaps = [
        (*gap.span(), score_gap(item, gap, names, weights))
        for gap in GAP_PATTERN.finditer(mask_brackets(item))
    ]
    for gap_start, gap_end, gap_score in [*gaps, (len(item), len(item), 0.0)]:
        extensions = []
        for score, parts, start in [states[0], *states[1:][-MAX_NAME_GAP_COUNT:]]:
            name = item[start:gap_start]
            is_known = names.has_name(name) or all(map(names.has_name, name.split("/")))
            extensions.append(
                (score + weights.known_name * is_known + gap_score, [*parts, name], gap_end)
            )
        states.append(max(extensions, key=lambda state: state[0]))
    return states[-1][1]


def score_gap(
    item: str, gap: re.Match[str], names: NameIndex, weights: SegmentationWeights
) -> float:
    left, right_keys = item[: gap.start()], split_keys(item[gap.end() :])
    left_keys = split_keys(QUALIFIER_PATTERN.sub(" ", left))
    if not left_keys or not right_keys or CONNECTING_KEYS & {split_keys(left)[-1], right_keys[0]}:
        return -math.inf
    log_odds = names.estimate_boundary_log_odds(left_keys[-1], right_keys[0])
    return (
        weights.boundary
        + min(log_odds, MAX_BOUNDARY_LOG_ODDS)
        + weights.line_break * any(character in gap.group() for character in "\n\f")
        + weights.closing_bracket * left.endswith((")", "]"))
        + (weights.colon if ":" in gap.group() else 0)
    )


def split_final_conjunction(item: str, vocabulary: Vocabulary) -> list[str]:
    """Splits the "and" before the last ingredient, unless it is part of one name."""
    if not vocabulary.is_known_name(item):
        for conjunction in CONJUNCTION_PATTERN.finditer(mask_brackets(item)):
            left, right = item[: conjunction.start()], item[conjunction.end() :]
            if left.endswith(")") or all(map(vocabulary.is_known_name, (left, right))):
                return [left, right]
    return [item]
