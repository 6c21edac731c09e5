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
MAX_STATE_COUNT = 16
MAX_BOUNDARY_LOG_ODDS = 4.0


@dataclass(frozen=True)
class SegmentationWeights:
    """Terms of the log odds of a split. `known_name` counts once for each side of it."""

    known_name: float
    boundary: float
    line_break: float
    closing_bracket: float
    colon: float


SKINCARE_WEIGHTS = SegmentationWeights(
    known_name=3, boundary=-5, line_break=1, closing_bracket=1, colon=-1
)
# Food names combine freely, and a wrong split would find milk in "hemp milk".
# A colon joins an additive to its class.
FOOD_WEIGHTS = SegmentationWeights(
    known_name=3, boundary=-8, line_break=1, closing_bracket=5, colon=-math.inf
)


@dataclass(frozen=True)
class Segmentation:
    """The names up to a gap. `gap_score` applies once the name at `next_offset` is chosen."""

    score: float
    parts: list[str]
    is_last_known: bool
    gap_score: float
    next_offset: int


def segment_item(item: str, names: NameIndex, weights: SegmentationWeights) -> list[str]:
    """Returns the most likely sequence of names in `item`, by dynamic programming over its gaps."""
    if names.has_name(item):
        return [item]
    empty = Segmentation(0, [], False, 0, 0)
    states: list[Segmentation] = []
    gaps = [
        (*gap.span(), score_gap(item, gap, names, weights))
        for gap in GAP_PATTERN.finditer(mask_brackets(item))
    ]
    for gap_start, gap_end, gap_score in [*gaps, (len(item), len(item), 0.0)]:
        if gap_score == -math.inf:
            continue
        best: dict[bool, Segmentation] = {}
        for state in [empty, *states[-MAX_STATE_COUNT:]]:
            name = item[state.next_offset : gap_start]
            is_known = names.has_name(name) or all(map(names.has_name, name.split("/")))
            score = state.score
            if state.parts:
                score += state.gap_score + weights.known_name * (state.is_last_known + is_known)
            if is_known not in best or score > best[is_known].score:
                best[is_known] = Segmentation(
                    score, [*state.parts, name], is_known, gap_score, gap_end
                )
        states += best.values()
    return max(best.values(), key=lambda state: state.score).parts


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
