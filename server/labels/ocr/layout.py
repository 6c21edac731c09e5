"""Joins fragments into lines and links each line to the next one in its column."""

from dataclasses import dataclass

import numpy as np

from labels.ocr.columns import MAX_GLARE_GAP, is_glare, split_at_gutters, starts_column
from labels.ocr.geometry import TextLine, select_nearby
from labels.ocr.inference import Pixels
from labels.ocr.ink import MIN_ROW_DISTANCE, extend_over_ink

# Distances are in text heights.
MAX_WORD_GAP = 0.9
MAX_JUSTIFIED_GAP = 3.0
MAX_OCCLUDED_GAP = 14.0
MAX_BASELINE_OFFSET = 0.4
MAX_PARAGRAPH_PITCH = 1.7
MAX_LINK_DISTANCE = 3.5

MAX_HEIGHT_RATIO = 1.7
MIN_EXTENDED_ASPECT_RATIO = 4


@dataclass(frozen=True)
class Layout:
    """Lines from top to bottom, and for a line's index the index of the line below it."""

    lines: list[TextLine]
    successors: dict[int, int]

    def find_lines(self, min_aspect_ratio: float) -> list[int]:
        return [
            index for index, line in enumerate(self.lines) if line.aspect_ratio >= min_aspect_ratio
        ]

    def find_predecessors(self, index: int) -> list[int]:
        return [source for source, target in self.successors.items() if target == index]

    def has_detached_fragment(self, indices: list[int]) -> bool:
        """Returns whether another line lies within the area of the paragraph at `indices`."""
        first, last = self.lines[indices[0]], self.lines[indices[-1]]
        left = min(self.lines[index].left for index in indices) - first.height
        right = max(self.lines[index].right for index in indices) + first.height
        return any(
            line.left < right
            and line.right > left
            and first.get_y(line.left) - first.height / 2
            < line.ys[0]
            < last.get_y(line.left) + last.height / 2
            for index, line in enumerate(self.lines)
            if index not in indices and line.aspect_ratio > 2
        )


def build_layout(image: Pixels, fragments: list[TextLine]) -> Layout:
    lines = split_at_gutters(image, join_fragments(image, fragments), fragments)
    lines = [
        extend_over_ink(image, line, select_nearby(line, lines))
        if line.aspect_ratio > MIN_EXTENDED_ASPECT_RATIO
        else line
        for line in lines
    ]
    lines.sort(key=lambda line: float(line.ys.mean()))
    successors = {
        index: lines.index(successor)
        for index, line in enumerate(lines)
        if (successor := find_successor(line, select_nearby(line, lines)))
    }
    return Layout(lines, successors)


def join_fragments(image: Pixels, fragments: list[TextLine]) -> list[TextLine]:
    lines: list[TextLine] = []
    for fragment in sorted(fragments, key=lambda fragment: fragment.left):
        nearby = select_nearby(fragment, fragments)
        candidates = [
            line
            for line in select_nearby(fragment, lines)
            if is_continuation(image, line, fragment, nearby)
        ]
        if not candidates:
            lines.append(fragment)
            continue
        line = min(
            candidates,
            key=lambda line: abs(fragment.ys[0] - line.ys[-1]) + (fragment.left - line.right) / 10,
        )
        is_new = fragment.xs > line.right
        xs = np.concatenate([line.xs, fragment.xs[is_new]])
        ys = np.concatenate([line.ys, fragment.ys[is_new]])
        height = float(
            np.average([line.height, fragment.height], weights=[line.width, fragment.width])
        )
        lines[lines.index(line)] = TextLine(xs, ys, height, line.angle)
    return lines


def is_continuation(
    image: Pixels, line: TextLine, fragment: TextLine, fragments: list[TextLine]
) -> bool:
    """Returns whether `fragment` continues `line` to the right.

    A wide gap is a gutter between columns, unless it is glare or adjacent lines run across it.
    """
    height = max(line.height, fragment.height)
    gap = (fragment.left - line.right) / height
    offset = abs(fragment.ys[0] - line.ys[-1]) / height
    if not -1 < gap < MAX_OCCLUDED_GAP or offset > MAX_BASELINE_OFFSET + max(gap, 0) / 3:
        return False
    if height > MAX_HEIGHT_RATIO * min(line.height, fragment.height):
        return False
    if gap < MAX_WORD_GAP and offset < MAX_BASELINE_OFFSET:
        return True

    distances = find_crossing_distances(line, fragment, fragments)
    if any(abs(distance) < MAX_PARAGRAPH_PITCH for distance in distances):
        is_enclosed = min(distances) < 0 < max(distances)
        if is_enclosed or gap < MAX_JUSTIFIED_GAP:
            return True
    return (
        0 < gap < MAX_GLARE_GAP
        and offset < MAX_BASELINE_OFFSET
        and is_glare(image, line, fragment)
        and not starts_column(fragment, fragments)
    )


def find_crossing_distances(
    line: TextLine, fragment: TextLine, fragments: list[TextLine]
) -> list[float]:
    """Returns the signed distance of each nearby fragment that spans the gap, parallel to it."""
    distances = []
    for other in fragments:
        if other.left < line.right - line.height and other.right > fragment.left + line.height:
            left_distance = (other.get_y(line.right) - line.ys[-1]) / line.height
            right_distance = (other.get_y(fragment.left) - fragment.ys[0]) / line.height
            is_parallel = abs(left_distance - right_distance) < MAX_BASELINE_OFFSET
            if is_parallel and abs(left_distance) < MAX_LINK_DISTANCE:
                distances.append(float(left_distance))
    return distances


def measure_pitch(upper: TextLine, lower: TextLine) -> float | None:
    """Returns the distance from `upper` down to `lower`, or None when they share no x range."""
    left, right = max(upper.left, lower.left), min(upper.right, lower.right)
    if right <= left:
        return None
    middle = (left + right) / 2
    return lower.get_y(middle) - upper.get_y(middle)


def find_successor(line: TextLine, lines: list[TextLine]) -> TextLine | None:
    """Returns the line in the next row that overlaps `line` the most."""
    pitches = {}
    for other in lines:
        pitch = measure_pitch(line, other)
        if pitch is not None and MIN_ROW_DISTANCE < pitch / line.height < MAX_LINK_DISTANCE:
            pitches[other] = pitch
    if not pitches:
        return None
    max_pitch = min(pitches.values()) + MAX_BASELINE_OFFSET * line.height
    row = [other for other, pitch in pitches.items() if pitch <= max_pitch]
    return max(row, key=lambda other: min(line.right, other.right) - max(line.left, other.left))
